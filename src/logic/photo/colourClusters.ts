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
  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index];
    const deltaLightness = candidate.lightness - lightness;
    const deltaA = candidate.a - a;
    const deltaB = candidate.b - b;
    const squaredDistance = deltaLightness * deltaLightness + deltaA * deltaA + deltaB * deltaB;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

export function getMeanColour(samples: WeightedColour[]): Lab {
  const sum = { lightness: 0, a: 0, b: 0, weight: 0 };
  samples.forEach(({ colour, weight }) => {
    sum.lightness += colour.lightness * weight;
    sum.a += colour.a * weight;
    sum.b += colour.b * weight;
    sum.weight += weight;
  });
  return { lightness: sum.lightness / sum.weight, a: sum.a / sum.weight, b: sum.b / sum.weight };
}

/** Each new centre is the sample that the earlier ones represent worst, so rare vivid colours get one. */
function chooseInitialCentres(samples: WeightedColour[], clusterCount: number): Lab[] {
  const centres: Lab[] = [];
  const errors = samples.map(() => Infinity);
  let worstIndex = 0;
  while (centres.length < clusterCount && errors[worstIndex] > 0) {
    const centre = samples[worstIndex].colour;
    centres.push(centre);
    errors[worstIndex] = 0;
    for (let index = 0; index < samples.length; index++) {
      const distance = getDeltaE(samples[index].colour, centre);
      errors[index] = Math.min(errors[index], samples[index].weight * distance * distance);
      worstIndex = errors[index] > errors[worstIndex] ? index : worstIndex;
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
