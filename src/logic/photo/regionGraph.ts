import { interpolateLab, type Lab } from '../colour/lab';

import type { ColourGrid, LabelGrid } from './grid';

/** The per-cell measurements that decide which borders stay. */
export interface PhotoFeatures {
  colours: ColourGrid;
  gradient: Float32Array;
  salience: Float32Array;
  contrastGain: number;
}

export interface RegionNode {
  label: number;
  /** In cells. */
  area: number;
  colour: Lab;
  salienceSum: number;
  gradientSum: number;
  edges: Map<RegionNode, RegionEdge>;
  mergedInto: RegionNode | null;
}

/** The whole border between two regions. */
export interface RegionEdge {
  first: RegionNode;
  second: RegionNode;
  /** In cell sides. */
  length: number;
  gradientSum: number;
  rootSum: number;
}

function createNodes({ labels, labelCount }: LabelGrid, { colours, gradient, salience }: PhotoFeatures): RegionNode[] {
  const { lightness, a, b } = colours;
  const nodes = Array.from({ length: labelCount }, (_, label): RegionNode => ({
    label,
    area: 0,
    colour: { lightness: 0, a: 0, b: 0 },
    salienceSum: 0,
    gradientSum: 0,
    edges: new Map(),
    mergedInto: null,
  }));
  for (let index = 0; index < labels.length; index++) {
    const label = labels[index];
    if (label >= 0) {
      const node = nodes[label];
      node.area++;
      node.colour.lightness += lightness[index];
      node.colour.a += a[index];
      node.colour.b += b[index];
      node.salienceSum += salience[index];
      node.gradientSum += gradient[index];
    }
  }
  for (const { colour, area } of nodes) {
    colour.lightness /= area;
    colour.a /= area;
    colour.b /= area;
  }
  return nodes;
}

function getOrCreateEdge(first: RegionNode, second: RegionNode): RegionEdge {
  let edge = first.edges.get(second);
  if (!edge) {
    edge = { first, second, length: 0, gradientSum: 0, rootSum: 0 };
    first.edges.set(second, edge);
    second.edges.set(first, edge);
  }
  return edge;
}

/** Returns one node a label, in label order, linked to the nodes that it borders. */
export function buildRegionGraph(grid: LabelGrid, features: PhotoFeatures): RegionNode[] {
  const { stride, labels } = grid;
  const { gradient } = features;
  const nodes = createNodes(grid, features);
  const addCellSide = (index: number, neighbour: number) => {
    if (labels[index] >= 0 && labels[neighbour] >= 0) {
      const edge = getOrCreateEdge(nodes[labels[index]], nodes[labels[neighbour]]);
      edge.length++;
      const value = Math.max(gradient[index], gradient[neighbour]);
      edge.gradientSum += value;
      edge.rootSum += Math.sqrt(value);
    }
  };
  const endIndex = labels.length - stride;
  for (let index = stride; index < endIndex; index++) {
    const label = labels[index];
    if (labels[index + 1] !== label) {
      addCellSide(index, index + 1);
    }
    if (labels[index + stride] !== label) {
      addCellSide(index, index + stride);
    }
  }
  return nodes;
}

export function isEdgeLive({ first, second }: RegionEdge): boolean {
  return first.mergedInto === null && second.mergedInto === null;
}

/** Merges the smaller region of `edge` into the larger, and returns the edges that were created or lengthened. */
export function contractEdge({ first, second }: RegionEdge): RegionEdge[] {
  const target = first.area >= second.area ? first : second;
  const source = target === first ? second : first;
  target.area += source.area;
  target.colour = interpolateLab(target.colour, source.colour, source.area / target.area);
  target.salienceSum += source.salienceSum;
  target.gradientSum += source.gradientSum;
  source.mergedInto = target;

  const changedEdges: RegionEdge[] = [];
  source.edges.forEach((sourceEdge, neighbour) => {
    neighbour.edges.delete(source);
    if (neighbour !== target) {
      const edge = getOrCreateEdge(target, neighbour);
      edge.length += sourceEdge.length;
      edge.gradientSum += sourceEdge.gradientSum;
      edge.rootSum += sourceEdge.rootSum;
      changedEdges.push(edge);
    }
  });
  return changedEdges;
}

/** Returns `grid` with the merges of `nodes` applied and its labels renumbered from 0. */
export function applyMerges(grid: LabelGrid, nodes: RegionNode[]): LabelGrid {
  const liveNodes = nodes.filter((node) => node.mergedInto === null);
  const getLabel = (node: RegionNode): number =>
    node.mergedInto ? getLabel(node.mergedInto) : liveNodes.indexOf(node);
  const newLabels = nodes.map(getLabel);
  const labels = grid.labels.map((label) => (label < 0 ? label : newLabels[label]));
  return { stride: grid.stride, labels, labelCount: liveNodes.length };
}
