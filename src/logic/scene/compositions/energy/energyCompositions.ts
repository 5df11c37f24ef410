import type { Composition } from '../../composition';

import { greatWave } from './greatWave';
import { leapingWhale } from './leapingWhale';
import { lighthouseRocks } from './lighthouseRocks';
import { mandalaSunrise } from './mandalaSunrise';
import { sunriseSail } from './sunriseSail';

export const ENERGY_COMPOSITIONS: Composition[] = [
  greatWave,
  mandalaSunrise,
  sunriseSail,
  lighthouseRocks,
  leapingWhale,
];
