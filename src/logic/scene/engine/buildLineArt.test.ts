import { range } from 'es-toolkit';

import { drawParts, listRegionNames } from '../../../../test/drawParts';
import { findLineArtViolations } from '../../../../test/lineArtInvariants';
import { createRays } from '../kit/patterns';
import { createCircle } from '../kit/shapes';

const SQUARE = 'M300 300H700V700H300Z';

describe('buildLineArt', () => {
  it('names a region after its element and part', () => {
    expect(listRegionNames([{ accessibilityLabel: 'Fox', parts: [{ name: 'tail', pathData: SQUARE }] }])).toEqual([
      'Paper',
      'Fox, tail',
    ]);
  });

  it('numbers colours by area rank modulo 8', () => {
    const discs = range(9).map((index) => ({
      pathData: createCircle({ x: 100 + 100 * index, y: 500, radius: 20 + index }),
    }));
    const { regions } = drawParts(discs).lineArt;
    const discsFromLeft = regions.slice(1).sort((first, second) => first.labelPoint.x - second.labelPoint.x);

    expect(discsFromLeft.map((region) => region.suggestedColourIndex)).toEqual([1, 0, 7, 6, 5, 4, 3, 2, 1]);
  });

  it('writes the original curves and corners', () => {
    const { regions } = drawParts([{ pathData: 'M300 500C300 300 700 300 700 500Z' }]).lineArt;

    expect(regions[1].pathD).toBe('M300 500c0-200 400-200 400 0l-400 0z');
  });

  it('keeps the wedges apart where eight lines meet in a point', () => {
    const rays = createRays({ x: 500, y: 500, count: 8, innerRadius: 0, outerRadius: 400 });

    expect(listRegionNames([{ pathData: SQUARE, linePathData: rays }])).toHaveLength(9);
  });

  it.each([
    ['identical shapes', [SQUARE, SQUARE]],
    ['shapes that share part of an edge', [SQUARE, 'M700 400H900V600H700Z']],
    ['a circle that touches a square from inside', [SQUARE, createCircle({ x: 500, y: 500, radius: 200 })]],
    ['an outline that crosses itself', ['M200 200L800 800V200L200 800Z']],
    ['an outline along the edge of the page', ['M0 0H1000V500H0Z']],
  ])('partitions the page for %s', (_description, shapes) => {
    const { lineArt } = drawParts(shapes.map((pathData) => ({ pathData })));

    expect(findLineArtViolations(lineArt, { minRegionCount: 2, minInscribedRadius: 12 })).toEqual([]);
  });

  it('keeps a region whose outline crosses a shape with no area', () => {
    const names = listRegionNames([
      { detailPathData: 'M80 40L110 130' },
      { pathData: 'M120 50L110 90L120 50Z' },
      { accessibilityLabel: 'Sail', pathData: 'M80 10L180 160L100 100Z' },
    ]);

    expect(names).toEqual(['Paper', 'Sail']);
  });

  it('rejects a coordinate that is not a number', () => {
    expect(() => drawParts([{ pathData: createCircle({ x: NaN, radius: 50 }) }])).toThrow('finite coordinates');
  });
});
