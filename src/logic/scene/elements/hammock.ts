import type { Random } from '../../random';
import { createScallops, getPointsAlong } from '../kit/alongPath';
import { addMirrorImage, joinIntoShape, repeatPath } from '../kit/paths';
import { createDividers, createDots } from '../kit/patterns';
import type { SceneElement, ScenePart } from '../sceneElement';

const CLOTH_MIDLINE = 'M-170 84Q0 196 170 84';
const FRINGE_LINE = 'M-186 128C-90 238 90 238 186 128';

const CLOTH_PATTERNS: ScenePart[] = [
  {
    linePathData: 'M-232 34C-120 168 120 168 232 34',
    solidPathData: createDots(getPointsAlong('M-130 130Q0 190 130 130', { spacing: 52 }), 5),
  },
  createDividers(repeatPath('M-60 18L0 -14L60 18', getPointsAlong(CLOTH_MIDLINE, { spacing: 60 })), 0.2),
  createDividers(repeatPath('M-60 -40Q0 -10 60 40', getPointsAlong(CLOTH_MIDLINE, { spacing: 60 })), 0.2),
];

const pillow: ScenePart = {
  name: 'pillow',
  paletteSlot: 'gold',
  pathData: 'M-122 96Q-120 26 -100 -16Q-52 -6 6 6Q-6 70 -10 130Z',
  detailPathData: 'M-100 -16L-86 12M6 6L-20 24',
};

/** Returns a hammock that hangs from 320 on either side of the origin and sags by 225. */
export function createHammock(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Hammock',
    linePathData: addMirrorImage('M330 -50L228 38'),
    parts: [
      { name: 'inside', paletteSlot: 'deep', pathData: 'M-232 34C-110 38 110 38 232 34L100 140H-100Z' },
      pillow,
      {
        name: 'fringe',
        paletteSlot: 'cream',
        pathData: joinIntoShape(createScallops(FRINGE_LINE, { width: 46, height: -15 }), 'M186 84L0 150L-186 84'),
      },
      {
        name: 'cloth',
        paletteSlot: 'rose',
        pathData: 'M-232 34C-120 116 120 116 232 34C140 234 -140 234 -232 34Z',
        parts: [random.pickItem(CLOTH_PATTERNS)],
      },
    ],
  };
}
