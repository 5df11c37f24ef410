import type { SceneElement, ScenePart } from '../../sceneElement';
import { createFern } from '../plants/foliage';

const FROND_WIDTH = 104;

/** From back to front. Each arches out of the crown and hangs. */
const FROND_SPINES = [
  'M-40 -560C-170 -560 -176 -380 -168 -150',
  'M90 -590C214 -590 222 -460 214 -290',
  'M-20 -570C-100 -520 -96 -380 -92 -210',
  'M70 -590C140 -540 142 -420 136 -250',
  'M20 -630C-90 -680 -150 -580 -140 -400',
  'M30 -640C130 -690 190 -600 180 -440',
  'M26 -640C-40 -630 -60 -540 -50 -400',
  'M26 -640C90 -630 100 -540 94 -410',
  'M26 -690C14 -620 26 -540 20 -450',
];

const trunk: ScenePart = {
  name: 'trunk',
  paletteSlot: 'coral',
  pathData:
    'M-84 10C-40 -16 -36 -60 -40 -120C-46 -210 4 -260 0 -340Q-2 -420 -30 -600H70C36 -440 50 -330 34 -250C26 -210 16 -170 20 -130C26 -60 30 -16 72 10Q26 14 4 0Q-28 18 -84 10Z',
  detailPathData: 'M4 0C-6 -40 -6 -70 -11 -110M-11 -160C-8 -210 22 -270 22 -346',
};

/** Stands on the origin. 480 wide and 690 tall. */
export const weepingWillow: SceneElement = {
  accessibilityLabel: 'Willow',
  parts: [
    trunk,
    ...FROND_SPINES.map((spine) => ({
      ...createFern({ spine, width: FROND_WIDTH }),
      accessibilityLabel: 'Willow',
      name: 'hanging branch',
      // The stalk of a fern would stick out of the crown.
      linePathData: [],
    })),
  ],
};
