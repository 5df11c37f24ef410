import type { SceneElement } from '../../sceneElement';

/** Rises from the origin. 200 wide and 215 tall, with 2 regions down to scale 0.8. */
export const steamPlume: SceneElement = {
  accessibilityLabel: 'Steam',
  paletteSlot: 'cream',
  parts: [
    {
      pathData:
        'M-18 0C-78 -30 -84 -82 -44 -120C-14 -148 -4 -178 -26 -216C34 -184 38 -134 2 -98C-28 -68 -40 -40 -18 0Z',
    },
    { pathData: 'M30 0C2 -32 14 -62 42 -86C64 -104 74 -122 70 -150C106 -116 102 -82 72 -58C48 -40 34 -28 30 0Z' },
  ],
  detailPathData: 'M-76 -14C-116 -50 -104 -100 -72 -128C-50 -148 -56 -176 -78 -174C-94 -172 -96 -152 -82 -149',
};

/** Rises from the origin. 95 tall, with no region. */
export const steamWisps: SceneElement = {
  accessibilityLabel: 'Steam',
  detailPathData: 'M4 0C-36 -40 40 -52 0 -95M-30 -2C-60 -32 -6 -42 -34 -74M36 -2C8 -32 62 -42 34 -74',
};
