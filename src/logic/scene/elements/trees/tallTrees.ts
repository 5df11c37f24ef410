import { spreadEvenly } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape, repeatPath } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import type { SceneElement, ScenePart } from '../../sceneElement';

// Trees for the foreground. Each stands on the origin, is 400 tall and keeps its regions down to scale 0.9.

const trunk: ScenePart = { paletteSlot: 'ink', pathData: 'M-4 -60Q-3 -16 -10 0H10Q3 -16 4 -60Z' };

export const tieredFir: SceneElement = {
  accessibilityLabel: 'Fir',
  paletteSlot: 'pine',
  parts: [
    trunk,
    {
      pathData: createSymmetricShape(
        'M0 -400Q-10 -344 -42 -314Q-32 -306 -20 -312Q-32 -270 -60 -246Q-46 -236 -32 -244Q-46 -202 -78 -178Q-62 -168 -44 -176' +
          'Q-60 -134 -94 -112Q-76 -100 -56 -108Q-74 -70 -110 -50Q-84 -32 -60 -48Q-42 -26 -20 -44Q-10 -34 0 -34',
      ),
      parts: [
        createDividers(
          'M-20 -312q10 14 20 2q10 12 20 -2M-32 -244q16 18 32 2q16 16 32 -2' +
            'M-44 -176q14 18 29 3q15 16 30 0q15 15 29 -3M-56 -108q18 20 37 3q19 18 38 0q19 17 37 -3',
          0.3,
        ),
        {
          detailPathData: addMirrorImage(
            'M-60 -48Q-48 -62 -42 -80M-20 -44Q-16 -60 -15 -76M-36 -122Q-28 -136 -25 -150M-24 -190Q-19 -202 -17 -216',
          ),
        },
      ],
    },
  ],
};

const POPLAR_BOUGHS = repeatPath(
  addMirrorImage('M0 0Q-44 -20 -76 -70'),
  spreadEvenly(4, -86, -254).map((y) => ({ y })),
);

export const featheredPoplar: SceneElement = {
  accessibilityLabel: 'Poplar',
  paletteSlot: 'pine',
  parts: [
    trunk,
    {
      pathData: createSymmetricShape('M0 -400C-40 -330 -74 -220 -68 -130C-64 -76 -36 -44 0 -44'),
      parts: [createDividers(['M0 -44V-254', POPLAR_BOUGHS], 0.8)],
    },
  ],
};
