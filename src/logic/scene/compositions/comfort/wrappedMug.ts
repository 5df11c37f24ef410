import type { Composition } from '../../composition';
import { createCableKnit, createNordicKnit } from '../../elements/home/blanketPatterns';
import { createBlanket } from '../../elements/home/blankets';
import { floorboards } from '../../elements/home/interiors';
import { createLargeMug, whippedCream } from '../../elements/home/mugs';
import { placeElement } from '../../sceneElement';

import { COMFORT_MOTIFS } from './comfortMotifs';
import { createPictureWindow, getSteam, pickBlanketStyle } from './room';
import { createWindowView } from './windowView';

/** The bulk of the blanket, which spreads off the page to the left. */
const UNDER_CREASES = [
  'M-200 150C-300 130 -340 116 -440 150C-540 186 -620 170 -720 200',
  'M-150 232C-260 222 -320 206 -420 240C-520 276 -610 260 -720 296',
  'M-100 304C-200 300 -280 290 -380 330C-480 372 -580 356 -700 400',
  'M-20 346C-120 384 -210 372 -320 420C-420 466 -540 460 -660 510',
  'M90 410C-10 480 -140 462 -250 516C-350 566 -480 570 -600 620',
];

/** The roll that comes round the right of the mug. */
const ROLL_CREASES = [
  'M177 98C146 136 80 150 -20 160',
  'M177 86C290 96 250 200 60 250',
  'M177 74C400 56 390 290 140 340',
];

/** The end that comes round the left of the mug and falls over the rest. */
const OVER_CREASES = [
  'M-176 -14C-370 -4 -410 220 -220 304C-110 352 -10 370 30 470',
  'M-177 0C-310 24 -300 180 -146 240C-20 288 110 310 166 446',
  'M-177 14C-240 50 -206 140 -80 180C70 226 220 260 290 400',
  'M-177 28C-156 70 -100 98 0 122C150 158 310 190 386 314',
];

export const wrappedMug: Composition = {
  id: 'comfort-wrapped-mug',
  motifs: COMFORT_MOTIFS,
  createLayout: (context) => {
    const { random, focus } = context;
    const { pattern, trim } = pickBlanketStyle(context, [createCableKnit, createNordicKnit]);
    const topping = random.getBoolean(0.4) ? whippedCream : placeElement(getSteam(context), { y: -226, scale: 0.84 });
    return {
      ...createPictureWindow(context, createWindowView(context, focus.y + 50)),
      scenery: [
        placeElement({ ...floorboards, accessibilityLabel: 'Table', paletteSlot: 'cream' }, { y: 56 }),
        placeElement({ parts: [{ ...createLargeMug(random), isSubject: true }, topping] }, { y: -10 }),
        createBlanket({ creases: UNDER_CREASES, sags: [0.1], pattern }),
        createBlanket({ creases: ROLL_CREASES, sags: [0], pattern }),
        createBlanket({ creases: OVER_CREASES, sags: [0.12], pattern, trim }),
      ].map((part) => placeElement(part, focus)),
    };
  },
};
