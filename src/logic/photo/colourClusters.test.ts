import { findColourClusters, type WeightedColour } from './colourClusters';

function buildGrey(lightness: number, weight = 1): WeightedColour {
  return { colour: { lightness, a: 0, b: 0 }, weight };
}

it('puts a centre at the weighted mean of each group', () => {
  const samples = [buildGrey(10, 3), buildGrey(14), buildGrey(80), buildGrey(90)];

  const centres = findColourClusters(samples, { clusterCount: 2, iterationCount: 2 });

  expect(centres.map(({ lightness }) => lightness)).toEqual([11, 85]);
});

it('returns no more centres than there are distinct colours', () => {
  expect(
    findColourClusters([buildGrey(10), buildGrey(10), buildGrey(50)], { clusterCount: 8, iterationCount: 2 }),
  ).toHaveLength(2);
});
