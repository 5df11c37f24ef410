import { getLabAt } from '../../colour/lab';
import type { ColourGrid } from '../grid';

export interface Gradient {
  stride: number;
  /** By cell: the colour difference between the cells on either side. The frame holds 0. */
  magnitudes: Float32Array;
  /** By cell: a vector across the edge, taken from the channel that changes most. */
  normalsX: Float32Array;
  normalsY: Float32Array;
}

/** Squared changes of `a` and `b` count this much more than those of lightness, which shading also causes. */
const CHROMA_WEIGHT = 1.6;

export function measureGradient(grid: ColourGrid, lightnessGain: number): Gradient {
  const { stride, lightness, a, b } = grid;
  const magnitudes = new Float32Array(stride * stride);
  const normalsX = new Float32Array(stride * stride);
  const normalsY = new Float32Array(stride * stride);
  for (let row = 1; row < stride - 1; row++) {
    const startIndex = row * stride + 1;
    const endIndex = (row + 1) * stride - 1;
    // The colours slide along the row, because array reads are most of the cost of this loop.
    let { lightness: leftLightness, a: leftA, b: leftB } = getLabAt(grid, startIndex - 1);
    let { lightness: centreLightness, a: centreA, b: centreB } = getLabAt(grid, startIndex);
    for (let index = startIndex; index < endIndex; index++) {
      const above = index - stride;
      const below = index + stride;
      const rightLightness = lightness[index + 1];
      const rightA = a[index + 1];
      const rightB = b[index + 1];
      const lightnessX = lightnessGain * (rightLightness - leftLightness);
      const lightnessY = lightnessGain * (lightness[below] - lightness[above]);
      const aX = rightA - leftA;
      const aY = a[below] - a[above];
      const bX = rightB - leftB;
      const bY = b[below] - b[above];
      const lightnessEnergy = lightnessX * lightnessX + lightnessY * lightnessY;
      const aEnergy = aX * aX + aY * aY;
      const bEnergy = bX * bX + bY * bY;
      magnitudes[index] = Math.sqrt(lightnessEnergy + CHROMA_WEIGHT * (aEnergy + bEnergy));
      if (lightnessEnergy >= aEnergy && lightnessEnergy >= bEnergy) {
        normalsX[index] = lightnessX;
        normalsY[index] = lightnessY;
      } else {
        normalsX[index] = aEnergy >= bEnergy ? aX : bX;
        normalsY[index] = aEnergy >= bEnergy ? aY : bY;
      }

      leftLightness = centreLightness;
      leftA = centreA;
      leftB = centreB;
      centreLightness = rightLightness;
      centreA = rightA;
      centreB = rightB;
    }
  }
  return { stride, magnitudes, normalsX, normalsY };
}
