import type { MotifSet } from '../../composition';
import { dahlia, daisy, wildRose } from '../../elements/flowers';
import { willowLeaf } from '../../elements/leaves';
import { kelpBlade, scallopShell, snailShell, starfish } from '../../elements/shells';

export const ENERGY_MOTIFS: MotifSet = {
  charms: [scallopShell, starfish, snailShell],
  leaves: [kelpBlade, willowLeaf],
  blooms: [dahlia, daisy, wildRose],
};
