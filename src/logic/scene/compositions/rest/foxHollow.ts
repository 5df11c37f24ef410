import { getCountForDensity, type Composition, type Focus, type SceneContext } from '../../composition';
import { createSleepingFox } from '../../elements/animals/sleepingFox';
import { createFern, grassTuft, seedHeads } from '../../elements/plants/foliage';
import { crocus } from '../../elements/plants/meadowFlowers';
import { createPolypody } from '../../elements/plants/polypody';
import { bonnetToadstool, flyAgaric } from '../../elements/plants/toadstools';
import { CRESCENT_RADIUS, filigreeCrescent } from '../../elements/sky/celestialCrescents';
import { trailingCloud } from '../../elements/sky/clouds';
import { createFullMoon, FULL_MOON_RADIUS, plainFullMoon } from '../../elements/sky/fullMoon';
import { getOpenBounds, hasAnyArea, omitForAreas } from '../../framing';
import { closeBelow } from '../../kit/contours';
import { mirrorAcrossPage } from '../../kit/mirroring';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { createHillRange } from './hills';
import { createCrescentGlow, createFullMoonGlow, createNightSky } from './nightSky';
import { expandToHalo, getForegroundScale, getOpenSky } from './openSky';
import { REST_MOTIFS } from './restMotifs';

const FOX_BACK_HEIGHT = 204;
const FOX_TAIL_DEPTH = 240;
const MIN_CRESCENT_RADIUS = 108;
const MAX_MOON_RADIUS = 174;
const MOON_CLEARANCE = 34;
/** Curves out from behind the fox and up the left of the page. */
const FERN_SPINE = 'M0 0C-120 -50 -170 -190 -146 -370';

/** A crescent hangs over the back of the fox if there is room; otherwise a full moon rises behind it. */
function createMoon(context: SceneContext, fox: Focus): { moon: ScenePart; glow: ScenePart[] } {
  const sky = getOpenSky(context, { maxRadius: MAX_MOON_RADIUS });
  const top = sky.y - sky.radius + MOON_CLEARANCE;
  const radius = Math.min(MAX_MOON_RADIUS, (fox.y - FOX_BACK_HEIGHT * fox.scale - MOON_CLEARANCE - top) / 2);
  if (radius >= MIN_CRESCENT_RADIUS && context.random.getBoolean(0.75)) {
    const disc = { x: Math.max(sky.x, fox.x) + 44, y: top + radius, radius };
    const moon = placeElement(filigreeCrescent, { ...disc, scale: radius / CRESCENT_RADIUS, isMirrored: true });
    return { moon, glow: createCrescentGlow(context, disc) };
  }
  if (hasAnyArea(context, 'chest')) {
    const haloDisc = expandToHalo(context, sky);
    return {
      moon: placeElement(plainFullMoon, { ...haloDisc, scale: haloDisc.radius / FULL_MOON_RADIUS, rotation: -50 }),
      glow: [],
    };
  }
  const disc = { x: sky.x, y: top + MAX_MOON_RADIUS, radius: MAX_MOON_RADIUS };
  const moon = placeElement(createFullMoon(context.random), {
    ...disc,
    scale: disc.radius / FULL_MOON_RADIUS,
    rotation: 20,
  });
  return { moon, glow: createFullMoonGlow(context, disc) };
}

/** The ornaments of the hands replace both ferns, and the drifting leaves replace the left one. */
function createFerns(context: SceneContext, y: number): ScenePart[] {
  const { random, density, frame } = context;
  if (hasAnyArea(context, 'hands')) {
    return [];
  }
  const frond =
    density > 0.5 || random.getBoolean() ? createPolypody(FERN_SPINE, 0.8) : createFern({ spine: FERN_SPINE });
  const fern = placeElement(frond, { x: frame.left + 254, y });
  return hasAnyArea(context, 'not_sure') ? [mirrorAcrossPage(fern)] : [fern, mirrorAcrossPage(fern)];
}

function createGlade({ density }: SceneContext, y: number): SceneElement {
  return {
    accessibilityLabel: 'Grassy hill',
    paletteSlot: 'leaf',
    pathData: closeBelow(`M-40 ${y + 120}Q500 ${y - 130} 1040 ${y + 120}`),
    scatters: [
      { elements: [crocus], count: getCountForDensity(density, 0, 6), maxRotation: 12 },
      { elements: [grassTuft, seedHeads], count: 9, clearance: 8 },
    ],
  };
}

/** Returns a toadstool in the bottom left corner, with a smaller one beside it on a dense page. */
function createToadstoolClump(context: SceneContext, toadstool: SceneElement): ScenePart {
  const { frame } = context;
  const youngToadstool = { ...toadstool, minDensity: 0.5, isOptional: hasAnyArea(context, 'stomach') };
  const parts = [
    placeElement(toadstool, { rotation: -4 }),
    placeElement(youngToadstool, { x: 66, y: 10, scale: 0.8, rotation: 24 }),
  ];
  // A border has a medallion in the corner.
  return placeElement({ parts }, { x: hasAnyArea(context, 'whole_body') ? 196 : 126, y: frame.bottom - 38 });
}

export const foxHollow: Composition = {
  id: 'rest-fox-hollow',
  motifs: REST_MOTIFS,
  createLayout: (context) => {
    const { random, density, frame } = context;
    const scale = getForegroundScale(context);
    const fox = {
      x: 515,
      y: Math.min(frame.bottom - 70, getOpenBounds(context).bottom + 40) - FOX_TAIL_DEPTH * scale,
      scale,
    };
    const { moon, glow } = createMoon(context, fox);
    const cloud = placeElement({ ...trailingCloud, isOptional: true }, { y: fox.y - 410 });
    const summits = [
      { x: 200, y: fox.y - 270 },
      { x: 830, y: fox.y - 262 },
    ];
    const [leftToadstool, rightToadstool] = random.shuffleItems([flyAgaric, bonnetToadstool]);
    return {
      background: createNightSky(context, glow),
      backdrop: omitForAreas(context, ['chest'], [cloud]),
      scenery: [
        { ...moon, isSubject: true },
        ...createHillRange(context, { summits, width: 760, height: 240, isPlain: density < 0.9 }).hills,
        createGlade(context, fox.y),
        ...createFerns(context, fox.y + 186),
      ],
      foreground: [
        placeElement({ ...createSleepingFox(random), isSubject: true }, fox),
        createToadstoolClump(context, leftToadstool),
        mirrorAcrossPage(createToadstoolClump(context, rightToadstool)),
      ],
    };
  },
};
