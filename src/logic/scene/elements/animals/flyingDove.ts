import type { Random } from '../../../random';
import { createScallops } from '../../kit/alongPath';
import { createFeatherFan, type FeatherRow, type FeatherTip } from '../../kit/featherFan';
import { repeatPath } from '../../kit/paths';
import { createCircle } from '../../kit/shapes';
import type { SceneElement, ScenePart } from '../../sceneElement';

const body: ScenePart = {
  name: 'body',
  paletteSlot: 'cream',
  pathData:
    'M156 -22C148 -54 104 -58 90 -26C80 -4 56 4 24 12C-14 24 -50 56 -88 116C-40 108 10 128 62 106C116 84 140 46 142 14Q144 -4 156 -10Z',
  solidPathData: createCircle({ x: 129, y: -24, radius: 4.5 }),
  detailPathData: createScallops('M82 -14Q100 22 140 28', { width: 22, height: -8 }),
};

const oliveTwig: ScenePart = {
  paletteSlot: 'ink',
  pathData: [
    'M168 -16Q190 20 180 66Q189 20 167 -16Z',
    repeatPath('M0 0Q7 -12 0 -28Q-7 -12 0 0Z', [
      { x: 180, y: 10, rotation: 108 },
      { x: 183, y: 32, rotation: 224 },
      { x: 183, y: 42, rotation: 132 },
      { x: 180, y: 64, rotation: 192 },
    ]),
  ],
};

/** Flies up to the right. 380 wide and 420 tall. */
export function createFlyingDove(random: Random): SceneElement {
  const tipShape = random.pickItem<FeatherTip>(['round', 'swept']);
  const longFeathers = { paletteSlot: 'rose', depth: 1, tipShape, tipLength: 30, marking: 'shaft' } as const;
  const getWingRows = (featherCount: number): FeatherRow[] => [
    { ...longFeathers, name: 'wing feather', featherCount, dividedDensity: 0.2 },
    {
      name: 'wing feather',
      paletteSlot: 'coral',
      featherCount: featherCount - 2,
      depth: 0.6,
      tipShape: 'round',
      tipLength: 18,
      dividedDensity: 0,
      minDensity: 0.65,
    },
    {
      name: 'shoulder',
      paletteSlot: 'gold',
      featherCount: featherCount - 1,
      depth: 0.34,
      tipShape: 'round',
      tipLength: 12,
      marking: 'dot',
    },
  ];
  return {
    accessibilityLabel: 'Dove',
    parts: [
      createFeatherFan({
        base: 'M-44 66L-26 100',
        edge: 'M-190 104Q-182 188 -100 214',
        rows: [{ ...longFeathers, name: 'tail feather', featherCount: 4, dividedDensity: 0 }],
      }),
      createFeatherFan({
        base: 'M68 -100C66 -60 68 -30 50 20',
        edge: 'M90 -210Q0 -210 -50 -100',
        curvature: -0.1,
        rows: getWingRows(5),
      }),
      { paletteSlot: 'ink', pathData: 'M155 -21Q166 -20 175 -14L155 -12Z' },
      ...(random.getBoolean() ? [oliveTwig] : []),
      body,
      createFeatherFan({
        base: 'M-10 -66C30 -46 40 -20 52 14C60 40 48 58 26 60',
        edge: 'M-146 -166C-200 -94 -146 -20 -116 50',
        curvature: -0.1,
        rows: getWingRows(6),
      }),
    ],
  };
}
