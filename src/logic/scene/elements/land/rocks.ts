import { repeatPath } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import type { SceneElement, ScenePart } from '../../sceneElement';

/** From this density each face of a rock is a region. */
const FACETED_DENSITY = 0.65;
const HATCHING = 'M-14 -16V18M0 -12V14M14 -8V8';

const stairway: ScenePart = {
  accessibilityLabel: 'Steps',
  paletteSlot: 'cream',
  pathData: 'M-26 -30C-30 30 -4 60 30 96C54 122 52 170 30 230H150C160 150 136 104 96 68C60 36 30 20 26 -30Z',
  detailPathData: 'M-24 12H22M-16 32H40M-4 52H62M12 72H84M30 92H102M42 112H118M46 132H128M46 152H134',
};

/** A heap of crags whose top covers the line y = 0 from x -110 to 240. Its base, 320 below, must be covered. */
export const seaRocks: SceneElement = {
  accessibilityLabel: 'Rock',
  paletteSlot: 'rose',
  parts: [
    {
      pathData: 'M-230 320L-182 84L-150 56L-124 -4L-70 -14L-40 -6H90L130 -16L256 -12L280 44L312 66L370 320Z',
      detailPathData: repeatPath(HATCHING, [
        { x: -116, y: 40, rotation: 18 },
        { x: 226, y: 30, rotation: -18 },
        { x: 126, y: 34, rotation: -18 },
      ]),
      parts: [createDividers('M-70 -14L-84 48L-56 130M166 -14L182 52L230 130', FACETED_DENSITY), stairway],
    },
    {
      pathData: 'M100 320L140 150L176 124L200 82L262 92L300 150L330 320Z',
      detailPathData: repeatPath(HATCHING, [{ x: 256, y: 138, rotation: -20 }]),
      parts: [createDividers('M200 82L220 150L200 320', FACETED_DENSITY)],
    },
    {
      pathData: 'M-170 320L-146 150L-110 128L-88 84L-30 92L16 146L50 320Z',
      detailPathData: repeatPath(HATCHING, [{ x: -32, y: 140, rotation: -20 }]),
      parts: [createDividers('M-88 84L-66 150L-90 320', FACETED_DENSITY)],
    },
  ],
};

/** Rests on the origin. 390 wide and 150 tall. Its top is level at y -116. */
export const flatRock: SceneElement = {
  accessibilityLabel: 'Rock',
  paletteSlot: 'coral',
  pathData:
    'M-184 -10L-166 -70Q-158 -92 -138 -104L-104 -136Q-90 -148 -66 -148L60 -152Q88 -152 106 -134L134 -100Q170 -90 184 -60L204 -10C120 14 -120 14 -184 -10Z',
  detailPathData: 'M184 -60L152 -30M166 -84L124 -44M-170 -56Q-140 -56 -122 -36',
  parts: [createDividers('M-140 -104L-72 -76L44 -80L134 -100M-72 -76L-88 -40L-76 10M44 -80L70 -44L62 10', 0.3)],
};
