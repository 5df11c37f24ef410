import { createScallops, getPointsAlong } from '../../kit/alongPath';
import { closeBelow } from '../../kit/contours';
import { repeatAlongPath, WAVE_SCROLL } from '../../kit/flowLines';
import { placePath } from '../../kit/paths';
import { createDots } from '../../kit/patterns';
import type { PathSource, SceneElement } from '../../sceneElement';

const SCROLL_WIDTH = 140;
const SCALLOPED_DENSITY = 0.5;

/** Water below `contour` with a running scroll, 60 high, along its top. */
export function createScrolledSwell(contour: PathSource): SceneElement {
  return {
    accessibilityLabel: 'Wave',
    paletteSlot: 'deep',
    pathData: closeBelow(repeatAlongPath(WAVE_SCROLL, { guide: contour, width: SCROLL_WIDTH })),
    solidPathData: createDots(getPointsAlong(placePath(contour, { y: 25 }), { spacing: 52 }), 4.5),
  };
}

/** Water below `contour` with a row of scallops, which are regions on a dense page. */
export function createScallopedSwell(contour: PathSource): SceneElement {
  return {
    accessibilityLabel: 'Swell',
    paletteSlot: 'pine',
    pathData: closeBelow(contour),
    parts: [
      {
        maxDensity: SCALLOPED_DENSITY,
        linePathData: createScallops(placePath(contour, { y: 24 }), { width: 52, height: -17 }),
      },
      {
        minDensity: SCALLOPED_DENSITY,
        linePathData: createScallops(placePath(contour, { y: -4 }), { width: 80, height: -44 }),
      },
    ],
  };
}
