import { clamp } from 'es-toolkit';

import type { BodyArea } from '../../../../types/checkIn';
import type { Focus, SceneContext } from '../../composition';
import { PAGE_CENTRE } from '../../engine/page';

/** Measured at scale 1 from the point on the ground midway between the two trees. */
export interface TreePairSize {
  halfWidth: number;
  height: number;
  /** The room below the ground line. */
  depth: number;
  /** The room below the ground line that keeps the subject clear of the stomach bed. */
  depthWithBed: number;
}

/** The areas whose ornaments stand beside or around the subject. */
const FLANKING_AREAS: BodyArea[] = ['throat', 'chest', 'hands', 'not_sure'];
/** Every pair of trees keeps all its regions at this scale, and is smaller only where it would be too tall. */
const FLANKED_SCALE = 0.8;
/** In page units. */
const FRAME_MARGIN = 36;
const OVERHEAD_MARGIN = 190;
const RAISED_CROWN_TOP = 90;

/** A pair of trees is larger than the subject's circle, so it takes all the room that the ornaments leave. */
export function getTreePairPlacement(
  { focus, frame, bodyAreas }: Pick<SceneContext, 'focus' | 'frame' | 'bodyAreas'>,
  size: TreePairSize,
): Focus {
  const depth = bodyAreas.includes('stomach') ? size.depthWithBed : size.depth;
  const hasOrnamentAbove = bodyAreas.includes('head') || bodyAreas.includes('throat');
  const top = frame.top + (hasOrnamentAbove ? OVERHEAD_MARGIN : FRAME_MARGIN);
  const freeHalfWidth = PAGE_CENTRE - frame.left - FRAME_MARGIN;
  const isFlanked = bodyAreas.some((area) => FLANKING_AREAS.includes(area));
  const scaleForWidth = isFlanked ? FLANKED_SCALE : clamp(freeHalfWidth / size.halfWidth, FLANKED_SCALE, 1);
  const scale = Math.min(scaleForWidth, (frame.bottom - top) / (size.height + depth));

  const lowestY = frame.bottom - depth * scale;
  // The crowns rise clear of the sprigs of the hands, unless pendants hang there.
  const isRaised = bodyAreas.includes('hands') && !bodyAreas.includes('throat');
  const raisedY = Math.max(top, RAISED_CROWN_TOP) + size.height * scale;
  const maxShift = Math.max(0, freeHalfWidth - size.halfWidth * scale);
  const preferredX = bodyAreas.includes('stomach') ? PAGE_CENTRE : focus.x;
  return {
    x: clamp(preferredX, PAGE_CENTRE - maxShift, PAGE_CENTRE + maxShift),
    y: isRaised ? Math.min(raisedY, lowestY) : lowestY,
    scale,
  };
}
