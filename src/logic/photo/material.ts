import { getChroma, type Lab } from '../colour/lab';

/** Light falling on a surface scales `a` and `b` roughly in proportion to lightness plus this offset. */
const LIGHTNESS_OFFSET = 30;
const REFERENCE_LIGHTNESS = 50;
const SATURATION_WEIGHT = 0.8;
const HUE_WEIGHT = 2.3;
const SAME_MATERIAL_LIGHTNESS_GAIN = 0.25;
const MAX_SAME_MATERIAL_DIFFERENCE = 14;
const MAX_SAME_MATERIAL_ILLUMINATION_RATIO = 1.85;

/** Below this, a colour is too grey to have shades that can be told from other greys. */
const MIN_SHADE_CHROMA = 8;
const MAX_SHADE_ILLUMINATION_RATIO = 2;
const MIN_SHADE_SATURATION_RATIO = 0.3;
const MAX_SHADE_SATURATION_RATIO = 2.6;
/** The tangent of a hue difference of 19°. */
const MAX_SHADE_HUE_TANGENT = 0.35;

/** Returns the factor by which the light on `colour` must change to bring it to `lightness`. */
export function getIlluminationRatio(colour: Lab, lightness: number): number {
  return (lightness + LIGHTNESS_OFFSET) / (colour.lightness + LIGHTNESS_OFFSET);
}

/** Like ΔE, but a change of hue, which suggests another object, counts for more than a change of shading. */
export function getMaterialDifference(first: Lab, second: Lab, lightnessGain = 1): number {
  const firstScale = getIlluminationRatio(first, REFERENCE_LIGHTNESS);
  const secondScale = getIlluminationRatio(second, REFERENCE_LIGHTNESS);
  const deltaA = first.a * firstScale - second.a * secondScale;
  const deltaB = first.b * firstScale - second.b * secondScale;
  const deltaSaturation = getChroma(first) * firstScale - getChroma(second) * secondScale;
  const squaredDeltaHue = Math.abs(deltaA * deltaA + deltaB * deltaB - deltaSaturation * deltaSaturation);
  const lightnessTerm = lightnessGain * (first.lightness - second.lightness);
  const saturationTerm = SATURATION_WEIGHT * deltaSaturation;
  return Math.sqrt(
    lightnessTerm * lightnessTerm + saturationTerm * saturationTerm + HUE_WEIGHT * HUE_WEIGHT * squaredDeltaHue,
  );
}

/** Returns whether two colours differ only by soft shading. Unlike `isShadeOf`, this also holds for greys. */
export function isSameMaterial(first: Lab, second: Lab): boolean {
  const ratio = getIlluminationRatio(first, second.lightness);
  return (
    Math.max(ratio, 1 / ratio) < MAX_SAME_MATERIAL_ILLUMINATION_RATIO &&
    getMaterialDifference(first, second, SAME_MATERIAL_LIGHTNESS_GAIN) < MAX_SAME_MATERIAL_DIFFERENCE
  );
}

/** Returns whether `colour` could be a highlight or a soft shadow on a surface of colour `base`. */
export function isShadeOf(colour: Lab, base: Lab): boolean {
  const baseChroma = getChroma(base);
  const illuminationRatio = getIlluminationRatio(colour, base.lightness);
  const dotProduct = colour.a * base.a + colour.b * base.b;
  const saturationRatio = (illuminationRatio * dotProduct) / (baseChroma * baseChroma);
  return (
    baseChroma >= MIN_SHADE_CHROMA &&
    illuminationRatio <= MAX_SHADE_ILLUMINATION_RATIO &&
    saturationRatio >= MIN_SHADE_SATURATION_RATIO &&
    saturationRatio <= MAX_SHADE_SATURATION_RATIO &&
    Math.abs(colour.a * base.b - colour.b * base.a) <= MAX_SHADE_HUE_TANGENT * dotProduct
  );
}
