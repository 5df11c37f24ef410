import type { Point } from '../../../types/geometry';

/** A change that the engine made to the artwork to keep the page colourable, and roughly where. */
export interface Repair extends Point {
  kind: 'closedGap' | 'mergedSliver' | 'inkedSliver' | 'mergedExcessRegion' | 'shortenedDetail' | 'droppedMark';
  /** The accessible name of the affected shape. */
  name: string;
}
