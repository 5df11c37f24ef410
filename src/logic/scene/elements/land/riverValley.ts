import type { Random } from '../../../random';
import { closeBelow } from '../../kit/contours';
import { createRays } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { grassTuft } from '../plants/foliage';
import { distantPoplars } from '../trees/silhouettes';

import { createTerracedHill, mountain } from './landforms';

const lowSun: SceneElement = {
  accessibilityLabel: 'Sun',
  detailPathData: createRays({ count: 9, startAngle: -162, endAngle: -18, innerRadius: 76, outerRadius: 102 }),
  parts: [{ paletteSlot: 'gold', pathData: createCircle({ radius: 60 }) }],
};

const SKYLINES: ScenePart[][] = [
  [
    {
      name: 'far hill',
      paletteSlot: 'deep',
      pathData: closeBelow('M740 860C800 800 840 756 880 748Q904 744 924 756C960 730 996 708 1040 704'),
      detailPathData: 'M924 756Q904 772 880 778',
    },
    {
      name: 'far hill',
      paletteSlot: 'pine',
      pathData: closeBelow('M610 880C720 860 760 806 830 806S950 836 1040 790'),
    },
  ],
  [placeElement(mountain, { x: 890, y: 900, scale: 0.76 })],
];

const meadow: ScenePart = {
  name: 'meadow',
  scatters: [{ elements: [grassTuft], count: 4, minScale: 0.7, maxScale: 0.8, clearance: 10 }],
  paletteSlot: 'leaf',
  pathData: closeBelow('M-40 880C100 896 240 906 380 890S560 852 680 858S940 866 1040 856'),
  parts: [
    {
      accessibilityLabel: 'River',
      paletteSlot: 'sky',
      pathData:
        'M680 850C500 886 700 902 560 938C490 956 440 980 420 1020H690C660 976 790 962 756 918C736 892 620 890 720 850Z',
      detailPathData: 'M650 934H714M590 958H670M520 980H580',
    },
  ],
};

/** In page coordinates. It rises to y = 700 on the right and stays below y = 880 on the left. */
export function createRiverValley(random: Random, terraceCount: number): SceneElement {
  const terraces = { random, terraceCount, terraceHeight: 48 };
  return {
    accessibilityLabel: 'Valley',
    parts: [
      placeElement({ ...lowSun, isOptional: true }, { x: 650, y: 846 }),
      placeElement({ ...distantPoplars, isOptional: true }, { x: 90, y: 892, isMirrored: true }),
      ...random.pickItem(SKYLINES),
      meadow,
      createTerracedHill('M-40 936C140 926 300 960 420 1040', terraces),
      createTerracedHill('M710 1040C810 956 920 916 1040 908', terraces),
    ],
  };
}
