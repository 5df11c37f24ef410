import type { Random } from '../../../random';
import type { Composition, Focus, SceneContext, SceneLayout } from '../../composition';
import { createCableKnit, createFairIsle, createQuilting } from '../../elements/home/blanketPatterns';
import { createBlanket } from '../../elements/home/blankets';
import {
  ballOfWool,
  braidedRug,
  floorLamp,
  pedestalTable,
  pressedFlowerPicture,
} from '../../elements/home/furnishings';
import { floorboards, sprigWallpaper, vineWallpaper } from '../../elements/home/interiors';
import { createSmallMug } from '../../elements/home/mugs';
import { steamWisps } from '../../elements/home/steam';
import { archedWindow, createRoundWindow, windowSky } from '../../elements/home/windows';
import { createWingChair } from '../../elements/home/wingChair';
import { PAGE_CENTRE } from '../../engine/page';
import { hasAnyArea, omitForAreas } from '../../framing';
import { placeElement, type ScenePart } from '../../sceneElement';

import { COMFORT_MOTIFS } from './comfortMotifs';
import { pickBlanketStyle, PICTURE_WINDOW } from './room';
import { createWindowView } from './windowView';

const FLOOR_Y = 257;
const VALLEY_Y = 230;
const MAX_ROOM_SCALE = 0.94;

/** The throw hangs from the back of the chair and spills over its seat, leaving both arms and legs in view. */
const THROW_CREASES = [
  'M-6 -304C-16 -200 44 -90 20 10C4 70 -70 100 -86 170C-94 210 -92 240 -100 270',
  'M48 -304C44 -190 96 -90 76 14C60 84 -16 130 -28 304',
  'M102 -294C104 -190 140 -100 128 10C116 90 50 140 44 310',
  'M150 -270C176 -200 160 -100 170 -10C190 110 100 130 116 278',
];

const COMPANIONS = [
  placeElement(floorLamp, { x: 404, y: 320 }),
  placeElement(pressedFlowerPicture, { x: 412, y: -250 }),
];

const woolOnRug: ScenePart = { isOptional: true, parts: [braidedRug, placeElement(ballOfWool, { x: 150, y: -72 })] };

function createMugOnTable(random: Random): ScenePart {
  const mug = placeElement(createSmallMug(random), { x: 14, y: -250, isMirrored: true });
  return { parts: [pedestalTable, mug, placeElement(steamWisps, { x: 14, y: -420 })] };
}

/** The furniture is wider than the subject's circle, so it keeps nearer the centre than `focus` and never grows. */
function getRoomPlacement(focus: Focus): Focus {
  return { x: Math.max(PAGE_CENTRE, focus.x - 55), y: focus.y, scale: Math.min(focus.scale, MAX_ROOM_SCALE) };
}

/** The halo would hide the arched window, and strings and trails would cross it, so those get a wider view. */
function createSetting(context: SceneContext, room: Focus): Pick<SceneLayout, 'background' | 'backdrop'> {
  if (hasAnyArea(context, 'throat', 'not_sure')) {
    return { background: windowSky, backdrop: createWindowView(context, room.y + VALLEY_Y) };
  }
  const roomWindow = hasAnyArea(context, 'chest')
    ? createRoundWindow(PICTURE_WINDOW)
    : placeElement(placeElement(archedWindow, { x: -266, y: FLOOR_Y }), room);
  return { background: hasAnyArea(context, 'head') ? sprigWallpaper : vineWallpaper, backdrop: [roomWindow] };
}

export const readingChair: Composition = {
  id: 'comfort-reading-chair',
  motifs: COMFORT_MOTIFS,
  createLayout: (context) => {
    const { random, focus } = context;
    const room = getRoomPlacement(focus);
    const companions = omitForAreas(context, ['throat', 'chest', 'not_sure'], [random.pickItem(COMPANIONS)]);
    const style = pickBlanketStyle(context, [createQuilting, createFairIsle, createCableKnit]);
    const drape = createBlanket({ creases: THROW_CREASES, startSag: -0.22, ...style });
    return {
      ...createSetting(context, room),
      scenery: [
        placeElement(floorboards, { y: FLOOR_Y }),
        { isOptional: true, parts: companions },
        placeElement(woolOnRug, { x: 120, y: 550 }),
        placeElement({ ...createWingChair(random, drape), isSubject: true }, { x: 60, y: 50 }),
      ].map((part) => placeElement(part, room)),
      foreground: [placeElement(placeElement(createMugOnTable(random), { x: -306, y: 490 }), room)],
    };
  },
};
