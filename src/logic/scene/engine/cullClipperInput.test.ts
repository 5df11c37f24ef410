import { range } from 'es-toolkit';

import { cullClipperInput } from './cullClipperInput';
import { getChordBoxes } from './OccupancyGrid';

const BOUNDS = { left: 0, top: 0, right: 100, bottom: 100 };
/** Runs along y = 50 with a vertex every 10. */
const LINE = range(11).map((z) => ({ x: 10 * z, y: 50, z }));
/** Its left side crosses the line at x = 45. */
const SHAPE = [{ x: 45, y: 0 }, ...range(0, 101, 10).map((y) => ({ x: 150, y })), { x: 45, y: 100 }, { x: 45, y: 0 }];

describe('cullClipperInput', () => {
  const input = cullClipperInput([LINE], [SHAPE], (path) => getChordBoxes(path, BOUNDS, 1));

  it('keeps only the chord of a line that crosses the shape', () => {
    expect(input.lines.flat().map(({ z }) => z)).toEqual([4, 5]);
  });

  it('extends the ends of that chord to the ends of the line', () => {
    expect(Object.fromEntries(input.zExtensions)).toEqual({ 4: 0, 5: 10 });
  });

  it('reduces the shape from 13 vertices to 4', () => {
    expect(input.shapes[0]).toHaveLength(4);
  });
});
