import type { MotifSet } from '../../composition';
import { camellia, dahlia, daisy, wildRose } from '../../elements/flowers';
import { bayLeaf, feather, roundLeaf, willowLeaf } from '../../elements/leaves';
import { lunaMoth } from '../../elements/lunaMoth';
import { compassStar, smallCrescent, star } from '../../elements/stars';
import { EVENING_WEATHER } from '../../weather';

export const REST_MOTIFS: MotifSet = {
  charms: [star, smallCrescent, compassStar, lunaMoth],
  leaves: [bayLeaf, roundLeaf, willowLeaf, feather],
  blooms: [wildRose, camellia, dahlia, daisy],
  weather: EVENING_WEATHER,
};
