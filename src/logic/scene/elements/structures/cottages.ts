import { createScallops } from '../../kit/alongPath';
import { repeatPath } from '../../kit/paths';
import { createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

// Each stands on the origin and keeps its regions down to scale 0.9. Sink its foot behind a hill or a hedge.

const ROOF_TILE = { width: 20, height: -8 };
const DARK_WINDOW = 'M-7 12V-5A7 7 0 0 1 7 -5V12Z';

/** A dark mark on a sparse page, and a region on a dense one. */
const archedWindow: ScenePart = {
  parts: [
    { maxDensity: 0.35, solidPathData: DARK_WINDOW },
    { minDensity: 0.35, name: 'window', paletteSlot: 'gold', pathData: 'M-15 20V-5A15 15 0 0 1 15 -5V20Z' },
  ],
};

/** 220 wide and 175 tall, with 3 to 5 regions. */
export const cottage: SceneElement = {
  accessibilityLabel: 'Cottage',
  parts: [
    { paletteSlot: 'ink', pathData: 'M48 -140V-176H58V-140Z' },
    {
      name: 'side wall',
      paletteSlot: 'rose',
      pathData: 'M0 -100H100L98 30H0Z',
      parts: [placeElement(archedWindow, { x: 52, y: -44 })],
    },
    {
      name: 'roof',
      paletteSlot: 'coral',
      pathData: 'M-46 -158C0 -150 40 -150 84 -154C92 -124 102 -100 118 -82C80 -78 40 -78 -10 -82Z',
      detailPathData: createScallops('M10 -104H90', ROOF_TILE),
    },
    {
      name: 'gable',
      paletteSlot: 'cream',
      pathData: 'M-94 30L-98 -82C-76 -104 -60 -128 -46 -158C-32 -128 -16 -104 6 -82L4 30Z',
      solidPathData: createCircle({ x: -46, y: -106, radius: 7 }),
      parts: [placeElement(archedWindow, { x: -46, y: -52 })],
    },
  ],
};

/** 130 wide and 215 tall, with 2 or 3 regions. */
export const townHouse: SceneElement = {
  accessibilityLabel: 'House',
  parts: [
    {
      name: 'wall',
      paletteSlot: 'rose',
      pathData: 'M-48 30L-52 -150H52L48 30Z',
      solidPathData: repeatPath(
        DARK_WINDOW,
        [-26, 0, 26].map((x) => ({ x, y: -114 })),
      ),
      parts: [placeElement(archedWindow, { y: -52 })],
    },
    {
      name: 'roof',
      paletteSlot: 'coral',
      pathData: 'M-34 -214Q0 -210 34 -214Q44 -170 66 -144Q0 -138 -66 -144Q-44 -170 -34 -214Z',
      detailPathData: createScallops('M-40 -162H40', ROOF_TILE),
    },
  ],
};

/** 110 wide and 290 tall, with 2 or 3 regions. */
export const tower: SceneElement = {
  accessibilityLabel: 'Tower',
  parts: [
    {
      name: 'wall',
      paletteSlot: 'cream',
      pathData: 'M-44 30L-38 -180H38L44 30Z',
      solidPathData: repeatPath(DARK_WINDOW, [{ y: -50 }]),
      parts: [placeElement(archedWindow, { y: -126 })],
    },
    {
      name: 'spire',
      paletteSlot: 'coral',
      pathData: 'M0 -290Q14 -214 54 -170Q0 -160 -54 -170Q-14 -214 0 -290Z',
      detailPathData: createScallops('M-30 -185H30', ROOF_TILE),
    },
  ],
};
