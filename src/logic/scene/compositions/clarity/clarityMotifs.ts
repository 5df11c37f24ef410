import type { MotifSet } from '../../composition';
import { dewdrop, lotusCharm, windBell } from '../../elements/charms/pondCharms';
import { camellia, dahlia } from '../../elements/plants/flowers';
import { bayLeaf, roundLeaf, willowLeaf } from '../../elements/plants/leaves';
import { waterLily } from '../../elements/plants/lilyPads';

export const CLARITY_MOTIFS: MotifSet = {
  charms: [dewdrop, lotusCharm, windBell],
  leaves: [willowLeaf, roundLeaf, bayLeaf],
  blooms: [waterLily, camellia, dahlia],
};
