import { distantBird } from '../../elements/birds';
import { placeElement, type Scatter, type SceneElement } from '../../sceneElement';

const distantFlock: SceneElement = {
  accessibilityLabel: 'Distant birds',
  parts: [
    { x: -34, y: 14, scale: 0.9 },
    { x: 22, y: -18, scale: 0.72 },
    { x: 44, y: 24, scale: 0.56 },
  ].map((placement) => placeElement(distantBird, placement)),
};

/** Returns a sky with weather, then `companions` and distant birds wherever there is room. */
export function createOpenSky(...companions: Scatter[]): SceneElement {
  return {
    accessibilityLabel: 'Sky',
    paletteSlot: 'sky',
    hasWeather: true,
    scatters: [...companions, { elements: [distantFlock, distantBird], count: 3, maxRotation: 12 }],
  };
}
