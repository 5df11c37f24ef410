import type { Placement } from '../../../geometry/transform';
import { repeatPath } from '../../kit/paths';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

type HeronPoseName = 'upright' | 'bowed';

interface HeronPose {
  /** The outline from the breast, round the head, to the shoulder. */
  neckPathData: string;
  /** Where the eye is, and the tilt of the beak. */
  head: Placement;
  crest: Placement;
}

const POSES: Record<HeronPoseName, HeronPose> = {
  upright: {
    neckPathData:
      'M-124 -84C-124 -146 -84 -176 -64 -208C-54 -224 -60 -236 -76 -236C-92 -236 -108 -236 -124 -238L-124 -272C-106 -294 -72 -304 -42 -294C0 -280 4 -228 -22 -188C-40 -160 -68 -138 -64 -110C-60 -88 -36 -88 -10 -88',
    head: { x: -88, y: -268 },
    crest: { x: -74, y: -298, rotation: 10 },
  },
  bowed: {
    neckPathData:
      'M-124 -84C-124 -140 -84 -170 -76 -206C-72 -228 -88 -238 -104 -226C-116 -216 -130 -204 -146 -194L-166 -222C-162 -254 -138 -284 -100 -290C-48 -296 -16 -252 -28 -202C-36 -166 -68 -140 -64 -110C-60 -88 -36 -88 -10 -88',
    head: { x: -134, y: -240, rotation: -36 },
    crest: { x: -118, y: -285, rotation: -12 },
  },
};

/** Continues `neckPathData` along the back and under the belly. */
const TORSO_PATH_DATA = 'C60 -80 130 0 170 100L96 104Q70 122 52 152Q24 124 14 88C-60 56 -124 -6 -124 -84Z';

const face: ScenePart = {
  solidPathData: 'M-7 0C-7 -9 6 -10 10 -4Q20 -2 30 4Q18 2 9 3C4 10 -7 8 -7 0Z',
  parts: [
    { name: 'beak', paletteSlot: 'gold', pathData: 'M-36 -5C-78 4 -124 18 -168 36Q-96 37 -22 32Q-22 10 -36 -5Z' },
  ],
};

const crestPlumes: ScenePart = {
  paletteSlot: 'ink',
  pathData: 'M0 0C56 -16 100 20 170 4C106 28 60 -6 0 0ZM30 0C80 4 98 44 150 44C96 50 76 10 30 0Z',
};

const breastPlumes: ScenePart = {
  name: 'breast plumes',
  paletteSlot: 'sky',
  pathData:
    'M-120 -110C-142 -64 -150 -16 -148 40Q-138 26 -132 10C-130 40 -124 66 -112 92Q-106 68 -104 48C-94 72 -80 92 -62 108Q-66 74 -54 30Z',
  detailPathData: 'M-132 10Q-132 -10 -129 -26M-104 48Q-112 28 -114 8',
};

const STANDING_LEG = 'M50 130L58 190Q64 198 58 206L54 300H51L53 206Q47 198 52 190L45 130ZM52 298L14 310L52 302L76 308Z';
/** A second standing leg would enclose a region of sky, which would get an arbitrary colour. */
const RAISED_LEG = 'M14 84L-50 156Q-58 164 -46 168L20 198Q30 214 22 236Q26 214 17 201L-50 173Q-64 166 -55 154L9 82Z';

const FLIGHT_FEATHERS: ScenePart[] = [
  { pathData: 'M40 60C70 120 120 156 180 170C166 130 140 90 100 50Z' },
  { pathData: 'M140 0C190 36 226 86 246 140C200 126 150 90 120 50Z' },
  { pathData: 'M80 50C120 120 176 164 242 184C222 126 180 66 130 20Z', detailPathData: 'M136 78Q170 122 206 150' },
];

const COVERT_FEATHERS: ScenePart[] = [
  { pathData: 'M90 -58C140 -20 176 20 192 68C150 58 100 20 70 -20Z' },
  { pathData: 'M-24 20C-4 62 30 90 74 102C66 60 40 20 10 0Z' },
  { pathData: 'M14 10C34 60 70 92 120 106C110 60 86 20 50 -10Z', detailPathData: 'M38 26Q56 56 84 76' },
  { pathData: 'M54 -10C72 44 110 80 162 94C152 46 124 0 84 -32Z', detailPathData: 'M82 8Q100 40 126 62' },
];

const wing: ScenePart = {
  parts: [
    { name: 'flight feather', paletteSlot: 'deep', parts: FLIGHT_FEATHERS },
    { name: 'wing feather', paletteSlot: 'sky', parts: COVERT_FEATHERS },
    {
      name: 'shoulder',
      paletteSlot: 'rose',
      pathData:
        'M-56 -48C-50 -92 6 -104 52 -86C84 -72 108 -50 122 -22Q104 -14 88 -22Q94 0 86 14Q64 14 50 2Q50 22 38 34Q18 28 8 14Q2 28 -10 34C-40 14 -60 -16 -56 -48Z',
      detailPathData: repeatPath('M-12 6C2 16 16 4 8 -11', [
        { x: -20, y: -54 },
        { x: 18, y: -64 },
        { x: -18, y: -16 },
        { x: 18, y: -26 },
        { x: 56, y: -44 },
      ]),
    },
  ],
};

/** Returns a heron that faces left. It reaches from y -300 to its feet at y 300. */
export function createHeron(poseName: HeronPoseName): SceneElement {
  const { neckPathData, head, crest } = POSES[poseName];
  return {
    accessibilityLabel: 'Heron',
    parts: [
      { paletteSlot: 'ink', pathData: [STANDING_LEG, RAISED_LEG] },
      breastPlumes,
      { name: 'body', paletteSlot: 'cream', pathData: neckPathData + TORSO_PATH_DATA },
      placeElement(crestPlumes, crest),
      placeElement(face, head),
      wing,
    ],
  };
}
