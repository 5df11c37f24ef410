import { range } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { getDeltaE, getLabAt, type Lab } from '../../colour/lab';
import type { Ring } from '../../geometry/polygon';
import { scoreCue } from '../cues';
import { isPointInEllipse, type Ellipse } from '../ellipse';
import { getNearestCellIndex, type ColourGrid } from '../grid';
import { getIlluminationRatio } from '../material';

import { findCheapestLoop } from './cheapestLoop';
import { convertFromFaceCoordinates, type Face } from './face';

/** A typical face from hairline to chin, in face coordinates. The outline is this oval, scaled along each ray. */
const OVAL: Ellipse = { x: 0, y: 0.35, radiusX: 1.05, radiusY: 1.4 };
const RAY_COUNT = 48;
const SCALES = range(30).map((step) => 0.62 + 0.03 * step);
/** The outline stays outside these: the eyes with their brows, and the mouth. */
const FEATURE_AREAS: Ellipse[] = [
  { x: 0, y: -0.08, radiusX: 0.84, radiusY: 0.6 },
  { x: 0, y: 1.03, radiusX: 0.62, radiusY: 0.55 },
];

const FEATURE_COST = 5;
const SCALE_COST = 4;
const SKIN_REWARD = 0.05;
const FOREIGN_COLOUR_COST = 0.26;
const FOREIGN_CHROMA_DIFFERENCE = { worst: 15, best: 35 };
const FOREIGN_ILLUMINATION_RATIO = { worst: 1.18, best: 1.65 };
const MAX_EDGE_REWARD = 2.4;
/** An edge of this ΔE, on skin of `TYPICAL_SKIN_LIGHTNESS`, earns half the reward. Darker skin needs less. */
const HALF_REWARD_DELTA_E = 17;
const TYPICAL_SKIN_LIGHTNESS = 60;
/** Skin below this is probably the neck, so enclosing it earns nothing. */
const JAW_Y = 1.1;

/** Returns 0 for a colour that could be `skin` in other light, up to 1 for hair, clothing or background. */
function getForeignness(colour: Lab, skin: Lab): number {
  const ratio = getIlluminationRatio(colour, skin.lightness);
  return Math.max(
    scoreCue(Math.hypot(colour.a * ratio - skin.a, colour.b * ratio - skin.b), FOREIGN_CHROMA_DIFFERENCE),
    scoreCue(Math.max(ratio, 1 / ratio), FOREIGN_ILLUMINATION_RATIO),
  );
}

/** Returns the cost of ending the face at each point of one ray. */
function getRayCosts(points: Point[], rayColours: Lab[], skin: Lab): number[] {
  const contrastGain = getIlluminationRatio(skin, TYPICAL_SKIN_LIGHTNESS);
  let enclosedCost = 0;
  return points.map((point, step) => {
    if (FEATURE_AREAS.some((area) => isPointInEllipse(point, area))) {
      return FEATURE_COST;
    }
    const colour = rayColours[step];
    enclosedCost += FOREIGN_COLOUR_COST * getForeignness(colour, skin) - (point.y < JAW_Y ? SKIN_REWARD : 0);
    const contrast = contrastGain * getDeltaE(rayColours[step - 1] ?? colour, rayColours[step + 1] ?? colour);
    const edgeReward = (MAX_EDGE_REWARD * contrast) / (contrast + HALF_REWARD_DELTA_E);
    return enclosedCost + SCALE_COST * (SCALES[step] - 1) ** 2 - edgeReward;
  });
}

/**
 * Returns the hairline and jaw, in cells: a smooth loop that follows edges where there are any and an oval
 * elsewhere.
 */
export function traceFaceOutline(face: Face, skinColour: Lab, colours: ColourGrid): Ring {
  const rays = range(RAY_COUNT).map((ray) => {
    const angle = (2 * Math.PI * ray) / RAY_COUNT;
    const points = SCALES.map((scale) => ({
      x: OVAL.x + scale * OVAL.radiusX * Math.cos(angle),
      y: OVAL.y + scale * OVAL.radiusY * Math.sin(angle),
    }));
    const photoPoints = points.map(({ x, y }) => convertFromFaceCoordinates(face, x, y));
    const rayColours = photoPoints.map((point) => getLabAt(colours, getNearestCellIndex(point, colours.stride)));
    return { photoPoints, costs: getRayCosts(points, rayColours, skinColour) };
  });
  return findCheapestLoop(rays.map(({ costs }) => costs)).map((step, ray) => rays[ray].photoPoints[step]);
}
