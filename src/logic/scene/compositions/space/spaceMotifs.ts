import type { MotifSet } from '../../composition';
import { camellia, daisy, wildRose } from '../../elements/flowers';
import { smallBalloon } from '../../elements/hotAirBalloons';
import { bayLeaf, feather, willowLeaf } from '../../elements/leaves';
import { birdCharm, cloudCharm } from '../../elements/skyCharms';

export const SPACE_MOTIFS: MotifSet = {
  charms: [birdCharm, cloudCharm, smallBalloon],
  leaves: [bayLeaf, feather, willowLeaf],
  blooms: [wildRose, daisy, camellia],
};
