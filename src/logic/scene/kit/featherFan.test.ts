import { drawParts } from '../../../../test/drawParts';

import { createFeatherFan, type FeatherRow } from './featherFan';

const OUTER_ROW: FeatherRow = { featherCount: 5, depth: 1, tipShape: 'round', tipLength: 40 };

/** Excludes the background. */
function countFanRegions(...rows: FeatherRow[]): number {
  const fan = createFeatherFan({ base: 'M400 200H600', edge: 'M200 700Q500 900 800 700', rows });
  return drawParts([{ ...fan, accessibilityLabel: 'Fan' }]).lineArt.regions.length - 1;
}

describe('createFeatherFan', () => {
  it('draws a row without dividedDensity as one region', () => {
    expect(countFanRegions(OUTER_ROW)).toBe(1);
  });

  it('makes a region of each feather in a divided row', () => {
    expect(countFanRegions({ ...OUTER_ROW, dividedDensity: 0 })).toBe(5);
  });

  it('hides the dividers of the outer row behind an inner row', () => {
    expect(countFanRegions({ ...OUTER_ROW, dividedDensity: 0 }, { ...OUTER_ROW, depth: 0.4 })).toBe(6);
  });
});
