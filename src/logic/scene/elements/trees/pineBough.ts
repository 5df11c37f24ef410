import { createRays } from '../../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const needleFan: ScenePart = {
  name: 'needles',
  paletteSlot: 'pine',
  pathData: 'M-56 -6C-50 -70 50 -70 56 -6Q24 -6 0 6Q-24 -6 -56 -6Z',
  detailPathData: createRays({ y: 6, count: 5, startAngle: -146, endAngle: -34, innerRadius: 62, outerRadius: 30 }),
};

/** Returns three fans of needles; the raised one at the back appears from `minDensity`. */
function createNeedlePad(minDensity: number): ScenePart {
  return {
    parts: [
      placeElement({ ...needleFan, minDensity }, { y: -40 }),
      placeElement(needleFan, { x: 46, rotation: 6 }),
      placeElement(needleFan, { x: -44, y: 2, rotation: -6 }),
    ],
  };
}

/** Stands on the origin and leans to the left. 340 wide and 280 tall. Hide its foot. */
export const pineBough: SceneElement = {
  accessibilityLabel: 'Pine',
  parts: [
    {
      paletteSlot: 'ink',
      pathData:
        'M16 20C20 -20 -6 -40 -60 -52Q-90 -60 -104 -92Q-84 -64 -56 -58Q-20 -52 4 -36Q-10 -70 0 -190Q0 -70 22 -30Q32 -6 30 20Z',
    },
    placeElement(createNeedlePad(0.8), { x: -14, y: -184 }),
    placeElement({ ...createNeedlePad(0.5), minDensity: 0.5 }, { x: 62, y: -104 }),
    placeElement(createNeedlePad(0.35), { x: -108, y: -88 }),
  ],
};
