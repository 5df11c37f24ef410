import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { uniq } from 'es-toolkit';

import { getFeeling } from '../../src/data/feelings';
import { serialiseLineArt } from '../../src/logic/drawing/regionSvg';
import { drawComposition } from '../../src/logic/scene/drawComposition';
import { writeContactSheets } from '../shared/contactSheet';
import type { PageStyle } from '../shared/renderPage';

import type { SceneRequest } from './sceneRequests';

const PAGE_STYLES: PageStyle[] = ['outline', 'filled'];
const MAX_COLUMN_COUNT = 4;

/** Writes a region SVG for each request, `manifest.json` and contact sheets. Fewer pages get larger tiles. */
export async function writeScenes(requests: SceneRequest[], outputDirectory: string): Promise<void> {
  const scenes = requests.map((request, index) => ({
    ...request,
    svgFileName: `scene-${String(index + 1).padStart(3, '0')}.svg`,
    page: drawComposition(request.composition, request, request.seed),
  }));

  await mkdir(outputDirectory, { recursive: true });
  for (const { svgFileName, page } of scenes) {
    await writeFile(path.join(outputDirectory, svgFileName), serialiseLineArt(page.lineArt));
  }

  const manifest = scenes.map(({ svgFileName, need, feelings, bodyAreas, composition, page }) => ({
    svgFileName,
    need,
    feelingKinds: uniq(feelings.map((id) => getFeeling(id).kind)),
    bodyAreas,
    compositionId: composition.id,
    colours: page.colours,
  }));
  await writeFile(path.join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);

  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil(Math.sqrt(scenes.length)));
  for (const style of PAGE_STYLES) {
    const tiles = scenes.map(({ seed, feelings, bodyAreas, page }) => ({
      caption: `#${seed} · ${page.lineArt.regions.length} regions · ${feelings.join('+')} · ${bodyAreas.join('+')}`,
      page,
      style,
    }));
    console.log((await writeContactSheets(tiles, { outputDirectory, name: style, columnCount })).join('\n'));
  }
}
