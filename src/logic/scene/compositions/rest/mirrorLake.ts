import { SUBJECT_RADIUS, type Composition, type SceneContext } from '../../composition';
import { lotus } from '../../elements/flowers';
import { createFullMoon, FULL_MOON_RADIUS } from '../../elements/fullMoon';
import { glidingSwan } from '../../elements/glidingSwan';
import { iris } from '../../elements/iris';
import { ripple } from '../../elements/land';
import { createLilyPad } from '../../elements/lilyPads';
import { createMoonReflection } from '../../elements/moonReflection';
import { mooredRowingBoat } from '../../elements/mooredRowingBoat';
import { bulrush } from '../../elements/plants';
import { fir, poplar } from '../../elements/trees';
import { measurePath } from '../../kit/alongPath';
import { getContourPoint } from '../../kit/contours';
import { placePath } from '../../kit/paths';
import { createRectangle } from '../../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

import { createCopse, createHillRange } from './hills';
import { createFullMoonGlow, createNightSky } from './nightSky';
import { getOpenBottom, getOpenSky, type Disc } from './openSky';
import { REST_MOTIFS } from './restMotifs';

interface FarShore {
  y: number;
  moon: Disc;
  ridges: PathSource[];
}

const MOON_HEADROOM = 22;
const MAX_SHORE_Y = 590;
/** The height of a reflection, as a fraction of what it mirrors. */
const FORESHORTENING = 0.66;

const HILL_RIPPLES = 'M-250 24h150m40 0h120m50 0h140M-170 46h130m60 0h150M-70 68h140';

const wake: ScenePart = { detailPathData: 'M-200 22C-150 58 140 58 210 20M-120 68Q10 82 130 66' };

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

function createWaterPlants({ random, density, bodyAreas, frame }: SceneContext): ScenePart[] {
  const lilyPad = placeElement(createLilyPad({ radius: 96, aspectRatio: 0.45 }), { y: -20 });
  const floatingPlant = placeElement(
    { ...(density > 0.5 || random.getBoolean() ? floatingLotus : lilyPad), isOptional: true },
    { x: 640, y: 950 },
  );
  const bankPlant = random.getBoolean(0.6) ? reedBed : placeElement(iris, { x: -116, y: 70, scale: 0.92 });
  // The sprigs of the hands rise from the same corner.
  return bodyAreas.includes('hands')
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

function createLake({ y: shoreY, moon, ridges }: FarShore): SceneElement {
  const moonReflection = createMoonReflection({ radiusX: moon.radius, radiusY: moon.radius * FORESHORTENING });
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
    parts: [
      placeElement(
        { ...moonReflection, isSubject: true },
        { x: moon.x, y: shoreY + (shoreY - moon.y) * FORESHORTENING },
      ),
      ...hillReflections,
    ],
    scatters: [{ elements: [ripple], count: 7, minScale: 0.7 }],
  };
}

/** The sprigs of the hands would cross the mooring post of the boat, and the stomach bed its oar. */
function createSwanOrBoat(context: SceneContext): ScenePart {
  const { random, bodyAreas, frame } = context;
  const isSwan = bodyAreas.includes('hands') || bodyAreas.includes('stomach') || random.getBoolean();
  const y = Math.min(frame.bottom - 80, getOpenBottom(context) + 10);
  return placeElement(
    { parts: [wake, isSwan ? glidingSwan : mooredRowingBoat], isSubject: isSwan },
    { x: frame.left + 260, y, scale: 0.95 },
  );
}

export const mirrorLake: Composition = {
  id: 'rest-mirror-lake',
  motifs: REST_MOTIFS,
  createLayout: (context) => {
    const { random } = context;
    const sky = getOpenSky(context, { maxRadius: 380 });
    const radius = Math.min(FULL_MOON_RADIUS, sky.radius * 0.74);
    // The moon moves away from the swan as far as the ornaments allow.
    const moon = {
      x: sky.x + Math.max(0, sky.radius - SUBJECT_RADIUS),
      y: sky.y - sky.radius + radius + MOON_HEADROOM,
      radius,
    };
    const shoreY = Math.min(MAX_SHORE_Y, moon.y + radius + 10);
    const summits = [
      { x: moon.x - 400, y: shoreY - 140 },
      { x: moon.x + 380, y: shoreY - 136 },
    ];
    const { hills, ridges } = createHillRange(context, { summits, width: 1100, height: 150 });
    return {
      background: createNightSky(context, createFullMoonGlow(context, moon)),
      scenery: [
        placeElement({ ...createFullMoon(random), isSubject: true }, { ...moon, scale: radius / FULL_MOON_RADIUS }),
        ...ridges.flatMap((ridge, index) => createGrove(context, ridge, Math.min(910, summits[index].x))),
        ...hills,
        createLake({ y: shoreY, moon, ridges }),
        ...createWaterPlants(context),
      ],
      foreground: [createSwanOrBoat(context)],
    };
  },
};
