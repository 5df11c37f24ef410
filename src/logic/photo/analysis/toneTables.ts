import type { ColourGrid } from '../grid';
import { createSummedAreaTable, type SummedAreaTable } from '../summedArea';

/** A photo with the tables that give its mean lightness and fine detail over any square. */
export interface ToneTables {
  colours: ColourGrid;
  lightness: SummedAreaTable;
  detail: SummedAreaTable;
}

/** Added to lightness before dividing by it, so that noise in shadows is not amplified without limit. */
const LIGHTNESS_OFFSET = 30;
const SLOPE_WEIGHT = 0.15;
/** Keeps ratios finite on a perfectly smooth surface. */
const MIN_DETAIL = 0.4;
/** Stops one very strong edge from outweighing an area of fine lines. */
const MAX_DETAIL = 25;

/**
 * Returns, for each cell, the strength of fine horizontal lines such as eyelids and lips, as a percentage of the cell's
 * lightness. Being relative, it is similar on light and dark skin.
 */
function measureDetail({ stride, lightness }: ColourGrid): Float32Array {
  const detail = new Float32Array(lightness.length);
  for (let column = 1; column < stride - 1; column++) {
    const endIndex = column + (stride - 1) * stride;
    let previousStep = 0;
    let current = lightness[column + stride];
    for (let index = column + stride; index < endIndex; index += stride) {
      const step = lightness[index + stride] - current;
      const curvature = step > previousStep ? step - previousStep : previousStep - step;
      const slope = step > -previousStep ? step + previousStep : -step - previousStep;
      const value = MIN_DETAIL + (100 * (curvature + SLOPE_WEIGHT * slope)) / (current + LIGHTNESS_OFFSET);
      detail[index] = value < MAX_DETAIL ? value : MAX_DETAIL;
      previousStep = step;
      current += step;
    }
  }
  return detail;
}

export function createToneTables(colours: ColourGrid): ToneTables {
  return {
    colours,
    lightness: createSummedAreaTable(colours.lightness, colours.stride),
    detail: createSummedAreaTable(measureDetail(colours), colours.stride),
  };
}
