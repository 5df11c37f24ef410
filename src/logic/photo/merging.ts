import { minBy } from 'es-toolkit';
import TinyQueue from 'tinyqueue';

import type { LabelGrid } from './grid';
import {
  applyMerges,
  buildRegionGraph,
  contractEdge,
  isEdgeLive,
  type PhotoFeatures,
  type RegionEdge,
  type RegionNode,
} from './regionGraph';

const LIGHTNESS_WEIGHT = 0.7;
const HUE_WEIGHT = 2;
const AREA_EXPONENT = 0.5;
const LENGTH_EXPONENT = 0.15;
const DIFFERENCE_EXPONENT = 0.7;
const DIFFERENCE_OFFSET = 2;
const TEXTURE_WEIGHT = 0.08;
const AREA_CAP = 1500;
const GRADIENT_CAP = 40;

function getBorderImportance({ first, second, length, rootSum }: RegionEdge, gain: number): number {
  const p = first.colour,
    q = second.colour;
  const dc = Math.hypot(p.a, p.b) - Math.hypot(q.a, q.b);
  const dh2 = Math.max(0, (p.a - q.a) ** 2 + (p.b - q.b) ** 2 - dc * dc);
  const difference =
    gain * Math.sqrt((LIGHTNESS_WEIGHT * (p.lightness - q.lightness)) ** 2 + dc * dc + HUE_WEIGHT ** 2 * dh2);
  const size = 1 / (1 / first.salienceSum + 1 / second.salienceSum + 1 / AREA_CAP);
  const texture = Math.min(first.gradientSum / first.area, second.gradientSum / second.area);
  const g = (rootSum / length) ** 2;
  const sharpness = g / (1 + g / GRADIENT_CAP) / (1 + TEXTURE_WEIGHT * texture);
  return (
    (size ** AREA_EXPONENT * sharpness * (difference + DIFFERENCE_OFFSET) ** DIFFERENCE_EXPONENT) /
    length ** LENGTH_EXPONENT
  );
}

export interface MergeLimits {
  minImportance: number;
  minRegionCount: number;
  maxRegionCount: number;
}

/** Removes borders, the least important first, until the rest are important enough or `minRegionCount` is reached. */
export function mergeWeakBorders(grid: LabelGrid, features: PhotoFeatures, limits: MergeLimits): LabelGrid {
  const nodes = buildRegionGraph(grid, features);
  const createEntry = (edge: RegionEdge) => ({ edge, importance: getBorderImportance(edge, features.contrastGain) });
  const edges = nodes.flatMap((node) => [...node.edges.values()].filter((edge) => edge.first === node));
  const queue = new TinyQueue(edges.map(createEntry), (first, second) => first.importance - second.importance);

  let regionCount = nodes.length;
  for (let entry = queue.pop(); entry && regionCount > limits.minRegionCount; entry = queue.pop()) {
    if (!isEdgeLive(entry.edge)) {
      continue;
    }
    const currentEntry = createEntry(entry.edge);
    if (currentEntry.importance > entry.importance * 1.05) {
      queue.push(currentEntry);
    } else if (entry.importance < limits.minImportance || regionCount > limits.maxRegionCount) {
      contractEdge(entry.edge).forEach((edge) => queue.push(createEntry(edge)));
      regionCount--;
    } else {
      break;
    }
  }
  return applyMerges(grid, nodes);
}

/** Merges each region that `isUndersized` selects across its least important border. */
export function mergeUndersizedRegions(
  grid: LabelGrid,
  features: PhotoFeatures,
  isUndersized: (node: RegionNode) => boolean,
): LabelGrid {
  const nodes = buildRegionGraph(grid, features);
  for (const node of nodes.filter(isUndersized).sort((first, second) => first.area - second.area)) {
    const edge = minBy(
      [...node.edges.values()],
      (candidate) => getBorderImportance(candidate, features.contrastGain) / Math.sqrt(candidate.length),
    );
    if (edge && isEdgeLive(edge)) {
      contractEdge(edge);
    }
  }
  return applyMerges(grid, nodes);
}
