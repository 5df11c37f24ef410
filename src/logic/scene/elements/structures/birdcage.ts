import type { Random } from '../../../random';
import { getPointsAlong, spreadEvenly } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape, repeatPath, reversePath } from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import { createCircle, createEllipse, createRectangle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { dahlia, daisy } from '../plants/flowers';
import { bayLeaf } from '../plants/leaves';

/** The right half of each roof, from its apex to the upper band. */
const ROOF_PROFILES = [
  'M0 -232C14 -176 146 -176 138 -70',
  'M0 -226C84 -226 138 -156 138 -70',
  'M0 -236C20 -180 186 -190 132 -70',
];

const BAND_PATTERNS: ((middle: string) => ScenePart)[] = [
  (middle) => ({ solidPathData: createDots(getPointsAlong(middle, { spacing: 38 }), 5) }),
  (middle) => ({ solidPathData: repeatPath('M0 -11L7 0L0 11L-7 0Z', getPointsAlong(middle, { spacing: 52 })) }),
  (middle) => ({ detailPathData: repeatPath('M-7 4L0 -4L7 4', getPointsAlong(middle, { spacing: 38 })) }),
];

/** The outermost gaps are wider, to hold the number. */
const BAR_POSITIONS = spreadEvenly(10, -100, 100);

const door: ScenePart = {
  name: 'open door',
  paletteSlot: 'gold',
  pathData: 'M98 170V60C98 2 196 10 196 88V194Z',
  detailPathData: spreadEvenly(4, 118, 177).map((x) => `M${x} 0V200`),
  parts: [
    {
      name: 'latch plate',
      pathData: 'M90 86L204 108V144L90 122Z',
      solidPathData: createCircle({ x: 178, y: 121, radius: 5 }),
    },
  ],
};

const wall: ScenePart = {
  name: 'bars',
  paletteSlot: 'cream',
  pathData: createRectangle({ left: -138, top: -60, right: 138, bottom: 190 }),
  detailPathData: BAR_POSITIONS.map((x) => `M${x} -60V190`),
};

const doorway: ScenePart = {
  name: 'doorway',
  paletteSlot: 'sky',
  pathData: 'M-46 190V70C-46 -10 98 -10 98 70V190Z',
  detailPathData: 'M4 10V92M48 10V92',
  linePathData: 'M-8 100H60',
};

function createPosy(random: Random): ScenePart {
  const leaf = placeElement(bayLeaf, { scale: 0.82 });
  return {
    parts: [
      placeElement({ ...leaf, minDensity: 0.2 }, { x: -130, y: 120, rotation: -14 }),
      placeElement({ ...leaf, minDensity: 0.5 }, { x: -80, y: 176, rotation: 104 }),
      placeElement(random.pickItem([daisy, dahlia]), { x: -116, y: 158, scale: 0.86 }),
    ],
  };
}

/** Stands on y = 210 with its door open to the right. 380 wide and 510 tall. */
export function createOpenBirdcage(random: Random): SceneElement {
  const roofProfile = random.pickItem(ROOF_PROFILES);
  const createPattern = random.pickItem(BAND_PATTERNS);
  const createBand = (y: number): ScenePart => ({
    name: 'band',
    paletteSlot: 'coral',
    pathData: createRectangle({ left: -152, top: y - 20, right: 152, bottom: y + 20, cornerRadius: 14 }),
    ...createPattern(`M-134 ${y}H134`),
  });
  const createMeridians = (...widthFactors: number[]) =>
    addMirrorImage(
      repeatPath(
        reversePath(roofProfile),
        widthFactors.map((scaleX) => ({ scaleX })),
      ),
    );
  const ribs = createMeridians(0.33);
  const wires = createMeridians(0.11, 0.55, 0.77);
  return {
    accessibilityLabel: 'Birdcage',
    parts: [
      { linePathData: 'M0 -220V-244C34 -250 30 -296 -2 -296C-20 -296 -28 -280 -24 -268' },
      {
        name: 'roof',
        paletteSlot: 'gold',
        pathData: createSymmetricShape(roofProfile),
        detailPathData: wires,
        parts: [createDividers(ribs, 0.5)],
      },
      { paletteSlot: 'ink', pathData: createEllipse({ y: -220, radiusX: 18, radiusY: 6 }) },
      wall,
      doorway,
      createBand(-66),
      createBand(190),
      door,
      createPosy(random),
    ],
  };
}
