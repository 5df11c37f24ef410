import type { SceneElement } from '../sceneElement';

/** Enters from the left side of the page at the origin. 300 long and 150 tall, with 2 regions. */
export const trailingCloud: SceneElement = {
  accessibilityLabel: 'Cloud',
  parts: [
    {
      paletteSlot: 'sky',
      pathData: 'M-60 -60C-40 -110 40 -116 58 -66C92 -84 130 -62 128 -30C160 -34 170 -14 216 -14C180 8 120 10 -60 20Z',
      detailPathData: 'M58 -66C62 -46 40 -38 32 -52',
    },
    {
      paletteSlot: 'cream',
      pathData:
        'M-60 -10C-30 -40 26 -34 40 2C62 -24 116 -20 126 20C170 10 190 50 270 44C200 84 120 62 60 70Q0 78 -60 70Z',
      detailPathData: 'M40 2C48 30 16 42 6 22M126 20C126 40 104 44 96 32',
    },
  ],
};
