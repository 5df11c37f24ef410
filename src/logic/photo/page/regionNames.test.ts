import { nameRegions } from './regionNames';

it('names a region by its size and position', () => {
  expect(
    nameRegions([
      { labelPoint: { x: 100, y: 100 }, areaFraction: 0.2 },
      { labelPoint: { x: 500, y: 500 }, areaFraction: 0.02 },
    ]),
  ).toEqual(['Large shape, top left', 'Medium shape, centre']);
});

it('numbers regions that would share a name', () => {
  const placement = { labelPoint: { x: 900, y: 900 }, areaFraction: 0.002 };

  expect(nameRegions([placement, placement])).toEqual([
    'Small shape, bottom right, 1 of 2',
    'Small shape, bottom right, 2 of 2',
  ]);
});
