import type { Point } from '../../../types/geometry';
import { PAGE_SIZE } from '../../../types/lineArt';
import { getDistanceToSegment } from '../../geometry/point';
import type { Bounds } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';

/** In page units: `findNearPoint` finds every segment within this distance. */
export const SEARCH_RADIUS = 9;

const BUCKET_SIZE = 32;
/** One spare bucket on each side holds what the search radius adds beyond the page. */
const BUCKETS_PER_ROW = Math.ceil(PAGE_SIZE / BUCKET_SIZE) + 2;

/** A segment with its bounds expanded by `SEARCH_RADIUS`. */
interface Entry<Item> extends Bounds {
  item: Item;
}

function getBucketCoordinate(pageCoordinate: number): number {
  return (pageCoordinate / BUCKET_SIZE + 1) | 0;
}

function createEntry<Item extends Segment>(item: Item, margin: number): Entry<Item> {
  const { start, end } = item;
  return {
    left: (start.x < end.x ? start.x : end.x) - margin,
    top: (start.y < end.y ? start.y : end.y) - margin,
    right: (start.x < end.x ? end.x : start.x) + margin,
    bottom: (start.y < end.y ? end.y : start.y) + margin,
    item,
  };
}

/** A spatial index of short segments on the page. */
export class SegmentGrid<Item extends Segment> {
  private readonly buckets = Array.from({ length: BUCKETS_PER_ROW ** 2 }, (): Entry<Item>[] => []);

  addSegment(item: Item): void {
    const entry = createEntry(item, SEARCH_RADIUS);
    this.visitBuckets(entry, (bucket) => bucket.push(entry));
  }

  removeSegment(item: Item): void {
    this.visitBuckets(createEntry(item, SEARCH_RADIUS), (bucket) => {
      const index = bucket.findIndex((entry) => entry.item === item);
      if (index >= 0) {
        bucket.splice(index, 1);
      }
    });
  }

  /** The result may also hold segments that are somewhat further than `SEARCH_RADIUS`. */
  findNearPoint({ x, y }: Point): Item[] {
    const bucket = this.buckets[getBucketCoordinate(y) * BUCKETS_PER_ROW + getBucketCoordinate(x)];
    const items: Item[] = [];
    for (let index = 0; index < bucket.length; index++) {
      const entry = bucket[index];
      if (x >= entry.left && x <= entry.right && y >= entry.top && y <= entry.bottom) {
        items.push(entry.item);
      }
    }
    return items;
  }

  /** Returns the segments whose bounds come within `distance`, at most `SEARCH_RADIUS`, of the bounds of `segment`. */
  findNearSegment(segment: Segment, distance: number): Item[] {
    const { left, top, right, bottom } = createEntry(segment, distance - SEARCH_RADIUS);
    const items: Item[] = [];
    this.visitBuckets(createEntry(segment, 0), (bucket) => {
      for (let index = 0; index < bucket.length; index++) {
        const entry = bucket[index];
        const isNear = right >= entry.left && left <= entry.right && bottom >= entry.top && top <= entry.bottom;
        if (isNear && !items.includes(entry.item)) {
          items.push(entry.item);
        }
      }
    });
    return items;
  }

  /** Returns the distance from `point` to the nearest segment, or `maxDistance` (at most 40) if that is less. */
  getClearance(point: Point, maxDistance: number): number {
    const { x, y } = point;
    let clearance = maxDistance;
    this.visitBuckets(createEntry({ start: point, end: point }, Math.max(0, maxDistance - SEARCH_RADIUS)), (bucket) => {
      for (let index = 0; index < bucket.length; index++) {
        const entry = bucket[index];
        const reach = clearance - SEARCH_RADIUS;
        if (x + reach > entry.left && x - reach < entry.right && y + reach > entry.top && y - reach < entry.bottom) {
          clearance = Math.min(clearance, getDistanceToSegment(point, entry.item.start, entry.item.end));
        }
      }
    });
    return clearance;
  }

  private visitBuckets(bounds: Bounds, visit: (bucket: Entry<Item>[]) => void): void {
    const firstColumn = getBucketCoordinate(bounds.left);
    const lastColumn = getBucketCoordinate(bounds.right);
    const lastRow = getBucketCoordinate(bounds.bottom);
    for (let row = getBucketCoordinate(bounds.top); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        visit(this.buckets[row * BUCKETS_PER_ROW + column]);
      }
    }
  }
}
