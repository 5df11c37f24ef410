import { assertCropSize, assertRegionCount, PhotoRejectedError } from './rejection';

it('accepts a crop of 128 px', () => {
  expect(() => assertCropSize(128)).not.toThrow();
});

it('refuses a crop of 127 px as too small', () => {
  expect(() => assertCropSize(127)).toThrow(
    new PhotoRejectedError('too_small', 'cropSidePx must be at least 128, received 127'),
  );
});

it('refuses 9 regions', () => {
  expect(() => assertRegionCount(9)).toThrow('regionCount must be at least 10, received 9');
});
