import { createScallops } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import { createDividers, createDots, getRadialPlacements } from '../../kit/patterns';
import { createEllipse } from '../../kit/shapes';
import type { SceneElement } from '../../sceneElement';

// Trees for the middle distance. Each stands on the origin, is about 230 tall and keeps its regions down to scale 0.6.

const FIR_TIER_LINES = 'M-23 -158Q0 -154 23 -158M-37 -98Q0 -90 37 -98';

export const fir: SceneElement = {
  accessibilityLabel: 'Fir',
  paletteSlot: 'pine',
  parts: [
    { paletteSlot: 'ink', pathData: 'M-4 -34L-5 6H5L4 -34Z' },
    {
      pathData: createSymmetricShape(
        'M0 -240C-8 -208 -22 -184 -44 -164Q-34 -158 -23 -158C-32 -136 -46 -118 -64 -104Q-50 -96 -37 -98C-46 -74 -62 -54 -82 -40C-56 -26 -26 -24 0 -24',
      ),
      parts: [createDividers(FIR_TIER_LINES, 0.5), { detailPathData: addMirrorImage('M-26 -70Q-31 -56 -41 -45') }],
    },
  ],
};

export const poplar: SceneElement = {
  accessibilityLabel: 'Poplar',
  paletteSlot: 'leaf',
  parts: [
    { pathData: 'M0 -32C-62 -34 -56 -140 2 -236C54 -140 62 -34 0 -32Z' },
    {
      linePathData: 'M0 6V-72',
      detailPathData: 'M0 -70V-132M0 -58Q-16 -68 -22 -88M0 -76Q16 -86 21 -106M0 -100Q-11 -108 -15 -122',
    },
  ],
};

export const roundTree: SceneElement = {
  accessibilityLabel: 'Tree',
  paletteSlot: 'leaf',
  parts: [
    {
      pathData: createScallops(createEllipse({ y: -132, radiusX: 70, radiusY: 76, rotation: 10 }), {
        width: 52,
        height: 14,
      }),
      solidPathData: createDots(getRadialPlacements({ y: -132, count: 7, radius: 54, startAngle: -180, endAngle: 0 })),
    },
    { linePathData: 'M0 6C2 -40 -2 -90 0 -140M0 -76Q-22 -88 -32 -114M0 -94Q22 -104 30 -128' },
  ],
};
