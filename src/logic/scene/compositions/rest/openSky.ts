import type { BodyArea } from '../../../../types/checkIn';
import type { Point } from '../../../../types/geometry';
import { SUBJECT_RADIUS, type SceneContext } from '../../composition';
import { PAGE_CENTRE } from '../../engine/page';

export interface Disc extends Point {
  radius: number;
}

interface DiscLimits {
  maxRadius: number;
  /** The lowest y that the disc should reach. */
  maxBottom?: number;
}

const CROWDED_SCALE = 0.9;
const MIN_RADIUS = SUBJECT_RADIUS * CROWDED_SCALE;

// In page units, from the side of the frame.
const PLAIN_MARGIN = 56;
const CANOPY_MARGIN = 200;
const SPRIG_MARGIN = 220;
const BED_MARGIN = 200;

/** Their ornaments follow the subject's circle, so they leave no more room than that. */
const ENCIRCLING_AREAS: BodyArea[] = ['chest', 'throat', 'not_sure'];

/** Just over the gap between the subject's circle and the petals of the halo. */
const HALO_OVERLAP = 13;

/** Returns the highest and largest disc that the body-area ornaments leave uncovered. */
export function getOpenSky(
  { bodyAreas, focus, frame }: SceneContext,
  { maxRadius, maxBottom = Infinity }: DiscLimits,
): Disc {
  if (bodyAreas.some((area) => ENCIRCLING_AREAS.includes(area))) {
    return { x: focus.x, y: focus.y, radius: SUBJECT_RADIUS * focus.scale };
  }
  const sideMargin = bodyAreas.includes('hands') ? SPRIG_MARGIN : PLAIN_MARGIN;
  const top = frame.top + (bodyAreas.includes('head') ? CANOPY_MARGIN : PLAIN_MARGIN);
  const freeRadius = Math.min(PAGE_CENTRE - frame.left - sideMargin, (maxBottom - top) / 2);
  const radius = Math.min(maxRadius, Math.max(MIN_RADIUS, freeRadius));
  return { x: PAGE_CENTRE, y: top + radius, radius };
}

/** Returns the open sky `disc`, enlarged to meet the petals if the page has a halo. */
export function expandToHalo({ bodyAreas }: SceneContext, disc: Disc): Disc {
  return bodyAreas.includes('chest') ? { ...disc, radius: disc.radius + HALO_OVERLAP } : disc;
}

/** Returns the lowest y that neither the stomach bed nor the border covers. */
export function getOpenBottom({ bodyAreas, frame }: SceneContext): number {
  return frame.bottom - (bodyAreas.includes('stomach') ? BED_MARGIN : 0);
}

/** Returns the scale of a subject about 600 wide, which must shrink where ornaments close in on it. */
export function getForegroundScale({ bodyAreas }: SceneContext): number {
  const isCrowded = bodyAreas.length > 1 || bodyAreas.includes('hands') || bodyAreas.includes('whole_body');
  return isCrowded ? CROWDED_SCALE : 1;
}
