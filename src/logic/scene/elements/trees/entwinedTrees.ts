import { createScallops, measurePath } from '../../kit/alongPath';
import { addMirroredCopy } from '../../kit/mirroring';
import { createSymmetricShape } from '../../kit/paths';
import { getSubpaths, placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { speck } from '../sky/stars';

// The origin is the middle of the crown. The trees are 870 wide, and reach 380 above it and 550 below.

/** The twigs of the right half of the crown, each ending in one leaf. */
const FOLIAGE_LAYOUTS = {
  large: {
    leafScale: 1,
    twigs:
      'M56 -202L55 -216M78 -154Q116 -166 132 -196M205 -147L211 -155M168 -88Q206 -84 240 -102M266 -33L274 -35M214 2Q244 22 274 30M240 89L247 96M130 32Q152 58 160 98',
  },
  medium: {
    leafScale: 0.79,
    twigs:
      'M56 -202Q54 -218 50 -234M66 -166Q90 -188 104 -216M122 -74Q124 -90 126 -108M200 -136Q204 -166 202 -198M206 -148Q224 -160 242 -172M172 -94Q216 -90 256 -106M266 -33Q280 -42 294 -48M228 -8Q262 -2 294 8M196 36Q236 44 272 66M242 91Q248 104 256 120M196 52Q204 84 200 124M106 42Q116 60 117 84',
  },
  small: {
    leafScale: 0.68,
    twigs:
      'M56 -206Q52 -227 47 -249M56 -206Q66 -227 80 -246M198 -133Q199 -173 190 -212M70 -167L75 -172M208 -152Q212 -162 217 -171M204 -144Q223 -153 242 -156M125 -65Q130 -80 132 -95M270 -36Q283 -52 295 -68M244 -17Q246 -29 242 -40M270 -36Q281 -38 293 -37M92 -29Q108 -36 125 -36M253 -23Q288 -14 317 7M102 27Q108 33 112 40M208 47L215 44M212 57L210 64M237 82Q258 90 281 92M242 91L246 98M244 94Q222 139 185 172',
  },
};

export type LeafSize = keyof typeof FOLIAGE_LAYOUTS;

const ROOTS_OUTLINE =
  'M0 448C22 470 30 504 28 544C48 530 60 510 64 490C88 504 112 524 124 552C132 526 126 506 116 492C160 500 196 494 236 508C196 456 110 478 50 400';
const TWIST_OUTLINE = 'C96 350 92 292 41 245C86 202 82 152 32 105';
const BOUGHS_OUTLINE =
  'C58 76 96 44 140 42C184 40 220 60 244 94C228 54 204 32 176 23C212 12 246 -8 270 -36C228 -4 170 -4 128 2C112 4 106 -2 114 -16C140 -66 188 -90 208 -152C188 -108 150 -94 124 -70Q113 -62 112 -80C108 -134 66 -160 56 -206C58 -156 86 -130 86 -80C86 -20 40 26 0 69';

export const entwinedTrunks: SceneElement = {
  accessibilityLabel: 'Entwined trees',
  name: 'trunk',
  paletteSlot: 'coral',
  pathData: [
    createSymmetricShape(ROOTS_OUTLINE + TWIST_OUTLINE + BOUGHS_OUTLINE),
    createSymmetricShape('M0 356Q52 318 0 283'),
    createSymmetricShape('M0 208Q50 174 0 141'),
  ],
  linePathData: 'M-50 400L0 356M0 448L50 400M-41 245L0 208M0 283L41 245M-32 105L0 69M0 141L32 105',
  detailPathData: [
    'M-116 492C-80 470 -40 440 0 402C30 374 52 352 54 320M-54 316C-52 290 -30 270 0 246C26 224 48 204 50 176M-49 170C-44 144 -20 126 22 82',
    'M64 490Q58 468 42 450M116 492Q100 474 76 456',
  ],
};

export const sharedCrown: SceneElement = {
  accessibilityLabel: 'Tree crown',
  paletteSlot: 'leaf',
  pathData: createScallops(createSymmetricShape('M0 244C250 284 420 206 420 30C420 -216 250 -364 0 -364'), {
    width: 84,
    height: -18,
  }),
  scatters: [{ elements: [speck], count: 14, minScale: 1.2, clearance: 11 }],
};

/** Returns 16 large, 24 medium or 36 small leaves for the boughs of `entwinedTrunks`. */
export function createEntwinedFoliage(leaf: SceneElement, leafSize: LeafSize): ScenePart {
  const { twigs, leafScale } = FOLIAGE_LAYOUTS[leafSize];
  const half: ScenePart = {
    linePathData: twigs,
    parts: getSubpaths(twigs).map((twig) => placeElement(leaf, { ...measurePath(twig).getPoint(1), scale: leafScale })),
  };
  return { parts: addMirroredCopy(half) };
}
