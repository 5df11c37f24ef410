import { createScallops } from '../../kit/alongPath';
import { addMirroredCopy } from '../../kit/mirroring';
import { createSymmetricShape } from '../../kit/paths';
import { createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const tailFeather: ScenePart = {
  name: 'tail feather',
  paletteSlot: 'deep',
  pathData: createSymmetricShape('M0 0C-14 50 -28 110 -26 150Q-22 184 0 200'),
  detailPathData: 'M0 200V150',
};

/** Faces right with its feet 22 below the origin. */
const turtleDove: SceneElement = {
  accessibilityLabel: 'Turtle dove',
  linePathData: 'M14 -28L12 -4L26 22',
  parts: [
    ...[
      { rotation: 39, scale: 0.92 },
      { rotation: 7, scale: 0.92 },
      { rotation: 23, scale: 1.04 },
    ].map((placement) => placeElement(tailFeather, { x: -44, y: -50, ...placement })),
    { paletteSlot: 'ink', pathData: 'M80 -191L102 -181L80 -179Z' },
    {
      name: 'body',
      paletteSlot: 'cream',
      pathData:
        'M84 -188C82 -226 24 -232 16 -186C10 -150 -36 -134 -56 -80L-86 12Q-70 26 -50 22C-40 -4 -24 -16 0 -20C60 -32 100 -84 88 -136C84 -156 82 -170 84 -188Z',
      detailPathData: 'M58 -118q8 12 16 0M58 -96q8 12 16 0',
      solidPathData: createCircle({ x: 60, y: -192, radius: 5 }),
      parts: [
        { minDensity: 0.5, linePathData: createScallops('M-6 -156Q40 -136 96 -150', { width: 26, height: -7 }) },
        { maxDensity: 0.5, detailPathData: 'M12 -172Q26 -160 42 -160M5 -160Q20 -148 36 -148' },
      ],
    },
    {
      name: 'wing',
      paletteSlot: 'coral',
      pathData:
        'M26 -122C56 -96 40 -56 -4 -42C-44 -28 -90 -26 -136 -16C-110 -46 -88 -80 -56 -112C-32 -136 4 -140 26 -122Z',
      parts: [
        { linePathData: createScallops('M-60 -118Q-36 -64 14 -40', { width: 36, height: -11 }) },
        { detailPathData: 'M-136 -16Q-96 -44 -62 -74M-20 -108q0 16 16 12M0 -84q2 16 18 10' },
      ],
    },
  ],
};

/** Faces right and floats on the origin. */
const swan: SceneElement = {
  accessibilityLabel: 'Swan',
  paletteSlot: 'cream',
  parts: [
    { paletteSlot: 'ink', pathData: 'M98 -134L108 -108L86 -124Z' },
    {
      name: 'body',
      pathData:
        'M100 -134C104 -196 16 -204 14 -136C14 -100 56 -80 52 -54L-60 -40Q-90 -40 -112 -56C-104 -16 -80 0 -50 0H56C96 0 100 -44 80 -74C66 -96 40 -116 42 -138C44 -158 62 -160 64 -146C66 -132 76 -126 86 -122Z',
      solidPathData: createCircle({ x: 83, y: -148, radius: 3.5 }),
    },
    {
      name: 'wing',
      pathData: 'M38 -48C34 -88 -20 -76 -74 -112Q-78 -90 -66 -76L-88 -76Q-84 -54 -66 -46C-50 -12 42 -4 38 -48Z',
      detailPathData: 'M-66 -76Q-50 -62 -28 -60M-66 -46Q-46 -38 -24 -40',
    },
  ],
};

function createFacingPair(bird: SceneElement, offset: number): ScenePart {
  return { parts: addMirroredCopy(placeElement(bird, { x: -offset })) };
}

/** Beak to beak, with their feet level with the origin. 540 wide; their heads rise 240 and their tails hang 130. */
export const turtleDovePair = createFacingPair(placeElement(turtleDove, { y: -22 }), 112);

/** Their necks make a heart. 460 wide and 190 tall. */
export const swanPair = createFacingPair(swan, 119);
