import type { Composition, SceneContext } from '../../composition';
import { craggyCliff } from '../../elements/land/cliffs';
import { mountain } from '../../elements/land/landforms';
import { createFern } from '../../elements/plants/foliage';
import { gardenPine } from '../../elements/trees/gardenPine';
import { fir } from '../../elements/trees/smallTrees';
import { createRippleRings } from '../../elements/water/stillWater';
import { createWaterfall, foamBillow } from '../../elements/water/waterfall';
import { PAGE_CENTRE } from '../../engine/page';
import { fitSubject, omitForAreas, type SubjectFit } from '../../framing';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { CLARITY_MOTIFS } from './clarityMotifs';
import { CLEAR_SKY, createHazySun, createPebbleHeap, placeInCorner } from './waterside';

// The gorge is drawn around an origin midway down the fall, which has its lip at y -160 and meets the pool at y 300.

const FALLS_FIT: SubjectFit = {
  bounds: { left: -300, top: -350, right: 300, bottom: 340 },
  minScale: 1,
  maxScale: 1,
  target: { x: PAGE_CENTRE, y: 490 },
};

const pool: SceneElement = {
  accessibilityLabel: 'Pool',
  paletteSlot: 'deep',
  pathData: 'M-640 330C-480 330 -380 276 -220 270H220C380 276 480 330 640 330V640H-640Z',
  parts: [placeElement(createRippleRings({ innerRadius: 310, count: 2 }), { y: 320 })],
};

const cliffs = [
  placeElement(craggyCliff, { x: -104, y: -190 }),
  placeElement(craggyCliff, { x: 104, y: -168, isMirrored: true }),
  placeElement(craggyCliff, { x: -176, y: 100, rotation: 8 }),
  placeElement(craggyCliff, { x: 180, y: 130, rotation: -8, isMirrored: true }),
];

/** Arches out of the lower left corner, from behind the pebbles. */
const bankFern = createFern({ spine: 'M40 -70C30 -220 80 -330 210 -360', width: 130 });

const plunge: ScenePart[] = [
  placeElement(createWaterfall({ topWidth: 240, bottomWidth: 560, height: 470, drift: 0, splitDensity: 0.5 }), {
    y: -160,
  }),
  ...cliffs,
];

const cascade: ScenePart[] = [
  placeElement(createWaterfall({ topWidth: 240, bottomWidth: 380, height: 250, drift: 0, splitDensity: 0.8 }), {
    y: -160,
  }),
  ...cliffs,
  placeElement(createWaterfall({ topWidth: 336, bottomWidth: 600, height: 240, drift: 0, splitDensity: 0.8 }), {
    y: 76,
  }),
  placeElement(foamBillow, { y: 62, scaleX: 1.08, scaleY: 0.85 }),
];

/** What rises behind the cliffs. */
function createSkyline(context: SceneContext): ScenePart[] {
  const { random } = context;
  const distantView = random.pickItem([
    createHazySun(context, { x: 0, y: -230, radius: 140 }),
    [placeElement(mountain, { x: -10, y: -140, scale: 0.9 })],
  ]);
  const trees = [
    placeElement(fir, { x: -370, y: -280, scale: 0.72 }),
    random.pickItem([
      placeElement(gardenPine, { x: 420, y: -250, scale: 0.84 }),
      placeElement(fir, { x: 320, y: -228, scale: 0.85 }),
    ]),
  ];
  return [
    ...omitForAreas(context, ['head', 'throat', 'not_sure'], distantView),
    ...omitForAreas(context, ['head', 'throat', 'not_sure', 'whole_body'], trees),
  ];
}

export const boulderFalls: Composition = {
  id: 'clarity-boulder-falls',
  motifs: CLARITY_MOTIFS,
  createLayout: (context) => {
    const gorge = [
      ...omitForAreas(context, ['chest'], createSkyline(context)),
      ...context.random.pickItem([plunge, cascade]),
      pool,
      placeElement(foamBillow, { x: 124, y: 286, scale: 0.92, isMirrored: true }),
      placeElement(foamBillow, { x: -112, y: 296 }),
    ];
    return {
      background: { ...CLEAR_SKY, paletteSlot: 'cream' },
      scenery: [
        placeElement({ parts: gorge }, fitSubject(context, FALLS_FIT)),
        placeInCorner(context, 'left', [createPebbleHeap(context)]),
        placeInCorner(context, 'right', [...omitForAreas(context, ['hands'], [bankFern]), createPebbleHeap(context)]),
      ],
    };
  },
};
