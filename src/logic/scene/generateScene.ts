import type { CheckIn, Need } from '../../types/checkIn';
import type { ColouringPage } from '../../types/lineArt';
import { createRandom, hashText } from '../random';

import type { Composition } from './composition';
import { COMPOSITIONS_BY_NEED } from './compositions/compositionsByNeed';
import { drawComposition } from './drawComposition';

export type SceneCheckIn = Pick<CheckIn, 'id' | 'feelings' | 'bodyAreas' | 'need'>;

export interface Scene extends ColouringPage {
  seed: number;
  compositionId: string;
  /** The failure of each seed that was skipped, for the caller to report. Normally empty. */
  recoveredErrors: unknown[];
}

/** Only an invalid check-in fails for this many seeds. */
const MAX_SEED_COUNT = 10;

export function pickComposition(need: Need, seed: number): Composition {
  return createRandom(seed, 'composition').pickItem(COMPOSITIONS_BY_NEED[need]);
}

/**
 * Draws the page for `checkIn`. The same check-in always gives the same page, so a retry would repeat a failure; the
 * next seed is drawn instead.
 */
export function generateScene(checkIn: SceneCheckIn): Scene {
  const seed = hashText(checkIn.id);
  const recoveredErrors: unknown[] = [];
  for (let drawingSeed = seed; drawingSeed < seed + MAX_SEED_COUNT; drawingSeed++) {
    try {
      const composition = pickComposition(checkIn.need, drawingSeed);
      const { lineArt, colours } = drawComposition(composition, checkIn, drawingSeed);
      return { lineArt, colours, seed, compositionId: composition.id, recoveredErrors };
    } catch (error) {
      recoveredErrors.push(error);
    }
  }
  throw recoveredErrors[0];
}
