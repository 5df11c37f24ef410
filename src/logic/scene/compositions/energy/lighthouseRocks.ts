import { range } from 'es-toolkit';

import { getCountForDensity, type Composition, type Focus, type SceneContext } from '../../composition';
import { seaRocks } from '../../elements/land/rocks';
import { haloSun, scallopedSun } from '../../elements/sky/suns';
import { cottage } from '../../elements/structures/cottages';
import { createLighthouse, LANTERN_Y, lighthouseBeam } from '../../elements/structures/lighthouse';
import { createBreaker } from '../../elements/water/breakingWaves';
import { fitSubject, hasAnyArea, ROUND_SUBJECT } from '../../framing';
import { closeBelow, createCuspedContour, createShapeBelow } from '../../kit/contours';
import { addMirroredCopy } from '../../kit/mirroring';
import { createDividers } from '../../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { ENERGY_MOTIFS } from './energyMotifs';
import { createSeaSky } from './seascape';

const MIN_SURF_HEIGHT = 80;

// Relative to the origin of the lighthouse.
const HORIZON_Y = 104;
const SURF_Y = 400;

/** In front of the halo the tower sits lower, so that it does not divide the sun. */
function getTowerPlacement(context: SceneContext): Focus {
  const { x, y, scale } = fitSubject(context, { ...ROUND_SUBJECT, maxScale: 1.14 });
  return { x, y: y + (hasAnyArea(context, 'chest') ? 72 * scale : 0), scale };
}

/** The sun and the beams. The sun moves behind the tower where an ornament at the side would hide it. */
function createLights(context: SceneContext, tower: Focus): ScenePart {
  if (hasAnyArea(context, 'chest')) {
    return placeElement(haloSun, context.focus);
  }
  const isSunLarge = hasAnyArea(context, 'hands', 'not_sure') || context.random.getBoolean(0.3);
  const sun = placeElement(
    scallopedSun,
    isSunLarge ? { x: -146, y: HORIZON_Y - 26, scale: 1.1 } : { x: -250, y: HORIZON_Y - 20, scale: 0.92 },
  );
  const beams = addMirroredCopy(placeElement(lighthouseBeam, { y: LANTERN_Y }));
  return placeElement({ parts: hasAnyArea(context, 'throat', 'not_sure') ? [sun] : [sun, ...beams] }, tower);
}

function createSea(context: SceneContext, horizonY: number): SceneElement {
  const crests = range(horizonY + 48, context.frame.bottom - 100, 52).map((y) =>
    createCuspedContour(context, { y, wavelength: 110, amplitude: 7 }),
  );
  return {
    accessibilityLabel: 'Sea',
    paletteSlot: 'deep',
    pathData: createShapeBelow(horizonY),
    parts: [createDividers(crests, 0.8)],
  };
}

function createIsland({ random }: SceneContext): ScenePart {
  return {
    parts: [
      placeElement({ ...cottage, isOptional: true }, { x: 158, y: 204, scale: 0.92 }),
      { ...createLighthouse(random), isSubject: true },
      placeElement(seaRocks, { y: 210 }),
    ],
  };
}

function createSurf(context: SceneContext, y: number): SceneElement {
  const [edge, ...ripples] = range(y, context.frame.bottom, 46).map((rowY) =>
    createCuspedContour(context, { y: rowY, wavelength: 76, amplitude: -9 }),
  );
  return { accessibilityLabel: 'Surf', paletteSlot: 'sky', pathData: closeBelow(edge), detailPathData: ripples };
}

/** The breakers move apart to leave room for an ornament between them. */
function createBreakers(context: SceneContext, tower: Focus): ScenePart {
  const { density, frame } = context;
  const breaker = createBreaker(getCountForDensity(density, 3, 5));
  const offsetX = hasAnyArea(context, 'stomach') ? 360 : 290;
  const parts = [
    placeElement(breaker, { x: offsetX + 30, y: -10, scale: 0.95, isMirrored: true }),
    placeElement(breaker, { x: -offsetX, y: -70, scale: 1.05 }),
  ];
  return placeElement({ parts }, { x: tower.x, y: frame.bottom });
}

export const lighthouseRocks: Composition = {
  id: 'energy-lighthouse-rocks',
  motifs: ENERGY_MOTIFS,
  createLayout: (context) => {
    const tower = getTowerPlacement(context);
    const surfY = Math.min(tower.y + SURF_Y * tower.scale, context.frame.bottom - MIN_SURF_HEIGHT);
    return {
      background: createSeaSky('sky'),
      scenery: [
        createLights(context, tower),
        createSea(context, tower.y + HORIZON_Y * tower.scale),
        placeElement(createIsland(context), tower),
        createSurf(context, surfY),
        createBreakers(context, tower),
      ],
    };
  },
};
