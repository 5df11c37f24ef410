import { clamp, range } from 'es-toolkit';

import type { Point } from '../../../../types/geometry';
import type { Subpath } from '../../../geometry/pathData';
import { getAngle, getDistance, getPolarPoint, RADIANS_PER_DEGREE } from '../../../geometry/point';
import { spreadEvenly, type PathPoint } from '../../kit/alongPath';
import { createLine, createSymmetricShape, repeatPath, warpPath } from '../../kit/paths';
import type { PathSource, ScenePart } from '../../sceneElement';

/** A strip of cloth. */
export interface Band {
  length: number;
  /** `fraction` is of the length. `side` is 0 in the middle, and -1 and 1 at the edges. */
  getPoint: (fraction: number, side: number) => Point;
}

interface CrossSection extends PathPoint {
  halfWidth: number;
}

export type BandStitch = (band: Band) => ScenePart;

export const HEART_STITCH = 'M0 11C-20 -2 -9 -17 0 -6C9 -17 20 -2 0 11Z';
export const FLOWER_STITCH = createSymmetricShape('M0 -2Q1 -12 12 -12Q12 -1 2 0Q12 1 12 12Q1 12 0 2');
const KNIT_STITCH = 'M-14 10Q-11 -3 0 -11Q11 -3 14 10';
const CABLE_TWIST = 'M-13 35C-26 2 26 -2 13 -35';
const LOZENGE = 'M0 -30Q14 -16 19 0Q14 16 0 30Q-14 16 -19 0Q-14 -16 0 -30Z';
/** In these two, x is the side of a band and y is in twists along it. */
const CHUNKY_TWIST = 'M-1.03 -0.1C-0.8 0.6 0.8 0.4 1.03 1.1';
const CHUNKY_TWIST_PLY = 'M-0.6 0.76Q-0.35 0.93 0.05 1';

/** As a fraction of the length of a band. */
const TANGENT_STEP = 0.01;

/** From this density cables and zigzags give way to larger stitches that are regions. */
const CHUNKY_DENSITY = 0.6;

/** Stitches are drawn for a band of this half-width, and shrink in a narrower one. */
const NOMINAL_HALF_WIDTH = 32;
/** Beyond this half-width, stitches grow with the band. */
const WIDE_HALF_WIDTH = 35;
/** Where a band is narrower than this, it has no stitches. */
const MIN_HALF_WIDTH = 17;

/** Returns the middle of `band` at `fraction`, turned along it, and the perpendicular distance to its edges. */
function getCrossSection({ getPoint }: Band, fraction: number): CrossSection {
  const centre = getPoint(fraction, 0);
  const edge = getPoint(fraction, 1);
  const rotation = getAngle(getPoint(fraction - TANGENT_STEP, 0), getPoint(fraction + TANGENT_STEP, 0)) + 90;
  const skew = (getAngle(centre, edge) - rotation) * RADIANS_PER_DEGREE;
  return { ...centre, rotation, halfWidth: Math.abs(getDistance(centre, edge) * Math.cos(skew)) };
}

/** Returns the scale of the largest stitches of `band`. A wide band gets fewer, larger ones. */
function getStitchScale(band: Band): number {
  return Math.max(1, getCrossSection(band, 0.6).halfWidth / WIDE_HALF_WIDTH);
}

function getStitchCount(band: Band, spacing: number): number {
  return Math.max(1, Math.round(band.length / (spacing * getStitchScale(band))));
}

function repeatStitch(stitch: PathSource, band: Band, spacing: number): Subpath[] {
  const count = getStitchCount(band, spacing);
  const maxScale = getStitchScale(band);
  const placements = range(count)
    .map((index) => getCrossSection(band, (index + 0.5) / count))
    .filter(({ halfWidth }) => halfWidth >= MIN_HALF_WIDTH)
    .map(({ halfWidth, ...point }) => ({ ...point, scale: Math.min(maxScale, halfWidth / NOMINAL_HALF_WIDTH) }));
  return repeatPath(stitch, placements);
}

export function createStockingStitch(band: Band): ScenePart {
  return { detailPathData: repeatStitch(KNIT_STITCH, band, 29) };
}

export function createFlowerStitch(band: Band): ScenePart {
  return { solidPathData: repeatStitch(FLOWER_STITCH, band, 62) };
}

/** Returns the point of `band` at `side` that lies square across from its middle at `fraction`, however skewed its rows. */
function getPerpendicularPoint(band: Band, fraction: number, side: number): Point {
  const centre = getCrossSection(band, fraction);
  const skewedPoint = band.getPoint(fraction, side);
  const skew = (getAngle(centre, skewedPoint) - centre.rotation) * RADIANS_PER_DEGREE;
  return band.getPoint(fraction + (getDistance(centre, skewedPoint) * Math.sin(skew)) / band.length, side);
}

export function createCableStitch(band: Band): ScenePart {
  const twistCount = Math.round(band.length / 78);
  const repeatTwist = (twist: PathSource) =>
    range(twistCount).map((index) =>
      warpPath(twist, ({ x, y }) => getPerpendicularPoint(band, clamp((index + y) / twistCount, 0, 1), x)),
    );
  return {
    parts: [
      { maxDensity: CHUNKY_DENSITY, detailPathData: repeatStitch(CABLE_TWIST, band, 36) },
      {
        minDensity: CHUNKY_DENSITY,
        linePathData: repeatTwist(CHUNKY_TWIST),
        detailPathData: repeatTwist(CHUNKY_TWIST_PLY),
      },
    ],
  };
}

/** Returns a zigzag, or on dense pages a row of lozenges. */
export function createZigzagStitch(band: Band): ScenePart {
  const toothCount = getStitchCount(band, 44);
  const corners = spreadEvenly(2 * toothCount + 1, 0, 1).map((fraction, index) => {
    const section = getCrossSection(band, fraction);
    const reach = 0.34 * section.halfWidth;
    return getPolarPoint(section, section.rotation, index % 2 === 0 ? reach : -reach);
  });
  return {
    parts: [
      { maxDensity: CHUNKY_DENSITY, detailPathData: createLine(...corners) },
      { minDensity: CHUNKY_DENSITY, name: 'diamond', pathData: repeatStitch(LOZENGE, band, 82) },
    ],
  };
}
