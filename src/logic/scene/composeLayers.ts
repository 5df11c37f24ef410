import type { BodyArea } from '../../types/checkIn';
import type { Point } from '../../types/geometry';
import { PAGE_SIZE } from '../../types/lineArt';
import { expandBounds, getBounds } from '../geometry/polygon';
import { createRandom } from '../random';

import type { Composition, SceneContext } from './composition';
import { doesLayerTouchBounds, type Layer } from './engine/layer';
import { LayerBuilder } from './engine/LayerBuilder';
import { PAGE_BOUNDS } from './engine/page';
import { scatterElements } from './engine/scatterElements';
import { hasAnyArea } from './framing';
import { mirrorAcrossPage } from './kit/mirroring';
import { createRectangle } from './kit/shapes';
import { createBed } from './ornaments/bed';
import { createBorder } from './ornaments/border';
import { createCanopy } from './ornaments/canopy';
import { createDrift } from './ornaments/drift';
import { createHalo, getHaloFocus } from './ornaments/halo';
import { countObstacles } from './ornaments/obstacles';
import type { OrnamentFactory } from './ornaments/ornament';
import { createPendants } from './ornaments/pendants';
import { createSidePair } from './ornaments/sidePair';
import type { ScenePart } from './sceneElement';
import { getWeatherScatters } from './weather';

/** The areas whose ornaments lie in front of the scenery. */
type FrontArea = Exclude<BodyArea, 'chest'>;

const ORNAMENT_FACTORIES: Record<FrontArea, OrnamentFactory> = {
  head: createCanopy,
  throat: createPendants,
  stomach: createBed,
  hands: createSidePair,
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
export function composeLayers(composition: Composition, sceneContext: SceneContext, seed: number): Layer[] {
  const { createLayout, motifs, haloScale } = composition;
  const context = { ...sceneContext, focus: getHaloFocus(sceneContext, haloScale) };
  const weather = getWeatherScatters(context.feelingKinds, motifs.weather);
  const builder = new LayerBuilder({ density: context.density, weather });
  const isMirrored = createRandom(seed, 'mirroring').getBoolean();
  const buildParts = (parts: ScenePart[] = []) =>
    builder.buildLayers(isMirrored ? [mirrorAcrossPage({ parts })] : parts);

  const layout = createLayout(context);
  const halo = hasAnyArea(context, 'chest') ? createHalo({ ...context, random: createRandom(seed, 'chest') }) : [];
  const backgroundLayers = buildParts([{ ...layout.background, pathData: BACKGROUND_SHAPE }]);
  const rearLayers = [layout.backdrop, halo, layout.scenery].flatMap((parts) => buildParts(parts));
  const foregroundLayers = buildParts(layout.foreground);
  const obstacleLayers = rearLayers.concat(foregroundLayers);

  const countObstaclesNear = ({ x, y }: Point, reach: number) =>
    countObstacles(expandBounds(getBounds([{ x: isMirrored ? PAGE_SIZE - x : x, y }]), reach), obstacleLayers);
  const buildOrnaments = (...areas: FrontArea[]) =>
    areas
      .filter((area) => hasAnyArea(context, area))
      .flatMap((area) =>
        buildParts(
          ORNAMENT_FACTORIES[area]({ ...context, motifs, countObstaclesNear, random: createRandom(seed, area) }),
        ),
      );
  const sideOrnaments = buildOrnaments('not_sure', 'throat', 'head', 'hands');
  const frontOrnaments = buildOrnaments('stomach', 'whole_body');

  const allLayers = backgroundLayers.concat(rearLayers, sideOrnaments, foregroundLayers, frontOrnaments);
  const layers = removeCoveredOptionalParts(allLayers, sideOrnaments.concat(frontOrnaments));
  scatterElements(layers, builder, createRandom(seed, 'scatter'));
  return layers;
}
