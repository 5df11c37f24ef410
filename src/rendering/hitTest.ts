import type { SkPath } from '@shopify/react-native-skia';

import type { Point } from '../types/geometry';

/** In page units; reaches the page from the outer edge of its border line. */
const PROBE_DISTANCE = 4;

const PROBE_OFFSETS: Point[] = [
  { x: 0, y: 0 },
  { x: PROBE_DISTANCE, y: PROBE_DISTANCE },
  { x: -PROBE_DISTANCE, y: PROBE_DISTANCE },
  { x: PROBE_DISTANCE, y: -PROBE_DISTANCE },
  { x: -PROBE_DISTANCE, y: -PROBE_DISTANCE },
];

/**
 * Returns the index of the region at `point`, or null outside the page. Outlines are centred on region borders,
 * so a point on an outline lies in the nearest region.
 */
export function findRegionIndex(regionPaths: SkPath[], point: Point): number | null {
  for (const offset of PROBE_OFFSETS) {
    const regionIndex = regionPaths.findIndex((path) => path.contains(point.x + offset.x, point.y + offset.y));
    if (regionIndex !== -1) {
      return regionIndex;
    }
  }
  return null;
}
