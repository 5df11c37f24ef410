import { repeatPath } from '../../kit/paths';
import { createDividers, createDots, createPetalDividers, getRadialPlacements } from '../../kit/patterns';
import { createCircle, createRosette } from '../../kit/shapes';
import { placeElement, type ScenePart } from '../../sceneElement';
import { wildRose } from '../plants/flowers';
import { bayLeaf } from '../plants/leaves';

const HAUNCH = { x: 140, y: 30 };

function createFurRing(count: number, innerRadius: number, minDensity: number): ScenePart {
  return {
    name: 'fur',
    pathData: createRosette({ ...HAUNCH, count, innerRadius, outerRadius: innerRadius + 38, petalShape: 'pointed' }),
    detailPathData: repeatPath('M0 50V16', getRadialPlacements({ ...HAUNCH, count, radius: innerRadius })),
    parts: [createDividers(createPetalDividers({ ...HAUNCH, count, radius: innerRadius }), minDensity)],
  };
}

const mandalaCoat: ScenePart[] = [
  {
    solidPathData: createDots(
      getRadialPlacements({ ...HAUNCH, count: 7, radius: 194, startAngle: -136, endAngle: -88 }),
      4.5,
    ),
  },
  createFurRing(16, 134, 0.35),
  createFurRing(8, 70, 0.6),
  { name: 'haunch', pathData: createCircle({ ...HAUNCH, radius: 38 }) },
];

const floralCoat: ScenePart[] = [
  ...getRadialPlacements({ x: 128, y: -72, count: 3, radius: 52, startAngle: 135, endAngle: 222 }).map((placement) =>
    placeElement(bayLeaf, { ...placement, scale: 0.76 }),
  ),
  placeElement(wildRose, { x: 128, y: -72 }),
  {
    solidPathData: createDots(
      getRadialPlacements({ x: 128, y: -72, count: 9, radius: 92, startAngle: -110, endAngle: 70 }),
    ),
  },
];

const ruffCoat: ScenePart[] = [
  ...[
    { radius: 186, count: 22, minDensity: 0.6 },
    { radius: 132, count: 16, minDensity: 0.35 },
  ].map(({ radius, count, minDensity }) => {
    const ring = { x: -60, y: -20, count };
    return {
      name: 'ruff',
      pathData: createRosette({ ...ring, innerRadius: radius, outerRadius: radius + 36, petalShape: 'pointed' }),
      parts: [createDividers(createPetalDividers({ ...ring, radius }), minDensity)],
    };
  }),
  {
    detailPathData: repeatPath(
      'M-9 6Q-7 -8 0 -16Q7 -8 9 6',
      getRadialPlacements({ x: -60, y: -20, count: 5, radius: 250, startAngle: -30, endAngle: 6 }),
    ),
  },
];

/** Patterns for the body of the sleeping fox, in its coordinates. */
export const FOX_COATS = [mandalaCoat, floralCoat, ruffCoat];
