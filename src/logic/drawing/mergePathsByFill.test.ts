import { mergePathsByFill } from './mergePathsByFill';

it('concatenates the paths that share a fill', () => {
  const pathsByFill = mergePathsByFill(['M0 0z', 'M1 1z', 'M2 2z'], { 0: '#FF0000', 2: '#FF0000' }, '#FFFFFF');

  expect(Object.fromEntries(pathsByFill)).toEqual({ '#FF0000': 'M0 0zM2 2z', '#FFFFFF': 'M1 1z' });
});
