import type { Composition } from '../../composition';
import { crescentVillage } from '../rest/crescentVillage';

export const COMFORT_COMPOSITIONS: Composition[] = [crescentVillage];
