import { createScallops } from '../kit/alongPath';
import { createCircle, createEllipse, createRosette } from '../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../sceneElement';

import { speck } from './stars';

const CROWN_LOBES = [
  { x: -70, y: -590, radiusX: 160, radiusY: 82 },
  { x: -160, y: -462, radiusX: 124, radiusY: 78 },
  { x: 30, y: -486, radiusX: 140, radiusY: 110 },
  { x: 78, y: -366, radiusX: 116, radiusY: 80 },
];

const BLOSSOM_PLACEMENTS = [
  { x: -214, y: -468, rotation: 10 },
  { x: -154, y: -586, rotation: 30 },
  { x: -44, y: -608, rotation: 0 },
  { x: -86, y: -492, rotation: -10 },
  { x: 90, y: -514, rotation: 40 },
  { x: 122, y: -376, rotation: 30 },
];

/** Its petals are shallow, which leaves room for its centre at scale 0.8. */
const blossom: ScenePart = {
  name: 'blossom',
  paletteSlot: 'cream',
  pathData: createRosette({ count: 5, innerRadius: 29, outerRadius: 47 }),
  solidPathData: createCircle({ radius: 6 }),
};

/** Stands on the origin and leans to the left. 500 wide and 690 tall. */
export const cherryTree: SceneElement = {
  accessibilityLabel: 'Cherry tree',
  parts: [
    {
      name: 'crown',
      paletteSlot: 'rose',
      pathData: CROWN_LOBES.map((lobe) => createScallops(createEllipse(lobe), { width: 54, height: 14 })),
      scatters: [{ elements: [speck], count: 12, clearance: 9 }],
    },
    {
      name: 'trunk',
      paletteSlot: 'coral',
      pathData:
        'M-70 10C-26 -20 -2 -60 -2 -110C-2 -170 -54 -210 -54 -280C-54 -330 -70 -370 -110 -392Q-160 -418 -190 -456Q-150 -428 -104 -414Q-64 -402 -44 -368Q-36 -356 -30 -372C-16 -404 -4 -436 -8 -476Q-12 -530 -38 -580Q4 -536 14 -474Q44 -476 68 -500Q52 -462 17 -450C14 -390 -6 -346 -7 -312Q-6 -298 8 -300C40 -304 76 -314 104 -352C80 -294 30 -284 0 -258C12 -206 60 -176 58 -100C56 -50 52 -16 88 10Q42 14 16 0Q-18 18 -70 10Z',
      detailPathData: 'M16 0C20 -40 32 -80 28 -124M16 -170C-2 -206 -28 -240 -30 -300',
    },
    ...BLOSSOM_PLACEMENTS.map((placement) => placeElement(blossom, placement)),
  ],
};
