import type { BodyArea } from '../../types/checkIn';

import { createSceneContext } from './sceneContext';

function getFocusY(bodyAreas: BodyArea[]): number {
  return createSceneContext({ feelings: ['calm'], bodyAreas }, 1).focus.y;
}

describe('createSceneContext', () => {
  it('lists each kind once, in the order of selection', () => {
    const { feelingKinds } = createSceneContext({ feelings: ['lonely', 'tense', 'low'], bodyAreas: ['head'] }, 1);

    expect(feelingKinds).toEqual(['sad', 'anxious']);
  });

  it('weights the first kind twice as much as the second', () => {
    expect(createSceneContext({ feelings: ['anxious', 'calm'], bodyAreas: ['head'] }, 1).density).toBeCloseTo(0.667);
  });

  it('places the subject lower for the stomach than for the head', () => {
    expect(getFocusY(['stomach']) - getFocusY(['head'])).toBeGreaterThan(90);
  });
});
