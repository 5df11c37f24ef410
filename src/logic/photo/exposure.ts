import { meanBy } from 'es-toolkit';

import { getDeltaE, getLabAt, type Lab } from '../colour/lab';

import { getSampleIndices, type ColourGrid } from './grid';
import { assertMinimum } from './rejection';

export interface Exposure {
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

function getPercentile(values: number[], percentile: number): number {
  return Float32Array.from(values).sort()[Math.floor(((values.length - 1) * percentile) / 100)];
}

function getColourSpread(colours: Lab[]): number {
  const meanColour = {
    lightness: meanBy(colours, ({ lightness }) => lightness),
    a: meanBy(colours, ({ a }) => a),
    b: meanBy(colours, ({ b }) => b),
  };
  return Math.sqrt(meanBy(colours, (colour) => getDeltaE(colour, meanColour) ** 2));
}

export function measureExposure(grid: ColourGrid): Exposure {
  const indices = getSampleIndices(grid.stride, SAMPLE_SPACING_CELLS);
  const colours = indices.map((index) => getLabAt(grid, index));
  const getStep = (index: number, offset: number) =>
    getDeltaE(getLabAt(grid, index - offset), getLabAt(grid, index + offset));
  const steps = indices.map((index) => Math.max(getStep(index, 1), getStep(index, grid.stride)));
  const lightnessValues = colours.map(({ lightness }) => lightness);
  return {
    highlightLightness: getPercentile(lightnessValues, 99),
    colourSpread: getColourSpread(colours),
    edgeContrast: getPercentile(steps, 99.5),
  };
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

const TYPICAL_COLOUR_SPREAD = 30;
const MAX_CONTRAST_GAIN = 3;

/** Returns the factor that brings the colour differences of a pale or dim photo up to those of a typical one. */
export function getContrastGain({ colourSpread }: Exposure): number {
  return Math.min(Math.max(TYPICAL_COLOUR_SPREAD / colourSpread, 1), MAX_CONTRAST_GAIN);
}
