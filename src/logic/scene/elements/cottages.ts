import { createScales } from '../kit/patterns';
import { createCircle, createRectangle } from '../kit/shapes';
import type { SceneElement } from '../sceneElement';

// Each stands on the origin and keeps its regions down to scale 0.9.

/** 190 wide and 150 tall, with 4 regions. */
export const longCottage: SceneElement = {
  accessibilityLabel: 'Cottage',
  parts: [
    { paletteSlot: 'ink', pathData: 'M34 -120V-152H46V-120Z' },
    {
      name: 'wall',
      paletteSlot: 'cream',
      pathData: 'M-80 -80H80V0H-80Z',
      parts: [
        { name: 'door', paletteSlot: 'deep', pathData: 'M-62 4V-38C-62 -60 -30 -60 -30 -38V4Z' },
        {
          name: 'window',
          paletteSlot: 'gold',
          pathData: createRectangle({ left: 14, top: -54, right: 58, bottom: -22 }),
        },
      ],
    },
    {
      name: 'roof',
      paletteSlot: 'coral',
      pathData: 'M-66 -134Q0 -128 66 -134Q76 -98 96 -72Q0 -66 -96 -72Q-76 -98 -66 -134Z',
      detailPathData: createScales({ left: -60, top: -95, right: 36, bottom: -95 }, { width: 24, depth: 9 }),
    },
  ],
};

/** 140 wide and 190 tall, with 4 regions. */
export const gabledCottage: SceneElement = {
  accessibilityLabel: 'House',
  parts: [
    {
      name: 'wall',
      paletteSlot: 'rose',
      pathData: 'M-54 0V-110L0 -170L54 -110V0Z',
      parts: [
        { name: 'door', paletteSlot: 'deep', pathData: 'M-17 4V-36C-17 -58 17 -58 17 -36V4Z' },
        { name: 'window', paletteSlot: 'gold', pathData: createCircle({ y: -92, radius: 16 }) },
      ],
    },
    {
      name: 'roof',
      paletteSlot: 'coral',
      pathData: 'M0 -198Q-32 -140 -80 -102L-58 -78Q-22 -108 0 -142Q22 -108 58 -78L80 -102Q32 -140 0 -198Z',
    },
  ],
};
