import type { Random } from '../../../random';
import { createDashes, createScallops, getPointsAlong, spreadEvenly } from '../../kit/alongPath';
import { joinIntoShape, placePath, reversePath } from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import type { PathSource, SceneElement, ScenePart } from '../../sceneElement';

interface KnollShape {
  width: number;
  height: number;
  /** From -1 (a dome) to 1 (a peak). */
  sharpness: number;
}

/** How far the shape continues below its foot, so that no sky shows under it. */
const SKIRT_HEIGHT = 400;
const BAND_HEIGHT = 54;
const FURROW_WIDTH = 100;
/** From this density, bands and furrows cross. */
const PATCHWORK_DENSITY = 0.9;

/** Returns the bell-shaped skyline of a knoll, with its summit at the origin. */
export function createKnollRidge({ width, height, sharpness }: KnollShape): PathSource {
  const shoulder = 0.36 - 0.14 * sharpness;
  return placePath(`M-1 1C-0.6 0.8 ${-shoulder} 0 0 0C${shoulder} 0 0.6 0.8 1 1`, {
    scaleX: width / 2,
    scaleY: height,
  });
}

function createContourLine(shape: KnollShape, bandDepth: number): PathSource {
  return placePath(createKnollRidge(shape), { y: bandDepth * BAND_HEIGHT });
}

function createFurrows({ width, height }: KnollShape): string[] {
  return spreadEvenly(Math.round(width / FURROW_WIDTH), -0.3 * width, 0.3 * width).map(
    (x) =>
      `M${0.8 * x + 60} -20Q${1.2 * x - 30} ${0.4 * height} ${1.4 * x - 60} ${height + SKIRT_HEIGHT / 2}v${SKIRT_HEIGHT}`,
  );
}

const createStitchRow = (row: PathSource): ScenePart => ({
  detailPathData: createDashes(row, { dashLength: 24, gapLength: 22 }),
});

const CROP_ROWS: ((row: PathSource) => ScenePart)[] = [
  createStitchRow,
  (row) => ({ solidPathData: createDots(getPointsAlong(row, { spacing: 44 })) }),
  (row) => ({ detailPathData: createScallops(row, { width: 44, height: 9 }) }),
];

function createKnoll(shape: KnollShape, parts: ScenePart[]): SceneElement {
  const { width, height } = shape;
  return {
    accessibilityLabel: 'Hill',
    paletteSlot: 'leaf',
    pathData: joinIntoShape(createKnollRidge(shape), `M${width} ${height + SKIRT_HEIGHT}H${-width}`),
    parts,
  };
}

/** Returns a quiet hill of one region, with a running stitch below its skyline. Its summit is at the origin. */
export function createStitchedKnoll(shape: KnollShape): SceneElement {
  return createKnoll(shape, [createStitchRow(createContourLine(shape, 0.45))]);
}

/** Returns a hill in bands that follow its skyline. Its summit is at the origin. */
export function createBandedKnoll(shape: KnollShape, random: Random): SceneElement {
  const hedgedBand = joinIntoShape(createContourLine(shape, 1), reversePath(createContourLine(shape, 2)));
  return createKnoll(shape, [
    random.pickItem(CROP_ROWS)(createContourLine(shape, 0.55)),
    createDividers(createContourLine(shape, 3), 0.7),
    {
      maxDensity: PATCHWORK_DENSITY,
      parts: [createDividers(createContourLine(shape, 1), 0.2), createDividers(createContourLine(shape, 2), 0.5)],
    },
    { minDensity: PATCHWORK_DENSITY, name: 'field', pathData: hedgedBand, linePathData: createFurrows(shape) },
  ]);
}

/** Returns a hill in fields that fan out downhill. Its summit is at the origin. */
export function createFurrowedKnoll(shape: KnollShape): SceneElement {
  const furrows = createFurrows(shape).map((furrow, index) => createDividers(furrow, index % 2 === 0 ? 0.65 : 0.35));
  const hedge = { minDensity: PATCHWORK_DENSITY, linePathData: createContourLine(shape, 1.3) };
  return { ...createKnoll(shape, [...furrows, hedge]), paletteSlot: 'pine' };
}
