import { createRays } from '../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../sceneElement';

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

/** Grows up and to the left from the origin, which belongs off the page. 330 wide and 380 tall. */
export const pineBough: SceneElement = {
  accessibilityLabel: 'Pine',
  parts: [
    {
      paletteSlot: 'ink',
      minDensity: 0.5,
      pathData: 'M-10 -236C-50 -236 -76 -250 -74 -290C-68 -256 -46 -243 -10 -244Z',
    },
    {
      paletteSlot: 'ink',
      pathData:
        'M0 10C-50 -10 -70 -28 -130 -26C-170 -25 -200 -40 -220 -66C-194 -42 -168 -30 -130 -32Q-80 -36 -44 -22C-40 -80 -106 -104 -102 -170C-96 -108 -30 -96 -28 -30Q-20 -16 0 -8Z',
    },
    placeElement({ ...createNeedlePad(0.8), minDensity: 0.5 }, { x: -70, y: -282 }),
    placeElement(createNeedlePad(0.2), { x: -96, y: -160 }),
    placeElement(createNeedlePad(0.35), { x: -220, y: -62 }),
  ],
};
