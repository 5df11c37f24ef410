import type { Point } from '../../../../types/geometry';
import { createScallops, measurePath, type MeasuredPath } from '../../kit/alongPath';
import { createSmoothPath, placePath, repeatPath, warpPath } from '../../kit/paths';
import { createDividers, createDots, createScales, getGridPoints } from '../../kit/patterns';
import { createEllipse } from '../../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

export const KOI_MARKINGS = ['scales', 'patches', 'frills'] as const;
type KoiMarking = (typeof KOI_MARKINGS)[number];

/** `fraction` runs from the root of the tail to the nose. */
const BODY_PROFILE = [
  { fraction: 0.03, halfWidth: 17 },
  { fraction: 0.16, halfWidth: 31 },
  { fraction: 0.35, halfWidth: 51 },
  { fraction: 0.55, halfWidth: 65 },
  { fraction: 0.72, halfWidth: 67 },
  { fraction: 0.86, halfWidth: 56 },
  { fraction: 0.965, halfWidth: 30 },
];
const GILL_FRACTION = 0.76;
const GILL_PATH_DATA = 'M-90 -40C-50 24 50 24 90 -40';
const PATCH_PATH_DATA = 'M60 -40C30 -34 20 -52 -6 -48C-30 -44 -28 -24 -44 -14C-66 2 -52 34 -26 32C-4 30 4 56 60 50Z';

// The parts below are drawn for a fish that swims upwards.

const tail: ScenePart = {
  name: 'tail',
  paletteSlot: 'gold',
  pathData:
    'M-14 -30C-22 20 -62 46 -66 102C-68 142 -50 172 -62 210C-16 198 12 166 18 124C44 160 92 178 142 164C108 144 106 102 80 68C56 36 20 20 14 -30Z',
  detailPathData:
    'M-14 30C-30 60 -48 84 -42 138M20 30C40 56 68 74 82 124M-12 74C-22 110 -12 146 -30 178M26 76Q34 112 62 138M18 124Q4 80 2 30',
};

const pectoralFin: ScenePart = {
  name: 'fin',
  paletteSlot: 'gold',
  pathData: 'M-14 -24C36 -38 90 -12 108 46C88 40 82 56 62 52C40 62 6 42 -14 14Z',
  detailPathData: 'M-4 -8C32 -14 62 0 80 24M62 52Q48 24 22 12',
};

const pelvicFin: ScenePart = {
  name: 'fin',
  paletteSlot: 'gold',
  pathData: 'M-10 -28C28 -26 56 4 58 46C36 36 8 42 -16 22Z',
};

const head: ScenePart = {
  name: 'head',
  parts: [
    { maxDensity: 0.2, detailPathData: GILL_PATH_DATA },
    { minDensity: 0.2, paletteSlot: 'cream', pathData: `${GILL_PATH_DATA}V-170H-90Z` },
  ],
};

/** Each decorates the body. `mapToBody` takes `x` across the spine and `y` back from the gills. */
const MARKING_FACTORIES: Record<KoiMarking, (mapToBody: (point: Point) => Point) => ScenePart[]> = {
  scales: (mapToBody) => [
    { maxDensity: 0.35, detailPathData: createOpenScales(mapToBody) },
    {
      minDensity: 0.35,
      linePathData: warpPath(
        createScales({ left: -72, top: -4, right: 48, bottom: 226 }, { width: 48, depth: 30 }),
        mapToBody,
      ),
    },
  ],
  patches: (mapToBody) => [
    { detailPathData: createOpenScales(mapToBody) },
    ...[
      { x: 36, y: 72 },
      { x: -32, y: 176, rotation: 160, scale: 0.9 },
    ].map((placement): ScenePart => ({
      name: 'patch',
      paletteSlot: 'cream',
      pathData: warpPath(placePath(PATCH_PATH_DATA, placement), mapToBody),
    })),
  ],
  frills: (mapToBody) => {
    const mapRows = (row: PathSource, depths: number[]) =>
      warpPath(
        repeatPath(
          row,
          depths.map((y) => ({ y })),
        ),
        mapToBody,
      );
    const frill = createScallops('M-84 -22Q0 26 84 -22', { width: 35, height: -12 });
    return [
      createDividers(mapRows(frill, [56, 114, 172, 230]), 0.2),
      {
        solidPathData: mapRows(
          createDots([
            { x: -32, y: -8 },
            { x: 0, y: 0 },
            { x: 32, y: -8 },
          ]),
          [46, 104, 162],
        ),
      },
    ];
  },
};

function createOpenScales(mapToBody: (point: Point) => Point): PathSource {
  const centres = getGridPoints(
    { left: -36, top: 30, right: 36, bottom: 240 },
    { spacingX: 36, spacingY: 26, isStaggered: true },
  );
  return warpPath(repeatPath('M-12 -4C-10 11 10 11 12 -4', centres), mapToBody);
}

function createBodyOutline({ getPoint }: MeasuredPath): PathSource {
  const getFlank = (side: number) =>
    BODY_PROFILE.map(({ fraction, halfWidth }) => getPoint(fraction, side * halfWidth));
  return createSmoothPath([getPoint(0), ...getFlank(-1), getPoint(1), ...getFlank(1).reverse()], { isClosed: true });
}

/** Returns a koi seen from above. `spine` runs from the root of the tail to the nose and is about 470 long. */
export function createKoi({ spine, marking }: { spine: PathSource; marking: KoiMarking }): SceneElement {
  const measuredSpine = measurePath(spine);
  const { length, getPoint } = measuredSpine;
  const mapToBody = ({ x, y }: Point) => getPoint(GILL_FRACTION - y / length, x);
  const placePair = (part: ScenePart, fraction: number, offset: number) =>
    [-1, 1].map((side) => placeElement(part, { ...getPoint(fraction, side * offset), isMirrored: side < 0 }));

  return {
    accessibilityLabel: 'Koi',
    parts: [
      placeElement(placeElement(tail, { rotation: 10 }), getPoint(0)),
      ...placePair(pectoralFin, 0.72, 64),
      ...placePair({ ...pelvicFin, minDensity: 0.2 }, 0.28, 42),
      ...placePair({ detailPathData: 'M0 0C14 -8 30 -2 34 16' }, 0.965, 30),
      {
        name: 'body',
        paletteSlot: 'coral',
        pathData: createBodyOutline(measuredSpine),
        parts: [
          ...MARKING_FACTORIES[marking](mapToBody),
          placeElement(head, getPoint(GILL_FRACTION)),
          ...placePair({ solidPathData: createEllipse({ radiusX: 6, radiusY: 9, rotation: -20 }) }, 0.885, 32),
        ],
      },
    ],
  };
}
