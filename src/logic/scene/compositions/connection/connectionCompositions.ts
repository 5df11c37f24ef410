import type { Composition } from '../../composition';
import { crescentVillage } from '../rest/crescentVillage';

export const CONNECTION_COMPOSITIONS: Composition[] = [crescentVillage];
