import type { Composition, SceneContext } from '../../composition';
import { crackedBoulder, crag, roundBoulder } from '../../elements/boulders';
import { gardenPine } from '../../elements/gardenPine';
import { mountain } from '../../elements/land';
import { createFern, grassTuft } from '../../elements/plants';
import { createRippleRings } from '../../elements/stillWater';
import { fir } from '../../elements/trees';
import { createWaterfall, foamBillow } from '../../elements/waterfall';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { CLARITY_MOTIFS } from './clarityMotifs';
import {
  CLEAR_SKY,
  createHazySun,
  createOpenWater,
  createPebbleHeap,
  hasAnyArea,
  MAX_SUBJECT_X,
  omitForAreas,
  placeInCorner,
} from './waterside';

// Both falls have their lip at y -180 and meet the pool at y 320.

function createPlunge([boulder, otherBoulder]: SceneElement[]): ScenePart[] {
  return [
    placeElement(crag, { x: -215, y: 170, scaleY: 1.34, isMirrored: true }),
    placeElement(crag, { x: 205, y: 170, scaleY: 1.28 }),
    placeElement(otherBoulder, { x: -500, y: 310, scale: 0.9 }),
    placeElement(boulder, { x: 490, y: 310, scale: 0.9 }),
    placeElement(otherBoulder, { x: -270, y: 320, scale: 1.15, scaleY: 1.1 }),
    placeElement(boulder, { x: 270, y: 320, scale: 1.15, scaleY: 1.05, isMirrored: true }),
    placeElement(createWaterfall({ topWidth: 240, bottomWidth: 440, height: 500, drift: 30, splitDensity: 0.65 }), {
      x: -10,
      y: -180,
    }),
    placeElement(foamBillow, { x: 150, y: 318, scale: 0.92 }),
    placeElement(foamBillow, { x: -104, y: 330 }),
  ];
}

function createCascade([boulder, otherBoulder]: SceneElement[]): ScenePart[] {
  return [
    placeElement(crag, { x: -250, y: 180, scaleY: 1.38, isMirrored: true }),
    placeElement(crag, { x: 136, y: 130, scale: 1.15, scaleX: 1.15 }),
    placeElement(createWaterfall({ topWidth: 192, bottomWidth: 310, height: 250, drift: 20 }), { x: -80, y: -180 }),
    placeElement(boulder, { x: -480, y: 310 }),
    placeElement(otherBoulder, { x: -240, y: 320, scale: 1.3 }),
    placeElement(boulder, { x: 360, y: 320, scale: 1.35, isMirrored: true }),
    placeElement(createWaterfall({ topWidth: 288, bottomWidth: 430, height: 260, drift: 60 }), { x: 20, y: 66 }),
    placeElement(foamBillow, { x: -66, y: 60, scaleY: 0.85 }),
    placeElement(foamBillow, { x: 190, y: 320, scale: 0.9, isMirrored: true }),
    placeElement(foamBillow, { x: -20, y: 336 }),
  ];
}

const hillside: SceneElement = {
  accessibilityLabel: 'Hillside',
  paletteSlot: 'leaf',
  pathData: 'M-640 40C-500 20 -420 -50 -260 -70H240C400 -50 480 10 640 30V270H-640Z',
  scatters: [{ elements: [grassTuft], count: 4 }],
};

/** What rises behind the rocks. */
function createSkyline(context: SceneContext): ScenePart[] {
  const { random } = context;
  const distantView = random.pickItem([
    createHazySun(context, { x: -120, y: -250, radius: 120 }),
    [placeElement(mountain, { x: -80, y: -130, scale: 0.85 })],
  ]);
  return [
    ...omitForAreas(context, ['head', 'throat', 'not_sure'], distantView),
    placeElement({ ...fir, isOptional: true }, { x: -430, y: 10 }),
    placeElement(
      { ...random.pickItem([gardenPine, placeElement(fir, { y: 24 })]), isOptional: true },
      { x: 170, y: -196, scale: 0.9, isMirrored: true },
    ),
    placeElement({ ...fir, isOptional: true }, { x: 414, y: 20, scale: 1.1 }),
  ];
}

function createShore(context: SceneContext): ScenePart[] {
  const frond = placeElement(
    { ...createFern({ spine: 'M0 0C-10 -150 40 -290 190 -340', width: 130 }), isOptional: true },
    { x: 44, y: -70 },
  );
  return [
    placeInCorner(context, 'left', [frond, createPebbleHeap(context)]),
    placeInCorner(context, 'right', [createPebbleHeap(context)]),
  ];
}

function getFallsY(context: SceneContext): number {
  if (hasAnyArea(context, 'throat', 'chest')) {
    return 510;
  }
  return hasAnyArea(context, 'stomach') ? 460 : 480;
}

export const boulderFalls: Composition = {
  id: 'clarity-boulder-falls',
  motifs: CLARITY_MOTIFS,
  createLayout: (context) => {
    const { random, focus } = context;
    const origin = { x: Math.min(focus.x, MAX_SUBJECT_X), y: getFallsY(context) };
    const createFalls = random.pickItem([createPlunge, createCascade]);
    const parts = [
      placeElement(createRippleRings({ innerRadius: 330, count: 2 }), { y: 340 }),
      ...omitForAreas(context, ['chest'], createSkyline(context)),
      hillside,
      ...createFalls(random.shuffleItems([roundBoulder, crackedBoulder])),
    ];

    return {
      background: { ...CLEAR_SKY, paletteSlot: 'cream' },
      scenery: [createOpenWater('Pool', origin.y + 270), placeElement({ parts }, origin), ...createShore(context)],
    };
  },
};
