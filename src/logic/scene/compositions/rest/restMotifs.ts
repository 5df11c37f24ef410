import type { MotifSet } from '../../composition';
import { camellia, dahlia, daisy, wildRose } from '../../elements/flowers';
import { bayLeaf, roundLeaf, willowLeaf } from '../../elements/leaves';
import { compassStar, smallCrescent, star } from '../../elements/stars';

export const REST_MOTIFS: MotifSet = {
  charms: [star, smallCrescent, compassStar],
  leaves: [bayLeaf, roundLeaf, willowLeaf],
  blooms: [wildRose, camellia, dahlia, daisy],
};
