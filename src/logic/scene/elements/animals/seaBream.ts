import { createDividers } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import type { SceneElement } from '../../sceneElement';

/** Swims to the right, centred on the origin. 240 long, with 2 regions, or 3 from density 0.5. */
export const seaBream: SceneElement = {
  accessibilityLabel: 'Fish',
  paletteSlot: 'coral',
  parts: [
    {
      name: 'tail',
      pathData:
        'M-46 -4C-70 -14 -84 -52 -132 -54C-128 -32 -122 -16 -108 -6C-122 4 -130 20 -134 40C-90 44 -72 14 -46 8Z',
      detailPathData: 'M-123 -28L-102 -20M-125 17L-104 12',
    },
    {
      name: 'body',
      pathData: 'M112 0C76 -52 -4 -58 -66 -10V12C0 58 80 48 112 0Z',
      detailPathData: 'M6 -26q-14 8 0 17q-14 9 0 18q-14 9 0 17M-18 -17q-14 8 0 17q-14 9 0 18',
      solidPathData: createCircle({ x: 88, y: -4, radius: 4.5 }),
      parts: [createDividers('M58 -40Q32 0 58 40', 0.5)],
    },
  ],
};
