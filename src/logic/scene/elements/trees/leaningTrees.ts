import { createScallops } from '../../kit/alongPath';
import { createSymmetricShape } from '../../kit/paths';
import { createEllipse } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { smallBlossom } from '../plants/flowers';
import { speck } from '../sky/stars';

// Each tree stands on the origin, leans to the left, and is 500 wide and 690 tall.

const CROWN_LOBES = [
  { x: -70, y: -590, radiusX: 160, radiusY: 82 },
  { x: -160, y: -462, radiusX: 124, radiusY: 78 },
  { x: 30, y: -486, radiusX: 140, radiusY: 110 },
  { x: 78, y: -366, radiusX: 116, radiusY: 80 },
];

const DECORATION_PLACEMENTS = [
  { x: -214, y: -468, rotation: -30 },
  { x: -154, y: -586, rotation: -24 },
  { x: -44, y: -608, rotation: 0 },
  { x: -86, y: -492, rotation: -10 },
  { x: 90, y: -514, rotation: 24 },
  { x: 122, y: -376, rotation: 20 },
];

const mapleLeaf: ScenePart = {
  name: 'leaf',
  paletteSlot: 'coral',
  pathData: createSymmetricShape('M0 24Q-18 40 -40 32Q-36 18 -26 12Q-46 0 -48 -22Q-30 -26 -17 -17Q-18 -38 0 -52'),
  detailPathData: 'M0 24V10',
};

const pear: ScenePart = {
  name: 'pear',
  paletteSlot: 'gold',
  linePathData: 'M0 -36Q0 -46 7 -52',
  parts: [{ pathData: createSymmetricShape('M0 -38C-18 -38 -14 -18 -26 -4C-42 18 -26 42 0 42') }],
};

function createLeaningTreeParts(decoration: ScenePart): ScenePart[] {
  return [
    {
      name: 'crown',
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
    ...DECORATION_PLACEMENTS.map((placement) => placeElement(decoration, placement)),
  ];
}

export const cherryTree: SceneElement = {
  accessibilityLabel: 'Cherry tree',
  paletteSlot: 'rose',
  parts: createLeaningTreeParts({ ...smallBlossom, accessibilityLabel: 'Cherry blossom', paletteSlot: 'cream' }),
};

export const maple: SceneElement = {
  accessibilityLabel: 'Maple',
  paletteSlot: 'gold',
  parts: createLeaningTreeParts(mapleLeaf),
};

export const pearTree: SceneElement = {
  accessibilityLabel: 'Pear tree',
  paletteSlot: 'pine',
  parts: createLeaningTreeParts(pear),
};
