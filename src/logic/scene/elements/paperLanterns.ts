import { getPointsAlong } from '../kit/alongPath';
import { addMirrorImage } from '../kit/paths';
import { createEllipse } from '../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../sceneElement';

/** Centred on the origin and about 50 in radius, with one region. */
export const paperLantern: SceneElement = {
  accessibilityLabel: 'Paper lantern',
  linePathData: 'M0 -62V-40M0 40V62',
  parts: [
    {
      paletteSlot: 'gold',
      pathData: createEllipse({ radiusX: 47, radiusY: 40 }),
      detailPathData: addMirrorImage('M10 -39C31 -22 31 14 19 28'),
    },
    { paletteSlot: 'ink', pathData: 'M-13 -45H13V-38H-13ZM-13 38H13V45H-13Z' },
  ],
};

/** Returns `string` with a lantern hanging from it about every 124. */
export function createLanternString(string: PathSource): ScenePart {
  const lantern = placeElement(paperLantern, { y: 56, scale: 0.9 });
  return {
    linePathData: string,
    parts: getPointsAlong(string, { spacing: 124 })
      .slice(1, -1)
      .map(({ x, y }) => placeElement(lantern, { x, y })),
  };
}
