import { range } from 'es-toolkit';

import { PAGE_SIZE } from '../../../../types/lineArt';
import { joinIntoShape, repeatPath } from '../../kit/paths';
import { createDividers, createDots, createRays, getRadialPlacements } from '../../kit/patterns';
import { createArc } from '../../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

export const FAN_WAVE_RADIUS = 125;
/** From this density the middle of a fan wave is a region. */
const FAN_DIVIDED_DENSITY = 0.5;

function createFanArc(radius: number): PathSource {
  return createArc({ radius, startAngle: -215, endAngle: 35 });
}

function createFanWave(decoration: ScenePart): SceneElement {
  return {
    accessibilityLabel: 'Wave',
    paletteSlot: 'deep',
    pathData: createFanArc(FAN_WAVE_RADIUS),
    parts: [createDividers(createFanArc(86), FAN_DIVIDED_DENSITY), decoration],
  };
}

/** Concentric arcs, for overlapping in staggered rows. */
export const ringedFanWave = createFanWave({ detailPathData: [64, 42].map(createFanArc) });

/** Alternatives to `ringedFanWave`. */
export const PATTERNED_FAN_WAVES = [
  createFanWave({ detailPathData: 'M-62 0C-60 -44 -30 -70 2 -70C34 -70 42 -36 18 -30C4 -28 -2 -42 8 -48' }),
  createFanWave({
    detailPathData: createRays({ count: 7, startAngle: -150, endAngle: -30, innerRadius: 72, outerRadius: 42 }),
  }),
  createFanWave({
    detailPathData: createFanArc(62),
    solidPathData: createDots(getRadialPlacements({ count: 7, radius: 105, startAngle: -138, endAngle: -42 }), 4.5),
  }),
];

export const PEAKED_WAVE_WIDTH = 280;
export const PEAKED_WAVE_HEIGHT = 92;
const PEAKED_WAVE_CREST =
  'M0 0C80 0 110 -92 190 -92C220 -92 242 -76 246 -54C226 -68 202 -58 204 -36C206 -12 240 0 280 0';
const PEAKED_WAVE_STREAKS = 'M176 -64C130 -54 110 10 30 22M172 -30Q152 -10 134 6M190 4Q210 24 250 26';

/** A row of hooked crests to the right of the origin, on water 160 deep. */
export function createPeakedWaves(crestCount: number): SceneElement {
  const placements = range(crestCount).map((index) => ({ x: index * PEAKED_WAVE_WIDTH }));
  return {
    accessibilityLabel: 'Wave',
    paletteSlot: 'deep',
    pathData: joinIntoShape(repeatPath(PEAKED_WAVE_CREST, placements), `M${crestCount * PEAKED_WAVE_WIDTH} 160H0`),
    detailPathData: repeatPath(PEAKED_WAVE_STREAKS, placements),
  };
}

/** A banded wave that rolls to the right into a scroll, 112 above its origin, for overlapping in staggered rows. */
export const roller: SceneElement = {
  accessibilityLabel: 'Rolling wave',
  paletteSlot: 'pine',
  pathData:
    'M-300 110C-150 90 -130 -112 20 -112C84 -112 124 -68 124 -20C124 10 108 36 84 50C120 90 170 110 240 116V260H-300Z',
  linePathData: 'M84 50C44 72 -4 46 -4 2C-4 -28 18 -46 42 -46C64 -46 78 -30 78 -12C78 4 66 14 54 14C44 14 38 6 38 -2',
  parts: [
    createDividers('M-270 150C-110 130 -100 -72 24 -72Q60 -72 74 -28', 0.3),
    createDividers('M-220 180C-90 160 -70 10 2 -22', 0.6),
  ],
};

interface WaveRowOptions {
  /** The origin of one wave in the back row. */
  x: number;
  y: number;
  /** The limit for the origins of the front row. */
  maxY: number;
  spacingX: number;
  spacingY: number;
  scale: number;
}

/** Returns staggered rows across the page, from back to front. The rows use `waves` in turn. */
export function createWaveRows(waves: ScenePart[], options: WaveRowOptions): ScenePart[] {
  const { x, y, maxY, spacingX, spacingY, scale } = options;
  return range(y, maxY, spacingY).flatMap((rowY, rowIndex) => {
    const firstX = ((x + ((rowIndex + 1) * spacingX) / 2) % spacingX) - spacingX / 2;
    return range(firstX, PAGE_SIZE + spacingX / 2, spacingX).map((waveX) =>
      placeElement(waves[rowIndex % waves.length], { x: waveX, y: rowY, scale }),
    );
  });
}
