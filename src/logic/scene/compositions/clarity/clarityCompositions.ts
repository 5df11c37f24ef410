import type { Composition } from '../../composition';

import { bambooCairn } from './bambooCairn';
import { boulderFalls } from './boulderFalls';
import { heronStream } from './heronStream';
import { koiPond } from './koiPond';
import { lotusGarden } from './lotusGarden';

export const CLARITY_COMPOSITIONS: Composition[] = [koiPond, heronStream, bambooCairn, boulderFalls, lotusGarden];
