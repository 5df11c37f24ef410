import { clamp } from 'es-toolkit';

import type { CheckIn } from '../../types/checkIn';
import type { ColouringPage } from '../../types/lineArt';

import { composeLayers } from './composeLayers';
import type { Composition } from './composition';
import { buildLineArt, partitionPage, type LineArtBuild, type PagePartition } from './engine/buildLineArt';
import { LayerBuilder } from './engine/LayerBuilder';
import { MIN_SCENE_REGION_COUNT } from './engine/page';
import { spreadEvenly } from './kit/alongPath';
import { createTiledBand } from './ornaments/border';
import { createSceneContext } from './sceneContext';
import { blendSlotColour } from './scenePalette';

/** A page, with the measurements that help an artist improve its composition. */
export interface DrawnComposition
  extends ColouringPage, Pick<LineArtBuild, 'repairs'>, Pick<PagePartition, 'subjectBlending'> {
  attemptCount: number;
}

const MAX_ATTEMPT_COUNT = 3;
/** Above this, the subject is hard to make out when the page is coloured by number. */
export const MAX_SUBJECT_BLENDING = 0.35;
/** Merging this many of the smallest regions goes unnoticed; more calls for a sparser drawing. */
const MAX_EXCESS_REGION_COUNT = 4;
const DENSITY_STEP = 0.3;
/** Seven cuts on each of four sides give 28 regions, whatever else is on the page. */
const FALLBACK_BAND = createTiledBand(spreadEvenly(7, -390, 390));

/** Returns how the density must change to bring the region count within its limits. */
function getDensityCorrection({ shapes, mergeRepairs }: PagePartition): number {
  if (shapes.length < MIN_SCENE_REGION_COUNT) {
    return DENSITY_STEP;
  }
  return mergeRepairs.filter(({ kind }) => kind === 'mergedExcessRegion').length > MAX_EXCESS_REGION_COUNT
    ? -DENSITY_STEP
    : 0;
}

/** A wrong region count outweighs any blending, which is at most 1. */
function getPenalty(partition: PagePartition): number {
  return partition.subjectBlending + (getDensityCorrection(partition) === 0 ? 0 : 1);
}

/** Draws `composition`, again if its region count is out of range or its subject blends into the background. */
export function drawComposition(
  composition: Composition,
  answers: Pick<CheckIn, 'feelings' | 'bodyAreas'>,
  seed: number,
): DrawnComposition {
  const drawAttempt = (attemptIndex: number, densityOffset: number) => {
    const context = createSceneContext(answers, seed, attemptIndex);
    const layers = composeLayers(
      composition,
      { ...context, density: clamp(context.density + densityOffset, 0, 1) },
      seed,
    );
    return { context, layers, densityOffset, partition: partitionPage(layers) };
  };

  let latest = drawAttempt(0, 0);
  let best = latest;
  let attemptCount = 1;
  while (attemptCount < MAX_ATTEMPT_COUNT && getPenalty(best.partition) > MAX_SUBJECT_BLENDING) {
    latest = drawAttempt(attemptCount, latest.densityOffset + getDensityCorrection(latest.partition));
    best = getPenalty(latest.partition) < getPenalty(best.partition) ? latest : best;
    attemptCount++;
  }

  const partition =
    best.partition.shapes.length >= MIN_SCENE_REGION_COUNT
      ? best.partition
      : partitionPage(best.layers.concat(new LayerBuilder({ density: 1, weather: [] }).buildLayers([FALLBACK_BAND])));
  const { lineArt, slotOrder, repairs } = buildLineArt(partition);
  const colours = slotOrder.map((slot) => blendSlotColour(best.context.feelingKinds, slot));
  return { lineArt, colours, repairs, subjectBlending: partition.subjectBlending, attemptCount };
}
