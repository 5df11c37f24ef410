import { clamp, meanBy } from 'es-toolkit';

import { getDeltaE, getLabAt, type Lab } from '../../colour/lab';
import { getSampleIndices, type ColourGrid } from '../grid';
import { getPercentiles } from '../percentiles';
import { assertMinimum } from '../rejection';

export interface Exposure {
  /** The 1st percentile of lightness. */
  shadowLightness: number;
  /** The 99th percentile of lightness. */
  highlightLightness: number;
  /** The root mean square ΔE from the mean colour. */
  colourSpread: number;
  /** The 99.5th percentile of ΔE across two cells. A smooth gradient has a large spread but no edges. */
  edgeContrast: number;
}

const SAMPLE_SPACING_CELLS = 5;
const MIN_HIGHLIGHT_LIGHTNESS = 15;
const MIN_COLOUR_SPREAD = 4;
const MIN_EDGE_CONTRAST = 4;
const TYPICAL_LIGHTNESS_RANGE = 62;
const MAX_LIGHTNESS_GAIN = 6;
const WELL_LIT_HIGHLIGHT_LIGHTNESS = 75;

function getColourSpread(colours: Lab[]): number {
  const meanColour = {
    lightness: meanBy(colours, ({ lightness }) => lightness),
    a: meanBy(colours, ({ a }) => a),
    b: meanBy(colours, ({ b }) => b),
  };
  return Math.sqrt(meanBy(colours, (colour) => getDeltaE(colour, meanColour) ** 2));
}

/** Equals `getDeltaE` of the colours of two cells, without allocating those colours. */
function getCellDeltaE({ lightness, a, b }: ColourGrid, firstCell: number, secondCell: number): number {
  const deltaLightness = lightness[firstCell] - lightness[secondCell];
  const deltaA = a[firstCell] - a[secondCell];
  const deltaB = b[firstCell] - b[secondCell];
  return Math.sqrt(deltaLightness * deltaLightness + deltaA * deltaA + deltaB * deltaB);
}

export function measureExposure(grid: ColourGrid): Exposure {
  const indices = getSampleIndices(grid.stride, SAMPLE_SPACING_CELLS);
  const colours = indices.map((index) => getLabAt(grid, index));
  const getStep = (index: number, offset: number) => getCellDeltaE(grid, index - offset, index + offset);
  const steps = indices.map((index) => Math.max(getStep(index, 1), getStep(index, grid.stride)));
  const lightnessValues = colours.map(({ lightness }) => lightness);
  const [shadowLightness, highlightLightness] = getPercentiles(lightnessValues, [1, 99]);
  const [edgeContrast] = getPercentiles(steps, [99.5]);
  return { shadowLightness, highlightLightness, colourSpread: getColourSpread(colours), edgeContrast };
}

export function assertUsableExposure({ highlightLightness, colourSpread, edgeContrast }: Exposure): void {
  assertMinimum('too_dark', {
    name: 'highlightLightness',
    value: highlightLightness,
    minimum: MIN_HIGHLIGHT_LIGHTNESS,
  });
  assertMinimum('low_contrast', { name: 'colourSpread', value: colourSpread, minimum: MIN_COLOUR_SPREAD });
  assertMinimum('low_contrast', { name: 'edgeContrast', value: edgeContrast, minimum: MIN_EDGE_CONTRAST });
}

/** Returns the factor that stretches the lightness of a pale or dim photo. Stretching colour would only add noise. */
export function getLightnessGain({ shadowLightness, highlightLightness }: Exposure): number {
  return clamp(TYPICAL_LIGHTNESS_RANGE / (highlightLightness - shadowLightness), 1, MAX_LIGHTNESS_GAIN);
}

function scaleChannel(channel: Float32Array, gain: number): Float32Array {
  const cellCount = channel.length;
  const scaledChannel = new Float32Array(cellCount);
  for (let index = 0; index < cellCount; index++) {
    scaledChannel[index] = gain * channel[index];
  }
  return scaledChannel;
}

/** Returns a dim photo as it would look in good light, and any other photo as it is. */
export function brightenColours(grid: ColourGrid, { highlightLightness }: Exposure): ColourGrid {
  const gain = WELL_LIT_HIGHLIGHT_LIGHTNESS / highlightLightness;
  if (gain <= 1) {
    return grid;
  }
  const [lightness, a, b] = [grid.lightness, grid.a, grid.b].map((channel) => scaleChannel(channel, gain));
  return { stride: grid.stride, lightness, a, b };
}
