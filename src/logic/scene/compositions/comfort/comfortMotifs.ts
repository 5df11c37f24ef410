import type { MotifSet } from '../../composition';
import { biscuit, mitten, stitchedHeart } from '../../elements/charms/teatime';
import { camellia, daisy, wildRose } from '../../elements/plants/flowers';
import { bayLeaf, heartLeaf, roundLeaf } from '../../elements/plants/leaves';
import { placeElement } from '../../sceneElement';
import { EVENING_WEATHER } from '../../weather';

export const COMFORT_MOTIFS: MotifSet = {
  charms: [placeElement(stitchedHeart, { y: -14 }), mitten, biscuit],
  leaves: [bayLeaf, heartLeaf, roundLeaf],
  blooms: [camellia, daisy, wildRose],
  weather: EVENING_WEATHER,
};
