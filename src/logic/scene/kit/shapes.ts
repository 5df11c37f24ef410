import { range } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { closeCurves, convertRingToSubpath, parsePathData, type Subpath } from '../../geometry/pathData';
import { getPolarPoint, interpolateNumber, RADIANS_PER_DEGREE } from '../../geometry/point';
import { convertBoundsToRing, type Bounds } from '../../geometry/polygon';

import { createSmoothPath, placePath } from './paths';

/** A centre, which defaults to the origin. */
export type Centred = Partial<Point>;

/** Angles are in degrees: 0 points right, 90 down and -90 up. */
export const UP_ANGLE = -90;

const MAX_ARC_STEP_ANGLE = 90;
const SPIRAL_STEP_ANGLE = 30;

/** Runs clockwise if `endAngle` is the greater angle. */
export function createArc({
  x = 0,
  y = 0,
  radius,
  startAngle,
  endAngle,
}: Centred & { radius: number; startAngle: number; endAngle: number }): Subpath {
  const stepCount = Math.ceil(Math.abs(endAngle - startAngle) / MAX_ARC_STEP_ANGLE);
  const stepAngle = (endAngle - startAngle) / stepCount;
  const handleLength = (4 / 3) * Math.tan((stepAngle * RADIANS_PER_DEGREE) / 4) * radius;
  const curves = range(stepCount).map((index) => {
    const angle = startAngle + index * stepAngle;
    const start = getPolarPoint({ x, y }, angle, radius);
    const end = getPolarPoint({ x, y }, angle + stepAngle, radius);
    return [
      start,
      getPolarPoint(start, angle + 90, handleLength),
      getPolarPoint(end, angle + stepAngle - 90, handleLength),
      end,
    ];
  });
  return { curves, isClosed: false };
}

export function createCircle(circle: Centred & { radius: number }): Subpath {
  return closeCurves(createArc({ ...circle, startAngle: 0, endAngle: 360 }).curves);
}

export function createEllipse({
  radiusX,
  radiusY,
  ...placement
}: Centred & { radiusX: number; radiusY: number; rotation?: number }): Subpath {
  return placePath(createCircle({ radius: 1 }), { ...placement, scaleX: radiusX, scaleY: radiusY })[0];
}

export function createRectangle({ cornerRadius = 0, ...bounds }: Bounds & { cornerRadius?: number }): Subpath {
  if (cornerRadius === 0) {
    return convertRingToSubpath(convertBoundsToRing(bounds));
  }
  const { left, top, right, bottom } = bounds;
  const size = Math.abs(cornerRadius);
  // A negative radius scoops the corners out.
  const arc = `A${size} ${size} 0 0 ${cornerRadius > 0 ? 1 : 0}`;
  return parsePathData(
    `M${left + size} ${top}H${right - size}${arc} ${right} ${top + size}V${bottom - size}${arc} ${right - size} ${bottom}` +
      `H${left + size}${arc} ${left} ${bottom - size}V${top + size}${arc} ${left + size} ${top}Z`,
  )[0];
}

interface RadialOutline extends Centred {
  /** The number of points or petals. The first points up. */
  count: number;
  /** The distance to the notches between them. */
  innerRadius: number;
  outerRadius: number;
}

export function createStar({ x = 0, y = 0, count, innerRadius, outerRadius }: RadialOutline): Subpath {
  return convertRingToSubpath(
    range(2 * count).map((index) =>
      getPolarPoint({ x, y }, UP_ANGLE + (180 * index) / count, index % 2 === 0 ? outerRadius : innerRadius),
    ),
  );
}

/** The two control points of half a petal: `spread` is 1 at the notch and 0 at the tip, and `height` the reverse. */
const PETAL_CONTROLS = {
  round: [
    { spread: 1, height: 0.6 },
    { spread: 0.52, height: 1 },
  ],
  pointed: [
    { spread: 1, height: 0.7 },
    { spread: 0.28, height: 0.66 },
  ],
  flame: [
    { spread: 0.5, height: 0 },
    { spread: 0.15, height: 0.4 },
  ],
};

export type PetalShape = keyof typeof PETAL_CONTROLS;

/** Returns one outline of petals, scallops or sun rays. */
export function createRosette(options: RadialOutline & { petalShape?: PetalShape }): Subpath {
  const { x = 0, y = 0, count, innerRadius, outerRadius, petalShape = 'round' } = options;
  const halfAngle = 180 / count;
  const controls = [{ spread: 1, height: 0 }, ...PETAL_CONTROLS[petalShape], { spread: 0, height: 1 }];
  const createHalfPetal = (tipAngle: number, side: number) =>
    controls.map(({ spread, height }) => {
      // A control point at full height lies on the tangent at the tip, which keeps the tip round.
      const tangentFactor = height === 1 ? 1 / Math.cos(spread * halfAngle * RADIANS_PER_DEGREE) : 1;
      const radius = interpolateNumber(innerRadius, outerRadius, height) * tangentFactor;
      return getPolarPoint({ x, y }, tipAngle + side * spread * halfAngle, radius);
    });
  return closeCurves(
    range(count).flatMap((index) => {
      const tipAngle = UP_ANGLE + 2 * halfAngle * index;
      return [createHalfPetal(tipAngle, -1), createHalfPetal(tipAngle, 1).reverse()];
    }),
  );
}

/** Winds inwards from `radius` at `startAngle`, clockwise for a positive `turnCount`. */
export function createSpiral({
  x = 0,
  y = 0,
  radius,
  turnCount,
  startAngle = 0,
}: Centred & { radius: number; turnCount: number; startAngle?: number }): Subpath {
  const stepCount = Math.ceil((Math.abs(turnCount) * 360) / SPIRAL_STEP_ANGLE);
  return createSmoothPath(
    range(stepCount + 1).map((step) =>
      getPolarPoint(
        { x, y },
        startAngle + (360 * turnCount * step) / stepCount,
        radius * interpolateNumber(1, 0.18, step / stepCount),
      ),
    ),
  );
}
