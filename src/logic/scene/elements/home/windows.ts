import type { Point } from '../../../../types/geometry';
import { createScallops, getPointsAlong } from '../../kit/alongPath';
import { addMirrorImage, joinIntoShape, placePath, repeatPath } from '../../kit/paths';
import { createDividers, createDots, createRays, getRadialPlacements } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import type { PathSource, SceneElement, ScenePart } from '../../sceneElement';

const ROUND_FRAME_WIDTH = 46;
const FRAME_CARVING = [createCircle({ radius: 4.5 }), addMirrorImage('M9 0Q20 -10 32 0Q20 10 9 0Z')];
export const windowSky: SceneElement = { accessibilityLabel: 'Sky', paletteSlot: 'sky', hasWeather: true };

/** Returns the sky with its weather, and `view` in front of it, seen through `opening`. */
function createPane(opening: PathSource, view?: ScenePart[]): SceneElement {
  return { ...windowSky, pathData: opening, parts: view };
}

/** Returns a round window whose pane has the given `radius`. */
export function createRoundWindow({ radius, ...centre }: Point & { radius: number }, view?: ScenePart[]): SceneElement {
  const outerRadius = radius + ROUND_FRAME_WIDTH;
  const joints = createRays({
    ...centre,
    count: 18,
    startAngle: -80,
    innerRadius: radius - 5,
    outerRadius: outerRadius + 5,
  });
  return {
    accessibilityLabel: 'Window frame',
    paletteSlot: 'gold',
    parts: [
      {
        pathData: createCircle({ ...centre, radius: outerRadius }),
        parts: [{ minDensity: 0.6, linePathData: joints }],
        solidPathData: repeatPath(
          FRAME_CARVING,
          getRadialPlacements({ ...centre, count: 18, radius: radius + ROUND_FRAME_WIDTH / 2 }),
        ),
      },
      createPane(createCircle({ ...centre, radius }), view),
    ],
  };
}

const fanlight: ScenePart = {
  isOptional: true,
  minDensity: 0.2,
  linePathData: 'M-195 -480H195M0 -480V-665M0 -480L-134 -614M0 -480L134 -614',
  parts: [{ name: 'fanlight', pathData: 'M-60 -480A60 60 0 0 1 60 -480Z' }],
};

/** Stands on the origin. 460 wide and 700 tall. */
export const archedWindow: SceneElement = {
  accessibilityLabel: 'Window frame',
  paletteSlot: 'gold',
  parts: [
    { pathData: 'M-230 10V-470A230 230 0 0 1 230 -470V10Z' },
    createPane('M-195 10V-470A195 195 0 0 1 195 -470V10Z'),
    fanlight,
  ],
};

const VALANCE_HEM = createScallops('M0 40H1000', { width: 200, height: -56 });

/** Hangs across the page from y 0. */
export const valance: SceneElement = {
  accessibilityLabel: 'Valance',
  paletteSlot: 'coral',
  pathData: joinIntoShape(VALANCE_HEM, 'M1010 -10H-10'),
  solidPathData: createDots(getPointsAlong(placePath(VALANCE_HEM, { y: -24 }), { spacing: 28 })),
};

/** Hangs at the left of the page, tied back at the origin. It reaches 540 up and 400 down. */
export const curtain: SceneElement = {
  accessibilityLabel: 'Curtain',
  paletteSlot: 'rose',
  parts: [
    {
      pathData: 'M-40 -540H240C240 -260 190 -70 84 0C120 80 136 200 136 400H-40Z',
      parts: [
        createDividers(
          'M56 0C130 -90 176 -230 178 -550M34 0C80 -110 108 -240 110 -550M12 0C36 -120 46 -260 46 -550M52 0C76 100 88 220 88 410M24 0C36 100 42 220 42 410',
          0.5,
        ),
      ],
    },
    { name: 'tie', paletteSlot: 'gold', pathData: 'M-40 -34Q30 -10 92 -20Q106 0 94 18Q30 30 -40 6Z' },
  ],
};
