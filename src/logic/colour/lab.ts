import tinycolor from 'tinycolor2';

import type { HexColour } from '../../types/palette';

/** A CIELAB colour under D65. `lightness` runs from 0 to 100, `a` from green to red and `b` from blue to yellow. */
export interface Lab {
  lightness: number;
  a: number;
  b: number;
}

/** The CIELAB channels of an image, one value a pixel. */
export interface LabChannels {
  lightness: Float32Array;
  a: Float32Array;
  b: Float32Array;
}

/** Below this ratio to the white point, CIELAB's cube root becomes a straight line. */
const LINEAR_LIMIT = 0.008856;
const LINEAR_SLOPE = 7.787;
const LINEAR_OFFSET = 16 / 116;
/** The tables hold linear light as an integer up to this value. */
const LINEAR_LEVELS = 16_383;

function decodeByte(byte: number): number {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function encodeByte(linearValue: number): number {
  return Math.round(255 * (linearValue <= 0.0031308 ? 12.92 * linearValue : 1.055 * linearValue ** (1 / 2.4) - 0.055));
}

function compressRatio(ratio: number): number {
  return ratio > LINEAR_LIMIT ? Math.cbrt(ratio) : LINEAR_SLOPE * ratio + LINEAR_OFFSET;
}

function expandRatio(value: number): number {
  return value ** 3 > LINEAR_LIMIT ? value ** 3 : (value - LINEAR_OFFSET) / LINEAR_SLOPE;
}

const LINEAR_BY_BYTE = new Float32Array(256).map((_, byte) => LINEAR_LEVELS * decodeByte(byte));
const COMPRESSED_BY_LINEAR = new Float32Array(LINEAR_LEVELS + 1).map((_, level) =>
  compressRatio(level / LINEAR_LEVELS),
);

/** Converts sRGB pixels of 4 bytes each, ignoring alpha. */
export function convertPixelsToLab(rgbaPixels: Uint8Array): LabChannels {
  const pixelCount = rgbaPixels.length / 4;
  const lightness = new Float32Array(pixelCount);
  const a = new Float32Array(pixelCount);
  const b = new Float32Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const red = LINEAR_BY_BYTE[rgbaPixels[4 * index]];
    const green = LINEAR_BY_BYTE[rgbaPixels[4 * index + 1]];
    const blue = LINEAR_BY_BYTE[rgbaPixels[4 * index + 2]];
    // The sRGB to XYZ matrix, with each row divided by the white point.
    const x = COMPRESSED_BY_LINEAR[(0.43395 * red + 0.37621 * green + 0.18984 * blue + 0.5) | 0];
    const y = COMPRESSED_BY_LINEAR[(0.21267 * red + 0.71515 * green + 0.07218 * blue + 0.5) | 0];
    const z = COMPRESSED_BY_LINEAR[(0.01776 * red + 0.10947 * green + 0.87277 * blue + 0.5) | 0];
    lightness[index] = 116 * y - 16;
    a[index] = 500 * (x - y);
    b[index] = 200 * (y - z);
  }
  return { lightness, a, b };
}

export function getLabAt({ lightness, a, b }: LabChannels, index: number): Lab {
  return { lightness: lightness[index], a: a[index], b: b[index] };
}

export function convertHexToLab(colour: HexColour): Lab {
  const { r: red, g: green, b: blue } = tinycolor(colour).toRgb();
  return getLabAt(convertPixelsToLab(Uint8Array.of(red, green, blue, 255)), 0);
}

/** Clips each channel of a colour that lies outside the sRGB gamut. */
export function convertLabToHex({ lightness, a, b }: Lab): HexColour {
  const compressedY = (lightness + 16) / 116;
  const x = expandRatio(compressedY + a / 500);
  const y = expandRatio(compressedY);
  const z = expandRatio(compressedY - b / 200);
  return tinycolor({
    r: encodeByte(3.07996 * x - 1.53714 * y - 0.54282 * z),
    g: encodeByte(-0.92126 * x + 1.87601 * y + 0.04525 * z),
    b: encodeByte(0.05289 * x - 0.20403 * y + 1.15114 * z),
  })
    .toHexString()
    .toUpperCase();
}

/** Returns the distance of a colour from grey. */
export function getChroma({ a, b }: Lab): number {
  return Math.sqrt(a * a + b * b);
}

/** Returns the CIE76 colour difference. A value near 2 is just noticeable. */
export function getDeltaE(first: Lab, second: Lab): number {
  const deltaLightness = first.lightness - second.lightness;
  const deltaA = first.a - second.a;
  const deltaB = first.b - second.b;
  return Math.sqrt(deltaLightness * deltaLightness + deltaA * deltaA + deltaB * deltaB);
}

/** Returns the colour at `fraction` of the way from `start` to `end`. */
export function interpolateLab(start: Lab, end: Lab, fraction: number): Lab {
  return {
    lightness: start.lightness + (end.lightness - start.lightness) * fraction,
    a: start.a + (end.a - start.a) * fraction,
    b: start.b + (end.b - start.b) * fraction,
  };
}
