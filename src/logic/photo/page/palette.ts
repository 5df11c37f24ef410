import { groupBy, range, sumBy } from 'es-toolkit';

import { PALETTE_SIZE, type HexColour } from '../../../types/palette';
import { convertLabToHex, getChroma, getDeltaE, type Lab } from '../../colour/lab';
import { findNearestColourIndex, getMeanColour, type WeightedColour } from '../colourClusters';

import { mergeColourClusters } from './mergeColourClusters';
import { enhanceSwatch, scaleChroma } from './swatchEnhancement';
import { separateSwatches } from './swatchSeparation';

export interface RegionColours {
  /** An even sample of the region's cells. Not empty. */
  samples: Lab[];
  /** How much a wrong colour would show here, relative to other regions of the same area. */
  importance: number;
}

export interface PhotoPalette {
  /** From light to dark. */
  colours: HexColour[];
  /** By region. */
  colourIndices: number[];
}

/** Under 1, so that a small region can win a swatch from a second shade of a large one. */
const AREA_EXPONENT = 0.75;
/** A region of this chroma weighs twice as much as a grey one. */
const VIVID_CHROMA = 50;
/** The eye tells apart near-greys better than strong colours. Above about this chroma, differences are compressed. */
const CHROMA_KNEE = 35;
const NEAR_GREY_CHROMA_SCALE = 1.5;
const MEDIAN_ITERATION_COUNT = 2;
const CLUSTER_LIMITS = { minClusterCount: 5, maxClusterCount: PALETTE_SIZE, minDeltaE: 7 };

/** Approximates the geometric median (Weiszfeld's algorithm), which shadows and highlights muddy less than the mean. */
function getMedianColour(colours: Lab[]): Lab {
  let median = getMeanColour(colours.map((colour) => ({ colour, weight: 1 })));
  for (let iteration = 0; iteration < MEDIAN_ITERATION_COUNT; iteration++) {
    median = getMeanColour(colours.map((colour) => ({ colour, weight: 1 / (1 + getDeltaE(colour, median)) })));
  }
  return median;
}

function compressChroma(colour: Lab): Lab {
  const relativeChroma = getChroma(colour) / CHROMA_KNEE + Number.EPSILON;
  return scaleChroma(colour, (NEAR_GREY_CHROMA_SCALE * Math.log1p(relativeChroma)) / relativeChroma);
}

/** Merging never revisits a choice, so this moves each point to the cluster whose centre ended up nearest. */
function refineClusters(clusters: number[][], points: WeightedColour[]): number[][] {
  const centres = clusters.map((indices) => getMeanColour(indices.map((index) => points[index])));
  return Object.values(groupBy(range(points.length), (index) => findNearestColourIndex(centres, points[index].colour)));
}

/** Clusters the regions by colour into `PALETTE_SIZE` distinguishable swatches. */
export function choosePalette(regions: RegionColours[]): PhotoPalette {
  const regionColours = regions.map(({ samples }) => getMedianColour(samples));
  const points = regions.map(({ samples, importance }, index) => ({
    colour: compressChroma(regionColours[index]),
    weight: importance * samples.length ** AREA_EXPONENT * (1 + getChroma(regionColours[index]) / VIVID_CHROMA),
  }));
  const clusters = refineClusters(mergeColourClusters(points, CLUSTER_LIMITS), points);

  const swatches = separateSwatches(
    clusters.map((regionIndices) => {
      const members = regionIndices.map((index) => ({
        colour: regionColours[index],
        weight: regions[index].importance * regions[index].samples.length,
      }));
      return {
        colour: enhanceSwatch(getMeanColour(members)),
        weight: sumBy(members, ({ weight }) => weight),
      };
    }),
  );
  const lightestFirst = [...swatches].sort((first, second) => second.lightness - first.lightness);
  return {
    colours: lightestFirst.map(convertLabToHex),
    colourIndices: regions.map((_, index) =>
      lightestFirst.indexOf(swatches[clusters.findIndex((cluster) => cluster.includes(index))]),
    ),
  };
}
