import type { MotifSet } from '../../composition';
import { birchLeaf } from '../../elements/birch';
import { camellia, dahlia, daisy, wildRose } from '../../elements/flowers';
import { bayLeaf, heartLeaf } from '../../elements/leaves';
import { paperLantern } from '../../elements/paperLanterns';
import { acorn, carvedHeart } from '../../elements/woodlandCharms';

export const CONNECTION_MOTIFS: MotifSet = {
  charms: [carvedHeart, acorn, paperLantern],
  leaves: [heartLeaf, birchLeaf, bayLeaf],
  blooms: [wildRose, camellia, dahlia, daisy],
};
