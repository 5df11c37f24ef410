import { expandBounds } from '../src/logic/geometry/polygon';
import { createRandom } from '../src/logic/random';
import { buildLineArt, partitionPage, type LineArtBuild } from '../src/logic/scene/engine/buildLineArt';
import { LayerBuilder } from '../src/logic/scene/engine/LayerBuilder';
import { PAGE_BOUNDS } from '../src/logic/scene/engine/page';
import { scatterElements } from '../src/logic/scene/engine/scatterElements';
import { createRectangle } from '../src/logic/scene/kit/shapes';
import type { ScenePart } from '../src/logic/scene/sceneElement';

import { flattenPathData } from './flattenPathData';

const PAPER: ScenePart = { accessibilityLabel: 'Paper', pathData: createRectangle(expandBounds(PAGE_BOUNDS, 50)) };

/** Runs `parts` through the scene engine on a plain background named "Paper", with no ornaments or weather. */
export function drawParts(parts: ScenePart[], { density = 1 } = {}): LineArtBuild {
  const builder = new LayerBuilder({ density, weather: [] });
  const layers = builder.buildLayers([PAPER, ...parts]);
  scatterElements(layers, builder, createRandom(1));
  return buildLineArt(partitionPage(layers));
}

/** Returns the names of the regions of `drawParts`, by descending area. */
export function listRegionNames(...parameters: Parameters<typeof drawParts>): string[] {
  return drawParts(...parameters).lineArt.regions.map(({ name }) => name);
}

/** Returns the rounded ends of each detail line that is drawn for `part`, as "x,y x,y". */
export function listDetailEnds(part: ScenePart): string[] {
  return flattenPathData(drawParts([part]).lineArt.detailPathD).map((line) =>
    [line[0], line[line.length - 1]].map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`).join(' '),
  );
}
