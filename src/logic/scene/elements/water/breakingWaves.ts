import { createDashes, createScallops, getPointsAlong } from '../../kit/alongPath';
import {
  createBandCentreLines,
  createFlowLines,
  interpolatePath,
  repeatAlongPath,
  type PathPair,
} from '../../kit/flowLines';
import { joinIntoShape, repeatPath, reversePath } from '../../kit/paths';
import { createDots } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import type { PathSource, SceneElement, ScenePart } from '../../sceneElement';

const FOAM_HOOK = 'M0 0C22 -6 24 -62 66 -62C86 -62 100 -48 100 -30C88 -44 68 -40 69 -20C70 -4 86 4 100 0';

const FOAM_CURL = 'M0 22C-16 4 -12 -18 5 -18C17 -18 20 -5 11 0';

type BandDecoration = (centreLine: PathSource) => ScenePart;

export const BAND_DECORATIONS: BandDecoration[] = [
  (line) => ({ solidPathData: createDots(getPointsAlong(line, { spacing: 52 }), 4.5) }),
  (line) => ({ detailPathData: createDashes(line, { dashLength: 30, gapLength: 24 }) }),
  (line) => ({ detailPathData: repeatPath('M-8 -5L0 5L8 -5', getPointsAlong(line, { spacing: 52 })) }),
];

const GREAT_WAVE_FACE = 'M190 -130C120 -200 -30 -210 -120 -125C-205 -40 -195 120 -70 190C70 270 330 256 680 80';
const GREAT_WAVE_BANDS: PathPair = [
  GREAT_WAVE_FACE,
  'M-150 -900C-300 -760 -410 -490 -500 -260C-585 -30 -570 360 -300 500C-20 640 340 610 700 420',
];

const GREAT_WAVE_BAND_COUNT = 6;
/** Every other band is decorated, and holds a row of scallops instead from `scallopedDensity`. */
const DECORATED_BANDS = [
  { index: 1, scallopedDensity: 0.5 },
  { index: 3, scallopedDensity: 0.8 },
];

const greatWaveFoam: ScenePart = {
  name: 'foam',
  paletteSlot: 'cream',
  isSubject: true,
  pathData: joinIntoShape(
    'M-690 166C-540 120 -470 20 -390 -100C-335 -182 -270 -250 -190 -282',
    repeatAlongPath(FOAM_HOOK, { guide: 'M-190 -282C-30 -346 206 -312 238 -146', width: 74 }),
    'M238 -146C256 -104 228 -60 184 -66C208 -84 196 -122 160 -116',
    createScallops('M160 -116C80 -240 -130 -290 -295 -125C-405 -10 -470 166 -690 214', { width: 60, height: 18 }),
  ),
  detailPathData: repeatPath(FOAM_CURL, getPointsAlong('M-190 -252C-70 -295 130 -280 208 -110', { spacing: 68 })),
  solidPathData: createDots(getPointsAlong('M-200 -245C-390 -150 -430 100 -640 180', { spacing: 40 })),
};

/** `position` counts bands outwards from the hollow. */
function createBandLine(position: number): PathSource {
  return interpolatePath(GREAT_WAVE_BANDS, position / GREAT_WAVE_BAND_COUNT);
}

function createDecoratedBands(decorateBand: BandDecoration): ScenePart[] {
  return DECORATED_BANDS.map(({ index, scallopedDensity }) => ({
    pathData: joinIntoShape(createBandLine(index), reversePath(createBandLine(index + 1))),
    parts: [
      { maxDensity: scallopedDensity, ...decorateBand(createBandLine(index + 0.5)) },
      {
        minDensity: scallopedDensity,
        linePathData: createScallops(createBandLine(index - 0.08), { width: 74, height: -40 }),
      },
    ],
  }));
}

/** Breaks to the right over a hollow of radius 170 at the origin. It is 350 high and wider than the page. */
export function createGreatWave(decorateBand: BandDecoration): SceneElement {
  return {
    accessibilityLabel: 'Great wave',
    parts: [
      {
        name: 'band',
        paletteSlot: 'deep',
        pathData: `${GREAT_WAVE_FACE}V700H-690V190C-500 150 -440 20 -350 -110C-180 -330 120 -310 190 -130Z`,
        linePathData: [5, 6].map(createBandLine),
        detailPathData: [0.5, 2.5, 4.5].map(createBandLine),
        parts: createDecoratedBands(decorateBand),
      },
      greatWaveFoam,
    ],
  };
}

const BREAKER_FACE = 'M90 -120C40 -165 -36 -135 -32 -72C-26 10 130 50 400 90';
const BREAKER_BANDS: PathPair = [BREAKER_FACE, 'M60 -300C-100 -320 -250 -190 -236 -30C-210 150 60 230 400 270'];

/** Breaks to the right, 250 above its origin. Its base, 70 below the origin, must be covered or off the page. */
export function createBreaker(bandCount: number): SceneElement {
  return {
    accessibilityLabel: 'Breaking wave',
    parts: [
      {
        name: 'band',
        paletteSlot: 'pine',
        pathData: `${BREAKER_FACE}V260H-400V100C-220 70 -180 -50 -110 -135C-50 -205 70 -200 90 -120Z`,
        linePathData: createFlowLines(BREAKER_BANDS, bandCount),
        detailPathData: bandCount > 3 ? [] : createBandCentreLines(BREAKER_BANDS, bandCount),
      },
      {
        name: 'foam',
        paletteSlot: 'cream',
        pathData: joinIntoShape(
          'M-400 70C-240 40 -210 -60 -140 -145Q-106 -186 -60 -202',
          repeatAlongPath(FOAM_HOOK, { guide: 'M-60 -202C20 -222 106 -204 128 -140', width: 70 }),
          'M128 -140C150 -110 130 -72 92 -76C112 -92 102 -124 74 -118',
          createScallops('M74 -118C20 -170 -60 -170 -112 -110C-170 -40 -220 76 -400 100', { width: 50, height: 14 }),
        ),
        detailPathData: 'M-76 -176C-160 -130 -190 -10 -290 46',
      },
    ],
  };
}

export const sprayDrop: SceneElement = {
  accessibilityLabel: 'Spray',
  paletteSlot: 'cream',
  pathData: createCircle({ radius: 17 }),
};
