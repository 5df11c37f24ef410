import { interpolateNumber } from '../../../geometry/point';
import { createScallops, measurePath, spreadEvenly } from '../../kit/alongPath';
import { createSmoothPath, joinIntoShape, reversePath } from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import type { SceneElement } from '../../sceneElement';

interface WaterfallOptions {
  topWidth: number;
  bottomWidth: number;
  height: number;
  /** How far to the right of the lip the water lands. */
  drift: number;
  /** From this density each ribbon is a region; never by default. */
  splitDensity?: number;
}

const RIBBON_WIDTH = 48;
const DROPLET_SPACING = 20;
/** The fractions of the drop that successive streaks span. */
const STREAK_SPANS = [
  [0.1, 0.34],
  [0.44, 0.7],
  [0.22, 0.52],
];

/** Returns a sheet of water that curves over a lip at the origin and falls in ribbons. */
export function createWaterfall(options: WaterfallOptions): SceneElement {
  const { topWidth, bottomWidth, height, drift, splitDensity = Infinity } = options;
  // `position` runs from -0.5 at the left edge to 0.5 at the right.
  const createFlowLine = (position: number) => {
    const getX = (spread: number) => interpolateNumber(position * topWidth, position * bottomWidth + drift, spread);
    const shoulder = `C${getX(0.36)} ${height * 0.04} ${getX(0.38)} ${height * 0.24} ${getX(0.42)} ${height * 0.46}`;
    return `M${getX(0)} 0${shoulder}S${getX(0.6)} ${height * 0.86} ${getX(1)} ${height}`;
  };
  const ribbonCount = Math.round(topWidth / RIBBON_WIDTH);
  const edges = spreadEvenly(ribbonCount + 1, -0.5, 0.5);
  const streaks = edges.slice(1).map((edge, index) => {
    const [start, end] = STREAK_SPANS[index % STREAK_SPANS.length];
    const { length, getPoint } = measurePath(createFlowLine(edge - 0.5 / ribbonCount));
    const line = createSmoothPath(spreadEvenly(4, start, end).map((fraction) => getPoint(fraction)));
    return { line, droplets: createDots([1, 2].map((step) => getPoint(end + (step * DROPLET_SPACING) / length))) };
  });
  const lip = createScallops(`M${topWidth / 2} 0H${-topWidth / 2}`, { width: RIBBON_WIDTH, height: -9 });

  return {
    accessibilityLabel: 'Waterfall',
    paletteSlot: 'sky',
    isSubject: true,
    pathData: joinIntoShape(createFlowLine(-0.5), reversePath(createFlowLine(0.5)), lip),
    detailPathData: streaks.map(({ line }) => line),
    solidPathData: streaks.map(({ droplets }) => droplets),
    parts: [createDividers(edges.slice(1, -1).map(createFlowLine), splitDensity)],
  };
}

/** Centred on the origin, 340 wide and 110 tall, with one region. */
export const foamBillow: SceneElement = {
  accessibilityLabel: 'Foam',
  paletteSlot: 'cream',
  pathData:
    'M-140 34C-182 34 -184 -22 -142 -22C-146 -66 -80 -76 -66 -36C-54 -82 22 -84 32 -38C50 -70 108 -62 108 -22C128 -40 166 -26 160 2C186 10 176 40 146 36C130 54 96 54 80 42C56 62 14 62 -6 46C-30 62 -66 58 -80 42C-98 54 -128 50 -140 34Z',
  detailPathData:
    'M-66 -36C-60 -4 -92 10 -106 -6C-114 -18 -102 -30 -92 -22M32 -38C38 2 -6 18 -24 -4C-36 -22 -16 -40 -2 -26M108 -22C108 10 76 18 64 2C58 -10 70 -20 78 -12',
};
