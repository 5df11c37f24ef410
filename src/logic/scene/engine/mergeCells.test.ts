import { drawParts, listRegionNames } from '../../../../test/drawParts';
import { flattenPathData } from '../../../../test/flattenPathData';
import { getPolygonArea } from '../../geometry/polygon';
import { createPatchwork } from '../kit/patterns';
import { createCircle } from '../kit/shapes';

import { PAGE_BOUNDS } from './page';

const BOX = { accessibilityLabel: 'Box', pathData: 'M300 300H700V700H300Z' };

describe('mergeCells', () => {
  it('keeps a disc of radius 14', () => {
    expect(listRegionNames([{ pathData: createCircle({ x: 500, y: 500, radius: 14 }) }])).toHaveLength(2);
  });

  it('reports a disc of radius 11 as merged', () => {
    const bead = { accessibilityLabel: 'Bead', pathData: createCircle({ x: 500, y: 500, radius: 11 }) };

    expect(drawParts([bead]).repairs).toMatchObject([{ kind: 'mergedSliver', name: 'Bead' }]);
  });

  it('erases a pattern line rather than the silhouette beside it', () => {
    const { regions } = drawParts([{ ...BOX, linePathData: 'M315 0V1000' }]).lineArt;

    expect(getPolygonArea(flattenPathData(regions[1].pathD))).toBe(160_000);
  });

  it('erases the rear shape where it barely shows', () => {
    const { regions } = drawParts([{ pathData: 'M285 400H500V600H285Z' }, BOX]).lineArt;

    expect(getPolygonArea(flattenPathData(regions[1].pathD))).toBe(160_000);
  });

  it('reduces 196 patches to 120 regions', () => {
    expect(listRegionNames([{ linePathData: createPatchwork(PAGE_BOUNDS, { spacing: 75 }) }])).toHaveLength(120);
  });
});
