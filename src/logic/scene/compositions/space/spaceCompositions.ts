import type { Composition } from '../../composition';
import { crescentVillage } from '../rest/crescentVillage';

export const SPACE_COMPOSITIONS: Composition[] = [crescentVillage];
