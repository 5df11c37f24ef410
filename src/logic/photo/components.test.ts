import { formatLabelGrid, parseLabelGrid } from '../../../test/photo/grids';

import { labelComponents } from './components';

it('joins the arms of a shape that connect further down', () => {
  expect(formatLabelGrid(labelComponents(parseLabelGrid(['575', '575', '555'])))).toEqual(['010', '010', '000']);
});

it('separates cells that touch only at a corner', () => {
  expect(labelComponents(parseLabelGrid(['01', '10'])).labelCount).toBe(4);
});

it('unassigns components under minArea', () => {
  expect(formatLabelGrid(labelComponents(parseLabelGrid(['001', '000', '220']), { minArea: 2 }))).toEqual([
    '00.',
    '000',
    '110',
  ]);
});

it('keeps the largest components up to maxCount', () => {
  expect(formatLabelGrid(labelComponents(parseLabelGrid(['122', '000', '000']), { maxCount: 1 }))).toEqual([
    '...',
    '000',
    '000',
  ]);
});

it('returns only the runs of kept components, with their new labels', () => {
  const { runs } = labelComponents(parseLabelGrid(['551', '555', '775']), { minArea: 2 });

  expect(runs.map(({ label }) => label)).toEqual([0, 0, 1, 0]);
});
