import type { MotifSet } from '../../composition';
import { kelpBlade, scallopShell, snailShell, starfish } from '../../elements/charms/shells';
import { dahlia, daisy, wildRose } from '../../elements/plants/flowers';
import { willowLeaf } from '../../elements/plants/leaves';

export const ENERGY_MOTIFS: MotifSet = {
  charms: [scallopShell, starfish, snailShell],
  leaves: [kelpBlade, willowLeaf],
  blooms: [dahlia, daisy, wildRose],
};
