import path from 'node:path';
import { pathToFileURL } from 'node:url';

import sharp from 'sharp';

import { getBoundsCentre, getCombinedBounds } from '../../src/logic/geometry/polygon';
import { LayerBuilder } from '../../src/logic/scene/engine/LayerBuilder';
import { PAGE_CENTRE } from '../../src/logic/scene/engine/page';
import { placeElement, type SceneElement } from '../../src/logic/scene/sceneElement';
import { PAGE_SIZE } from '../../src/types/lineArt';
import { drawParts } from '../../test/drawParts';
import { writeContactSheets, type Tile } from '../shared/contactSheet';
import { renderPage } from '../shared/renderPage';

const MIN_CROP_SIZE = 260;
const CROP_MARGIN = 40;
const MAX_COLUMN_COUNT = 6;

function isSceneElement(value: unknown): value is SceneElement {
  return typeof value === 'object' && value !== null && 'accessibilityLabel' in value;
}

async function createElementTile(exportName: string, element: SceneElement): Promise<Tile> {
  const bounds = getCombinedBounds(new LayerBuilder({ density: 1, weather: [] }).buildLayers([element]));
  const centre = getBoundsCentre(bounds);
  const { lineArt, repairs } = drawParts([
    placeElement(element, { x: PAGE_CENTRE - centre.x, y: PAGE_CENTRE - centre.y }),
  ]);

  const extent = Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top) + CROP_MARGIN;
  const size = Math.round(Math.min(PAGE_SIZE, Math.max(MIN_CROP_SIZE, extent)));
  const offset = Math.floor((PAGE_SIZE - size) / 2);
  const image = await sharp(await renderPage({ lineArt, colours: [] }, { style: 'outline' }))
    .extract({ left: offset, top: offset, width: size, height: size })
    .toBuffer();
  return { caption: `${exportName} · ${lineArt.regions.length - 1} · ${repairs.length} repairs`, image };
}

/** Writes contact sheets of every element that the modules export, at density 1, captioned with its region count. */
export async function writeElementSheets(modulePaths: string[], outputDirectory: string): Promise<void> {
  const tiles: Tile[] = [];
  for (const modulePath of modulePaths) {
    const moduleExports = (await import(pathToFileURL(path.resolve(modulePath)).href)) as Record<string, unknown>;
    for (const [exportName, value] of Object.entries(moduleExports)) {
      if (isSceneElement(value)) {
        tiles.push(await createElementTile(exportName, value));
      }
    }
  }
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil(Math.sqrt(tiles.length)));
  const sheetOptions = { outputDirectory, name: 'elements', columnCount, tilesPerSheet: MAX_COLUMN_COUNT ** 2 };
  console.log((await writeContactSheets(tiles, sheetOptions)).join('\n'));
}
