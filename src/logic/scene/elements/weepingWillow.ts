import { getPointsAlong } from '../kit/alongPath';
import { repeatPath } from '../kit/paths';
import { createDividers } from '../kit/patterns';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../sceneElement';

const DIVIDED_STRAND_DENSITY = 0.35;

/** Returns small black leaves that alternate down each of `strands`. */
function createLeafMarks(strands: string[]): PathSource {
  const placements = strands.flatMap((strand) =>
    getPointsAlong(strand, { spacing: 33 }).map((point, index) => ({ ...point, isMirrored: index % 2 === 0 })),
  );
  return repeatPath('M-4 12Q8 4 6 -12Q-6 -4 -4 12Z', placements);
}

/** Five strands that hang 270 from a rounded top at the origin. */
const crown: ScenePart = {
  pathData:
    'M0 6C-80 -20 -134 50 -138 140C-140 180 -138 210 -148 250Q-100 232 -84 184Q-84 220 -76 250Q-38 222 -28 170Q-22 206 -6 228Q24 200 28 160Q36 220 66 252Q84 216 84 170Q100 214 140 230C132 196 140 170 138 136C132 40 76 -22 0 6Z',
  solidPathData: createLeafMarks([
    'M-102 90Q-112 130 -113 196',
    'M-52 110Q-57 150 -57 204',
    'M0 110V184',
    'M52 110Q57 150 59 206',
    'M100 84Q112 130 112 184',
  ]),
  parts: [
    createDividers(
      'M-84 184C-84 100 -80 22 0 6M-28 170C-28 110 -30 50 0 6M28 160C28 110 30 50 0 6M84 170C84 100 80 22 0 6',
      DIVIDED_STRAND_DENSITY,
    ),
  ],
};

/** Three strands that arch to the right from the origin and hang 320 below it. */
const cascade: ScenePart = {
  pathData:
    'M-10 0C40 -60 150 -30 160 110C164 180 154 250 170 320Q120 296 106 240Q104 276 98 304Q60 270 52 214Q44 238 32 258C-20 190 6 80 -10 0Z',
  solidPathData: createLeafMarks(['M132 110Q134 180 136 264', 'M79 150Q78 200 80 256', 'M26 150V212']),
  parts: [createDividers('M106 240C104 120 124 -20 20 -10M52 214C50 120 60 50 20 -10', DIVIDED_STRAND_DENSITY)],
};

const trunk: ScenePart = {
  name: 'trunk',
  paletteSlot: 'coral',
  pathData:
    'M-84 10C-40 -16 -36 -60 -40 -120C-46 -210 4 -260 0 -340Q-2 -420 -30 -540H60C36 -440 50 -330 34 -250C26 -210 16 -170 20 -130C26 -60 30 -16 72 10Q26 14 4 0Q-28 18 -84 10Z',
  detailPathData: 'M4 0C-6 -40 -6 -70 -11 -110M-11 -160C-8 -210 22 -270 22 -346',
};

/** Stands on the origin. 430 wide and 680 tall. */
export const weepingWillow: SceneElement = {
  accessibilityLabel: 'Willow',
  name: 'hanging branch',
  paletteSlot: 'leaf',
  parts: [
    trunk,
    placeElement(cascade, { x: -40, y: -520, scaleY: 1.12, isMirrored: true }),
    placeElement(cascade, { x: 84, y: -574, scaleY: 0.8 }),
    placeElement(crown, { x: 22, y: -676 }),
  ],
};
