import type { Composition } from '../../composition';
import { crescentVillage } from '../rest/crescentVillage';

export const CLARITY_COMPOSITIONS: Composition[] = [crescentVillage];
