import { getPointsAlong } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import { createEllipse } from '../../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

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

/** Hangs from the origin. 70 wide and 100 tall, with one region. */
export const campLantern: SceneElement = {
  accessibilityLabel: 'Lantern',
  parts: [
    {
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 16H-14C-32 34 -32 62 -16 80H0'),
      solidPathData: 'M0 50Q10 66 0 70Q-10 66 0 50Z',
    },
    { paletteSlot: 'ink', pathData: ['M0 0Q8 12 19 16H-19Q-8 12 0 0Z', 'M-18 80H18V84H-18Z'] },
  ],
};

/** Stands on the origin. 230 wide and 300 tall; keeps its regions down to scale 0.85. */
export const stoneLantern: SceneElement = {
  accessibilityLabel: 'Stone lantern',
  paletteSlot: 'cream',
  parts: [
    { name: 'legs', pathData: createSymmetricShape('M0 -96H-44C-70 -74 -82 -36 -86 0H-46C-42 -34 -26 -54 0 -54') },
    {
      name: 'light box',
      pathData: 'M-54 -200H54V-110H-54Z',
      parts: [{ name: 'light', paletteSlot: 'gold', pathData: 'M-22 -110V-146A22 22 0 0 1 22 -146V-110Z' }],
    },
    { name: 'shelf', paletteSlot: 'deep', pathData: createSymmetricShape('M0 -124H-80Q-80 -98 -60 -88H0') },
    {
      name: 'finial',
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 -308C-6 -294 -24 -290 -24 -274Q-24 -258 -8 -250'),
    },
    {
      name: 'roof',
      paletteSlot: 'deep',
      pathData: createSymmetricShape('M0 -256H-22C-44 -226 -84 -208 -122 -216C-112 -192 -90 -186 -60 -186H0'),
      parts: [createDividers(addMirrorImage('M-10 -258Q-20 -212 -44 -184'), 0.5)],
    },
  ],
};
