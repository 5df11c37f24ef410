import type { Composition } from '../../composition';

import { balloonOverFields } from './balloonOverFields';
import { birdAboveValley } from './birdAboveValley';
import { craneAboveClouds } from './craneAboveClouds';
import { openBirdcage } from './openBirdcage';
import { soaringSwallow } from './soaringSwallow';

export const SPACE_COMPOSITIONS: Composition[] = [
  craneAboveClouds,
  soaringSwallow,
  balloonOverFields,
  openBirdcage,
  birdAboveValley,
];
