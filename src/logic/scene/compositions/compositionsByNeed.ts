import type { Need } from '../../../types/checkIn';
import type { Composition } from '../composition';

import { CLARITY_COMPOSITIONS } from './clarity/clarityCompositions';
import { COMFORT_COMPOSITIONS } from './comfort/comfortCompositions';
import { CONNECTION_COMPOSITIONS } from './connection/connectionCompositions';
import { ENERGY_COMPOSITIONS } from './energy/energyCompositions';
import { REST_COMPOSITIONS } from './rest/restCompositions';
import { SPACE_COMPOSITIONS } from './space/spaceCompositions';

export const COMPOSITIONS_BY_NEED: Record<Need, Composition[]> = {
  rest: REST_COMPOSITIONS,
  comfort: COMFORT_COMPOSITIONS,
  space: SPACE_COMPOSITIONS,
  energy: ENERGY_COMPOSITIONS,
  connection: CONNECTION_COMPOSITIONS,
  clarity: CLARITY_COMPOSITIONS,
};
