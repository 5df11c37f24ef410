import type { Point } from '../../../../types/geometry';
import { interpolateNumber } from '../../../geometry/point';
import type { Random } from '../../../random';
import { createDashes, createScallops, spreadEvenly } from '../../kit/alongPath';
import { addMirrorImage, createLine, createSymmetricShape, placePath, repeatPath, warpPath } from '../../kit/paths';
import { createDots, getGridPoints } from '../../kit/patterns';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';
import { twinkle } from '../sky/stars';

import { campLantern } from './lanterns';

export const TENT_DOOR_X = -100;

/** Patterns are drawn on a flat sheet of this size, from the ridge down. */
const SHEET = { width: 240, height: 360 };

function projectOntoCanvas({ x, y }: Point): Point {
  const across = x / SHEET.width;
  const down = y / SHEET.height;
  const sag = 4 * down * (1 - down);
  return {
    x: interpolateNumber(-100 + 200 * down - 14 * sag, 160 + 160 * down - 14 * sag, across),
    y: interpolateNumber(-330 + 346 * down, -300 + 280 * down, across),
  };
}

const projectPattern = (pattern: PathSource) => warpPath(pattern, projectOntoCanvas);
const createRows = (pattern: PathSource, rowYs: number[]) =>
  projectPattern(
    repeatPath(
      pattern,
      rowYs.map((y) => ({ y })),
    ),
  );
const createDotRow = (y: number) => createDots(spreadEvenly(7, 30, 210).map((x) => projectOntoCanvas({ x, y })));

const SEAM = 'M-20 0H260';
const STITCHES = createDashes('M14 0H226');
const ZIGZAG = createLine(...spreadEvenly(9, -40, 280).map((x, index) => ({ x, y: index % 2 === 0 ? 0 : 72 })));

const bandedPattern: ScenePart[] = [
  {
    linePathData: createRows(SEAM, [110, 160, 232, 282]),
    detailPathData: createRows(STITCHES, [66, 326]),
    solidPathData: [135, 257].map(createDotRow),
  },
  { minDensity: 0.2, linePathData: createRows(ZIGZAG, [160]) },
  { maxDensity: 0.2, detailPathData: createRows(placePath(ZIGZAG, { x: 42, scaleX: 0.65, scaleY: 0.3 }), [186]) },
];

const patchworkPattern: ScenePart[] = [
  {
    linePathData: [
      createRows(SEAM, [128, 244]),
      projectPattern([80, 160].map((x) => `M${x} -10Q${x - 12} 180 ${x} 380`)),
    ],
  },
  ...getGridPoints(
    { left: 40, top: 72, right: 200, bottom: 304 },
    { spacingX: 160, spacingY: 115, isStaggered: true },
  ).map((point) => placeElement(twinkle, projectOntoCanvas(point))),
];

const scallopPattern: ScenePart[] = [
  { linePathData: createRows(SEAM, [76, 176, 276]), solidPathData: [150, 250].map(createDotRow) },
  {
    maxDensity: 0.35,
    detailPathData: createRows(createScallops('M12 0H228', { width: 36, height: -14 }), [98, 198, 298]),
  },
  {
    minDensity: 0.35,
    linePathData: createRows(createScallops('M0 0H240', { width: 60, height: -48 }), [76, 176, 276]),
  },
];

const doorFlap: ScenePart = {
  name: 'door flap',
  paletteSlot: 'rose',
  pathData: 'M0 -340V-244C-12 -170 -56 -104 -116 -72Q-100 -30 -104 30H-220V-340Z',
  detailPathData: 'M-126 -78Q-84 -120 -60 -162M-134 -72Q-140 -44 -152 -24',
  parts: [{ paletteSlot: 'ink', pathData: 'M-160 -88L-114 -75L-116 -69L-162 -82Z' }],
};

const entrance: ScenePart = {
  linePathData: addMirrorImage('M0 -330L-18 -366'),
  parts: [
    {
      name: 'doorway',
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 -330Q-72 -157 -200 16H0'),
      linePathData: 'M0 -244V-144',
      parts: [
        {
          name: 'blanket',
          paletteSlot: 'sky',
          pathData: 'M-130 -30Q0 -48 130 -30V30H-130Z',
          detailPathData: createDashes('M-90 2H90'),
        },
        placeElement(campLantern, { y: -146 }),
        doorFlap,
        placeElement(doorFlap, { isMirrored: true }),
      ],
    },
  ],
};

/** Returns a tent that stands on the origin, 620 wide and 380 tall. It keeps its regions down to scale 0.9. */
export function createRidgeTent(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Tent',
    parts: [
      {
        name: 'canvas',
        paletteSlot: 'coral',
        pathData: 'M-100 -330Q30 -296 160 -300Q212 -160 320 -20L100 16L-100 0Z',
        parts: random.pickItem([bandedPattern, patchworkPattern, scallopPattern]),
      },
      placeElement(entrance, { x: TENT_DOOR_X }),
    ],
  };
}
