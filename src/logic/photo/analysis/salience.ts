import { getCellCentre, getSampleIndices, type LabelGrid } from '../grid';

/** The bottom margin is left out, because people and objects often reach it. */
const MARGIN_FRACTION = 0.1;
/** A cluster with this share of its cells in the margins counts wholly as background. */
const BACKGROUND_MARGIN_SHARE = 0.35;
const BACKGROUND_DISCOUNT = 0.7;
const CENTRE_SIGMA_FRACTION = 0.33;
const MIN_SALIENCE = 0.15;

function getClusterWeights({ stride, labels, labelCount }: LabelGrid): Float32Array {
  const size = stride - 2;
  const totalCounts = new Float32Array(labelCount).fill(1);
  const marginCounts = new Float32Array(labelCount);
  getSampleIndices(stride).forEach((index) => {
    const { x, y } = getCellCentre(index, stride);
    totalCounts[labels[index]]++;
    if (Math.min(x, y, size - x) < MARGIN_FRACTION * size) {
      marginCounts[labels[index]]++;
    }
  });
  return marginCounts.map(
    (marginCount, label) =>
      1 - BACKGROUND_DISCOUNT * Math.min(marginCount / totalCounts[label] / BACKGROUND_MARGIN_SHARE, 1),
  );
}

/**
 * Returns a function that estimates, up to 1, how likely a cell is to belong to the subject. The subject tends to be
 * central, and of a colour cluster that is rare in the margins.
 */
export function createSalienceEstimator(clusters: LabelGrid): (cellIndex: number) => number {
  const { stride, labels } = clusters;
  const clusterWeights = getClusterWeights(clusters);
  const centrality = new Float32Array(stride).map((_, position) =>
    Math.exp(-(((position / (stride - 1) - 0.5) / CENTRE_SIGMA_FRACTION) ** 2) / 2),
  );
  return (index) =>
    MIN_SALIENCE +
    (1 - MIN_SALIENCE) * clusterWeights[labels[index]] * centrality[index % stride] * centrality[(index / stride) | 0];
}
