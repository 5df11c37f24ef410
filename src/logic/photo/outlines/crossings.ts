import { getBounds, type Polyline } from '../../geometry/polygon';
import { findCrossingFraction } from '../../geometry/segment';

/** Returns the indices of the polylines that cross another one or themselves. Sharing an end is not a crossing. */
export function findCrossingPolylines(polylines: Polyline[]): Set<number> {
  const segments = polylines
    .flatMap((polyline, polylineIndex) =>
      polyline.slice(1).map((end, index) => {
        const start = polyline[index];
        const { left, top, right, bottom } = getBounds([start, end]);
        return { start, end, left, top, right, bottom, polylineIndex };
      }),
    )
    .sort((first, second) => first.left - second.left);

  const crossingIndices = new Set<number>();
  segments.forEach((segment, position) => {
    const { top, right, bottom } = segment;
    for (let next = position + 1; next < segments.length && segments[next].left <= right; next++) {
      const other = segments[next];
      if (other.top <= bottom && other.bottom >= top && findCrossingFraction(segment, other) !== null) {
        crossingIndices.add(segment.polylineIndex).add(other.polylineIndex);
      }
    }
  });
  return crossingIndices;
}
