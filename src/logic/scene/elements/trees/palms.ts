import { createRibbon, getPointsAlong, measurePath } from '../../kit/alongPath';
import { repeatPath } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const SPLIT_FROND_DENSITY = 0.8;

/** Arches 250 to the right from the origin. */
const frond: ScenePart = {
  name: 'frond',
  paletteSlot: 'pine',
  pathData:
    'M-6 -4C20 -46 60 -76 110 -80L100 -66Q134 -76 168 -64L154 -55Q188 -52 212 -32L198 -30C226 -12 242 14 246 50Q224 22 200 10Q202 26 198 42Q182 16 158 4Q160 22 152 38Q140 14 118 2Q118 18 108 34Q98 14 78 4Q40 0 0 14Z',
  parts: [
    { minDensity: SPLIT_FROND_DENSITY, linePathData: 'M0 0C80 -62 190 -54 246 50' },
    { maxDensity: SPLIT_FROND_DENSITY, detailPathData: 'M0 0C50 -40 110 -48 156 -30' },
  ],
};

/** From back to front. */
const FROND_PLACEMENTS = [
  { rotation: -66, scale: 0.84 },
  { rotation: 38, scale: 1, isMirrored: true },
  { rotation: -14, scale: 0.94 },
  { rotation: -16, scale: 1.04, isMirrored: true },
  { rotation: 42, scale: 0.88 },
];

const coconuts: ScenePart = {
  name: 'coconut',
  paletteSlot: 'gold',
  parts: [
    { pathData: createCircle({ x: -22, y: 24, radius: 23 }), minDensity: 0.2 },
    { pathData: createCircle({ x: 22, y: 26, radius: 23 }) },
    { pathData: createCircle({ y: -2, radius: 24 }) },
  ],
};

/** Returns a palm that leans to the right along `spine`. Its crown is 450 wide and rises 190 above the trunk. */
export function createPalm(spine: string): SceneElement {
  const { x, y } = measurePath(spine).getPoint(1);
  const rings = repeatPath('M-48 -10Q0 18 48 -10', getPointsAlong(spine, { spacing: 66 }));
  const crown = [...FROND_PLACEMENTS.map((placement) => placeElement(frond, placement)), coconuts];
  return {
    accessibilityLabel: 'Palm',
    parts: [
      {
        name: 'trunk',
        paletteSlot: 'coral',
        pathData: createRibbon(spine, [88, 52, 40]),
        parts: [createDividers(rings, 0.5)],
      },
      placeElement({ parts: crown }, { x, y }),
    ],
  };
}
