import { maxBy } from 'es-toolkit';

import type { Point } from '../../../types/geometry';

import { isFrameBorder, reverseBorder, type Border } from './borders';
import { getTurnCosine } from './corners';

/** Consecutive borders that read as one line, each starting where the previous one ends. */
export type Stroke = Border[];

const ARM_LENGTH_POINTS = 10;
/** The cosine of a turn of 55°. */
const MIN_CONTINUATION_COSINE = 0.57;

/** Branches 2n and 2n + 1 run along border n in opposite directions. */
function getOppositeBranch(branch: number): number {
  return branch ^ 1;
}

/** Pairs the two straightest branches at each junction. Returns the partner of each branch that has one. */
function pairBranches(branches: Border[]): Map<number, number> {
  const branchesByJunction = new Map<Point, number[]>();
  branches.forEach(({ points }, branch) => {
    branchesByJunction.set(points[0], (branchesByJunction.get(points[0]) ?? []).concat(branch));
  });
  const armEnds = branches.map(({ points }) => points[Math.min(ARM_LENGTH_POINTS, points.length - 1)]);

  const partners = new Map<number, number>();
  branchesByJunction.forEach((meetingBranches, junction) => {
    const pairs = meetingBranches.flatMap((first, position) =>
      meetingBranches
        .slice(position + 1)
        .map((second) => ({ first, second, cosine: getTurnCosine(armEnds[first], junction, armEnds[second]) })),
    );
    const pair = maxBy(pairs, ({ cosine }) => cosine);
    const isOnFrame = meetingBranches.some((branch) => isFrameBorder(branches[branch]));
    if (pair && pair.cosine >= MIN_CONTINUATION_COSINE && !isOnFrame) {
      partners.set(pair.first, pair.second).set(pair.second, pair.first);
    }
  });
  return partners;
}

/**
 * Chains borders through junctions, so that an outline is fitted as a whole and does not kink where another
 * meets it.
 */
export function joinIntoStrokes(borders: Border[]): Stroke[] {
  const branches = borders.flatMap((border) => [border, reverseBorder(border)]);
  const partners = pairBranches(branches);
  const usedBranches = new Set<number>();

  const followStroke = (firstBranch: number): Stroke => {
    const stroke: Stroke = [];
    let branch: number | undefined = firstBranch;
    while (branch !== undefined && !usedBranches.has(branch)) {
      usedBranches.add(branch).add(getOppositeBranch(branch));
      stroke.push(branches[branch]);
      branch = partners.get(getOppositeBranch(branch));
    }
    return stroke;
  };

  // Open strokes are followed from an end. Whatever remains after them is a closed stroke.
  const allBranches = branches.map((_, branch) => branch);
  const endBranches = allBranches.filter((branch) => !partners.has(branch));
  return endBranches
    .concat(allBranches)
    .map(followStroke)
    .filter((stroke) => stroke.length > 0);
}
