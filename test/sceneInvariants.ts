import { MIN_INSCRIBED_RADIUS, MIN_SCENE_REGION_COUNT, PAGE_CORNER_RADIUS } from '../src/logic/scene/engine/page';
import { PAGE_SIZE, type LineArt, type Region } from '../src/types/lineArt';

import { findFalseCells } from './falseCells';
import { findLineArtViolations } from './lineArtInvariants';

function isLabelCutByCorner({ labelPoint, inscribedRadius }: Region): boolean {
  const offsets = [labelPoint.x, labelPoint.y].map((value) => PAGE_CORNER_RADIUS - Math.min(value, PAGE_SIZE - value));
  return offsets.every((offset) => offset > 0) && Math.hypot(...offsets) + inscribedRadius > PAGE_CORNER_RADIUS;
}

/** Describes each way in which `lineArt` falls short of what every check-in page guarantees. */
export async function findSceneViolations(lineArt: LineArt): Promise<string[]> {
  const crowdedLabels = lineArt.regions
    .filter(({ inscribedRadius }) => inscribedRadius < MIN_INSCRIBED_RADIUS)
    .map(({ index, name, inscribedRadius }) => `region ${index} (${name}): inscribedRadius is only ${inscribedRadius}`);
  const cutLabels = lineArt.regions
    .filter(isLabelCutByCorner)
    .map(({ index, name }) => `region ${index} (${name}): a rounded corner of the page cuts the label`);
  return [
    ...findLineArtViolations(lineArt, {
      minRegionCount: MIN_SCENE_REGION_COUNT,
      minInscribedRadius: MIN_INSCRIBED_RADIUS,
    }),
    ...crowdedLabels,
    ...cutLabels,
    ...(await findFalseCells(lineArt)),
  ];
}
