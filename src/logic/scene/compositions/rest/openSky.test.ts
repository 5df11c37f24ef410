import type { BodyArea } from '../../../../types/checkIn';
import { createSceneContext } from '../../sceneContext';

import { getOpenSky } from './openSky';

function createContext(bodyArea: BodyArea) {
  return createSceneContext({ feelings: ['calm'], bodyAreas: [bodyArea] }, 0);
}

describe('getOpenSky', () => {
  it('lies as high as the canopy allows', () => {
    expect(getOpenSky(createContext('head'), { maxRadius: 270 })).toEqual({ x: 500, y: 472, radius: 270 });
  });

  it('is the circle of the subject inside a halo', () => {
    const context = { ...createContext('chest'), focus: { x: 480, y: 440, scale: 1 } };

    expect(getOpenSky(context, { maxRadius: 400 })).toEqual({ x: 480, y: 440, radius: 270 });
  });
});
