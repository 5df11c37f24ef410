import type { Random } from '../../../random';
import { createScallops, getPointsAlong } from '../../kit/alongPath';
import { addMirrorImage, joinIntoShape, repeatPath } from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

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
  pathData: 'M-124 84C-130 56 -118 20 -112 -18C-90 -8 -50 -22 -20 -4Q-4 2 14 0C4 30 14 80 0 110Z',
  detailPathData: 'M-112 -18Q-102 6 -86 20M14 0Q-8 14 -20 30',
};

/** Returns a hammock that hangs from 320 on either side of the origin and sags by 225. */
export function createHammock(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Hammock',
    linePathData: addMirrorImage('M330 -50L228 38'),
    parts: [
      { name: 'inside', paletteSlot: 'deep', pathData: 'M-232 34C-110 48 110 48 232 34L100 140H-100Z' },
      placeElement(pillow, { x: -6, y: 12, rotation: -14 }),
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
