import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import type { SceneElement } from '../../sceneElement';

// Every leaf points up from its base at the origin and is about 125 long, unless its comment says otherwise.

export const bayLeaf: SceneElement = {
  accessibilityLabel: 'Leaf',
  paletteSlot: 'leaf',
  pathData: 'M0 0C-38 -32 -42 -86 5 -130C34 -90 42 -34 0 0Z',
  detailPathData: 'M0 0C-1 -24 -1 -46 0 -66M-1 -28L-14 -45M-1 -38L14 -54',
};

export const willowLeaf: SceneElement = {
  accessibilityLabel: 'Willow leaf',
  paletteSlot: 'pine',
  pathData: 'M0 0C-38 -40 -34 -100 14 -140C14 -104 46 -50 0 0Z',
  detailPathData: 'M0 0C-2 -22 -3 -42 -3 -60',
};

export const roundLeaf: SceneElement = {
  accessibilityLabel: 'Eucalyptus leaf',
  paletteSlot: 'leaf',
  pathData: createSymmetricShape('M0 0C-12 -26 -35 -48 -35 -78C-35 -104 -14 -112 0 -122'),
  detailPathData: 'M0 0V-68M0 -42L-13 -57M0 -42L13 -57',
};

export const heartLeaf: SceneElement = {
  accessibilityLabel: 'Linden leaf',
  paletteSlot: 'leaf',
  linePathData: 'M0 0V-36',
  parts: [
    {
      pathData: createSymmetricShape('M0 -32C-16 -18 -40 -32 -38 -60C-36 -92 -10 -104 0 -130'),
      detailPathData: ['M0 -32V-72', addMirrorImage('M0 -44Q-12 -48 -21 -58')],
    },
  ],
};

export const oakLeaf: SceneElement = {
  accessibilityLabel: 'Oak leaf',
  paletteSlot: 'gold',
  pathData: createSymmetricShape(
    'M0 0C-6 -18 -28 -24 -28 -38C-28 -46 -20 -46 -18 -48C-30 -54 -40 -66 -36 -76C-33 -82 -24 -80 -20 -82C-28 -92 -30 -104 -23 -108C-19 -110 -15 -108 -13 -109C-13 -122 -7 -130 0 -130',
  ),
  detailPathData: 'M0 0V-72M0 -50L-16 -66M0 -50L16 -66',
};

export const feather: SceneElement = {
  accessibilityLabel: 'Feather',
  paletteSlot: 'cream',
  linePathData: 'M0 0V-20',
  parts: [
    {
      pathData:
        'M0 -14C-22 -26 -30 -46 -29 -68L-19 -64L-28 -82C-24 -106 -8 -124 10 -136C24 -116 31 -94 30 -70L20 -56L29 -56C26 -38 16 -24 0 -14Z',
      detailPathData: 'M0 -14C-1 -36 -1 -56 0 -74',
    },
  ],
};

/** 240 long and 120 wide. From density 0.5 its halves are separate regions. */
export const broadLeaf: SceneElement = {
  accessibilityLabel: 'Broad leaf',
  paletteSlot: 'pine',
  pathData: createSymmetricShape('M0 0C-44 -24 -66 -72 -60 -122C-54 -176 -16 -204 0 -240'),
  parts: [
    createDividers('M0 0V-240', 0.5),
    { detailPathData: addMirrorImage('M0 -36Q-28 -52 -42 -82M0 -82Q-26 -98 -40 -130M0 -132Q-16 -144 -25 -168') },
  ],
};
