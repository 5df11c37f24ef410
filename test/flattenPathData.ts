import { flattenSubpath, parsePathData } from '../src/logic/geometry/pathData';
import type { Point } from '../src/types/geometry';

/** Returns one ring or polyline for each subpath of `pathData`. */
export function flattenPathData(pathData: string, tolerance?: number): Point[][] {
  return parsePathData(pathData).map((subpath) => flattenSubpath(subpath, tolerance));
}
