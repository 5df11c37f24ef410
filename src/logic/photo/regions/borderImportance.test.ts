import { drawBackground } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto, buildLabelGrid } from '../../../../test/photo/grids';

import { getBorderImportance } from './borderImportance';
import { buildRegionGraph } from './regionGraph';

const HALVES = buildLabelGrid(256, (x) => Number(x > 128));

/**
 * `blendWidth` is the fraction of the photo over which the left colour changes to the right one. The black wedge
 * saves the photo from being refused.
 */
async function measureImportance(rightColour: string, blendWidth: number): Promise<number> {
  const analysis = await analyseDrawnPhoto(`<linearGradient id="blend">
      <stop offset="${0.5 - blendWidth / 2}" stop-color="#D9A066"/>
      <stop offset="${0.5 + blendWidth / 2}" stop-color="${rightColour}"/>
    </linearGradient>${drawBackground('url(#blend)')}<path d="M0 0L256 20V0Z"/>`);
  const [edge] = buildRegionGraph(HALVES, analysis).nodes[0].edges.values();
  return getBorderImportance(edge, analysis);
}

it('rates a sharp edge above soft shading between the same colours', async () => {
  expect(await measureImportance('#8C6239', 0)).toBeGreaterThan(1.5 * (await measureImportance('#8C6239', 0.3)));
});

it('rates a change of hue above a change of shade', async () => {
  expect(await measureImportance('#E090A8', 0.3)).toBeGreaterThan(1.5 * (await measureImportance('#8C6239', 0.3)));
});
