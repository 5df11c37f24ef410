import { without } from 'es-toolkit';

import type { Point } from '../../../../types/geometry';
import { RADIANS_PER_DEGREE } from '../../../geometry/point';
import { getCountForDensity, type Composition, type SceneContext } from '../../composition';
import { grassTuft, seedHeads } from '../../elements/plants/foliage';
import { crocus, primrose } from '../../elements/plants/meadowFlowers';
import { MOON_PHASES } from '../../elements/sky/moonPhases';
import { speck, twinkle } from '../../elements/sky/stars';
import { logCabin } from '../../elements/structures/logCabin';
import { createRidgeTent, TENT_DOOR_X } from '../../elements/structures/ridgeTent';
import { featheredPoplar, tieredFir } from '../../elements/trees/tallTrees';
import { PAGE_CENTRE } from '../../engine/page';
import { getOpenBounds, hasAnyArea, omitForAreas } from '../../framing';
import { closeBelow, createContour } from '../../kit/contours';
import { createDividers, getRadialPlacements } from '../../kit/patterns';
import { createCircle, UP_ANGLE } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { createHillRange } from './hills';
import { createNightSky } from './nightSky';
import { expandToHalo, getForegroundScale, getOpenSky, type Disc } from './openSky';
import { REST_MOTIFS } from './restMotifs';

/** The radius of the arc whose band and moons are at scale 1. */
const ARC_RADIUS = 380;
const BAND_WIDTH = 134;
const PHASE_SPACING = 118;
const MIN_PHASE_SCALE = 0.9;

/** Starts at the door, which is the origin. */
const footpath: SceneElement = {
  accessibilityLabel: 'Path',
  paletteSlot: 'cream',
  pathData: 'M-50 -10C-60 50 20 60 -10 110C-30 144 -90 170 -110 300H170C130 200 170 160 150 104C130 56 56 44 50 -10Z',
  parts: [createDividers('M-50 62Q30 70 120 52M-30 106Q60 116 160 98', 0.5)],
};

function createPhaseArc(arc: Disc, innerSky: SceneElement): SceneElement {
  const scale = Math.max(MIN_PHASE_SCALE, arc.radius / ARC_RADIUS);
  const radius = arc.radius - (BAND_WIDTH * scale) / 2;
  const count = MOON_PHASES.length;
  const halfSpan = ((count - 1) * PHASE_SPACING * scale) / (2 * radius * RADIANS_PER_DEGREE);
  const centres = getRadialPlacements({
    ...arc,
    radius,
    count,
    startAngle: UP_ANGLE - halfSpan,
    endAngle: UP_ANGLE + halfSpan,
  });
  return {
    accessibilityLabel: 'Arc of moons',
    paletteSlot: 'sky',
    pathData: createCircle(arc),
    parts: [
      { ...innerSky, pathData: createCircle({ ...arc, radius: arc.radius - BAND_WIDTH * scale }) },
      ...centres.map(({ x, y }, index) => placeElement(MOON_PHASES[index], { x, y, scale })),
    ],
    scatters: [{ elements: [twinkle, speck], count: 8 }],
  };
}

function createMeadow(context: SceneContext, door: Point): SceneElement {
  return {
    accessibilityLabel: 'Meadow',
    paletteSlot: 'leaf',
    pathData: closeBelow(createContour(context, { y: door.y - 80, amplitude: 10 })),
    parts: omitForAreas(context, ['stomach'], [placeElement(footpath, door)]),
    scatters: [
      {
        elements: [crocus, placeElement(primrose, { scale: 0.8 })],
        count: getCountForDensity(context.density, 0, 8),
        maxRotation: 12,
        clearance: 8,
      },
      { elements: [grassTuft, seedHeads], count: 8, clearance: 10 },
    ],
  };
}

/** The trees stand where the ornaments of the hands would, and a border would leave slivers of them. */
function createFlankingTrees(context: SceneContext, groundY: number): ScenePart[] {
  const { random } = context;
  if (hasAnyArea(context, 'hands', 'whole_body')) {
    return [];
  }
  const tree = random.pickItem([tieredFir, featheredPoplar]);
  return [
    placeElement({ ...tree, isOptional: true }, { x: 36, y: groundY + 56, scale: 0.96 }),
    placeElement(tree, { x: 966, y: groundY + 30, scale: 0.9 }),
  ];
}

export const moonPhaseCamp: Composition = {
  id: 'rest-moon-phase-camp',
  motifs: REST_MOTIFS,
  createLayout: (context) => {
    const { random, density, frame, bodyAreas } = context;
    // The ornaments of the hands cross only the empty ends of a wide arc.
    const limitingAreas = bodyAreas.length === 1 ? without(bodyAreas, 'hands') : bodyAreas;
    const sky = getOpenSky({ ...context, bodyAreas: limitingAreas }, { maxRadius: 430 });
    const isWeatherInsideArc = sky.radius > ARC_RADIUS && !hasAnyArea(context, 'head');
    const ground = {
      x: (sky.x + PAGE_CENTRE) / 2,
      y: Math.min(frame.bottom - 130, getOpenBounds(context).bottom - 40),
    };
    const scale = getForegroundScale(context);
    const { shelter, doorX } = random.getBoolean()
      ? { shelter: createRidgeTent(random), doorX: TENT_DOOR_X }
      : { shelter: logCabin, doorX: 0 };
    const summits = [
      { x: 830, y: ground.y - 262 },
      { x: 170, y: ground.y - 280 },
    ];
    return {
      background: { ...createNightSky(context), hasWeather: !isWeatherInsideArc },
      scenery: [
        createPhaseArc(expandToHalo(context, sky), { ...createNightSky(context), hasWeather: isWeatherInsideArc }),
        ...createHillRange(context, { summits, width: 800, height: 200, isPlain: density < 0.8 }).hills,
        createMeadow(context, { x: ground.x + doorX * scale, y: ground.y }),
        ...createFlankingTrees(context, ground.y),
      ],
      foreground: [placeElement({ ...shelter, isSubject: true }, { ...ground, scale })],
    };
  },
};
