import { getCountForDensity } from '../../composition';
import { distantBird, swallow } from '../../elements/animals/birds';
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

export function createSwallowScatter(density: number): Scatter {
  return {
    elements: [swallow],
    count: getCountForDensity(density, 1, 3),
    minScale: 0.72,
    maxScale: 0.85,
    maxRotation: 20,
  };
}
