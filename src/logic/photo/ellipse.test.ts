import { createCircle, getCellsInEllipse } from './ellipse';
import { getCellCentre } from './grid';

it('lists only the cells of an ellipse that are inside the photo', () => {
  const cells = getCellsInEllipse(createCircle({ x: 0, y: 0 }, 2), 10);

  expect(cells.map((index) => getCellCentre(index, 10))).toEqual([
    { x: 0.5, y: 0.5 },
    { x: 1.5, y: 0.5 },
    { x: 0.5, y: 1.5 },
  ]);
});
