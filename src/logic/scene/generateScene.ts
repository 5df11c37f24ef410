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
}

export function pickComposition(need: Need, seed: number): Composition {
  return createRandom(seed, 'composition').pickItem(COMPOSITIONS_BY_NEED[need]);
}

/** Draws the page for `checkIn`. The same check-in always gives the same page. */
export function generateScene(checkIn: SceneCheckIn): Scene {
  const seed = hashText(checkIn.id);
  const composition = pickComposition(checkIn.need, seed);
  const { lineArt, colours } = drawComposition(composition, checkIn, seed);
  return { lineArt, colours, seed, compositionId: composition.id };
}
