import type { Random } from '../../../random';
import type { Composition, SceneContext } from '../../composition';
import { createSleepingCat } from '../../elements/animals/sleepingCat';
import { createCableKnit, createFairIsle, createNordicKnit, createQuilting } from '../../elements/home/blanketPatterns';
import { createBlanket } from '../../elements/home/blankets';
import { cushion } from '../../elements/home/furnishings';
import { windowSeat } from '../../elements/home/interiors';
import { createSmallMug } from '../../elements/home/mugs';
import { steamWisps } from '../../elements/home/steam';
import { curtain, valance, windowSky } from '../../elements/home/windows';
import { dahlia, daisy } from '../../elements/plants/flowers';
import { hasAnyArea, omitForAreas } from '../../framing';
import { placeElement, type ScenePart } from '../../sceneElement';

import { COMFORT_MOTIFS } from './comfortMotifs';
import { pickBlanketStyle } from './room';

/** The blanket is heaped along the seat from the right, and falls over its edge. */
const SWEEPING_CREASES = [
  'M640 -30C520 -60 440 30 300 50C100 70 -220 50 -330 130C-396 180 -386 260 -416 330',
  'M640 80C520 50 450 130 300 156C100 180 -150 150 -226 236C-274 290 -266 350 -290 420',
  'M640 190C540 160 460 236 320 264C140 296 -30 250 -104 330C-140 370 -136 410 -150 450',
  'M640 300C550 270 480 344 350 372C220 400 80 350 20 416C-4 444 -4 470 -10 500',
];

/** The blanket is spread under the cat, and hangs over the edge of the seat with one corner low. */
const HANGING_CREASES = [
  'M-200 70C-300 60 -340 110 -372 160C-404 210 -392 290 -420 350',
  'M-150 70C-220 100 -276 160 -292 230C-306 290 -296 360 -322 424',
  'M-80 60C-130 120 -186 190 -192 280C-196 350 -190 420 -208 486',
  'M0 40C-20 130 -80 210 -80 290C-80 340 -80 390 -90 436',
  'M80 40C80 130 36 210 36 290C36 330 40 370 36 412',
  'M160 40C180 120 156 190 156 260C156 290 160 320 164 346',
  'M220 50C270 90 272 150 276 214C278 250 282 290 296 326',
  'M250 40C330 36 356 84 380 126C400 160 396 204 420 246',
];

const DRAPES = [
  { creases: SWEEPING_CREASES, columnCount: 2, patterns: [createCableKnit, createNordicKnit] },
  { creases: HANGING_CREASES, patterns: [createQuilting, createFairIsle] },
];

/** Pendants replace the curtains, and any ornament that reaches the top of the page replaces the valance. */
function createCurtains(context: SceneContext): ScenePart[] {
  const { focus, frame } = context;
  if (hasAnyArea(context, 'throat')) {
    return [];
  }
  const y = focus.y - 150;
  const curtains = [
    placeElement(curtain, { x: frame.left, y }),
    placeElement(curtain, { x: frame.right, y, isMirrored: true }),
  ];
  return hasAnyArea(context, 'head', 'chest', 'whole_body', 'not_sure') ? curtains : [...curtains, valance];
}

function createFloweredCushion(random: Random): ScenePart {
  return {
    ...cushion,
    isOptional: true,
    parts: [placeElement(random.pickItem([dahlia, daisy]), { y: -10, scale: 0.86 })],
  };
}

export const windowSeatCat: Composition = {
  id: 'comfort-window-seat-cat',
  motifs: COMFORT_MOTIFS,
  createLayout: (context) => {
    const { random, focus } = context;
    const { patterns, ...drape } = random.pickItem(DRAPES);
    return {
      background: windowSky,
      backdrop: createCurtains(context),
      scenery: [
        windowSeat,
        placeElement(createFloweredCushion(random), { x: -396, y: 36, rotation: -10, scale: 0.94 }),
        createBlanket({ ...drape, ...pickBlanketStyle(context, patterns) }),
        // The rim of the halo would cut through the steam.
        ...omitForAreas(context, ['chest'], [placeElement(steamWisps, { x: -166, y: -206 })]),
        placeElement(createSmallMug(random), { x: -166, y: -36 }),
        placeElement({ ...createSleepingCat(random), isSubject: true }, { x: 20, y: 112, scale: 1.2 }),
      ].map((part) => placeElement(part, focus)),
    };
  },
};
