import type { Point } from '../../../../types/geometry';
import { expandBounds } from '../../../geometry/polygon';
import { SUBJECT_RADIUS, type SceneContext } from '../../composition';
import { PAGE_CENTRE } from '../../engine/page';
import { fitSubject, hasAnyArea, ROUND_SUBJECT } from '../../framing';

export interface Disc extends Point {
  radius: number;
}

interface DiscLimits {
  maxRadius: number;
  /** The least distance from the disc to the bottom of the frame. */
  groundDepth?: number;
}

const ENCLOSED_SCALE = 0.9;
/** Leaves room for the glow around a moon. */
const DISC_BOUNDS = expandBounds(ROUND_SUBJECT.bounds, 12);
/** Just over the gap between the subject's circle and the petals of the halo. */
const HALO_OVERLAP = 13;

/** Returns the highest and largest disc that the body-area ornaments leave uncovered. */
export function getOpenSky(context: SceneContext, { maxRadius, groundDepth }: DiscLimits): Disc {
  const fit = {
    ...ROUND_SUBJECT,
    bounds: DISC_BOUNDS,
    maxScale: maxRadius / SUBJECT_RADIUS,
    groundDepth,
    target: { x: PAGE_CENTRE, y: 0 },
  };
  // The pendants and the drifting leaves need the sky around the subject's circle.
  const { x, y, scale } = hasAnyArea(context, 'throat', 'not_sure') ? context.focus : fitSubject(context, fit);
  return { x, y, radius: SUBJECT_RADIUS * scale };
}

/** Returns the open sky `disc`, enlarged to meet the petals if the page has a halo. */
export function expandToHalo(context: SceneContext, disc: Disc): Disc {
  return hasAnyArea(context, 'chest') ? { ...disc, radius: disc.radius + HALO_OVERLAP } : disc;
}

/** Returns the scale of a subject about 600 wide, which must shrink where ornaments close in on it. */
export function getForegroundScale(context: SceneContext): number {
  const { bodyAreas } = context;
  const isEnclosed = bodyAreas.length > 1 || hasAnyArea(context, 'hands', 'whole_body');
  return isEnclosed ? ENCLOSED_SCALE : 1;
}
