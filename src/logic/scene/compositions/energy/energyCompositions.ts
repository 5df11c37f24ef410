import type { Composition } from '../../composition';
import { crescentVillage } from '../rest/crescentVillage';

export const ENERGY_COMPOSITIONS: Composition[] = [crescentVillage];
