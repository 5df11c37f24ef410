import type { SceneElement } from '../../sceneElement';

// Unless its comment differs, each is centred on the origin, is about 260 wide and keeps one region down to scale 0.6.

export const scrollCloud: SceneElement = {
  accessibilityLabel: 'Cloud',
  paletteSlot: 'cream',
  pathData:
    'M-146 30C-118 28 -104 18 -92 4C-80 -10 -62 -12 -50 -6C-54 -58 18 -72 34 -28C54 -42 84 -28 80 -4C120 -8 124 42 82 42C56 42 44 36 20 40C-30 50 -90 50 -146 30Z',
  detailPathData: 'M-50 -6C-46 18 -16 20 -10 4C-7 -6 -16 -13 -25 -8M80 -4C78 12 62 18 52 10',
};

export const billowCloud: SceneElement = {
  accessibilityLabel: 'Cloud',
  paletteSlot: 'cream',
  pathData:
    'M-92 36C-128 36 -128 -10 -90 -10C-92 -42 -54 -54 -36 -34C-26 -78 48 -74 48 -26C66 -40 94 -26 88 -4C124 -6 126 36 92 36Z',
  detailPathData: 'M48 -26C48 -4 24 4 14 -8M-90 -10Q-76 -8 -70 4',
};

export const longCloud: SceneElement = {
  accessibilityLabel: 'Cloud',
  paletteSlot: 'cream',
  pathData:
    'M-144 24C-120 18 -108 0 -76 2C-70 -26 -40 -32 -22 -20C-6 -50 48 -46 56 -10C76 -18 96 -8 102 8C120 8 130 18 146 24C60 34 -60 34 -144 24Z',
  detailPathData: 'M-76 2Q-60 2 -50 10M56 -10Q46 -4 43 6',
};

export const mistBand: SceneElement = {
  accessibilityLabel: 'Mist',
  paletteSlot: 'sky',
  pathData:
    'M-104 -52H30A22 22 0 0 1 30 -8H14A9 9 0 0 0 14 10H108A22 22 0 0 1 108 54H-44A22 22 0 0 1 -44 10H-38A9 9 0 0 0 -38 -8H-104A22 22 0 0 1 -104 -52Z',
  detailPathData: 'M-98 -30H-52M54 32H102',
};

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
