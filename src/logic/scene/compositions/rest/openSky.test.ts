import type { BodyArea } from '../../../../types/checkIn';
import { createSceneContext } from '../../sceneContext';

import { getOpenBottom, getOpenSky } from './openSky';

function createContext(bodyArea: BodyArea) {
  return createSceneContext({ feelings: ['calm'], bodyAreas: [bodyArea] }, 0);
}

describe('getOpenSky', () => {
  it('starts below the canopy', () => {
    expect(getOpenSky(createContext('head'), { maxRadius: 300 })).toEqual({ x: 500, y: 500, radius: 300 });
  });

  it('fits between the sprigs', () => {
    expect(getOpenSky(createContext('hands'), { maxRadius: 400 }).radius).toBe(280);
  });

  it('ends at maxBottom', () => {
    expect(getOpenSky(createContext('stomach'), { maxRadius: 400, maxBottom: 656 })).toEqual({
      x: 500,
      y: 356,
      radius: 300,
    });
  });

  it('is the circle of the subject inside a halo', () => {
    const context = { ...createContext('chest'), focus: { x: 480, y: 440, scale: 1 } };

    expect(getOpenSky(context, { maxRadius: 400 })).toEqual({ x: 480, y: 440, radius: 270 });
  });
});

describe('getOpenBottom', () => {
  it('lies above the stomach bed', () => {
    expect(getOpenBottom(createContext('stomach'))).toBe(800);
  });
});
