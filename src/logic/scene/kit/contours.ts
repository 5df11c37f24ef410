import type { Point } from '../../../types/geometry';
import { PAGE_SIZE } from '../../../types/lineArt';
import type { Bezier } from '../../geometry/bezier';
import { flattenSubpath, type Subpath } from '../../geometry/pathData';
import { interpolateNumber } from '../../geometry/point';
import { getBounds } from '../../geometry/polygon';
import type { SceneContext } from '../composition';
import { PAGE_CENTRE } from '../engine/page';
import { getSubpaths, type PathSource } from '../sceneElement';

import { createLine, joinIntoShape } from './paths';

interface ContourOptions {
  /** The mean height at the middle of the page. */
  y: number;
  /** Half the rise from a trough to a crest, before the feelings scale it. */
  amplitude?: number;
  /** The distance between crests, before the feelings scale it. */
  wavelength?: number;
  /** The drop for each unit to the right. */
  slope?: number;
  /** The position of one crest; random by default. */
  crestX?: number;
}

type ContourContext = Pick<SceneContext, 'random' | 'curveStyle'>;

/** How far a contour and its shape reach beyond the page. */
const BLEED = 40;

/** Returns alternating crests and troughs from beyond the left of the page to beyond its right, a crest first. */
function getExtrema({ random, curveStyle }: ContourContext, options: ContourOptions): Point[] {
  const { y, amplitude = 36, wavelength = 640, slope = 0, crestX = random.getNumber(0, PAGE_SIZE) } = options;
  const step = (wavelength * curveStyle.wavelengthFactor) / 2;
  const firstX = crestX - 2 * step * Math.ceil((crestX + BLEED + step / 2) / (2 * step));
  const getVariation = () => random.getNumber(-1, 1) * curveStyle.irregularity;

  const extrema: Point[] = [];
  for (let index = 0; index % 2 === 0 || firstX + (index - 1.5) * step < PAGE_SIZE + BLEED; index++) {
    const x = firstX + (index + 0.22 * getVariation()) * step;
    const height = amplitude * curveStyle.amplitudeFactor * (1 + 0.5 * getVariation());
    extrema.push({ x, y: y + slope * (x - PAGE_CENTRE) + (index % 2 === 0 ? -height : height) });
  }
  return extrema;
}

function dropOffPageCurves(curves: Bezier[]): Subpath {
  return {
    curves: curves.filter(([start, , , end]) => end.x > -BLEED && start.x < PAGE_SIZE + BLEED),
    isClosed: false,
  };
}

/** Returns a line across the page, for a ridge or a swell, in the curve character of the feelings. */
export function createContour(context: ContourContext, options: ContourOptions): Subpath {
  const { slope = 0 } = options;
  const { sharpness } = context.curveStyle;
  const extrema = getExtrema(context, options);
  const getHandle = (index: number, span: number) => {
    const reach = span * (0.38 + (index % 2 === 0 ? -0.24 : 0.24) * sharpness);
    return { x: extrema[index].x + reach, y: extrema[index].y + reach * slope };
  };
  const curves = extrema.slice(1).map((end, index) => {
    const span = end.x - extrema[index].x;
    return [extrema[index], getHandle(index, span), getHandle(index + 1, -span), end];
  });
  return dropOffPageCurves(curves);
}

/** Returns a line of pointed crests across the page, for water. A negative `amplitude` gives the top of a cloud bank. */
export function createCuspedContour(context: ContourContext, options: ContourOptions): Subpath {
  const extrema = getExtrema(context, { amplitude: 16, wavelength: 170, ...options });
  const curves = extrema.flatMap((trough, index) => {
    if (index % 2 === 0) {
      return [];
    }
    const start = extrema[index - 1];
    const end = extrema[index + 1];
    const getHandle = (crest: Point) => ({
      x: interpolateNumber(crest.x, trough.x, 0.4),
      y: interpolateNumber(crest.y, trough.y, 4 / 3),
    });
    return [[start, getHandle(start), getHandle(end), end]];
  });
  return dropOffPageCurves(curves);
}

/** Returns the shape from `contour`, drawn from left to right, down to beyond the page. */
export function closeBelow(contour: PathSource): Subpath {
  const points = getSubpaths(contour)[0].curves.flat();
  const bottom = Math.max(PAGE_SIZE, getBounds(points).bottom) + BLEED;
  return joinIntoShape(
    contour,
    createLine({ x: points[points.length - 1].x, y: bottom }, { x: points[0].x, y: bottom }),
  );
}

/** Returns the shape below a level horizon at `y`. */
export function createShapeBelow(y: number): Subpath {
  return closeBelow(`M${-BLEED} ${y}H${PAGE_SIZE + BLEED}`);
}

/** Returns the point of `contour`, drawn from left to right, at `x`. Use it to stand things on a hill. */
export function getContourPoint(contour: PathSource, x: number): Point {
  const points = flattenSubpath(getSubpaths(contour)[0], 1);
  const endIndex = points.findIndex((point) => point.x > x);
  if (endIndex < 1) {
    throw new RangeError(`x must lie within the contour, received ${x}`);
  }
  const start = points[endIndex - 1];
  const end = points[endIndex];
  return { x, y: interpolateNumber(start.y, end.y, (x - start.x) / (end.x - start.x)) };
}
