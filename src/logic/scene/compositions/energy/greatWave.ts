import { getCountForDensity, type Composition, type Focus, type SceneContext } from '../../composition';
import { seaBream } from '../../elements/animals/seaBream';
import { mountain } from '../../elements/land/landforms';
import { speck } from '../../elements/sky/stars';
import { WOODBLOCK_SUNS } from '../../elements/sky/suns';
import { BAND_DECORATIONS, createBreaker, createGreatWave, sprayDrop } from '../../elements/water/breakingWaves';
import { fitSubject, hasAnyArea, ROUND_SUBJECT } from '../../framing';
import { closeBelow, createCuspedContour, createShapeBelow } from '../../kit/contours';
import { createDividers, createScales } from '../../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { ENERGY_MOTIFS } from './energyMotifs';
import { isSkyOpen } from './seascape';

/** From this density the far sea is rows of small arches rather than ripples. */
const ARCHED_SEA_DENSITY = 0.65;
/** Below the centre of the hollow. */
const HORIZON_DEPTH = 84;

/** The wave sits lower when its crest would reach an ornament. */
function getHollowPlacement(context: SceneContext): Focus {
  const { x, y, scale } = fitSubject(context, { ...ROUND_SUBJECT, maxScale: 1.08 });
  return { x: x - 10, y: y + (isSkyOpen(context) ? 36 : 76) * scale, scale };
}

function createSkyWithSpray({ density }: SceneContext, hollow: Focus): SceneElement {
  const area = { left: hollow.x - 390, right: hollow.x - 190, top: hollow.y - 380, bottom: hollow.y - 20 };
  return {
    accessibilityLabel: 'Sky',
    paletteSlot: 'rose',
    hasWeather: true,
    scatters: [
      { elements: [sprayDrop], count: getCountForDensity(density, 3, 6), area, clearance: 12 },
      { elements: [speck], count: 12, area, minScale: 1, maxScale: 1.7, clearance: 10 },
    ],
  };
}

function createFarSea(context: SceneContext, horizonY: number): SceneElement {
  const ripples = [38, 78].map((depth) =>
    createCuspedContour(context, { y: horizonY + depth, wavelength: 70, amplitude: 5 }),
  );
  const [skyline, ...archRows] = createScales(
    { left: -20, top: horizonY + 24, right: 800, bottom: horizonY + 144 },
    { width: 100, depth: -40 },
  );
  return {
    accessibilityLabel: 'Far sea',
    paletteSlot: 'sky',
    parts: [
      { maxDensity: ARCHED_SEA_DENSITY, pathData: createShapeBelow(horizonY), parts: [createDividers(ripples, 0.2)] },
      { minDensity: ARCHED_SEA_DENSITY, pathData: closeBelow(skyline), linePathData: archRows },
    ],
  };
}

/** A shoal or a second wave. Fish are hard to see on a dense page, and side ornaments leave room for neither. */
function createCompanions(context: SceneContext): ScenePart[] {
  const { random, density, frame } = context;
  if (hasAnyArea(context, 'hands')) {
    return [];
  }
  if (density < ARCHED_SEA_DENSITY && !hasAnyArea(context, 'stomach') && random.getBoolean()) {
    return [
      placeElement(seaBream, { x: 230, y: frame.bottom - 150, rotation: 16 }),
      placeElement(seaBream, { x: 510, y: frame.bottom - 90, rotation: -4 }),
      placeElement(seaBream, { x: 790, y: frame.bottom - 190, rotation: -40 }),
    ];
  }
  const breaker = createBreaker(getCountForDensity(density, 3, 5));
  return [placeElement(breaker, { x: 750, y: frame.bottom - 24, isMirrored: true })];
}

export const greatWave: Composition = {
  id: 'energy-great-wave',
  motifs: ENERGY_MOTIFS,
  createLayout: (context) => {
    const { random } = context;
    const hollow = getHollowPlacement(context);
    const horizonY = hollow.y + HORIZON_DEPTH * hollow.scale;
    const sun = placeElement({ ...random.pickItem(WOODBLOCK_SUNS), isSubject: true }, { x: -16, y: 14 });
    const peak = placeElement(mountain, { x: hollow.x - 340 * hollow.scale, y: horizonY + 26, scale: 0.56 });
    const hasPeak = !hasAnyArea(context, 'hands', 'chest', 'not_sure') && random.getBoolean();
    return {
      background: createSkyWithSpray(context, hollow),
      scenery: [
        placeElement(sun, hollow),
        ...(hasPeak ? [peak] : []),
        createFarSea(context, horizonY),
        placeElement(createGreatWave(random.pickItem(BAND_DECORATIONS)), { ...hollow, isMirrored: true }),
        ...createCompanions(context),
      ],
    };
  },
};
