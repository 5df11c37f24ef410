import type { FeelingKind } from '../../types/checkIn';

import { smallBlossom } from './elements/plants/flowers';
import { billowCloud, longCloud, mistBand } from './elements/sky/clouds';
import { sparkle, speck, twinkle } from './elements/sky/stars';
import {
  dandelionSeed,
  glimmer,
  rainbow,
  rainCloud,
  raindrop,
  rainStreaks,
  snowflake,
  snowSpeck,
  windCloud,
  windCurl,
} from './elements/sky/weather';
import { fallingPetal } from './elements/trees/blossomBough';
import { createBrokenRings } from './elements/water/stillWater';
import { createCircle, createSpiral } from './kit/shapes';
import type { Scatter, SceneElement } from './sceneElement';

interface Weather {
  /** Large elements with regions. */
  features: Scatter;
  /** Small elements that find room even in a crowded sky or a window pane. */
  accents: Scatter;
}

export type WeatherSet = Record<FeelingKind, Weather>;

const CLOUD_PLACEMENT = { minScale: 0.62, maxScale: 1.05, canLeavePage: true };

const stillAir: SceneElement = { accessibilityLabel: 'Still air', detailPathData: 'M-38 -7H18M-14 7H38' };
const haze: SceneElement = {
  accessibilityLabel: 'Haze',
  detailPathData: 'M-42 -7q14 -9 28 0t28 0M-14 9q14 -9 28 0t28 0',
};

/** Each kind's weather is a gentle one: anxiety gets drifting blossom, and anger a clearing breeze. */
const DAYTIME_WEATHER: WeatherSet = {
  calm: {
    features: { elements: [longCloud], count: 3, ...CLOUD_PLACEMENT },
    accents: { elements: [stillAir], count: 3 },
  },
  joyful: {
    features: { elements: [glimmer, sparkle], count: 5, minScale: 0.75, maxScale: 1.05 },
    accents: { elements: [twinkle], count: 6 },
  },
  sad: {
    features: { elements: [rainCloud], count: 2, ...CLOUD_PLACEMENT },
    accents: { elements: [raindrop, rainStreaks], count: 8, minScale: 0.62, maxScale: 0.8 },
  },
  anxious: {
    features: { elements: [smallBlossom], count: 6, minScale: 0.84, maxScale: 1, maxRotation: 20 },
    accents: { elements: [dandelionSeed, speck], count: 10, maxRotation: 30 },
  },
  angry: {
    features: { elements: [windCloud], count: 2, ...CLOUD_PLACEMENT },
    accents: { elements: [windCurl], count: 4, minScale: 0.7, maxScale: 1.1 },
  },
  tired: {
    features: { elements: [mistBand], count: 2, ...CLOUD_PLACEMENT },
    accents: { elements: [haze], count: 4 },
  },
  mixed: {
    features: { elements: [rainbow], count: 1, ...CLOUD_PLACEMENT, minScale: 0.7 },
    accents: { elements: [raindrop, sparkle, rainStreaks], count: 6, minScale: 0.7, maxScale: 0.8 },
  },
};

/** For a night sky or the view from a warm room: snow replaces the blossom, and a cloud the rainbow. */
export const EVENING_WEATHER: WeatherSet = {
  ...DAYTIME_WEATHER,
  anxious: {
    features: { elements: [snowflake], count: 5, minScale: 0.8, maxScale: 1, maxRotation: 12 },
    accents: { elements: [snowSpeck, speck], count: 10 },
  },
  mixed: { ...DAYTIME_WEATHER.mixed, features: { elements: [billowCloud], count: 2, ...CLOUD_PLACEMENT } },
};

const rainRing: SceneElement = {
  accessibilityLabel: 'Ring of a raindrop',
  paletteSlot: 'sky',
  parts: [{ pathData: createCircle({ radius: 19 }) }, createBrokenRings([34, 48], 3)],
};
const eddy: SceneElement = { accessibilityLabel: 'Eddy', detailPathData: createSpiral({ radius: 40, turnCount: 2 }) };
const floatingPetals: Scatter = { elements: [fallingPetal], count: 2, maxRotation: 180 };

/** For water seen from above, where the weather shows only by what it does to the surface. */
export const POND_WEATHER: WeatherSet = {
  ...DAYTIME_WEATHER,
  calm: { ...DAYTIME_WEATHER.calm, features: floatingPetals },
  sad: { features: { elements: [rainRing], count: 5, minScale: 0.8 }, accents: { elements: [speck], count: 8 } },
  angry: { ...DAYTIME_WEATHER.angry, features: { elements: [eddy], count: 3, minScale: 0.8, maxRotation: 180 } },
  tired: { ...DAYTIME_WEATHER.tired, features: floatingPetals },
  mixed: { ...DAYTIME_WEATHER.joyful, features: { elements: [rainRing, sparkle], count: 4, minScale: 0.8 } },
};

/** Returns the weather of every kind, largest elements first. Kinds after the first get half as much. */
export function getWeatherScatters(kinds: FeelingKind[], weatherSet = DAYTIME_WEATHER): Scatter[] {
  const getScatters = (size: keyof Weather) =>
    kinds.map((kind, index) => {
      const scatter = weatherSet[kind][size];
      return index === 0 ? scatter : { ...scatter, count: Math.ceil(scatter.count / 2) };
    });
  return [...getScatters('features'), ...getScatters('accents')];
}
