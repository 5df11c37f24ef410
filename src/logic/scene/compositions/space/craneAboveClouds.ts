import { PAGE_SIZE } from '../../../../types/lineArt';
import { getCountForDensity, type Composition, type Focus, type SceneContext } from '../../composition';
import { createFlyingCrane } from '../../elements/animals/flyingCrane';
import { mountain, snowyPeak } from '../../elements/land/landforms';
import { createCloudBank } from '../../elements/sky/cloudBank';
import { scrollCloud } from '../../elements/sky/clouds';
import { pineBough } from '../../elements/trees/pineBough';
import { fitSubject, hasAnyArea, type SubjectFit } from '../../framing';
import { createDots, getRadialPlacements } from '../../kit/patterns';
import { createArc, createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { createOpenSky } from './openSky';
import { SPACE_MOTIFS } from './spaceMotifs';

const CRANE_FIT: SubjectFit = {
  bounds: { left: -310, top: -315, right: 400, bottom: 335 },
  maxScale: 1.22,
  groundDepth: 140,
  haloPlacement: { x: -6, y: 10, scale: 0.68 },
};
/** A higher summit would show the foot of the mountain above the clouds. */
const MIN_SUMMIT_Y = 700;
const SUMMIT_CLEARANCE = 230;

const SUN_PATTERNS: ScenePart[] = [
  { detailPathData: 'M196 -116H50M196 -86H10M196 -56H100' },
  { solidPathData: createDots(getRadialPlacements({ count: 30, radius: 168 })) },
  { detailPathData: [168, 148].map((radius) => createArc({ radius, startAngle: -130, endAngle: -14 })) },
];

const MOUNTAIN_RANGES: ScenePart[][] = [
  [placeElement(snowyPeak, { x: 590 })],
  [
    placeElement(mountain, { x: 650, y: 272 }),
    placeElement(mountain, { x: 484, y: 304, scale: 0.95, isMirrored: true }),
  ],
];

function createMountains({ random }: SceneContext, cranePlacement: Focus): ScenePart {
  const summitY = Math.max(MIN_SUMMIT_Y, cranePlacement.y + SUMMIT_CLEARANCE * cranePlacement.scale);
  return placeElement({ parts: random.pickItem(MOUNTAIN_RANGES) }, { y: summitY });
}

function createCloudBanks({ random, frame }: SceneContext): ScenePart {
  const billows = { random, billowWidth: 100 };
  const parts: ScenePart[] = [
    { ...createCloudBank('M-50 836C120 846 270 860 320 970', billows), paletteSlot: 'rose' },
    createCloudBank('M-50 950C300 926 700 956 1050 960', billows),
  ];
  return placeElement({ parts }, { y: frame.bottom - PAGE_SIZE });
}

/** The side ornaments and the border both occupy the corner, so either replaces the pine. */
function createCornerPine(context: SceneContext): ScenePart[] {
  const isCornerOccupied = hasAnyArea(context, 'hands', 'whole_body');
  return isCornerOccupied ? [] : [placeElement({ ...pineBough, minDensity: 0.2 }, { x: 950, y: 940 })];
}

/** The disc frames the head of the crane, and the cloud hides its foot. */
function createSunBehindCloud({ random }: SceneContext): ScenePart {
  const sun: SceneElement = {
    accessibilityLabel: 'Sun',
    paletteSlot: 'coral',
    pathData: createCircle({ radius: 188 }),
    ...random.pickItem(SUN_PATTERNS),
  };
  return {
    parts: [
      placeElement(sun, { x: 208, y: -56 }),
      placeElement({ ...scrollCloud, isOptional: true }, { x: 298, y: 128, scale: 0.86 }),
    ],
  };
}

export const craneAboveClouds: Composition = {
  id: 'space-crane-above-clouds',
  motifs: SPACE_MOTIFS,
  haloScale: 1.28,
  createLayout: (context) => {
    const { random, density } = context;
    const placement = fitSubject(context, CRANE_FIT);
    return {
      background: createOpenSky({
        elements: [scrollCloud],
        count: getCountForDensity(density, 0, 4),
        minScale: 0.62,
        maxScale: 0.9,
        canLeavePage: true,
      }),
      backdrop: hasAnyArea(context, 'chest') ? [] : [placeElement(createSunBehindCloud(context), placement)],
      scenery: [createMountains(context, placement), ...createCornerPine(context), createCloudBanks(context)],
      foreground: [placeElement({ ...createFlyingCrane(random), isSubject: true }, placement)],
    };
  },
};
