import type { MotifSet } from '../../composition';
import { camellia, dahlia } from '../../elements/flowers';
import { bayLeaf, roundLeaf, willowLeaf } from '../../elements/leaves';
import { waterLily } from '../../elements/lilyPads';
import { dewdrop, lotusCharm, windBell } from '../../elements/pondCharms';

export const CLARITY_MOTIFS: MotifSet = {
  charms: [dewdrop, lotusCharm, windBell],
  leaves: [willowLeaf, roundLeaf, bayLeaf],
  blooms: [waterLily, camellia, dahlia],
};
