import { addMirrorImage, createSymmetricShape, repeatPath } from '../../kit/paths';
import { createDots, createRays, getRadialPlacements } from '../../kit/patterns';
import { placeElement, type ScenePart } from '../../sceneElement';

// Each is centred between the eyes, 270 wide, and has 2 regions.

const beak: ScenePart = { paletteSlot: 'ink', pathData: createSymmetricShape('M0 20Q-7 22 -7 29Q-4 42 0 52') };
const CLOSED_EYES = addMirrorImage('M-78 -12Q-56 6 -30 -2C-44 19 -72 13 -78 -12Z');
const RUFF = 'Q-134 40 -126 78Q-112 80 -100 76Q-90 100 -70 108Q-56 106 -46 102Q-28 120 0 124';

export const barnOwlHead: ScenePart = {
  name: 'head',
  paletteSlot: 'coral',
  pathData: createSymmetricShape(`M0 -116C-80 -116 -134 -72 -134 0${RUFF}`),
  solidPathData: createDots(
    getRadialPlacements({ y: 50, count: 5, radius: 147, startAngle: -109, endAngle: -71 }),
    3.5,
  ),
  parts: [
    {
      name: 'face',
      paletteSlot: 'cream',
      pathData: createSymmetricShape('M0 -48C-22 -90 -112 -88 -112 -12C-112 48 -50 76 0 98'),
      solidPathData: CLOSED_EYES,
      detailPathData: addMirrorImage('M-80 -36C-52 -58 -12 -42 -8 6'),
      parts: [beak],
    },
  ],
};

const facialDiscs: ScenePart = {
  name: 'face',
  paletteSlot: 'cream',
  pathData: createSymmetricShape('M0 2C-8 -38 -46 -60 -94 -66C-120 -34 -120 24 -92 56C-66 84 -24 92 0 80'),
  solidPathData: CLOSED_EYES,
  detailPathData: addMirrorImage(
    createRays({ x: -50, y: 0, count: 5, innerRadius: 54, outerRadius: 34, startAngle: 70, endAngle: 154 }),
  ),
  parts: [placeElement(beak, { y: 2 })],
};

export const earedOwlHead: ScenePart = {
  name: 'head',
  paletteSlot: 'coral',
  pathData: createSymmetricShape(
    `M0 -104Q-32 -104 -56 -96C-74 -116 -100 -122 -120 -150Q-126 -130 -118 -112Q-130 -112 -142 -120C-140 -96 -132 -80 -120 -66Q-134 -40 -134 0${RUFF}`,
  ),
  detailPathData: [
    addMirrorImage('M-34 -66C-54 -80 -82 -82 -104 -102'),
    repeatPath('M-11 -5L0 6L11 -5', [{ y: -82 }, { y: -60, scale: 0.8 }]),
  ],
  parts: [facialDiscs],
};
