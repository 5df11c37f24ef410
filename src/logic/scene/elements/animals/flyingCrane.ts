import type { Random } from '../../../random';
import { createFeatherFan, type FeatherRow, type FeatherTip } from '../../kit/featherFan';
import { repeatPath } from '../../kit/paths';
import { createCircle } from '../../kit/shapes';
import type { SceneElement, ScenePart } from '../../sceneElement';

const legs: ScenePart = {
  linePathData: [
    'M-30 164L-152 216L-244 238Q-270 240 -292 254M-244 238Q-262 248 -276 266',
    'M14 166L-100 232L-182 268Q-208 274 -226 292M-182 268Q-198 282 -206 302',
  ],
};

const tail = createFeatherFan({
  base: 'M-50 104L-40 140',
  edge: 'M-204 96Q-196 150 -150 176',
  curvature: 0.06,
  rows: [
    {
      name: 'tail feather',
      paletteSlot: 'deep',
      featherCount: 2,
      depth: 1,
      tipShape: 'swept',
      tipLength: 40,
      dividedDensity: 0.5,
    },
  ],
});

const beak: ScenePart = { paletteSlot: 'ink', pathData: 'M292 -41L350 -35L292 -28Z' };

const body: ScenePart = {
  name: 'body',
  paletteSlot: 'cream',
  pathData:
    'M294 -41C280 -64 248 -68 228 -44C198 -12 202 46 150 60C116 69 90 56 50 64C0 74 -50 96 -112 128C-66 184 10 196 68 160C104 138 118 106 162 94C228 76 226 16 252 -10C262 -19 278 -20 294 -28Z',
  detailPathData: repeatPath('M6 -11Q-16 -2 -14 4Q-8 10 12 9', [
    { x: 68, y: 126, rotation: -30 },
    { x: 24, y: 146, rotation: -10 },
    { x: -22, y: 148, rotation: 8 },
  ]),
  solidPathData: createCircle({ x: 266, y: -40, radius: 4 }),
  parts: [{ detailPathData: ['M176 54Q160 74 130 78', 'M112 84L84 88', 'M118 96L96 108'] }],
};

function pickWingRows(random: Random): FeatherRow[] {
  const covert = { name: 'wing feather', tipShape: random.pickItem<FeatherTip>(['round', 'pointed']), tipLength: 22 };
  const flightFeather = {
    name: 'flight feather',
    featherCount: 7,
    tipShape: random.pickItem<FeatherTip>(['swept', 'pointed']),
    tipLength: 48,
  };
  return [
    { ...flightFeather, paletteSlot: 'cream', depth: 1, dividedDensity: 0, marking: 'shaft' },
    { ...flightFeather, paletteSlot: 'gold', depth: 0.78, tipLength: 32, dividedDensity: 0, minDensity: 0.8 },
    { ...covert, paletteSlot: 'rose', featherCount: 5, depth: 0.52, dividedDensity: 0.5 },
    {
      name: 'shoulder',
      paletteSlot: 'cream',
      featherCount: 6,
      depth: 0.26,
      tipShape: 'round',
      tipLength: 14,
      marking: 'dot',
    },
  ];
}

/** Flies to the right with both wings raised. 640 wide and 620 tall. */
export function createFlyingCrane(random: Random): SceneElement {
  const rows = pickWingRows(random);
  const farWing = createFeatherFan({
    base: 'M108 -100C92 -44 100 20 64 90',
    edge: 'M176 -262C70 -280 -30 -200 -70 -70',
    curvature: -0.1,
    rows,
  });
  const nearWing = createFeatherFan({
    base: 'M-56 -96C10 -64 20 -10 44 50C56 84 44 110 14 108',
    edge: 'M-216 -238C-296 -140 -200 -30 -160 84',
    curvature: -0.07,
    rows,
  });
  return { accessibilityLabel: 'Crane', parts: [legs, farWing, tail, beak, body, nearWing] };
}
