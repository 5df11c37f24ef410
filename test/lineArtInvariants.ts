import { areaPaths, FillRule, union, type Paths64 } from 'clipper2-ts';
import { sumBy } from 'es-toolkit';

import { getDistanceToRing, isPointInPolygon, type Ring } from '../src/logic/geometry/polygon';
import { MAX_REGION_COUNT, PAGE_SIZE, type LineArt, type Region } from '../src/types/lineArt';
import { PALETTE_SIZE } from '../src/types/palette';

import { flattenPathData } from './flattenPathData';

export interface LineArtLimits {
  minRegionCount: number;
  minInscribedRadius: number;
}

const CLIPPER_SCALE = 1000;
const FLATTENING_TOLERANCE = 0.1;
/** In square page units. Rounding to the 0.1 grid lets two borders cross by a hair where they meet at a sharp angle. */
const AREA_TOLERANCE = 5;
/** In page units: how far a stored `inscribedRadius` may exceed the one measured on the encoded path. */
const RADIUS_TOLERANCE = 1;

function convertToEvenOddPaths(rings: Ring[]): Paths64 {
  const paths = rings.map((ring) =>
    ring.map(({ x, y }) => ({ x: Math.round(x * CLIPPER_SCALE), y: Math.round(y * CLIPPER_SCALE) })),
  );
  return union(paths, FillRule.EvenOdd);
}

function getArea(paths: Paths64): number {
  return areaPaths(paths) / CLIPPER_SCALE ** 2;
}

function findLabelViolations(region: Region, rings: Ring[], minInscribedRadius: number): string[] {
  if (!isPointInPolygon(region.labelPoint, rings)) {
    return ['labelPoint is outside the region'];
  }
  const radius = Math.min(...rings.map((ring) => getDistanceToRing(region.labelPoint, ring)));
  if (radius < minInscribedRadius) {
    return [`radius at labelPoint must be at least ${minInscribedRadius}, measured ${radius.toFixed(2)}`];
  }
  if (region.inscribedRadius > radius + RADIUS_TOLERANCE) {
    return [`inscribedRadius is ${region.inscribedRadius}, measured ${radius.toFixed(2)}`];
  }
  return [];
}

function findFieldViolations(region: Region, expectedIndex: number): string[] {
  const violations: string[] = [];
  if (region.index !== expectedIndex) {
    violations.push(`index must be ${expectedIndex}, received ${region.index}`);
  }
  if (region.name.trim() === '') {
    violations.push('name is empty');
  }
  const colourIndex = region.suggestedColourIndex;
  if (!Number.isInteger(colourIndex) || colourIndex < 0 || colourIndex >= PALETTE_SIZE) {
    violations.push(`suggestedColourIndex is out of range, received ${colourIndex}`);
  }
  return violations;
}

function findConnectivityViolations(paths: Paths64): string[] {
  const areas = paths.map((path) => Math.round(getArea([path]))).filter((area) => area > AREA_TOLERANCE);
  return areas.length === 1 ? [] : [`componentCount must be 1, measured areas ${areas.join(', ')}`];
}

function findPartitionViolations(regionPaths: Paths64[]): string[] {
  const coveredArea = getArea(union(regionPaths.flat(), FillRule.NonZero));
  const gapArea = PAGE_SIZE ** 2 - coveredArea;
  const overlapArea = sumBy(regionPaths, getArea) - coveredArea;
  return [
    ...(Math.abs(gapArea) > AREA_TOLERANCE ? [`gapArea must be 0, measured ${gapArea.toFixed(1)}`] : []),
    ...(overlapArea > AREA_TOLERANCE ? [`overlapArea must be 0, measured ${overlapArea.toFixed(1)}`] : []),
  ];
}

/**
 * Measures `lineArt` from its path data alone and describes each broken invariant: the region count, a partition of
 * the page, and for each region one connected shape, room around its label point and valid fields.
 */
export function findLineArtViolations({ regions }: LineArt, limits: LineArtLimits): string[] {
  const regionRings = regions.map((region) => flattenPathData(region.pathD, FLATTENING_TOLERANCE));
  const regionPaths = regionRings.map(convertToEvenOddPaths);

  const violations = regions.flatMap((region, index) =>
    [
      ...findFieldViolations(region, index),
      ...findConnectivityViolations(regionPaths[index]),
      ...findLabelViolations(region, regionRings[index], limits.minInscribedRadius),
    ].map((violation) => `region ${index} (${region.name}): ${violation}`),
  );
  if (regions.length < limits.minRegionCount || regions.length > MAX_REGION_COUNT) {
    violations.push(
      `regionCount must be between ${limits.minRegionCount} and ${MAX_REGION_COUNT}, received ${regions.length}`,
    );
  }
  return [...violations, ...findPartitionViolations(regionPaths)];
}
