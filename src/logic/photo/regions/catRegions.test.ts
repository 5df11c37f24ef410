import { buildLabelGrid, getLabelAt } from '../../../../test/photo/grids';
import type { Cat } from '../faces/cat';

import { flattenCatFace } from './catRegions';

const CAT: Cat = {
  face: { leftEye: { x: 78, y: 100 }, rightEye: { x: 178, y: 100 } },
  irisRadius: 20,
  irisContrast: 0.5,
  nose: { x: 128, y: 180, radiusX: 17, radiusY: 12 },
};
const STRIPED_COAT = buildLabelGrid(256, (x) => Number(x > 120 && x < 136));

it('removes a stripe between the eyes', () => {
  expect(getLabelAt(flattenCatFace(STRIPED_COAT, CAT), 128, 110)).toBe(0);
});

it('keeps a stripe on the forehead', () => {
  expect(getLabelAt(flattenCatFace(STRIPED_COAT, CAT), 128, 40)).toBe(1);
});
