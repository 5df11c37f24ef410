import { FillType, Skia, type SkPath } from '@shopify/react-native-skia';

import type { LineArt } from '../types/lineArt';

export interface PagePaths {
  /** By region index. */
  regionPaths: SkPath[];
  detailPath: SkPath;
  solidPath: SkPath;
}

function parsePath(pathD: string): SkPath {
  const path = pathD === '' ? Skia.Path.Make() : Skia.Path.MakeFromSVGString(pathD);
  if (path === null) {
    throw new SyntaxError(`pathD must be SVG path data, received "${pathD}"`);
  }
  // `contains` follows the path's own fill type, so even-odd must be set here for taps inside holes.
  return Skia.PathBuilder.MakeFromPath(path).setFillType(FillType.EvenOdd).detach();
}

export function createPagePaths({ regions, detailPathD, solidPathD }: LineArt): PagePaths {
  return {
    regionPaths: regions.map((region) => parsePath(region.pathD)),
    detailPath: parsePath(detailPathD),
    solidPath: parsePath(solidPathD),
  };
}
