import { placeElement, type SceneElement } from '../../sceneElement';

import { campLantern } from './lanterns';

/** Floats on the origin with its bow to the left, where it is tied to a post. 520 wide and 320 tall. */
export const mooredRowingBoat: SceneElement = {
  accessibilityLabel: 'Boat',
  parts: [
    {
      linePathData: ['M-214 -180V-230C-214 -296 -128 -296 -128 -250', 'M-198 -146C-188 -116 -170 -108 -150 -116'],
      detailPathData: 'M-246 -18C-276 14 -160 18 -178 -14',
    },
    placeElement(campLantern, { x: -128, y: -252 }),
    {
      accessibilityLabel: 'Mooring post',
      paletteSlot: 'rose',
      pathData: 'M-233 -178Q-214 -188 -195 -178V-14Q-214 -4 -233 -14Z',
      detailPathData: 'M-233 -152Q-214 -144 -195 -150M-195 -138Q-214 -132 -233 -140',
    },
    {
      name: 'inside',
      paletteSlot: 'cream',
      pathData: 'M-158 -136C-40 -140 130 -156 250 -100L170 0H-60Z',
      parts: [
        { name: 'seat', paletteSlot: 'gold', pathData: ['M-24 -150H18L44 -30H0Z', 'M100 -150H142L170 -30H126Z'] },
      ],
    },
    {
      name: 'hull',
      paletteSlot: 'coral',
      pathData: 'M-158 -136C-70 -44 130 -40 250 -100C246 -50 230 -6 206 20Q60 42 -70 20C-120 -10 -150 -66 -158 -136Z',
      linePathData: 'M-166 -96C-70 0 130 0 254 -62',
      detailPathData: 'M-104 -6C-30 20 90 22 170 2',
    },
    {
      name: 'oar',
      paletteSlot: 'gold',
      parts: [
        { paletteSlot: 'ink', pathData: 'M68 -92L65 -89L170 10L173 7Z' },
        { pathData: 'M160 -2C190 6 222 26 244 48Q238 68 218 74C194 56 170 26 160 -2Z' },
      ],
    },
  ],
};
