import type { Composition } from '../../composition';

import { birchGlade } from './birchGlade';
import { palmHammock } from './palmHammock';
import { sharedRoots } from './sharedRoots';
import { treeOfLife } from './treeOfLife';
import { willowBridge } from './willowBridge';

export const CONNECTION_COMPOSITIONS: Composition[] = [treeOfLife, willowBridge, birchGlade, sharedRoots, palmHammock];
