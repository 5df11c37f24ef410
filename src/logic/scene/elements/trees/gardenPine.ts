import { createRibbon, createScallops } from '../../kit/alongPath';
import { addMirrorImage, joinIntoShape } from '../../kit/paths';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const needles: ScenePart = {
  name: 'needles',
  paletteSlot: 'pine',
  pathData: joinIntoShape(
    createScallops('M-98 14C-70 -72 70 -72 98 14', { width: 24, height: -6 }),
    'M98 14Q0 34 -98 14',
  ),
  detailPathData: addMirrorImage('M18 24L32 -20M40 22L64 -2'),
};

/** Stands on the origin and leans to the left. 340 wide and 240 tall, with 4 regions. Hide its foot. */
export const gardenPine: SceneElement = {
  accessibilityLabel: 'Pine',
  parts: [
    { linePathData: 'M-66 -76Q-10 -76 24 -110M-70 -62Q-130 -40 -186 -76' },
    {
      name: 'trunk',
      paletteSlot: 'coral',
      pathData: createRibbon('M10 30C20 -60 -130 -40 -92 -180', [56, 38, 20]),
    },
    placeElement(needles, { x: 34, y: -122, scale: 0.72 }),
    placeElement(needles, { x: -204, y: -92, scale: 0.8 }),
    placeElement(needles, { x: -112, y: -190, scale: 0.94 }),
  ],
};
