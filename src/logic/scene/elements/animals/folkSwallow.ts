import type { Random } from '../../../random';
import { createScallops, getPointsAlong } from '../../kit/alongPath';
import { createFeatherFan, type FeatherTip } from '../../kit/featherFan';
import { addMirrorImage, createSymmetricShape, joinIntoShape } from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { smallBlossom } from '../plants/flowers';

const BREAST_PATTERNS: ScenePart[] = [
  {
    parts: [placeElement(smallBlossom, { y: -40, scale: 0.86 })],
    detailPathData: ['M0 -10V76', addMirrorImage('M0 26Q16 22 26 8M0 50Q12 46 20 34')],
  },
  {
    parts: [
      {
        name: 'heart',
        paletteSlot: 'coral',
        pathData: createSymmetricShape('M0 -52C10 -78 42 -72 40 -42C38 -16 10 -2 0 22'),
      },
    ],
    solidPathData: createDots(getPointsAlong('M0 30V90', { spacing: 20 })),
  },
  createDividers(
    [-62, -16, 30].map((y) => createScallops(`M-80 ${y - 14}Q0 ${y + 26} 80 ${y - 14}`, { width: 33, height: -11 })),
    0.4,
  ),
];

const centreTailFeather: ScenePart = {
  name: 'tail feather',
  paletteSlot: 'coral',
  pathData: createSymmetricShape('M0 90C14 150 40 200 0 244'),
};

const sideTailFeathers: ScenePart[] = [
  { name: 'tail feather', paletteSlot: 'gold', pathData: 'M0 90C60 150 76 220 70 280C20 250 -6 180 0 90Z' },
  {
    name: 'tail streamer',
    paletteSlot: 'deep',
    pathData: 'M34 50C92 120 112 230 146 350C92 250 40 200 4 110Z',
    detailPathData: 'M26 100Q48 134 62 164',
  },
];

function createWing(covertTip: FeatherTip): ScenePart {
  return createFeatherFan({
    base: 'M150 -164C90 -168 84 -104 30 -100',
    edge: 'M374 -60C270 -14 170 50 36 26',
    curvature: -0.2,
    rows: [
      {
        name: 'flight feather',
        paletteSlot: 'deep',
        featherCount: 8,
        depth: 1,
        tipShape: 'swept',
        tipLength: 44,
        dividedDensity: 0.2,
        marking: 'shaft',
      },
      {
        name: 'wing feather',
        paletteSlot: 'coral',
        featherCount: 6,
        depth: 0.56,
        tipShape: covertTip,
        tipLength: 22,
        dividedDensity: 0.65,
        marking: 'dot',
      },
      { name: 'shoulder', paletteSlot: 'gold', featherCount: 6, depth: 0.28, tipShape: 'round', tipLength: 12 },
    ],
  });
}

function createBody(breastPattern: ScenePart): ScenePart {
  return {
    name: 'breast',
    paletteSlot: 'cream',
    pathData:
      'M14 -226C-24 -232 -50 -202 -46 -168C-43 -140 -64 -104 -64 -44C-64 30 -30 90 0 144C30 90 66 30 66 -44C66 -104 50 -130 46 -164C44 -186 40 -204 28 -220Z',
    parts: [
      breastPattern,
      {
        name: 'collar',
        paletteSlot: 'coral',
        pathData: joinIntoShape(createScallops('M-72 -124Q0 -84 72 -124', { width: 30, height: -9 }), 'M72 -240H-72'),
      },
      {
        name: 'head',
        paletteSlot: 'deep',
        pathData: 'M-80 -172Q0 -112 80 -172V-250H-80Z',
        solidPathData: createCircle({ x: 0, y: -196, radius: 6 }),
      },
    ],
  };
}

/** Seen from below, flying up the page with both wings spread. 790 wide and 600 tall. */
export function createFolkSwallow(random: Random): SceneElement {
  const side: ScenePart = {
    parts: [...sideTailFeathers, createWing(random.pickItem<FeatherTip>(['round', 'pointed']))],
  };
  return {
    accessibilityLabel: 'Swallow',
    parts: [
      side,
      placeElement(side, { isMirrored: true }),
      centreTailFeather,
      { paletteSlot: 'ink', pathData: 'M13 -225L34 -248L28 -219Z' },
      createBody(random.pickItem(BREAST_PATTERNS)),
    ],
  };
}
