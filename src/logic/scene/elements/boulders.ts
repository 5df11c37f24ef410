import { createDividers } from '../kit/patterns';
import type { SceneElement } from '../sceneElement';

/** Rests on the origin. 390 wide and 150 tall. Its top is level at y -116. */
export const flatRock: SceneElement = {
  accessibilityLabel: 'Rock',
  paletteSlot: 'coral',
  pathData:
    'M-184 -10L-166 -70Q-158 -92 -138 -104L-104 -136Q-90 -148 -66 -148L60 -152Q88 -152 106 -134L134 -100Q170 -90 184 -60L204 -10C120 14 -120 14 -184 -10Z',
  detailPathData: 'M184 -60L152 -30M166 -84L124 -44M-170 -56Q-140 -56 -122 -36',
  parts: [createDividers('M-140 -104L-72 -76L44 -80L134 -100M-72 -76L-88 -40L-76 10M44 -80L70 -44L62 10', 0.3)],
};
