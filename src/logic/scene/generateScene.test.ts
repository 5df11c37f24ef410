import fc from 'fast-check';

import { findSceneViolations } from '../../../test/sceneInvariants';
import { BODY_AREAS, FEELING_IDS, type BodyArea } from '../../types/checkIn';
import { serialiseLineArt } from '../drawing/regionSvg';

import { COMPOSITIONS_BY_NEED } from './compositions/compositionsByNeed';
import { drawComposition } from './drawComposition';
import { generateScene, type SceneCheckIn } from './generateScene';

const CHECK_IN: SceneCheckIn = { id: 'hello', feelings: ['tired'], bodyAreas: ['head'], need: 'rest' };
const RUNS_PER_COMPOSITION = 2;

const answersArbitrary = fc.record({
  feelings: fc.shuffledSubarray([...FEELING_IDS], { minLength: 1, maxLength: 3 }),
  bodyAreas: fc
    .shuffledSubarray(BODY_AREAS.filter((area) => area !== 'not_sure'))
    .map((areas): BodyArea[] => (areas.length > 0 ? areas : ['not_sure'])),
});

function generateSvgText(checkIn: SceneCheckIn): string {
  return serialiseLineArt(generateScene(checkIn).lineArt);
}

describe('generateScene', () => {
  it('uses the hash of the check-in id as the seed', () => {
    expect(generateScene(CHECK_IN).seed).toBe(613153351);
  });

  it('gives byte-identical output for the same check-in', () => {
    expect(generateSvgText(CHECK_IN)).toBe(generateSvgText(CHECK_IN));
  });

  it('gives another page for another id', () => {
    expect(generateSvgText({ ...CHECK_IN, id: 'other' })).not.toBe(generateSvgText(CHECK_IN));
  });

  it('suggests 8 different colours', () => {
    expect(new Set(generateScene(CHECK_IN).colours).size).toBe(8);
  });
});

describe.each([...new Set(Object.values(COMPOSITIONS_BY_NEED).flat())])('$id', (composition) => {
  it('keeps the page invariants for any answers', async () => {
    const property = fc.asyncProperty(answersArbitrary, fc.nat(), async (answers, seed) => {
      expect(await findSceneViolations(drawComposition(composition, answers, seed).lineArt)).toEqual([]);
    });

    await fc.assert(property, { seed: 1, numRuns: RUNS_PER_COMPOSITION, endOnFailure: true });
  });
});
