import { drawBackground, drawPortrait } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto } from '../../../../test/photo/grids';

it('finds a dark-skinned person in a dim photo', async () => {
  const dimPortrait = drawPortrait({ skinColour: '#6B4226' }) + drawBackground('rgba(0, 0, 0, 0.7)');

  expect((await analyseDrawnPhoto(dimPortrait)).subjects).toMatchObject([{ kind: 'person' }]);
});
