import type { Random } from '../../../random';
import { createScallops, getPointsAlong } from '../../kit/alongPath';
import { repeatAlongPath, WAVE_SCROLL } from '../../kit/flowLines';
import { createDots } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import type { SceneElement, ScenePart } from '../../sceneElement';

const BODY =
  'M318 12C306 0 286 -8 272 -20C262 -84 160 -124 56 -122C30 -160 -14 -186 -66 -182C-42 -160 -38 -132 -52 -106C-150 -66 -216 24 -238 128C-280 128 -326 156 -346 206C-310 188 -272 206 -236 184C-210 216 -170 208 -142 238C-140 190 -166 152 -202 138C-160 66 -90 30 0 26C90 22 170 36 236 32C266 30 290 38 312 32Q326 24 318 12Z';
const FLIPPER = 'M140 -2C140 56 84 110 14 116C44 84 50 56 66 30Q88 -2 140 -2Z';

const FLANK_PATTERNS: ScenePart[] = [
  {
    solidPathData: createDots(getPointsAlong('M-200 80C-150 -30 -20 -116 170 -76', { spacing: 28 })),
    detailPathData: createScallops('M-110 -14Q0 -84 150 -54', { width: 34, height: -11 }),
  },
  {
    linePathData: repeatAlongPath(WAVE_SCROLL, {
      guide: 'M-196 14C-110 -20 -60 -56 40 -58Q140 -58 196 -96',
      width: 70,
    }),
  },
  {
    linePathData: createScallops('M-200 10C-130 -20 -70 -86 40 -86Q120 -86 170 -114', { width: 42, height: -13 }),
    solidPathData: createDots(getPointsAlong('M-140 26Q-40 -64 150 -40', { spacing: 28 })),
  },
];

/** Leaps to the right, centred on the origin and 660 long. */
export function createDolphin(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Dolphin',
    paletteSlot: 'deep',
    parts: [
      {
        name: 'body',
        pathData: BODY,
        solidPathData: createCircle({ x: 212, y: -28, radius: 6.5 }),
        detailPathData:
          'M196 -38Q210 -52 228 -42M-236 184L-226 152M-260 152Q-288 156 -308 174M-200 166Q-178 176 -168 194',
        parts: [
          random.pickItem(FLANK_PATTERNS),
          {
            name: 'belly',
            paletteSlot: 'cream',
            pathData: 'M330 26C280 20 250 2 216 -2C150 -10 110 -22 30 -20C-70 -18 -150 40 -196 150H330Z',
          },
        ],
      },
      { name: 'flipper', pathData: FLIPPER },
    ],
  };
}

/** The pose of `createDolphin` in 1 region, for a scale of about 0.45. */
export const dolphinCalf: SceneElement = {
  accessibilityLabel: 'Dolphin calf',
  paletteSlot: 'sky',
  pathData: [BODY, FLIPPER],
  solidPathData: createCircle({ x: 208, y: -38, radius: 9 }),
  detailPathData: 'M140 -14C20 -44 -70 -20 -130 26',
};
