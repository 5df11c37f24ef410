import { getDeltaE, type Lab } from '../colour/lab';

export interface WeightedColour {
  colour: Lab;
  weight: number;
}

interface ClusterOptions {
  clusterCount: number;
  iterationCount: number;
}

export function findNearestColourIndex(candidates: Lab[], { lightness, a, b }: Lab): number {
  let nearestIndex = 0;
  let minSquaredDistance = Infinity;
  let index = 0;
  for (const candidate of candidates) {
    const deltaLightness = candidate.lightness - lightness;
    // Lightness alone rules out most candidates.
    if (deltaLightness * deltaLightness < minSquaredDistance) {
      const deltaA = candidate.a - a;
      const deltaB = candidate.b - b;
      const squaredDistance = deltaLightness * deltaLightness + deltaA * deltaA + deltaB * deltaB;
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearestIndex = index;
      }
    }
    index++;
  }
  return nearestIndex;
}

export function getMeanColour(samples: WeightedColour[]): Lab {
  const sum = { lightness: 0, a: 0, b: 0, weight: 0 };
  for (const { colour, weight } of samples) {
    sum.lightness += colour.lightness * weight;
    sum.a += colour.a * weight;
    sum.b += colour.b * weight;
    sum.weight += weight;
  }
  return { lightness: sum.lightness / sum.weight, a: sum.a / sum.weight, b: sum.b / sum.weight };
}

/** Each new centre is the sample that the earlier ones represent worst, so rare vivid colours get one. */
function chooseInitialCentres(samples: WeightedColour[], clusterCount: number): Lab[] {
  const centres: Lab[] = [];
  const candidates = samples.map(({ colour, weight }) => ({ colour, weight, error: Infinity }));
  let worst = candidates[0];
  while (centres.length < clusterCount && worst.error > 0) {
    const centre = worst.colour;
    centres.push(centre);
    worst.error = 0;
    for (const candidate of candidates) {
      const distance = getDeltaE(candidate.colour, centre);
      candidate.error = Math.min(candidate.error, candidate.weight * distance * distance);
      worst = candidate.error > worst.error ? candidate : worst;
    }
  }
  return centres;
}

/** Deterministic weighted k-means. Returns fewer than `clusterCount` centres if there are fewer distinct colours. */
export function findColourClusters(samples: WeightedColour[], { clusterCount, iterationCount }: ClusterOptions): Lab[] {
  let centres = chooseInitialCentres(samples, clusterCount);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const clusters = centres.map((): WeightedColour[] => []);
    for (const sample of samples) {
      clusters[findNearestColourIndex(centres, sample.colour)].push(sample);
    }
    centres = clusters.filter((cluster) => cluster.length > 0).map(getMeanColour);
  }
  return centres;
}
