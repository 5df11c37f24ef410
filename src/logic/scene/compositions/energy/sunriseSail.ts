import { clamp, range } from 'es-toolkit';

import { PAGE_SIZE } from '../../../../types/lineArt';
import { interpolateNumber } from '../../../geometry/point';
import { getCountForDensity, type Composition, type Focus, type SceneContext } from '../../composition';
import { createRadiantSun, haloSun } from '../../elements/sky/suns';
import { createSailingBoat } from '../../elements/structures/sailingBoats';
import { ripple } from '../../elements/water/stillWater';
import { createPeakedWaves, PEAKED_WAVE_HEIGHT, PEAKED_WAVE_WIDTH } from '../../elements/water/swells';
import { fitSubject, hasAnyArea, ROUND_SUBJECT } from '../../framing';
import { createShapeBelow } from '../../kit/contours';
import { placeElement, type ScenePart } from '../../sceneElement';

import { ENERGY_MOTIFS } from './energyMotifs';
import { createSeaSky, isSkyOpen } from './seascape';

const MIN_BOAT_X = 440;
/** Keeps the right of the page free for the sun. */
const MAX_BOAT_X = 545;
const OVERLAPPING_ROW_DENSITY = 0.5;

// Below the origin of the boat.
const HORIZON_DEPTH = 192;
const CREST_DEPTH = 222;

/** The boat sits lower when its mast would reach an ornament, and lowest in front of the halo, to show the sun. */
function getBoatPlacement(context: SceneContext): Focus {
  const { x, y, scale } = fitSubject(context, { ...ROUND_SUBJECT, maxScale: 1.03 });
  if (hasAnyArea(context, 'chest')) {
    return { x, y: y + 100, scale: 0.88 };
  }
  return {
    x: clamp(x - 40, MIN_BOAT_X, MAX_BOAT_X),
    y: y + (isSkyOpen(context) ? 24 : 80),
    scale,
  };
}

/** The sun is high in the sky or on the horizon, whichever the ornaments leave free. */
function createSun(context: SceneContext, boat: Focus, horizonY: number): ScenePart {
  const { random, density } = context;
  if (hasAnyArea(context, 'chest')) {
    return placeElement(haloSun, context.focus);
  }
  const isHigh =
    !hasAnyArea(context, 'head', 'throat') && (hasAnyArea(context, 'hands', 'stomach') || random.getBoolean());
  const raySpacingAngle = interpolateNumber(30, 19, density);
  if (isHigh) {
    const endAngle = hasAnyArea(context, 'hands') ? 20 : 72;
    const sun = createRadiantSun({ raySpacingAngle, startAngle: -128, endAngle });
    return placeElement(sun, { x: boat.x + 228, y: boat.y - 184, scale: 0.9 });
  }
  const sun = createRadiantSun({ raySpacingAngle, startAngle: -125, endAngle: 2 });
  return placeElement(sun, { x: boat.x + 318, y: horizonY - 60 });
}

function createNearWaves({ density, frame }: SceneContext, crestY: number): ScenePart[] {
  const scale = interpolateNumber(1.05, 0.76, density);
  const width = PEAKED_WAVE_WIDTH * scale;
  // Rows that overlap make a region of each crest.
  const rowSpacing = PEAKED_WAVE_HEIGHT + (density < OVERLAPPING_ROW_DENSITY ? 20 : -16);
  const row = createPeakedWaves(Math.ceil(PAGE_SIZE / width) + 1);
  return range(crestY + PEAKED_WAVE_HEIGHT * scale, frame.bottom + 50, Math.round(rowSpacing * scale)).map(
    (y, rowIndex) =>
      placeElement(row, { x: PAGE_SIZE + 30 + ((rowIndex % 2) * width) / 2, y, scale, isMirrored: true }),
  );
}

export const sunriseSail: Composition = {
  id: 'energy-sunrise-sail',
  motifs: ENERGY_MOTIFS,
  createLayout: (context) => {
    const { random, density } = context;
    const boat = getBoatPlacement(context);
    const horizonY = boat.y + HORIZON_DEPTH * boat.scale;
    return {
      background: createSeaSky('sky'),
      scenery: [
        createSun(context, boat, horizonY),
        {
          accessibilityLabel: 'Far sea',
          paletteSlot: 'pine',
          pathData: createShapeBelow(horizonY),
          scatters: [{ elements: [ripple], count: 4 }],
        },
        placeElement(
          { ...createSailingBoat(random, getCountForDensity(density, 4, 7)), isSubject: true },
          { ...boat, rotation: random.getNumber(4, 7), isMirrored: true },
        ),
        ...createNearWaves(context, boat.y + CREST_DEPTH * boat.scale),
      ],
    };
  },
};
