/** The measurement that scores 0 and the one that scores 1. Either may be the larger. */
export interface CueRange {
  worst: number;
  best: number;
}

/** Maps `value` linearly to a score from 0 to 1. A NaN, such as a ratio of two black areas, scores 0. */
export function scoreCue(value: number, { worst, best }: CueRange): number {
  const score = (value - worst) / (best - worst);
  if (score > 1) {
    return 1;
  }
  return score > 0 ? score : 0;
}
