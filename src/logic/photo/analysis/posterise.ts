import { getLabAt } from '../../colour/lab';
import { findColourClusters, findNearestColourIndex } from '../colourClusters';
import { createLabels, getSampleIndices, type ColourGrid, type LabelGrid } from '../grid';

/** With only the palette's 8 clusters at this stage, a face joins a background of a similar tone. */
const CLUSTER_COUNT = 24;
const SAMPLE_SPACING_CELLS = 10;
const BIN_COUNT = 64 ** 3;

/** Labels each cell with the index of its colour cluster. */
export function posteriseColours(grid: ColourGrid): LabelGrid {
  const { stride, lightness, a, b } = grid;
  const samples = getSampleIndices(stride, SAMPLE_SPACING_CELLS).map((index) => ({
    colour: getLabAt(grid, index),
    weight: 1,
  }));
  const centres = findColourClusters(samples, { clusterCount: CLUSTER_COUNT, iterationCount: 2 });

  const labels = createLabels(stride);
  // Colours in one 2 × 4 × 4 bin of CIELAB space share a search.
  // A bin holds its cluster index plus 1, or 0 until it has been searched.
  const clusterByBin = new Uint8Array(BIN_COUNT);
  for (let row = 1; row < stride - 1; row++) {
    const endIndex = (row + 1) * stride - 1;
    for (let index = row * stride + 1; index < endIndex; index++) {
      const bin = ((lightness[index] >> 1) << 12) | (((a[index] + 128) >> 2) << 6) | ((b[index] + 128) >> 2);
      const binValue = (clusterByBin[bin] ||= 1 + findNearestColourIndex(centres, getLabAt(grid, index)));
      labels[index] = binValue - 1;
    }
  }
  return { stride, labels, labelCount: centres.length };
}
