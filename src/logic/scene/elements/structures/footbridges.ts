import { createRibbon, getPointsAlong } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape, repeatPath } from '../../kit/paths';
import { createDividers, createRays } from '../../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

// Both bridges span 470 with their feet level with the origin, and are 230 tall.

const post: ScenePart = {
  name: 'post',
  paletteSlot: 'gold',
  pathData: createSymmetricShape('M0 4H-21V-134L-12 -140C-32 -156 -14 -176 0 -188'),
  detailPathData: 'M-10 -118H10',
};

const PLANK_JOINTS = repeatPath('M-44 0H44', getPointsAlong('M-170 -36C-100 -136 100 -136 170 -36', { spacing: 64 }));

export const woodenFootbridge: SceneElement = {
  accessibilityLabel: 'Wooden bridge',
  paletteSlot: 'coral',
  parts: [
    {
      name: 'handrail',
      pathData: 'M-214 -10V-84C-120 -268 120 -268 214 -84V-10C120 -160 -120 -160 -214 -10Z',
      parts: [
        {
          name: 'railing',
          paletteSlot: 'cream',
          pathData: 'M-222 20V-26C-120 -238 120 -238 222 -26V20Z',
          parts: [createDividers(addMirrorImage('M28 -210V-120M84 -210V-100M140 -190V-60'), 0.2)],
        },
      ],
    },
    {
      name: 'arch',
      pathData: 'M-214 0C-130 -180 130 -180 214 0H140C96 -116 -96 -116 -140 0Z',
      parts: [createDividers(PLANK_JOINTS, 0.5)],
    },
    placeElement(post, { x: -214 }),
    placeElement(post, { x: 214 }),
  ],
};

const PARAPET_LINE = 'M-236 -100C-166 -122 -130 -216 0 -216S166 -122 236 -100';

export const stoneFootbridge: SceneElement = {
  accessibilityLabel: 'Stone bridge',
  paletteSlot: 'cream',
  parts: [
    {
      name: 'wall',
      pathData: createSymmetricShape('M0 -216C-124 -216 -160 -130 -220 -106V0H-124Q-110 -120 0 -120'),
      detailPathData: addMirrorImage('M-220 -30H-176M-196 -58H-156M-156 -88H-134'),
    },
    {
      name: 'arch stone',
      paletteSlot: 'coral',
      pathData: 'M-148 8A148 148 0 0 1 148 8H100A100 100 0 0 0 -100 8Z',
      parts: [
        createDividers(
          createRays({ y: 8, count: 8, startAngle: -160, endAngle: -20, innerRadius: 100, outerRadius: 150 }),
          0.2,
        ),
      ],
    },
    {
      name: 'parapet',
      paletteSlot: 'gold',
      pathData: createRibbon(PARAPET_LINE, [38]),
      parts: [createDividers(repeatPath('M-20 0H20', getPointsAlong(PARAPET_LINE, { spacing: 54 }).slice(1, -1)), 0.5)],
    },
  ],
};
