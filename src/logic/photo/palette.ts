import { maxBy, minBy, range } from 'es-toolkit';

import { PALETTE_SIZE, type HexColour } from '../../types/palette';
import { convertHexToLab, convertLabToHex, getDeltaE, type Lab } from '../colour/lab';

import { findColourClusters, findNearestColourIndex } from './colourClusters';

interface RegionColour {
  colour: Lab;
  area: number;
  salienceSum: number;
}

export const MIN_SWATCH_DELTA_E = 10;
const CHROMA_GAIN = 1.08;
const WEIGHT_EXPONENT = 0.7;

export function choosePalette(regions: RegionColour[]): { colours: HexColour[]; colourIndices: number[] } {
  const samples = regions
    .map(({ colour, area, salienceSum }) => ({
      colour: { lightness: colour.lightness, a: colour.a * CHROMA_GAIN, b: colour.b * CHROMA_GAIN },
      weight: Math.sqrt(area * salienceSum) ** WEIGHT_EXPONENT * (1 + Math.hypot(colour.a, colour.b) / 60),
    }))
    .map((s, index) => ({ ...s, index }));
  const sorted = [...samples].sort((p, q) => q.weight - p.weight);
  let swatches: Lab[] = [];
  for (let clusterCount = PALETTE_SIZE; clusterCount > 0; clusterCount--) {
    swatches = findColourClusters(sorted, { clusterCount, iterationCount: 6 }).map((c) =>
      convertHexToLab(convertLabToHex(c)),
    );
    if (swatches.every((p, i) => swatches.slice(i + 1).every((q) => getDeltaE(p, q) >= MIN_SWATCH_DELTA_E))) {
      break;
    }
  }
  while (swatches.length < PALETTE_SIZE) {
    const getGap = (c: Lab) => Math.min(...swatches.map((s) => getDeltaE(s, c)));
    const candidates = swatches.flatMap((s) =>
      range(4, 100, 4).map((lightness) => convertHexToLab(convertLabToHex({ ...s, lightness }))),
    );
    swatches.push(
      minBy(
        candidates.filter((c) => getGap(c) >= MIN_SWATCH_DELTA_E),
        getGap,
      ) ??
        maxBy(candidates, getGap) ??
        swatches[0],
    );
  }
  swatches.sort((p, q) => q.lightness - p.lightness);
  return {
    colours: swatches.map(convertLabToHex),
    colourIndices: samples.map(({ colour }) => findNearestColourIndex(swatches, colour)),
  };
}
