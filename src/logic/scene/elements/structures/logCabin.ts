import { getPointsAlong, spreadEvenly } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape, repeatPath } from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const LOG_JOINTS = repeatPath(
  addMirrorImage('M-200 0H0'),
  spreadEvenly(6, -24, -224).map((y) => ({ y })),
);
const LOG_END = 'a20 20 0 0 0 0 40';

const archedWindow: ScenePart = {
  name: 'window',
  paletteSlot: 'gold',
  parts: [
    {
      pathData: 'M-38 42V-8A38 38 0 0 1 38 -8V42Z',
      linePathData: 'M0 -50V42',
      parts: [createDividers(addMirrorImage('M0 2H40'), 0.6)],
    },
    { paletteSlot: 'ink', pathData: 'M-46 40H46V46H-46Z' },
  ],
};

/** Stands on the origin, 580 wide and 400 tall. It keeps its regions down to scale 0.9. */
export const logCabin: SceneElement = {
  accessibilityLabel: 'Cabin',
  parts: [
    {
      name: 'chimney',
      paletteSlot: 'sky',
      pathData: 'M112 -200V-304H104V-320H176V-304H168V-200Z',
      detailPathData: 'M168 -304H126M168 -256H150',
    },
    {
      name: 'log wall',
      paletteSlot: 'coral',
      pathData: createSymmetricShape(`M0 -340L-200 -184v40${LOG_END.repeat(4)}H0`),
      parts: [createDividers(LOG_JOINTS, 0.5)],
    },
    {
      name: 'door',
      paletteSlot: 'pine',
      pathData: 'M-44 16V-120A44 44 0 0 1 44 -120V16Z',
      detailPathData: 'M-15 16V-64M15 16V-30',
      solidPathData: [
        createCircle({ x: 24, y: -56, radius: 5 }),
        createSymmetricShape('M0 -128C-10 -144 -28 -124 0 -106'),
      ],
    },
    placeElement(archedWindow, { x: -122, y: -86 }),
    placeElement(archedWindow, { x: 122, y: -86 }),
    { name: 'attic window', paletteSlot: 'gold', pathData: createCircle({ y: -228, radius: 26 }) },
    {
      name: 'roof',
      paletteSlot: 'rose',
      pathData: createSymmetricShape(
        'M0 -390C-70 -310 -170 -216 -288 -166L-266 -124Q-236 -112 -220 -144Q-186 -134 -174 -170Q-138 -164 -128 -202Q-92 -200 -84 -238Q-48 -240 -42 -278Q-6 -284 0 -316',
      ),
      solidPathData: addMirrorImage(
        createDots(getPointsAlong('M0 -358C-70 -280 -160 -196 -264 -148', { spacing: 56 })),
      ),
    },
  ],
};
