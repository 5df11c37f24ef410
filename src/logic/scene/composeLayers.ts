import type { BodyArea } from '../../types/checkIn';
import { expandBounds } from '../geometry/polygon';
import { createRandom } from '../random';

import type { Composition, SceneContext } from './composition';
import { doesLayerTouchBounds, type Layer } from './engine/layer';
import { LayerBuilder } from './engine/LayerBuilder';
import { PAGE_BOUNDS } from './engine/page';
import { scatterElements } from './engine/scatterElements';
import { createRectangle } from './kit/shapes';
import { createBed } from './ornaments/bed';
import { createBorder } from './ornaments/border';
import { createCanopy } from './ornaments/canopy';
import { createDrift } from './ornaments/drift';
import { createHalo } from './ornaments/halo';
import { mirrorAcrossPage, type OrnamentFactory } from './ornaments/ornament';
import { createPendants } from './ornaments/pendants';
import { createSprigPair } from './ornaments/sprigPair';
import type { ScenePart } from './sceneElement';
import { getWeatherScatters } from './weather';

const ORNAMENT_FACTORIES: Record<BodyArea, OrnamentFactory> = {
  head: createCanopy,
  throat: createPendants,
  chest: createHalo,
  stomach: createBed,
  hands: createSprigPair,
  whole_body: createBorder,
  not_sure: createDrift,
};

/** Wide enough to hold a cloud that runs off the page. */
const BACKGROUND_SHAPE = createRectangle(expandBounds(PAGE_BOUNDS, 110));

function removeCoveredOptionalParts(layers: Layer[], ornamentLayers: Layer[]): Layer[] {
  const coveredParts = layers
    .filter(
      ({ attributes, bounds }) =>
        attributes.optionalPart && ornamentLayers.some((ornament) => doesLayerTouchBounds(ornament, bounds)),
    )
    .map(({ attributes }) => attributes.optionalPart);
  return layers.filter(({ attributes }) => !coveredParts.includes(attributes.optionalPart));
}

/** Returns everything on the page from back to front: the composition, the body-area ornaments and the weather. */
export function composeLayers({ createLayout, motifs }: Composition, context: SceneContext, seed: number): Layer[] {
  const builder = new LayerBuilder({ density: context.density, weather: getWeatherScatters(context.feelingKinds) });
  const isMirrored = createRandom(seed, 'mirroring').getBoolean();
  const buildParts = (parts: ScenePart[] = []) =>
    builder.buildLayers(isMirrored ? [mirrorAcrossPage({ parts })] : parts);
  const buildOrnaments = (...areas: BodyArea[]) =>
    areas
      .filter((area) => context.bodyAreas.includes(area))
      .flatMap((area) =>
        buildParts(ORNAMENT_FACTORIES[area]({ ...context, motifs, random: createRandom(seed, area) })),
      );

  const layout = createLayout(context);
  const sideOrnaments = buildOrnaments('not_sure', 'throat', 'head', 'hands');
  const frontOrnaments = buildOrnaments('stomach', 'whole_body');
  const allLayers = [
    buildParts([{ ...layout.background, pathData: BACKGROUND_SHAPE }]),
    buildParts(layout.backdrop),
    buildOrnaments('chest'),
    buildParts(layout.scenery),
    sideOrnaments,
    buildParts(layout.foreground),
    frontOrnaments,
  ].flat();

  const layers = removeCoveredOptionalParts(allLayers, sideOrnaments.concat(frontOrnaments));
  scatterElements(layers, builder, createRandom(seed, 'scatter'));
  return layers;
}
