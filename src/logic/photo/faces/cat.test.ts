import { drawCat, drawPuppy, drawRandomShapes } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto } from '../../../../test/photo/grids';

it('measures the radius of the irises', async () => {
  const { cat } = await analyseDrawnPhoto(drawCat());

  expect(cat?.irisRadius).toBeCloseTo(22, 0);
});

it('finds no cat where the muzzle is as red as paint', async () => {
  const { cat } = await analyseDrawnPhoto(`${drawCat()}<circle cx="128" cy="180" r="18" fill="#FF2010"/>`);

  expect(cat).toBeNull();
});

it('finds no cat in eyes that are dark throughout', async () => {
  const { cat } = await analyseDrawnPhoto(`${drawPuppy()}<circle cx="128" cy="144" r="15" fill="#C08F88"/>`);

  expect(cat).toBeNull();
});

it.each([1, 2, 3])('finds no cat among the random shapes of seed %i', async (seed) => {
  expect((await analyseDrawnPhoto(drawRandomShapes(seed, 150))).cat).toBeNull();
});
