import type { MotifSet } from '../../composition';
import { birdCharm, cloudCharm } from '../../elements/charms/skyCharms';
import { camellia, daisy, wildRose } from '../../elements/plants/flowers';
import { bayLeaf, feather, willowLeaf } from '../../elements/plants/leaves';
import { smallBalloon } from '../../elements/structures/hotAirBalloons';

export const SPACE_MOTIFS: MotifSet = {
  charms: [birdCharm, cloudCharm, smallBalloon],
  leaves: [bayLeaf, feather, willowLeaf],
  blooms: [wildRose, daisy, camellia],
};
