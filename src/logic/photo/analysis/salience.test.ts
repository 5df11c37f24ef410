import { buildLabelGrid } from '../../../../test/photo/grids';
import { getCellIndex } from '../grid';

import { createSalienceEstimator } from './salience';

const CLUSTERS = buildLabelGrid(120, (x, y) => Number(x > 30 && x < 60 && y > 30 && y < 90));

function getSalienceAt(x: number, y: number): number {
  return createSalienceEstimator(CLUSTERS)(getCellIndex({ x, y }, CLUSTERS.stride));
}

it('rates a colour that is absent from the margins above one that fills them', () => {
  expect(getSalienceAt(55, 60)).toBeGreaterThan(1.5 * getSalienceAt(65, 60));
});

it('rates the centre above a corner of the same colour', () => {
  expect(getSalienceAt(65, 60)).toBeGreaterThan(2 * getSalienceAt(2, 2));
});
