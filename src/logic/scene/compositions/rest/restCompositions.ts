import type { Composition } from '../../composition';

import { crescentVillage } from './crescentVillage';

export const REST_COMPOSITIONS: Composition[] = [crescentVillage];
