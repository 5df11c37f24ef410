import type { Random } from '../../../random';
import type { Composition, Focus } from '../../composition';
import { createCableKnit, createFairIsle, createQuilting } from '../../elements/blanketPatterns';
import { createBlanket } from '../../elements/blankets';
import { ballOfWool, braidedRug, floorLamp, pedestalTable, pressedFlowerPicture } from '../../elements/furnishings';
import { floorboards } from '../../elements/interiors';
import { createSmallMug } from '../../elements/mugs';
import { steamWisps } from '../../elements/steam';
import { archedWindow, createRoundWindow } from '../../elements/windows';
import { createWingChair } from '../../elements/wingChair';
import { PAGE_CENTRE } from '../../engine/page';
import { placeElement, type ScenePart } from '../../sceneElement';

import { COMFORT_MOTIFS } from './comfortMotifs';
import { getWall, hasAnyBodyArea, pickBlanketStyle, PICTURE_WINDOW } from './room';

const FLOOR_Y = 257;
const MAX_ROOM_SCALE = 0.94;

/** The throw hangs from the back of the chair, over its arm and seat. */
const THROW_CREASES = [
  'M44 -300C24 -190 96 -90 76 20C66 80 20 110 10 170C4 210 6 230 0 262',
  'M106 -296C104 -180 150 -90 138 10C128 80 100 130 98 306',
  'M166 -286C190 -180 180 -100 200 -20C216 60 190 150 204 312',
  'M218 -262C256 -200 226 -110 248 -50C304 -10 274 130 300 262',
];

const COMPANIONS = [
  placeElement(floorLamp, { x: 404, y: 320 }),
  placeElement(pressedFlowerPicture, { x: 412, y: -250 }),
];

const woolOnRug: ScenePart = { isOptional: true, parts: [braidedRug, placeElement(ballOfWool, { x: -130, y: -72 })] };

function createMugOnTable(random: Random): ScenePart {
  const mug = placeElement(createSmallMug(random), { x: 14, y: -250, isMirrored: true });
  return { parts: [pedestalTable, mug, placeElement(steamWisps, { x: 14, y: -420 })] };
}

/** The furniture is wider than the subject's circle, so it keeps nearer the centre than `focus` and never grows. */
function getRoomPlacement(focus: Focus): Focus {
  return { x: Math.max(PAGE_CENTRE, focus.x - 55), y: focus.y, scale: Math.min(focus.scale, MAX_ROOM_SCALE) };
}

export const readingChair: Composition = {
  id: 'comfort-reading-chair',
  motifs: COMFORT_MOTIFS,
  createLayout: (context) => {
    const { random, focus, bodyAreas } = context;
    const room = getRoomPlacement(focus);
    // The halo would hide the arched window.
    const roomWindow = bodyAreas.includes('chest')
      ? createRoundWindow(PICTURE_WINDOW)
      : placeElement(placeElement(archedWindow, { x: -266, y: FLOOR_Y }), room);
    const companions = hasAnyBodyArea(context, ['chest', 'not_sure']) ? [] : [random.pickItem(COMPANIONS)];
    const style = pickBlanketStyle(context, [createQuilting, createFairIsle, createCableKnit]);
    const chair = { ...createWingChair(random), isSubject: true };
    return {
      background: getWall(context),
      backdrop: [roomWindow],
      scenery: [
        placeElement(floorboards, { y: FLOOR_Y }),
        { isOptional: true, parts: companions },
        placeElement(woolOnRug, { x: 120, y: 550 }),
        placeElement(
          { parts: [chair, createBlanket({ creases: THROW_CREASES, startSag: -0.22, ...style })] },
          { x: 60, y: 50 },
        ),
      ].map((part) => placeElement(part, room)),
      foreground: [placeElement(placeElement(createMugOnTable(random), { x: -306, y: 490 }), room)],
    };
  },
};
