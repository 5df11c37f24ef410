import type { Composition } from '../../composition';

import { latteAndBook } from './latteAndBook';
import { readingChair } from './readingChair';
import { teacupOnBlankets } from './teacupOnBlankets';
import { windowSeatCat } from './windowSeatCat';
import { wrappedMug } from './wrappedMug';

export const COMFORT_COMPOSITIONS: Composition[] = [
  teacupOnBlankets,
  windowSeatCat,
  wrappedMug,
  readingChair,
  latteAndBook,
];
