import { partition, sumBy } from 'es-toolkit';

import { getDeltaE } from '../../colour/lab';
import { getMeanColour } from '../colourClusters';

import { getThickness, type RegionNode } from './regionGraph';

const MAX_HALO_THICKNESS_CELLS = 8;
const MIN_HALO_ELONGATION = 4;
const MIN_SIDE_SHARE = 0.3;
/** The detour through the region's colour, from one side's colour to the other's, is at most this much longer. */
const MAX_BLEND_DETOUR_RATIO = 1.2;
/** A real stripe has a contour along both sides. */
const MAX_HALO_SUPPORT = 0.6;

/** Returns whether a region is only the blurred edge between a lighter and a darker area. */
export function isHalo(node: RegionNode): boolean {
  const thickness = getThickness(node);
  if (thickness > MAX_HALO_THICKNESS_CELLS || node.area < MIN_HALO_ELONGATION * thickness * thickness) {
    return false;
  }
  const neighbours = Array.from(node.edges, ([{ colour }, { length, supportSum }]) => ({
    colour,
    weight: length,
    supportSum,
  }));
  const sides = partition(neighbours, ({ colour }) => colour.lightness > node.colour.lightness);
  const [lighter, darker] = sides.map(getMeanColour);
  return (
    sides.every((side) => sumBy(side, ({ weight }) => weight) >= MIN_SIDE_SHARE * node.perimeter) &&
    sumBy(neighbours, ({ supportSum }) => supportSum) <= MAX_HALO_SUPPORT * node.perimeter &&
    getDeltaE(lighter, node.colour) + getDeltaE(node.colour, darker) <=
      MAX_BLEND_DETOUR_RATIO * getDeltaE(lighter, darker)
  );
}
