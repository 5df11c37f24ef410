import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { scoreCue } from '../cues';
import { getMaterialDifference, isSameMaterial, isShadeOf } from '../material';

import { getThickness, type RegionEdge } from './regionGraph';

/** The measurements of a border that both of its values depend on. */
interface BorderContext {
  difference: number;
  salience: number;
  /** Both sides could be the skin of one person. */
  isOnSkin: boolean;
}

const CONTOUR_WEIGHT = 5.6;
const MIN_SUPPORT = 0.01;
const SUPPORT_EXPONENT = 2;
const SKIN_SUPPORT_EXPONENT = 2.6;
const CONTOUR_AREA_LIMIT_CELLS = 500;
const CONTOUR_SALIENCE_EXPONENT = 0.55;

const POSTER_WEIGHT = 0.03;
const SKIN_POSTER_WEIGHT = 0.007;
/** Colours this close end up with one swatch, so a border between them adds nothing to the filled page. */
const SAME_SWATCH_DIFFERENCE = 3;
const POSTER_AREA_LIMIT_CELLS = 6000;
const POSTER_AREA_EXPONENT = 0.65;
const POSTER_SALIENCE_EXPONENT = 0.3;
/** A border longer than the perimeter of a square of the smaller area is winding, and counts for less. */
const SQUARE_PERIMETER_RATIO = 4;
/** Inside regions with this mean gradient, such as fur or grass, a colour difference counts half. */
const TEXTURE_MAGNITUDE = 6;

const EDGE_TO_TEXTURE_RATIO = { worst: 0.7, best: 2.1 };
const MAX_SHADING_MAGNITUDE = 12;
const SHADING_SUPPORT = { worst: 0.9, best: 0.4 };
const SHADING_DISCOUNT = 0.92;

/** Regions thinner than this on average are usually highlights, shadows or ragged texture. */
const FULL_THICKNESS_CELLS = 4;

/** Returns a smooth minimum of the three values. */
function getEffectiveArea(firstArea: number, secondArea: number, limit: number): number {
  return 1 / (1 / firstArea + 1 / secondArea + 1 / limit);
}

/** A border that follows a contour makes the outlines recognisable. */
function getContourValue(edge: RegionEdge, { difference, salience, isOnSkin }: BorderContext): number {
  const { first, second, length } = edge;
  const support = MIN_SUPPORT + (edge.supportSum / length) ** (isOnSkin ? SKIN_SUPPORT_EXPONENT : SUPPORT_EXPONENT);
  const salientArea = getEffectiveArea(first.salienceSum, second.salienceSum, CONTOUR_AREA_LIMIT_CELLS);
  const visibility = Math.sqrt(difference + 1) * Math.cbrt((salientArea * edge.gradientSum) / length);
  return CONTOUR_WEIGHT * support * visibility * salience ** CONTOUR_SALIENCE_EXPONENT;
}

/** A border between large areas of different colour makes the filled page resemble the photo. */
function getPosterValue(
  { first, second, length }: RegionEdge,
  { difference, salience, isOnSkin }: BorderContext,
): number {
  const area = getEffectiveArea(first.area, second.area, POSTER_AREA_LIMIT_CELLS);
  const directness = Math.min((SQUARE_PERIMETER_RATIO * Math.sqrt(Math.min(first.area, second.area))) / length, 1);
  const texture = Math.min(first.gradientSum / first.area, second.gradientSum / second.area);
  const visibility =
    (Math.max(difference - SAME_SWATCH_DIFFERENCE, 0) * area ** POSTER_AREA_EXPONENT) /
    (1 + texture / TEXTURE_MAGNITUDE);
  return (
    (isOnSkin ? SKIN_POSTER_WEIGHT : POSTER_WEIGHT) * directness * visibility * salience ** POSTER_SALIENCE_EXPONENT
  );
}

/** Inside grass or a patterned cloth, a border is no stronger than the edges on either side of it. */
function getDistinctness({ first, second, length, gradientSum }: RegionEdge): number {
  const texture = Math.min(first.gradientSum / first.area, second.gradientSum / second.area);
  return scoreCue(gradientSum / length / texture, EDGE_TO_TEXTURE_RATIO);
}

/** Shading that is outlined beside an eye or a nose reads as a scar. */
function getShadingFactor({ first, second, length, lengthNearSpots, supportSum, gradientSum }: RegionEdge): number {
  const isShading =
    lengthNearSpots > 0 && gradientSum / length < MAX_SHADING_MAGNITUDE && isSameMaterial(first.colour, second.colour);
  return isShading
    ? 1 - SHADING_DISCOUNT * Math.sqrt(lengthNearSpots / length) * scoreCue(supportSum / length, SHADING_SUPPORT)
    : 1;
}

/** Returns how much the page would lose without this border. */
export function getBorderImportance(edge: RegionEdge, { lightnessGain, people }: PhotoAnalysis): number {
  const distinctness = getDistinctness(edge);
  if (distinctness === 0) {
    return 0;
  }
  const { first, second } = edge;
  const context = {
    difference: getMaterialDifference(first.colour, second.colour, Math.sqrt(lightnessGain)),
    salience: Math.max(first.salienceSum / first.area, second.salienceSum / second.area),
    isOnSkin:
      people.length > 0 &&
      people.some(({ skinColour }) => isShadeOf(first.colour, skinColour) && isShadeOf(second.colour, skinColour)),
  };
  const fullness = Math.min(getThickness(first) / FULL_THICKNESS_CELLS, getThickness(second) / FULL_THICKNESS_CELLS, 1);
  return (
    fullness *
    fullness *
    distinctness *
    getShadingFactor(edge) *
    (getContourValue(edge, context) + getPosterValue(edge, context))
  );
}
