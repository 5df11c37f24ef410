import { createRibbon, getPointsAlong } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import { createDots } from '../../kit/patterns';
import type { PathSource, SceneElement } from '../../sceneElement';

/** The distance from each trunk to the middle of the heart. */
export const HEART_OFFSET = 230;

/** Hang 330 below a trunk at the origin. The longest passes `HEART_OFFSET` and curls back as the far half of a heart. */
export const HEART_ROOTS: PathSource = [
  createRibbon(
    'M4 -20C8 70 36 110 44 180C52 256 96 306 156 298C220 288 346 206 346 130C346 56 246 48 230 132',
    [62, 40, 38, 41, 2],
  ),
  createRibbon('M-2 -30C-20 70 -90 50 -130 78C-170 106 -190 110 -232 104', [54, 28, 0]),
  createRibbon('M0 10C-10 110 -70 110 -92 166C-108 206 -130 226 -166 236', [52, 28, 0]),
  createRibbon('M8 50C10 130 -28 160 -28 220C-28 270 -40 296 -66 324', [44, 28, 0]),
];

/** The fine roots on `HEART_ROOTS`, with no region. */
export const rootlets: SceneElement = {
  accessibilityLabel: 'Rootlets',
  detailPathData:
    'M-130 80Q-134 124 -170 146M-92 166Q-70 200 -84 246M-96 168Q-130 166 -150 184M-28 230Q4 260 0 306M100 284Q84 320 54 336M170 298Q180 332 206 346',
};

/** Fills the opening between two mirrored sets of `HEART_ROOTS`, below an origin midway between the trunks. */
export const rootHeart: SceneElement = {
  accessibilityLabel: 'Heart between the roots',
  paletteSlot: 'rose',
  pathData: createSymmetricShape('M0 132C16 48 116 56 116 130C116 184 60 236 0 266'),
  solidPathData: addMirrorImage(
    createDots(getPointsAlong('M22 146C40 100 78 106 76 134C74 166 44 194 2 224', { spacing: 22 })),
  ),
};
