import { createScallops, measurePath, spreadEvenly } from '../../kit/alongPath';
import { createLine, joinIntoShape } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import { createEllipse } from '../../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

// Each tree is 520 wide and 580 tall, stands on the origin and is one shape with its `roots`.

const TRUNK_OUTLINE =
  'M-36 10C-30 -30 -26 -80 -32 -124C-40 -184 -120 -170 -160 -250L-138 -256C-116 -206 -76 -212 -46 -190C-40 -250 -96 -290 -108 -370L-84 -374C-76 -310 -24 -280 -10 -236C4 -300 -22 -380 -6 -460H10C0 -390 26 -330 20 -270C44 -300 76 -320 84 -376L108 -372C100 -290 36 -270 30 -184C66 -214 116 -204 138 -260L160 -252C124 -164 44 -186 34 -120C30 -80 33 -50 35 -20L20 30Z';

const FOLIAGE_PLACEMENTS = [
  { x: 0, y: -490, scale: 1.06 },
  { x: -128, y: -404, rotation: -20, scale: 0.96 },
  { x: 128, y: -408, rotation: 20, scale: 0.96, isMirrored: true },
  { x: -166, y: -272, rotation: -16, scale: 0.92 },
  { x: 166, y: -276, rotation: 16, scale: 0.92, isMirrored: true },
];

const oakFoliage: ScenePart = {
  pathData: createScallops(createEllipse({ radiusX: 90, radiusY: 68 }), { width: 50, height: 14 }),
  detailPathData: 'M-56 -4q10 16 24 4q12 14 24 0M2 -30q10 14 22 2q10 10 20 -2M4 20q10 14 22 2q10 10 20 -2',
};

const FAN_RIM = 'M-92 18C-84 -78 84 -78 92 18';
const FAN_PIVOT = { x: 0, y: 66 };
const FAN_LOBE_COUNT = 5;

function createFanFoliage(): ScenePart {
  const { length, getPoint } = measurePath(FAN_RIM);
  const createRib = (fraction: number) => createLine(getPoint(fraction), FAN_PIVOT);
  return {
    pathData: joinIntoShape(
      createScallops(FAN_RIM, { width: length / FAN_LOBE_COUNT, height: 15 }),
      'M92 18Q52 52 0 66Q-52 52 -92 18',
    ),
    parts: [
      createDividers(
        spreadEvenly(FAN_LOBE_COUNT + 1, 0, 1)
          .slice(1, -1)
          .map(createRib),
        0.5,
      ),
    ],
  };
}

function createSpreadingTreeParts(foliage: ScenePart, roots: PathSource): ScenePart[] {
  return [
    {
      name: 'trunk and roots',
      paletteSlot: 'cream',
      isSubject: true,
      pathData: [TRUNK_OUTLINE, roots],
      detailPathData: 'M-20 30C-6 -40 -4 -120 -18 -176M14 10Q8 -70 11 -140',
    },
    {
      name: 'foliage',
      paletteSlot: 'leaf',
      parts: FOLIAGE_PLACEMENTS.map((placement) => placeElement(foliage, placement)),
    },
  ];
}

export function createOak(roots: PathSource): SceneElement {
  return { accessibilityLabel: 'Oak', parts: createSpreadingTreeParts(oakFoliage, roots) };
}

export function createGinkgo(roots: PathSource): SceneElement {
  return { accessibilityLabel: 'Ginkgo', parts: createSpreadingTreeParts(createFanFoliage(), roots) };
}
