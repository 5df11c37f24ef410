import { parseLabelGrid } from '../../../../test/photo/grids';

import { isFrameBorder, traceBorders, type Border } from './borders';

function traceInnerBorders(rows: string[]): Border[] {
  return traceBorders(parseLabelGrid(rows)).filter((border) => !isFrameBorder(border));
}

it('traces a border once, with the label on each side', () => {
  expect(traceInnerBorders(['01', '01'])).toEqual([
    {
      leftLabel: 1,
      rightLabel: 0,
      points: [
        { x: 1, y: 0 },
        { x: 1, y: 1 },
        { x: 1, y: 2 },
      ],
    },
  ]);
});

it('ends borders where three labels meet', () => {
  expect(traceInnerBorders(['01', '22'])).toHaveLength(3);
});

it('closes the border of an island on the point that it starts from', () => {
  const [{ points }] = traceInnerBorders(['000', '010', '000']);

  expect(points.lastIndexOf(points[0])).toBe(4);
});

it('splits the frame at the corners of the photo', () => {
  expect(traceBorders(parseLabelGrid(['00', '00']))).toHaveLength(4);
});
