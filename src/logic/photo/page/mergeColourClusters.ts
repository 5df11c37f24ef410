import TinyQueue from 'tinyqueue';

import { getDeltaE } from '../../colour/lab';
import { getMeanColour, type WeightedColour } from '../colourClusters';

interface Cluster extends WeightedColour {
  sampleIndices: number[];
}

interface Pair {
  first: Cluster;
  second: Cluster;
  /** Negative for a pair that is too close. */
  cost: number;
}

interface MergeOptions {
  minClusterCount: number;
  maxClusterCount: number;
  /** Clusters closer than this are merged first, and until only `minClusterCount` remain. */
  minDeltaE: number;
}

/**
 * Groups `samples` by Ward's method, which keeps a small but distinct colour apart. Returns groups of their
 * indices.
 */
export function mergeColourClusters(
  samples: WeightedColour[],
  { minClusterCount, maxClusterCount, minDeltaE }: MergeOptions,
): number[][] {
  const clusters = new Set<Cluster>();
  const pairs = new TinyQueue<Pair>([], (first, second) => first.cost - second.cost);
  const addCluster = (first: Cluster) => {
    clusters.forEach((second) => {
      const deltaE = getDeltaE(first.colour, second.colour);
      const cost = deltaE < minDeltaE ? deltaE - minDeltaE : (deltaE * deltaE) / (1 / first.weight + 1 / second.weight);
      pairs.push({ first, second, cost });
    });
    clusters.add(first);
  };
  samples.forEach((sample, index) => addCluster({ ...sample, sampleIndices: [index] }));

  const shouldMerge = ({ cost }: Pair) => clusters.size > (cost < 0 ? minClusterCount : maxClusterCount);
  for (let pair = pairs.pop(); pair && shouldMerge(pair); pair = pairs.pop()) {
    const { first, second } = pair;
    if (clusters.has(first) && clusters.has(second)) {
      clusters.delete(first);
      clusters.delete(second);
      const sampleIndices = first.sampleIndices.concat(second.sampleIndices);
      addCluster({ colour: getMeanColour([first, second]), weight: first.weight + second.weight, sampleIndices });
    }
  }
  return Array.from(clusters, ({ sampleIndices }) => sampleIndices);
}
