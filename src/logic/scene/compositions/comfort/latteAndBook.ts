import type { Placement } from '../../../geometry/transform';
import type { Composition, SceneContext } from '../../composition';
import { biscuit, jamBiscuit } from '../../elements/charms/teatime';
import { createCableKnit, createNordicKnit } from '../../elements/home/blanketPatterns';
import { createBlanket } from '../../elements/home/blankets';
import { openBook } from '../../elements/home/books';
import { planks } from '../../elements/home/interiors';
import { createLatte } from '../../elements/home/latte';
import { hasAnyArea } from '../../framing';
import { placeElement, type ScenePart } from '../../sceneElement';

import { COMFORT_MOTIFS } from './comfortMotifs';
import { pickBlanketStyle } from './room';

/** The blanket is thrown across the page from its top left corner. */
const BLANKET_CREASES = [
  'M-230 420C-110 470 -100 640 20 730C130 812 280 840 330 990',
  'M-170 280C-40 340 -30 520 90 620C220 730 400 740 450 920',
  'M-120 150C40 190 20 430 170 535C320 638 520 700 566 890',
  'M-70 30C80 110 110 320 270 446C410 556 610 630 680 850',
  'M0 -60C180 20 150 250 340 372C520 486 690 570 774 770',
  'M90 -120C270 -40 240 190 430 304C620 416 760 510 850 700',
  'M200 -170C340 -70 370 130 550 230C760 340 830 460 920 610',
  'M320 -210C490 -120 460 80 640 146C860 226 860 370 964 490',
];

const biscuits: ScenePart = {
  isOptional: true,
  parts: [placeElement(biscuit, { x: 108, y: 92, scale: 1.15 }), jamBiscuit],
};

/** An ornament would be lost against the knit, so the blanket is turned to leave bare floor behind it. */
function getBlanketPlacement(context: SceneContext): Placement {
  if (hasAnyArea(context, 'head', 'throat')) {
    return { x: -240, y: 760, rotation: -40 };
  }
  if (hasAnyArea(context, 'hands')) {
    return { x: 500, y: -40, rotation: 42, scale: 0.86 };
  }
  return hasAnyArea(context, 'not_sure') ? { x: 850, y: -230, rotation: 50 } : {};
}

export const latteAndBook: Composition = {
  id: 'comfort-latte-and-book',
  motifs: COMFORT_MOTIFS,
  createLayout: (context) => {
    const { random, focus } = context;
    const style = pickBlanketStyle(context, [createCableKnit, createNordicKnit]);
    const blanket = createBlanket({ creases: BLANKET_CREASES, ...style });
    // The book moves up when the bed or a side ornament would cover it and the top of the page is free.
    const isBookAbove = hasAnyArea(context, 'stomach', 'hands') && !hasAnyArea(context, 'head', 'throat');
    const bookPlacement = isBookAbove ? { x: -150, y: -290, rotation: -16 } : { x: -210, y: 290, rotation: 18 };
    return {
      background: planks,
      backdrop: [
        placeElement({ ...blanket, paletteSlot: 'pine' }, getBlanketPlacement(context)),
        placeElement(biscuits, { x: 810, y: 90 }),
      ],
      scenery: [
        placeElement(openBook, bookPlacement),
        placeElement({ ...createLatte(random), isSubject: true }, { scale: 0.94 }),
      ].map((part) => placeElement(part, focus)),
    };
  },
};
