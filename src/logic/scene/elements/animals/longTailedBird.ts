import type { Random } from '../../../random';
import { createScallops } from '../../kit/alongPath';
import { createFeatherFan, type FeatherTip } from '../../kit/featherFan';
import { joinIntoShape, repeatPath } from '../../kit/paths';
import { createCircle } from '../../kit/shapes';
import type { SceneElement, ScenePart } from '../../sceneElement';

const CRESTS: ScenePart[] = [
  {
    name: 'crest',
    paletteSlot: 'coral',
    pathData:
      'M124 -226C112 -272 70 -294 22 -290Q44 -280 54 -266Q24 -270 -2 -256Q26 -252 40 -240Q20 -236 6 -220Q40 -222 70 -196Z',
    detailPathData: 'M54 -266Q76 -260 88 -248',
  },
  {
    linePathData: 'M104 -230Q100 -270 76 -288M92 -230Q78 -260 48 -266M80 -222Q60 -240 32 -236',
    parts: [
      { x: 72, y: -291 },
      { x: 43, y: -267 },
      { x: 27, y: -235 },
    ].map((centre) => ({ paletteSlot: 'ink', pathData: createCircle({ ...centre, radius: 5 }) })),
  },
];

const body: ScenePart = {
  name: 'breast',
  paletteSlot: 'cream',
  pathData:
    'M146 -204C134 -244 70 -250 54 -200C44 -168 20 -150 -4 -116C-34 -74 -56 -30 -76 4C-48 22 -20 30 14 28C104 22 164 -44 154 -116C150 -146 138 -164 146 -186Z',
  detailPathData: repeatPath('M-10 -4Q-2 12 10 -2', [
    { x: 120, y: -108, rotation: 6 },
    { x: 118, y: -72, rotation: 18 },
    { x: 100, y: -38, rotation: 32 },
    { x: 70, y: -10, rotation: 46 },
  ]),
  parts: [
    {
      name: 'head',
      paletteSlot: 'deep',
      pathData: joinIntoShape(createScallops('M20 -178Q80 -134 156 -152', { width: 30, height: -9 }), 'M170 -260H20'),
      solidPathData: createCircle({ x: 116, y: -200, radius: 6.5 }),
    },
  ],
};

function createFoldedWing(covertTip: FeatherTip): ScenePart {
  return createFeatherFan({
    base: 'M-26 -112C4 -176 100 -130 80 -56',
    edge: 'M-146 -18Q-84 4 -10 -4',
    curvature: -0.1,
    rows: [
      {
        name: 'flight feather',
        paletteSlot: 'deep',
        featherCount: 3,
        depth: 1,
        tipShape: 'swept',
        tipLength: 38,
        dividedDensity: 0.2,
      },
      {
        name: 'wing feather',
        paletteSlot: 'gold',
        featherCount: 3,
        depth: 0.46,
        tipShape: covertTip,
        tipLength: 22,
        dividedDensity: 0.5,
      },
      { name: 'shoulder', paletteSlot: 'coral', featherCount: 3, depth: 0.16, tipShape: 'round', tipLength: 18 },
    ],
  });
}

function createTail(tipShape: FeatherTip): ScenePart {
  const plume = { name: 'tail plume', tipShape, tipLength: tipShape === 'round' ? 38 : 64 };
  return createFeatherFan({
    base: 'M-54 -20L4 4',
    edge: 'M-262 204C-300 290 -220 330 -110 316',
    curvature: -0.24,
    rows: [
      { ...plume, paletteSlot: 'coral', featherCount: 5, depth: 1, dividedDensity: 0, marking: 'shaft' },
      { ...plume, paletteSlot: 'gold', featherCount: 4, depth: 0.66, dividedDensity: 0.35, marking: 'dot' },
      { ...plume, paletteSlot: 'rose', featherCount: 3, depth: 0.38, dividedDensity: 0.8 },
    ],
  });
}

/** Faces right with its feet at 56, 24. 490 wide and 650 tall. */
export function createLongTailedBird(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Long-tailed bird',
    parts: [
      {
        linePathData: repeatPath('M0 0Q-8 10 -6 21M8 -2Q14 8 12 18', [
          { x: 34, y: 22 },
          { x: 76, y: 8 },
        ]),
      },
      createTail(random.pickItem<FeatherTip>(['swept', 'pointed', 'round'])),
      random.pickItem(CRESTS),
      { paletteSlot: 'ink', pathData: 'M145 -202Q162 -203 178 -196L145 -191Z' },
      body,
      createFoldedWing(random.pickItem<FeatherTip>(['round', 'pointed'])),
    ],
  };
}
