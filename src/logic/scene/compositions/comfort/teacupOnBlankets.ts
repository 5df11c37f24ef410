import type { Random } from '../../../random';
import type { Composition } from '../../composition';
import { createCableKnit, createNordicKnit, createQuilting } from '../../elements/home/blanketPatterns';
import { createBlanket } from '../../elements/home/blankets';
import { createFringe } from '../../elements/home/blanketTrims';
import { createFoldedBlanket, foldedBlanketTop } from '../../elements/home/foldedBlankets';
import { floorboards, vineWallpaper } from '../../elements/home/interiors';
import { createTeacup } from '../../elements/home/teacups';
import { createRoundWindow } from '../../elements/home/windows';
import { hasAnyArea } from '../../framing';
import { placeElement, type ScenePart } from '../../sceneElement';

import { COMFORT_MOTIFS } from './comfortMotifs';
import { createPictureWindow, getSteam } from './room';
import { createWindowView } from './windowView';

const ROUND_WINDOW = { x: 500, y: 450, radius: 370 };

/** The end of a blanket that spills from under the top of the stack. */
const LOOSE_END_CREASES = [
  'M-250 10C-340 30 -366 80 -378 120C-384 140 -392 156 -402 170',
  'M-190 20C-250 60 -274 100 -282 140C-286 165 -290 185 -296 204',
  'M-120 30C-164 70 -180 110 -184 186',
  'M-30 40C-80 76 -86 130 -78 200',
];

function createBlanketStack(random: Random): ScenePart {
  const [topPattern, middlePattern] = random.shuffleItems([createCableKnit, createNordicKnit]);
  return {
    parts: [
      placeElement(createFoldedBlanket(random.pickItem([topPattern, createQuilting]), 'deep'), {
        y: 224,
        scaleX: 1.06,
      }),
      placeElement(createFoldedBlanket(middlePattern, 'gold'), { y: 112, scaleX: 1.03 }),
      createBlanket({
        creases: LOOSE_END_CREASES,
        pattern: middlePattern,
        trim: createFringe,
      }),
      foldedBlanketTop,
      createFoldedBlanket(topPattern, 'coral'),
    ],
  };
}

export const teacupOnBlankets: Composition = {
  id: 'comfort-teacup-on-blankets',
  motifs: COMFORT_MOTIFS,
  createLayout: (context) => {
    const { random, focus } = context;
    // Only the canopy and the bed keep clear of the round window's frame.
    const setting = hasAnyArea(context, 'throat', 'chest', 'hands', 'whole_body', 'not_sure')
      ? createPictureWindow(context, createWindowView(context, focus.y + 240 * focus.scale))
      : { background: vineWallpaper, backdrop: [createRoundWindow(ROUND_WINDOW)] };
    return {
      ...setting,
      scenery: [
        placeElement(floorboards, { y: 270 }),
        placeElement(createBlanketStack(random), { y: 216 }),
        placeElement(getSteam(context), { y: -200, scale: 0.9 }),
        placeElement({ ...createTeacup(random), isSubject: true }, { y: 96, scale: 1.06 }),
      ].map((part) => placeElement(part, focus)),
    };
  },
};
