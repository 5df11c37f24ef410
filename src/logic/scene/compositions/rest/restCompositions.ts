import type { Composition } from '../../composition';

import { crescentVillage } from './crescentVillage';
import { foxHollow } from './foxHollow';
import { mirrorLake } from './mirrorLake';
import { moonlitOwl } from './moonlitOwl';
import { moonPhaseCamp } from './moonPhaseCamp';

export const REST_COMPOSITIONS: Composition[] = [crescentVillage, mirrorLake, moonlitOwl, moonPhaseCamp, foxHollow];
