import { clamp } from 'es-toolkit';

import type { Composition, SceneContext } from '../../composition';
import { glidingSwan } from '../../elements/animals/glidingSwan';
import { lotus } from '../../elements/plants/flowers';
import { bulrush } from '../../elements/plants/foliage';
import { iris } from '../../elements/plants/iris';
import { createLilyPad } from '../../elements/plants/lilyPads';
import { scrollCloud } from '../../elements/sky/clouds';
import { createFullMoon, FULL_MOON_RADIUS } from '../../elements/sky/fullMoon';
import { mooredRowingBoat } from '../../elements/structures/mooredRowingBoat';
import { fir, poplar } from '../../elements/trees/smallTrees';
import { createMoonReflection } from '../../elements/water/moonReflection';
import { ripple } from '../../elements/water/stillWater';
import { getOpenBounds, hasAnyArea, omitForAreas } from '../../framing';
import { measurePath } from '../../kit/alongPath';
import { getContourPoint } from '../../kit/contours';
import { placePath } from '../../kit/paths';
import { createRectangle } from '../../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

import { createCopse, createHillRange } from './hills';
import { createFullMoonGlow, createNightSky } from './nightSky';
import type { Disc } from './openSky';
import { REST_MOTIFS } from './restMotifs';

interface FarShore {
  y: number;
  moon: Disc;
  ridges: PathSource[];
}

/** Keeps the reflection clear of the swan. */
const MOON_X = 620;
const MOON_HEADROOM = 32;
const MOON_SHORE_GAP = 64;
const MIN_MOON_RADIUS = 156;
const MAX_SHORE_Y = 600;
/** The height of a reflection, as a fraction of what it mirrors. */
const FORESHORTENING = 0.66;

/** The width of the moon's reflection, as a fraction of the moon's. */
const REFLECTION_WIDTH = 0.8;

const HILL_RIPPLES = 'M-170 24h110m40 0h80m40 0h70M-110 46h90m40 0h90M-50 68h100';

const wake: ScenePart = { detailPathData: 'M-200 22C-150 58 140 58 210 20M-120 68Q10 82 130 66' };

/** In the coordinates of the moon. */
const passingCloud = placeElement(scrollCloud, { x: -176, y: -26, scale: 0.9, isMirrored: true });

const floatingLotus: ScenePart = {
  detailPathData: 'M-96 -6C-110 30 110 30 96 -6',
  parts: [placeElement(lotus, { scale: 0.9 })],
};

/** Rises from the bottom right corner at the origin. */
const reedBed: ScenePart = {
  parts: [
    placeElement(bulrush, { x: -44, y: 30, scale: 1.2, rotation: -2 }),
    placeElement(bulrush, { x: -130, y: 50, scale: 0.95, rotation: -4 }),
  ],
};

function createWaterPlants(context: SceneContext): ScenePart[] {
  const { random, density, frame } = context;
  const lilyPad = placeElement(createLilyPad({ radius: 96, aspectRatio: 0.45 }), { y: -20 });
  const floatingPlant = placeElement(
    { ...(density > 0.3 ? floatingLotus : lilyPad), isOptional: true },
    { x: 640, y: 950 },
  );
  const bankPlant = random.getBoolean(0.6) ? reedBed : placeElement(iris, { x: -116, y: 70, scale: 0.92 });
  // The ornaments of the hands rise from the same corner.
  return hasAnyArea(context, 'hands')
    ? [floatingPlant]
    : [floatingPlant, placeElement(bankPlant, { x: frame.right, y: frame.bottom })];
}

function createGrove({ random }: SceneContext, ridge: PathSource, x: number): ScenePart[] {
  const tree = { ...random.pickItem([fir, poplar]), isOptional: true, minDensity: 0.5 };
  return [
    { ...createCopse(ridge, x), maxDensity: 0.5 },
    placeElement(tree, { ...getContourPoint(ridge, x), scale: 0.72 }),
  ];
}

function createLake(context: SceneContext, { y: shoreY, moon, ridges }: FarShore): SceneElement {
  const moonReflection = createMoonReflection({
    radius: moon.radius * REFLECTION_WIDTH,
    length: getOpenBounds(context).bottom - shoreY - 30,
  });
  const hillReflections = ridges.map((ridge): SceneElement => ({
    accessibilityLabel: 'Reflection of a hill',
    paletteSlot: 'pine',
    pathData: placePath(ridge, { y: shoreY * (1 + FORESHORTENING), scaleY: -FORESHORTENING }),
    detailPathData: placePath(HILL_RIPPLES, { x: measurePath(ridge).getPoint(0.5).x, y: shoreY }),
  }));
  return {
    accessibilityLabel: 'Lake',
    paletteSlot: 'sky',
    pathData: createRectangle({ left: -40, top: shoreY, right: 1040, bottom: 1040 }),
    parts: [...hillReflections, placeElement(moonReflection, { x: moon.x, y: shoreY })],
    scatters: [{ elements: [ripple], count: 7, minScale: 0.7 }],
  };
}

/** The side pair would cross the mooring post and the bed the oar. Under a halo the swan would hide the reflection. */
function createSwanOrBoat(context: SceneContext): ScenePart {
  const { random, frame } = context;
  const isSwan = hasAnyArea(context, 'hands', 'stomach') || (!hasAnyArea(context, 'chest') && random.getBoolean());
  const y = Math.min(frame.bottom - 80, getOpenBounds(context).bottom + 10);
  return placeElement(
    { parts: [wake, isSwan ? glidingSwan : mooredRowingBoat], isSubject: isSwan },
    { x: frame.left + 260, y, scale: 0.95 },
  );
}

/** The moon rises from the lake at the centre of a halo, and otherwise hangs clear of the shore. */
function getMoonDisc(context: SceneContext): Disc {
  if (hasAnyArea(context, 'chest')) {
    return { x: context.focus.x, y: context.focus.y, radius: FULL_MOON_RADIUS };
  }
  const top = getOpenBounds(context).top + MOON_HEADROOM;
  const radius = clamp((MAX_SHORE_Y - MOON_SHORE_GAP - top) / 2, MIN_MOON_RADIUS, FULL_MOON_RADIUS);
  return { x: MOON_X, y: top + radius, radius };
}

export const mirrorLake: Composition = {
  id: 'rest-mirror-lake',
  motifs: REST_MOTIFS,
  createLayout: (context) => {
    const moon = getMoonDisc(context);
    const shoreY = Math.min(MAX_SHORE_Y, moon.y + moon.radius + MOON_SHORE_GAP);
    const moonParts = [
      { ...createFullMoon(context.random), isSubject: true },
      ...omitForAreas(context, ['chest'], [passingCloud]),
    ];
    const summits = [
      { x: moon.x - 470, y: shoreY - 140 },
      { x: moon.x + 410, y: shoreY - 136 },
    ];
    const { hills, ridges } = createHillRange(context, { summits, width: 640, height: 150 });
    return {
      background: createNightSky(context, createFullMoonGlow(context, moon)),
      scenery: [
        placeElement({ parts: moonParts }, { ...moon, scale: moon.radius / FULL_MOON_RADIUS }),
        ...ridges.flatMap((ridge, index) => createGrove(context, ridge, clamp(summits[index].x, 90, 910))),
        ...hills,
        createLake(context, { y: shoreY, moon, ridges }),
        ...createWaterPlants(context),
      ],
      foreground: [createSwanOrBoat(context)],
    };
  },
};
