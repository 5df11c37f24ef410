import type { Random } from '../../../random';
import { getPointsAlong } from '../../kit/alongPath';
import { addMirroredCopy } from '../../kit/mirroring';
import { addMirrorImage, createSymmetricShape, repeatPath } from '../../kit/paths';
import { createDividers, createDots, createPatchwork, createScales, getGridPoints } from '../../kit/patterns';
import { createSpiral } from '../../kit/shapes';
import type { SceneElement, ScenePart } from '../../sceneElement';

const CHAIR_BACK_BOUNDS = { left: -140, top: -290, right: 140, bottom: 70 };

const BUTTON_SPACING = 96;

const buttonTufting: ScenePart = {
  parts: [
    {
      minDensity: 0.5,
      linePathData: createPatchwork(CHAIR_BACK_BOUNDS, { spacing: BUTTON_SPACING / Math.SQRT2, angle: 45 }),
    },
    {
      maxDensity: 0.5,
      solidPathData: repeatPath(
        'M0 -16Q2 -3 12 0Q2 3 0 16Q-2 3 -12 0Q-2 -3 0 -16Z',
        getGridPoints(CHAIR_BACK_BOUNDS, { spacingX: BUTTON_SPACING, spacingY: 52, isStaggered: true }),
      ),
    },
  ],
};

const UPHOLSTERY_PATTERNS = [
  buttonTufting,
  createDividers(addMirrorImage('M-28 -310Q-26 -100 -20 90M-88 -300Q-80 -100 -64 90'), 0.2),
  createDividers(createScales(CHAIR_BACK_BOUNDS, { width: 92, depth: -56 }), 0.6),
];

const wing: ScenePart = {
  name: 'wing',
  pathData:
    'M-128 -256C-166 -284 -222 -256 -220 -194C-218 -130 -180 -100 -190 -10L-144 60C-120 -80 -150 -170 -128 -256Z',
  solidPathData: createDots(
    getPointsAlong('M-160 -246C-190 -246 -202 -220 -200 -192C-196 -136 -166 -110 -168 -40', { spacing: 24 }),
  ),
};

const arm: ScenePart = {
  name: 'arm',
  pathData:
    'M-140 226L-136 56C-132 6 -160 -22 -198 -22C-238 -22 -262 8 -257 42C-253 68 -236 82 -222 92C-210 130 -208 180 -210 226Q-176 236 -140 226Z',
  detailPathData: [createSpiral({ x: -196, y: 36, radius: 40, turnCount: -1.4, startAngle: 20 }), 'M-176 104V204'],
};

const leg: ScenePart = {
  name: 'leg',
  paletteSlot: 'gold',
  pathData: 'M-202 215C-222 262 -186 286 -204 324Q-190 338 -172 326C-172 290 -150 270 -146 215Z',
};

/** Returns a wing chair with `drape` between its arms, centred on the origin. It is 515 wide, and its feet are at y 330. */
export function createWingChair(random: Random, drape: ScenePart): SceneElement {
  return {
    accessibilityLabel: 'Armchair',
    paletteSlot: 'pine',
    parts: [
      ...addMirroredCopy(leg),
      {
        name: 'back',
        pathData: createSymmetricShape('M0 -296C-60 -296 -90 -270 -150 -250L-150 110'),
        parts: [random.pickItem(UPHOLSTERY_PATTERNS)],
      },
      {
        name: 'base',
        pathData: createSymmetricShape('M0 244C-50 244 -70 218 -160 222V140'),
        solidPathData: createDots(
          getPointsAlong('M-130 203C-70 203 -50 224 0 224C50 224 70 203 130 203', { spacing: 24 }),
        ),
      },
      {
        name: 'seat',
        paletteSlot: 'leaf',
        pathData: createSymmetricShape('M0 56C-60 56 -120 60 -160 84V164Q-80 176 0 176'),
        detailPathData: 'M-140 116Q0 96 140 116',
      },
      drape,
      ...addMirroredCopy(wing),
      ...addMirroredCopy(arm),
    ],
  };
}
