import type { SceneElement } from '../sceneElement';

/** A volcanic cone with its summit on the origin. 760 wide and 320 tall, with 2 regions. */
export const snowyPeak: SceneElement = {
  accessibilityLabel: 'Mountain',
  paletteSlot: 'deep',
  pathData: 'M-380 320C-220 250 -100 120 -40 2Q-26 10 -12 2Q10 12 36 0C100 120 220 250 380 320Z',
  detailPathData:
    'M-74 122Q-110 220 -190 330M-4 130Q-6 230 -20 330M68 124Q100 220 170 330M-40 140Q-48 176 -62 208M32 144Q36 180 46 212',
  parts: [
    {
      name: 'snow',
      paletteSlot: 'cream',
      pathData:
        'M-130 110Q-84 96 -62 70Q-62 100 -74 122Q-40 104 -28 76Q-20 108 -4 130Q14 104 20 74Q36 106 68 124Q56 96 56 70Q84 98 130 108V-20H-130Z',
    },
  ],
};
