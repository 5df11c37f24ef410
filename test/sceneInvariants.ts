import { MIN_INSCRIBED_RADIUS, MIN_SCENE_REGION_COUNT } from '../src/logic/scene/engine/page';
import type { LineArt } from '../src/types/lineArt';

import { findFalseCells } from './falseCells';
import { findLineArtViolations } from './lineArtInvariants';

/** Describes each way in which `lineArt` falls short of what every check-in page guarantees. */
export async function findSceneViolations(lineArt: LineArt): Promise<string[]> {
  const crowdedLabels = lineArt.regions
    .filter(({ inscribedRadius }) => inscribedRadius < MIN_INSCRIBED_RADIUS)
    .map(({ index, name, inscribedRadius }) => `region ${index} (${name}): inscribedRadius is only ${inscribedRadius}`);
  return [
    ...findLineArtViolations(lineArt, {
      minRegionCount: MIN_SCENE_REGION_COUNT,
      minInscribedRadius: MIN_INSCRIBED_RADIUS,
    }),
    ...crowdedLabels,
    ...(await findFalseCells(lineArt)),
  ];
}
