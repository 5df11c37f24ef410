import { createCircle } from '../../kit/shapes';
import type { SceneElement } from '../../sceneElement';

/** Faces right with its feet on the origin. 205 long, with 4 regions. */
export const songbird: SceneElement = {
  accessibilityLabel: 'Songbird',
  linePathData: 'M-4 -28L-2 2M16 -28L18 2',
  parts: [
    { paletteSlot: 'ink', pathData: 'M60 -110L82 -103L60 -97Z' },
    {
      name: 'body',
      paletteSlot: 'sky',
      pathData:
        'M66 -106C60 -138 12 -140 2 -106C-8 -84 -56 -86 -112 -122Q-112 -108 -106 -98L-124 -94C-104 -72 -82 -58 -58 -44C-26 -12 66 -6 68 -76Q68 -92 66 -106Z',
      detailPathData: 'M-106 -98L-84 -84',
      solidPathData: createCircle({ x: 45, y: -110, radius: 4.5 }),
      parts: [{ name: 'breast', paletteSlot: 'coral', pathData: 'M80 -94C44 -96 22 -80 10 -60L-70 -10H80Z' }],
    },
    {
      name: 'wing',
      paletteSlot: 'deep',
      pathData: 'M18 -88C40 -62 12 -34 -50 -52C-34 -68 -8 -108 18 -88Z',
      detailPathData: 'M-50 -52Q-34 -55 -22 -60',
    },
  ],
};

/** Flies to the right, centred on the origin. 200 long, with 2 regions. */
export const swallow: SceneElement = {
  accessibilityLabel: 'Swallow',
  parts: [
    { name: 'far wing', paletteSlot: 'sky', pathData: 'M44 4C40 48 6 82 -46 96C-20 68 -6 42 -6 8Z' },
    {
      name: 'body',
      paletteSlot: 'deep',
      pathData:
        'M92 -12L76 -18C68 -32 50 -30 40 -22C36 -66 0 -96 -58 -104C-26 -74 -10 -48 -8 -16C-40 -8 -72 -12 -108 -22C-92 -6 -76 2 -60 6C-74 14 -88 26 -98 42C-66 22 -40 20 -10 22C34 26 66 16 78 -4Z',
      solidPathData: createCircle({ x: 61, y: -12, radius: 3.8 }),
      detailPathData: 'M-14 -76Q10 -58 16 -34',
    },
  ],
};

/** 64 wide, with no region. */
export const distantBird: SceneElement = {
  accessibilityLabel: 'Distant bird',
  detailPathData: 'M-32 -4Q-14 -16 0 6Q12 -18 32 -10',
};

/** Glides to the right, centred on the origin. 200 wide, with 1 region. */
export const glidingGull: SceneElement = {
  accessibilityLabel: 'Gull',
  paletteSlot: 'cream',
  pathData:
    'M70 16L52 9Q42 -2 26 4C30 -20 60 -26 96 -52C66 -48 40 -48 22 -38Q6 -26 2 -6C-4 -26 -14 -42 -30 -46C-52 -50 -80 -44 -108 -40C-70 -28 -30 -24 -26 14Q-44 22 -66 22L-58 42C-20 34 24 48 52 22Z',
  solidPathData: createCircle({ x: 40, y: 15, radius: 2.8 }),
};
