import { uniq } from 'es-toolkit';

import { drawBackground, drawDiscs } from '../../../../test/photo/drawnPhotos';
import { getLabelAt, renderColourGrid } from '../../../../test/photo/grids';

import { posteriseColours } from './posterise';

it('puts shapes of one colour in one cluster, and other colours in others', async () => {
  const clusters = posteriseColours(await renderColourGrid(drawBackground('white') + drawDiscs()));

  const [topRow, bottomRow] = [58, 198].map((y) => [38, 98, 158, 218].map((x) => getLabelAt(clusters, x, y)));

  expect(uniq(topRow)).toHaveLength(4);
  expect(bottomRow).toEqual(topRow);
});
