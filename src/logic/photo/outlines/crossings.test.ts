import { flattenPathData } from '../../../../test/flattenPathData';

import { findCrossingPolylines } from './crossings';

it.each([
  ['both lines of a cross', 'M0 0L9 9 M0 9L9 0 M20 0V9', [0, 1]],
  ['a line that loops over itself', 'M0 0L9 9V0L0 9', [0]],
  ['nothing for lines that share an end', 'M0 0L9 9 M9 9L9 0', []],
])('reports %s', (_name, pathData, expected) => {
  expect(findCrossingPolylines(flattenPathData(pathData))).toEqual(new Set(expected));
});
