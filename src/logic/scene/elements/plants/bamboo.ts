import { range } from 'es-toolkit';

import { createSymmetricShape, repeatPath } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const JOINT_SPACING = 170;
const JOINT_COUNT = 7;
const JOINTS = range(JOINT_COUNT).map((index) => ({ y: -index * JOINT_SPACING }));

const cane: ScenePart = {
  name: 'cane',
  paletteSlot: 'leaf',
  pathData: createSymmetricShape(`M-28 0${`c9 -20 9 -150 0 -${JOINT_SPACING}`.repeat(JOINT_COUNT)}`),
  detailPathData: repeatPath('M-7 -16V-62', JOINTS),
  parts: [createDividers(repeatPath('M-30 -1Q0 10 30 -1', JOINTS), 0.3)],
};

const LEAF_PATH_DATA = 'M0 0C34 -30 96 -26 170 12C110 16 40 30 0 0Z';
const LEAF_PLACEMENTS = [
  { x: 92, y: -62, rotation: -20, scale: 0.92 },
  { x: 48, y: -46, rotation: 56, scaleX: 0.86 },
  { x: 84, y: -60, rotation: 24 },
];

/** Grows to the right from a joint at the origin. */
const spray: ScenePart = {
  name: 'leaf',
  paletteSlot: 'pine',
  isOptional: true,
  linePathData: 'M0 0Q36 -52 94 -62',
  parts: LEAF_PLACEMENTS.map((placement) =>
    placeElement({ pathData: LEAF_PATH_DATA, detailPathData: 'M0 0Q22 -3 42 -2' }, placement),
  ),
};

/** Returns a cane taller than the page, standing on the origin, with leaves to the right of each of `leafyJointIndices`. */
export function createBamboo(leafyJointIndices: number[]): SceneElement {
  return {
    accessibilityLabel: 'Bamboo',
    parts: [...leafyJointIndices.map((index) => placeElement(spray, JOINTS[index])), cane],
  };
}
