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

export function measureGradient({ stride, lightness, a, b }: ColourGrid, lightnessGain: number): Gradient {
  const magnitudes = new Float32Array(stride * stride);
  const normalsX = new Float32Array(stride * stride);
  const normalsY = new Float32Array(stride * stride);
  for (let row = 1; row < stride - 1; row++) {
    const endIndex = (row + 1) * stride - 1;
    for (let index = row * stride + 1; index < endIndex; index++) {
      const lightnessX = lightnessGain * (lightness[index + 1] - lightness[index - 1]);
      const lightnessY = lightnessGain * (lightness[index + stride] - lightness[index - stride]);
      const aX = a[index + 1] - a[index - 1];
      const aY = a[index + stride] - a[index - stride];
      const bX = b[index + 1] - b[index - 1];
      const bY = b[index + stride] - b[index - stride];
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
    }
  }
  return { stride, magnitudes, normalsX, normalsY };
}
