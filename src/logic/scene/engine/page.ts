import { PAGE_SIZE } from '../../../types/lineArt';
import type { Bounds } from '../../geometry/polygon';

export const PAGE_BOUNDS: Bounds = { left: 0, top: 0, right: PAGE_SIZE, bottom: PAGE_SIZE };
export const PAGE_CENTRE = PAGE_SIZE / 2;
/** In page units. The canvas hides what lies beyond its rounded corners. */
export const PAGE_CORNER_RADIUS = 40;

export const MIN_SCENE_REGION_COUNT = 25;
export const MIN_INSCRIBED_RADIUS = 12;

export function isWithinPage({ left, top, right, bottom }: Bounds): boolean {
  return left >= 0 && top >= 0 && right <= PAGE_SIZE && bottom <= PAGE_SIZE;
}
