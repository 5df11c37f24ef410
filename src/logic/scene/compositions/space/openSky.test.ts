import type { BodyArea } from '../../../../types/checkIn';
import type { SceneContext } from '../../composition';
import { createSceneContext } from '../../sceneContext';

import { fitSubject } from './openSky';

const SUBJECT_SIZE = {
  bounds: { left: -290, top: -200, right: 290, bottom: 200 },
  maxScale: 1.5,
  haloPlacement: { x: -20, y: 10, scale: 0.8 },
};

function createCentredContext(...bodyAreas: BodyArea[]): SceneContext {
  return { ...createSceneContext({ feelings: ['calm'], bodyAreas }, 1), focus: { x: 500, y: 450, scale: 1 } };
}

describe('fitSubject', () => {
  it('enlarges a subject no further than maxScale', () => {
    expect(fitSubject(createCentredContext('stomach'), SUBJECT_SIZE).scale).toBe(1.5);
  });

  it('limits a subject to the width between the sprigs', () => {
    expect(fitSubject(createCentredContext('hands'), SUBJECT_SIZE).scale).toBe(1);
  });

  it('moves a subject below the canopy', () => {
    expect(fitSubject(createCentredContext('head'), SUBJECT_SIZE).y).toBe(500);
  });

  it('keeps the minimum scale on a crowded page', () => {
    expect(fitSubject(createCentredContext('hands', 'whole_body'), SUBJECT_SIZE).scale).toBe(0.86);
  });

  it('applies haloPlacement relative to the focus', () => {
    expect(fitSubject(createCentredContext('chest'), SUBJECT_SIZE)).toEqual({ x: 480, y: 460, scale: 0.8 });
  });
});
