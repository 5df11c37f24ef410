import type { MotifSet } from '../../composition';
import { acorn, carvedHeart } from '../../elements/charms/woodlandCharms';
import { camellia, dahlia, daisy, wildRose } from '../../elements/plants/flowers';
import { bayLeaf, heartLeaf } from '../../elements/plants/leaves';
import { paperLantern } from '../../elements/structures/lanterns';
import { birchLeaf } from '../../elements/trees/birch';

export const CONNECTION_MOTIFS: MotifSet = {
  charms: [carvedHeart, acorn, paperLantern],
  leaves: [heartLeaf, birchLeaf, bayLeaf],
  blooms: [wildRose, camellia, dahlia, daisy],
};
