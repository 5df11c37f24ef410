import { countBy } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { PAGE_SIZE } from '../../../types/lineArt';

interface RegionPlacement {
  labelPoint: Point;
  /** The region's share of the page area, from 0 to 1. */
  areaFraction: number;
}

const MIN_LARGE_AREA_FRACTION = 0.05;
const MIN_MEDIUM_AREA_FRACTION = 0.008;

const POSITION_NAMES = [
  ['top left', 'top centre', 'top right'],
  ['middle left', 'centre', 'middle right'],
  ['bottom left', 'bottom centre', 'bottom right'],
];

function getSizeName(areaFraction: number): string {
  if (areaFraction >= MIN_LARGE_AREA_FRACTION) {
    return 'Large';
  }
  return areaFraction >= MIN_MEDIUM_AREA_FRACTION ? 'Medium' : 'Small';
}

function getPositionName({ x, y }: Point): string {
  const getThird = (coordinate: number) => Math.floor((3 * coordinate) / PAGE_SIZE);
  return POSITION_NAMES[getThird(y)][getThird(x)];
}

/** Returns a distinct accessible name for each region, such as "Small shape, top left, 2 of 3". */
export function nameRegions(placements: RegionPlacement[]): string[] {
  const names = placements.map(
    ({ areaFraction, labelPoint }) => `${getSizeName(areaFraction)} shape, ${getPositionName(labelPoint)}`,
  );
  const totalCounts = countBy(names, (name) => name);
  return names.map((name, index) => {
    const ordinal = names.slice(0, index + 1).filter((earlierName) => earlierName === name).length;
    return totalCounts[name] === 1 ? name : `${name}, ${ordinal} of ${totalCounts[name]}`;
  });
}
