import { range } from 'es-toolkit';

import { FEELINGS } from '../../src/data/feelings';
import { createRandom } from '../../src/logic/random';
import type { Composition } from '../../src/logic/scene/composition';
import { COMPOSITIONS_BY_NEED } from '../../src/logic/scene/compositions/compositionsByNeed';
import { pickComposition, type SceneCheckIn } from '../../src/logic/scene/generateScene';
import { BODY_AREAS, FEELING_KINDS, NEEDS, type BodyArea, type FeelingId, type Need } from '../../src/types/checkIn';

export interface SceneRequest extends Omit<SceneCheckIn, 'id'> {
  seed: number;
  composition: Composition;
}

export interface RequestOptions {
  firstSeed: number;
  count: number;
  /** Gives every page `firstSeed`, so that only the answers differ. */
  holdsSeed: boolean;
  /** Draws several feelings and body areas at random instead of cycling through single ones. */
  mixesAnswers: boolean;
  need?: Need;
  compositionId?: string;
  feelings?: FeelingId[];
  bodyAreas?: BodyArea[];
}

/** "Not sure" is never chosen together with another area. */
export const COMBINABLE_BODY_AREAS = BODY_AREAS.filter((area) => area !== 'not_sure');

/** People mostly choose one or two areas; 0 stands for "not sure". */
const BODY_AREA_COUNTS = [0, 1, 1, 1, 1, 2, 2, 2, 3, 3, 4, 6];

/** Returns answers such as a person might give. */
export function createMixedAnswers(seed: number): Pick<SceneCheckIn, 'feelings' | 'bodyAreas'> {
  const random = createRandom(seed, 'answers');
  const areaCount = random.pickItem(BODY_AREA_COUNTS);
  return {
    feelings: random
      .shuffleItems(FEELINGS)
      .slice(0, random.getInteger(1, 3))
      .map(({ id }) => id),
    bodyAreas: areaCount === 0 ? ['not_sure'] : random.shuffleItems(COMBINABLE_BODY_AREAS).slice(0, areaCount),
  };
}

/** Any 49 consecutive values of `step` from a multiple of 7 pair every kind with every area. */
function getCycledAnswers(step: number): Pick<SceneCheckIn, 'feelings' | 'bodyAreas'> {
  const areaStep = step + Math.floor(step / FEELING_KINDS.length);
  return {
    // Each kind has a feeling of the same name.
    feelings: [FEELING_KINDS[step % FEELING_KINDS.length]],
    bodyAreas: [BODY_AREAS[areaStep % BODY_AREAS.length]],
  };
}

function findComposition(compositionId: string): Pick<SceneRequest, 'need' | 'composition'> {
  const entries = NEEDS.flatMap((need) => COMPOSITIONS_BY_NEED[need].map((composition) => ({ need, composition })));
  const entry = entries.find(({ composition }) => composition.id === compositionId);
  if (!entry) {
    const knownIds = entries.map(({ composition }) => composition.id).join(', ');
    throw new RangeError(`compositionId must be one of ${knownIds}, received ${compositionId}`);
  }
  return entry;
}

/** A page depends on its seed and not on its position, so `--seed N --count 1` redraws any page of a run. */
export function createSceneRequests(options: RequestOptions): SceneRequest[] {
  return range(options.firstSeed, options.firstSeed + options.count).map((step) => {
    const seed = options.holdsSeed ? options.firstSeed : step;
    const need = options.need ?? NEEDS[seed % NEEDS.length];
    const answers = options.mixesAnswers
      ? createMixedAnswers(step)
      : getCycledAnswers(options.holdsSeed ? step - seed : step);
    return {
      seed,
      feelings: options.feelings ?? answers.feelings,
      bodyAreas: options.bodyAreas ?? answers.bodyAreas,
      ...(options.compositionId
        ? findComposition(options.compositionId)
        : { need, composition: pickComposition(need, seed) }),
    };
  });
}
