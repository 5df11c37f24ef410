import { drawBackground, drawPortrait, drawPuppy } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto } from '../../../../test/photo/grids';
import { getCellIndex } from '../grid';

it('finds a dark-skinned person in a dim photo', async () => {
  const dimPortrait = drawPortrait({ skinColour: '#6B4226' }) + drawBackground('rgba(0, 0, 0, 0.7)');

  expect((await analyseDrawnPhoto(dimPortrait)).people).toHaveLength(1);
});

it('supports no border on the rim of an eye', async () => {
  const { contourSupport, colours } = await analyseDrawnPhoto(drawPuppy());

  expect(contourSupport[getCellIndex({ x: 106, y: 100 }, colours.stride)]).toBe(0);
});

it('finds no spots on the face of a person', async () => {
  expect((await analyseDrawnPhoto(drawPortrait())).spots).toEqual([]);
});
