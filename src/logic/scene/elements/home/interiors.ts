import { range } from 'es-toolkit';

import { addMirrorImage, repeatPath } from '../../kit/paths';
import { createDividers, getGridPoints } from '../../kit/patterns';
import type { SceneElement } from '../../sceneElement';

const SPRIG_PRINT = ['M0 4Q-9 -10 0 -24Q9 -10 0 4Z', addMirrorImage('M-3 12Q-18 10 -22 -6Q-6 -4 -3 12Z')];
const VINE_POINTS = getGridPoints({ left: 71, top: -20, right: 1000, bottom: 720 }, { spacingX: 286, spacingY: 140 });

/** A background of stripes, every other one with a climbing vine. */
export const vineWallpaper: SceneElement = {
  accessibilityLabel: 'Wallpaper',
  paletteSlot: 'cream',
  parts: [
    createDividers(
      range(143, 1000, 143).map((x) => `M${x} -10V1010`),
      0.5,
    ),
  ],
  detailPathData: range(71, 1000, 286).map((x) => `M${x} -20q18 35 0 70${'t0 70'.repeat(11)}`),
  solidPathData: repeatPath('M-5 48Q-6 26 -30 20Q-29 44 -5 48ZM5 118Q6 96 30 90Q29 114 5 118Z', VINE_POINTS),
};

/** A background with a small print wherever it is in view. */
export const sprigWallpaper: SceneElement = {
  accessibilityLabel: 'Wallpaper',
  paletteSlot: 'cream',
  scatters: [{ elements: [{ accessibilityLabel: 'Print', solidPathData: SPRIG_PRINT }], count: 14, clearance: 34 }],
};

/** Its far edge is at y 0, and its boards run towards the viewer. */
export const floorboards: SceneElement = {
  accessibilityLabel: 'Floor',
  paletteSlot: 'gold',
  pathData: 'M-780 0H780V560H-780Z',
  parts: [
    createDividers(
      range(-560, 561, 160).map((x) => `M${x} -5L${x * 2} 560`),
      0.6,
    ),
  ],
};

const WOOD_GRAIN = 'M-150 4C-90 4 -60 -20 0 -20S90 0 150 -2M-110 22C-60 18 -40 26 0 26S70 16 110 18M-30 4Q0 -8 30 3';

/** A background of planks seen from above. */
export const planks: SceneElement = {
  accessibilityLabel: 'Floorboard',
  paletteSlot: 'gold',
  parts: [
    createDividers(
      range(143, 1000, 143).map((y) => `M-10 ${y}H1010`),
      0.6,
    ),
  ],
  detailPathData: repeatPath(
    WOOD_GRAIN,
    getGridPoints(
      { left: 130, top: 70, right: 1100, bottom: 1000 },
      { spacingX: 560, spacingY: 143, isStaggered: true },
    ),
  ),
};

/** A sill, a long cushion and the panelling below it. The back of the cushion is at y 0 and its front edge at y 200. */
export const windowSeat: SceneElement = {
  accessibilityLabel: 'Window seat',
  paletteSlot: 'cream',
  parts: [
    {
      name: 'panel',
      paletteSlot: 'deep',
      pathData: 'M-780 220H780V720H-780Z',
      parts: [
        createDividers(
          range(-715, 600, 110).map((x) => `M${x} 210V730`),
          0.8,
        ),
      ],
    },
    { name: 'cushion', paletteSlot: 'leaf', pathData: 'M-780 -10H780V250H-780Z', detailPathData: 'M-780 200H780' },
    { name: 'sill', pathData: 'M-780 -68H780V0H-780Z' },
  ],
};
