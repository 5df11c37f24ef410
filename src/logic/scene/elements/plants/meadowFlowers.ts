import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { smallBlossom, tulip } from './flowers';
import { willowLeaf } from './leaves';

// Each stands on the origin.

const leafyStem: ScenePart = {
  linePathData: 'M0 0V-50',
  parts: [{ paletteSlot: 'ink', pathData: addMirrorImage('M1 -2Q8 -20 26 -23Q19 -6 1 -2Z') }],
};

/** 90 tall, with one region. */
export const crocus: SceneElement = {
  accessibilityLabel: 'Crocus',
  parts: [
    leafyStem,
    {
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 -36C-24 -36 -29 -60 -26 -86Q-16 -82 -11 -74Q-8 -86 0 -93'),
    },
  ],
};

/** 110 tall, with one region. */
export const primrose: SceneElement = {
  accessibilityLabel: 'Primrose',
  parts: [leafyStem, placeElement({ ...smallBlossom, accessibilityLabel: 'Primrose' }, { y: -70, scale: 0.8 })],
};

/** 190 tall, with 5 regions. */
export const tulipPlant: SceneElement = {
  accessibilityLabel: 'Tulip',
  linePathData: 'M0 0V-84',
  parts: [
    ...[46, -46].map((rotation) =>
      placeElement(
        { ...willowLeaf, accessibilityLabel: 'Tulip leaf' },
        { rotation, scale: 0.7, isMirrored: rotation < 0 },
      ),
    ),
    placeElement(tulip, { y: -80, scale: 0.94 }),
  ],
};
