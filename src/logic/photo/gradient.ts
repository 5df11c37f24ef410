import type { ColourGrid } from './grid';

/** Returns, for each cell, the ΔE across it (between the cells on either side) multiplied by `gain`. */
export function measureGradient({ stride, lightness, a, b }: ColourGrid, gain: number): Float32Array {
  const gradient = new Float32Array(lightness.length);
  const endIndex = lightness.length - stride;
  for (let index = stride; index < endIndex; index++) {
    const lightnessX = lightness[index + 1] - lightness[index - 1];
    const lightnessY = lightness[index + stride] - lightness[index - stride];
    const aX = a[index + 1] - a[index - 1];
    const aY = a[index + stride] - a[index - stride];
    const bX = b[index + 1] - b[index - 1];
    const bY = b[index + stride] - b[index - stride];
    gradient[index] =
      gain *
      Math.sqrt(
        lightnessX * lightnessX +
          lightnessY * lightnessY +
          GRADIENT_CHROMA_WEIGHT * (aX * aX + aY * aY + bX * bX + bY * bY),
      );
  }
  for (let index = 0; index < gradient.length; index += stride) {
    gradient[index] = 0;
    gradient[index + stride - 1] = 0;
  }
  return gradient;
}
const GRADIENT_CHROMA_WEIGHT = 2;
