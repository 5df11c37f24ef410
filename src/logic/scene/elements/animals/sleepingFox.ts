import type { Random } from '../../../random';
import { addMirroredCopy } from '../../kit/mirroring';
import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { FOX_COATS } from './foxCoats';

const innerEar: ScenePart = {
  name: 'ear',
  paletteSlot: 'rose',
  pathData: 'M-52 -82C-62 -112 -82 -140 -106 -158C-114 -124 -110 -86 -96 -56Q-78 -76 -52 -82Z',
};

/** The nose points down from the origin. The mask is in detail lines, which keep the face in one region. */
const head: ScenePart = {
  name: 'face',
  parts: [
    {
      pathData: createSymmetricShape(
        'M0 -86Q-14 -86 -28 -83C-44 -128 -76 -168 -120 -192C-138 -142 -134 -84 -112 -32C-120 -8 -134 10 -154 22Q-142 30 -128 31Q-132 42 -140 52Q-122 60 -106 58C-84 82 -48 92 -26 132Q-16 146 0 146',
      ),
      solidPathData: addMirrorImage('M-96 2C-84 22 -66 32 -44 34C-64 47 -92 32 -96 2Z'),
      detailPathData: [
        addMirrorImage('M-11 124C-15 100 -18 76 -24 46C-34 2 -66 -26 -104 -22'),
        'M0 -62V-22',
        addMirrorImage('M-22 -56Q-16 -46 -14 -32'),
      ],
      parts: addMirroredCopy(innerEar),
    },
    { paletteSlot: 'ink', pathData: createSymmetricShape('M0 122C-12 122 -19 126 -17 134Q-11 148 0 148') },
  ],
};

const tail: ScenePart = {
  name: 'tail tip',
  paletteSlot: 'cream',
  pathData:
    'M268 -60C324 30 304 140 216 192Q222 200 236 202C160 236 80 236 20 230Q22 240 32 248C-160 250 -330 190 -330 -20C-306 14 -274 24 -230 20L-60 56C60 26 230 90 268 -60Z',
  detailPathData: 'M-308 40C-298 100 -262 150 -206 172M-270 84Q-256 110 -234 124',
  parts: [
    {
      name: 'tail',
      paletteSlot: 'coral',
      pathData:
        'M-110 50Q-136 120 -200 126Q-164 152 -118 150Q-138 174 -174 180Q-128 200 -82 192Q-88 222 -116 246H340V-100Z',
      detailPathData: 'M-118 150Q-40 168 30 138M-82 192Q-30 200 26 190M20 212Q70 212 112 202M10 84Q60 70 110 70',
    },
    {
      name: 'tail',
      paletteSlot: 'coral',
      pathData: 'M200 10Q150 96 50 106Q104 128 166 110Q128 156 60 168Q124 184 194 146Q180 196 130 236H340V-100Z',
      detailPathData: 'M166 110C220 90 256 50 274 4M194 146C230 130 260 102 278 64',
    },
  ],
};

const BODY_OUTLINE = 'M-200 100C-220 -60 -130 -204 50 -204C170 -204 250 -130 274 -40C290 60 200 160 0 160Z';

/** Returns a fox that is curled around the origin, 630 wide and 480 tall. It keeps its regions down to scale 0.9. */
export function createSleepingFox(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Fox',
    paletteSlot: 'coral',
    parts: [
      { name: 'body', pathData: BODY_OUTLINE, parts: random.pickItem(FOX_COATS) },
      tail,
      placeElement(head, { x: -122, y: -26, rotation: -20, scale: 1.06 }),
    ],
  };
}
