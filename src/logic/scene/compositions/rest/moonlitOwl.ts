import { clamp } from 'es-toolkit';

import { PAGE_SIZE } from '../../../../types/lineArt';
import type { Placement } from '../../../geometry/transform';
import { getCountForDensity, type Composition, type SceneContext } from '../../composition';
import { createPerchedOwl } from '../../elements/animals/owls';
import { createSprig } from '../../elements/plants/foliage';
import { bayLeaf, oakLeaf, roundLeaf, willowLeaf } from '../../elements/plants/leaves';
import { FULL_MOON_RADIUS, plainFullMoon } from '../../elements/sky/fullMoon';
import { getOpenBounds, hasAnyArea, omitForAreas } from '../../framing';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { createCopse, createHillRange } from './hills';
import { createFullMoonGlow, createNightSky } from './nightSky';
import { expandToHalo, getOpenSky } from './openSky';
import { REST_MOTIFS } from './restMotifs';

/** The radius of the moon that the owl fits at scale 1. */
const OWL_MOON_RADIUS = 296;
/** Below this the feathers are too narrow to be regions. */
const MIN_OWL_SCALE = 0.95;
/** From the top of the moon to the origin of the owl. It clears the ear tufts, which keeps the moon in one region. */
const OWL_DROP = 368;
/** From the origin of the owl to the hilltops, which leaves room for a copse below the leaves. */
const HILL_DROP = 350;
/** From the origin of the owl to the underside of its bough. */
const BOUGH_DEPTH = 222;
const MIN_HILL_Y = 790;
const LEAF_SCALE = 0.86;

// The bough and its twigs are in the coordinates of the owl.

const bough: SceneElement = {
  accessibilityLabel: 'Branch',
  paletteSlot: 'coral',
  pathData:
    'M-740 300C-560 290 -440 196 -300 196C-200 196 -140 172 0 174C140 178 270 200 346 100C300 210 180 222 20 222C-120 222 -190 250 -296 250C-420 252 -540 360 -740 380Z',
  detailPathData: 'M-520 280Q-430 232 -360 226M-300 222C-230 222 -190 208 -130 202',
};

function createLeafyBough(context: SceneContext, leaf: SceneElement): ScenePart {
  const placeLeaves = (...placements: Placement[]) =>
    placements.map((placement) => placeElement(leaf, { ...placement, scale: LEAF_SCALE }));
  const uprightTwig = {
    linePathData: 'M-320 210Q-376 150 -372 8',
    parts: placeLeaves(
      { x: -372, y: 10, rotation: -4 },
      { x: -371, y: 70, rotation: -52 },
      { x: -356, y: 146, rotation: -74 },
    ),
  };
  const hangingTwig = {
    linePathData: 'M-340 236Q-290 256 -248 283',
    parts: placeLeaves({ x: -250, y: 282, rotation: 112 }),
  };
  const tipLeaves = placeLeaves(
    { x: 344, y: 104, rotation: 16 },
    { x: 312, y: 152, rotation: 80 },
    { x: 262, y: 190, rotation: 122 },
  );

  // The ornaments of the hands would tangle with all the leaves, and the halo with the upright twig.
  if (hasAnyArea(context, 'hands')) {
    return bough;
  }
  return { parts: [...omitForAreas(context, ['chest'], [uprightTwig]), hangingTwig, ...tipLeaves, bough] };
}

/** Hangs into the top right corner, and leaves the left one to the weather. */
function createOverhang({ density }: SceneContext, leaf: SceneElement): ScenePart {
  const leafCount = getCountForDensity(density, 2, 4);
  const sprig = createSprig({ stem: 'M-270 -20C-170 10 -110 70 -92 170', leaf, leafCount, leafScale: LEAF_SCALE });
  return placeElement({ ...sprig, isOptional: true }, { x: PAGE_SIZE });
}

function createDowns(context: SceneContext, preferredY: number): ScenePart[] {
  const y = clamp(preferredY, MIN_HILL_Y, context.frame.bottom - 140);
  const summits = [
    { x: 860, y },
    { x: 200, y: y + 16 },
  ];
  const { hills, ridges } = createHillRange(context, { summits, width: 1300, height: 220 });
  return y >= preferredY ? [createCopse(ridges[0], 900), ...hills] : hills;
}

export const moonlitOwl: Composition = {
  id: 'rest-moonlit-owl',
  motifs: REST_MOTIFS,
  createLayout: (context) => {
    const { random } = context;
    const moon = expandToHalo(context, getOpenSky(context, { maxRadius: 316, groundDepth: 240 }));
    const owlScale = Math.max(MIN_OWL_SCALE, moon.radius / OWL_MOON_RADIUS);
    const owlY = Math.min(moon.y - moon.radius + OWL_DROP * owlScale, getOpenBounds(context).bottom - BOUGH_DEPTH);
    const owl = { x: moon.x, y: owlY, scale: owlScale };
    const leaf = random.pickItem([oakLeaf, bayLeaf, willowLeaf, roundLeaf]);
    return {
      background: createNightSky(context, createFullMoonGlow(context, moon)),
      scenery: [
        placeElement(plainFullMoon, { ...moon, scale: moon.radius / FULL_MOON_RADIUS }),
        ...createDowns(context, owl.y + HILL_DROP * owlScale),
        createOverhang(context, leaf),
        placeElement(createPerchedOwl(random, createLeafyBough(context, leaf)), owl),
      ],
    };
  },
};
