import { range } from 'es-toolkit';

import { KIND_STYLES } from '../../../data/kindStyles';
import { getBounds } from '../../geometry/polygon';
import { createRandom } from '../../random';

import { createContour, createCuspedContour, getContourPoint } from './contours';

describe.each([
  ['createContour', createContour],
  ['createCuspedContour', createCuspedContour],
])('%s', (_name, createLine) => {
  it('runs off both sides of the page in the most irregular style', () => {
    const shortSeeds = range(50).filter((seed) => {
      const { curves } = createLine({ random: createRandom(seed), curveStyle: KIND_STYLES.mixed }, { y: 500 });
      const { left, right } = getBounds(curves.flat());
      return left >= 0 || right <= 1000;
    });

    expect(shortSeeds).toEqual([]);
  });
});

describe('getContourPoint', () => {
  it('interpolates the height', () => {
    expect(getContourPoint('M0 100L100 200', 25)).toEqual({ x: 25, y: 125 });
  });

  it('rejects an x beyond the contour', () => {
    expect(() => getContourPoint('M0 100L100 200', 150)).toThrow('x must lie within the contour, received 150');
  });
});
