import type { FeelingKind } from '../../types/checkIn';

import { longCloud, mistBand } from './elements/clouds';
import { sparkle, speck, twinkle } from './elements/stars';
import {
  rainbow,
  rainCloud,
  raindrop,
  rainStreaks,
  snowflake,
  snowSpeck,
  sunburst,
  windCloud,
  windCurl,
} from './elements/weather';
import type { Scatter, SceneElement } from './sceneElement';

interface Weather {
  /** Large elements with regions. */
  features: Scatter;
  /** Small elements that find room even in a crowded sky or a window pane. */
  accents: Scatter;
}

const CLOUD_PLACEMENT = { minScale: 0.62, maxScale: 1.05, canLeavePage: true };

const stillAir: SceneElement = { accessibilityLabel: 'Still air', detailPathData: 'M-38 -7H18M-14 7H38' };
const haze: SceneElement = {
  accessibilityLabel: 'Haze',
  detailPathData: 'M-42 -7q14 -9 28 0t28 0M-14 9q14 -9 28 0t28 0',
};

/** Each kind's weather is a gentle one: anxiety gets slow snow, and anger a clearing breeze. */
const KIND_WEATHER: Record<FeelingKind, Weather> = {
  calm: {
    features: { elements: [longCloud], count: 3, ...CLOUD_PLACEMENT },
    accents: { elements: [stillAir], count: 3 },
  },
  joyful: {
    features: { elements: [sunburst, sparkle], count: 5, minScale: 0.75, maxScale: 1.05 },
    accents: { elements: [twinkle], count: 6 },
  },
  sad: {
    features: { elements: [rainCloud], count: 2, ...CLOUD_PLACEMENT },
    accents: { elements: [raindrop, rainStreaks], count: 8, minScale: 0.62, maxScale: 0.8 },
  },
  anxious: {
    features: { elements: [snowflake], count: 5, minScale: 0.8, maxScale: 1, maxRotation: 12 },
    accents: { elements: [snowSpeck, speck], count: 10 },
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

/** Returns the weather of every kind, largest elements first. Kinds after the first get half as much. */
export function getWeatherScatters(kinds: FeelingKind[]): Scatter[] {
  const getScatters = (size: keyof Weather) =>
    kinds.map((kind, index) => {
      const scatter = KIND_WEATHER[kind][size];
      return index === 0 ? scatter : { ...scatter, count: Math.ceil(scatter.count / 2) };
    });
  return [...getScatters('features'), ...getScatters('accents')];
}
