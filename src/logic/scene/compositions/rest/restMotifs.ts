import type { MotifSet } from '../../composition';
import { lunaMoth } from '../../elements/charms/lunaMoth';
import { camellia, dahlia, daisy, wildRose } from '../../elements/plants/flowers';
import { bayLeaf, feather, roundLeaf, willowLeaf } from '../../elements/plants/leaves';
import { compassStar, smallCrescent, star } from '../../elements/sky/stars';
import { EVENING_WEATHER } from '../../weather';

export const REST_MOTIFS: MotifSet = {
  charms: [star, smallCrescent, compassStar, lunaMoth],
  leaves: [bayLeaf, roundLeaf, willowLeaf, feather],
  blooms: [wildRose, camellia, dahlia, daisy],
  weather: EVENING_WEATHER,
};
