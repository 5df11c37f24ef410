import { buildGridLineArt } from '../../../test/builders';
import { flattenPathData } from '../../../test/flattenPathData';
import { getDistanceToPolyline } from '../geometry/polygon';

import { createThumbnail, parseThumbnail, serialiseThumbnail } from './thumbnail';

function simplifyDetail(detailPathD: string): string {
  return createThumbnail({ regions: [], detailPathD, solidPathD: '' }).detailPathD;
}

describe('createThumbnail', () => {
  it('keeps one closed path for each region, in order', () => {
    expect(createThumbnail(buildGridLineArt(2, 1)).regionPaths).toEqual([
      'M0 0l500 0l0 1000l-500 0z',
      'M500 0l500 0l0 1000l-500 0z',
    ]);
  });

  it('drops points that lie close to a straight line', () => {
    expect(simplifyDetail('M0 0l10 0.3l10-0.6l10 0.3')).toBe('M0 0l30 0');
  });

  it('rounds to whole units without accumulating error', () => {
    expect(simplifyDetail('M0 0l10.4 20l10.4-20l10.4 20')).toBe('M0 0l10 20l11-20l10 20');
  });

  it('starts every subpath with an absolute move', () => {
    expect(simplifyDetail('m10 10h20m0 20h20')).toBe('M10 10l20 0M30 30l20 0');
  });

  it('stays within half an outline width of a curve', () => {
    const pathData = 'M100.3 100.7c200-90 400 300 600 0q100 300-300 400';
    const [simplifiedPoints] = flattenPathData(simplifyDetail(pathData));

    const distances = flattenPathData(pathData)[0].map((point) => getDistanceToPolyline(point, simplifiedPoints));

    expect(Math.max(...distances)).toBeLessThan(2.75);
  });
});

describe('parseThumbnail', () => {
  const thumbnail = { regionPaths: ['M0 0l9 0l0 9z', 'M0 0l0 9l9 0z'], detailPathD: 'M1 1l2 2', solidPathD: '' };

  it('restores a serialised thumbnail', () => {
    expect(parseThumbnail(serialiseThumbnail(thumbnail))).toEqual(thumbnail);
  });

  it('rejects a truncated file', () => {
    expect(() => parseThumbnail(serialiseThumbnail(thumbnail).replace('</svg>', ''))).toThrow('Missing end tag');
  });
});
