import simplify from 'simplify-js';

import type { LineArt, Thumbnail } from '../../types/lineArt';
import {
  convertPolylineToSubpath,
  encodePathData,
  flattenSubpath,
  parsePathData,
  type Subpath,
} from '../geometry/pathData';

import { parsePageSvg, serialisePageSvg } from './pageSvg';

/**
 * In page units: under half a pixel on a 400 px tile. Adjacent regions simplify their shared edge
 * independently, and the outline is wide enough to cover the difference.
 */
const SIMPLIFICATION_TOLERANCE = 1;
const FLATTENING_TOLERANCE = SIMPLIFICATION_TOLERANCE / 2;

/** Every path starts with an absolute move, so that paths can be merged by concatenation. */
export function createThumbnail(lineArt: LineArt): Thumbnail {
  return {
    regionPaths: lineArt.regions.map((region) => simplifyPathData(region.pathD)),
    detailPathD: simplifyPathData(lineArt.detailPathD),
    solidPathD: simplifyPathData(lineArt.solidPathD),
  };
}

export function serialiseThumbnail({ regionPaths, detailPathD, solidPathD }: Thumbnail): string {
  return serialisePageSvg({ regions: regionPaths.map((pathData) => ({ d: pathData })), detailPathD, solidPathD });
}

/** The inverse of `serialiseThumbnail`. Throws when `svgText` is truncated or a path is missing or invalid. */
export function parseThumbnail(svgText: string): Thumbnail {
  const { regions, detailPathD, solidPathD } = parsePageSvg(svgText);
  return { regionPaths: regions.map((attributes) => attributes.d), detailPathD, solidPathD };
}

function simplifyPathData(pathData: string): string {
  return encodePathData(parsePathData(pathData).map(simplifySubpath));
}

function simplifySubpath(subpath: Subpath): Subpath {
  const points = simplify(flattenSubpath(subpath, FLATTENING_TOLERANCE), SIMPLIFICATION_TOLERANCE);
  const roundedPoints = points.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  return { ...convertPolylineToSubpath(roundedPoints), isClosed: subpath.isClosed };
}
