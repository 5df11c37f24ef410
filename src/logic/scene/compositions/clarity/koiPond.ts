import { getCountForDensity, type Composition, type SceneContext } from '../../composition';
import { createKoi, KOI_MARKINGS } from '../../elements/animals/koi';
import { createPebbles } from '../../elements/land/riverStones';
import { createLilyPad, starWaterLily } from '../../elements/plants/lilyPads';
import { createBrokenRings } from '../../elements/water/stillWater';
import { PAGE_CENTRE } from '../../engine/page';
import { fitSubject, hasAnyArea, omitForAreas, type SubjectFit } from '../../framing';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { POND_WEATHER } from '../../weather';

import { CLARITY_MOTIFS } from './clarityMotifs';

const PAIRED_SPINE = 'M-236 -24C-206 -204 -10 -224 106 -84';
const SOLITARY_SPINE = 'M-100 110C-180 -60 -70 -220 110 -224';
const RING_RADII = [290, 318, 346];
const KOI_FIT: SubjectFit = {
  bounds: { left: -390, top: -340, right: 390, bottom: 340 },
  maxScale: 1.06,
  minScaleForWidth: 1,
  target: { x: PAGE_CENTRE, y: PAGE_CENTRE },
  haloPlacement: { x: 18, y: -4, scale: 0.7 },
};

// The stones and the lilies are drawn for the upper left corner.

const BANK_STONES = [
  { x: 58, y: 54, radiusX: 96, radiusY: 86, rotation: 140 },
  { x: 250, y: 40, radiusX: 72, radiusY: 56, rotation: 10 },
  { x: 44, y: 236, radiusX: 68, radiusY: 58, rotation: 70 },
  { x: 166, y: 176, radiusX: 46, radiusY: 34, rotation: -44, isOptional: true },
  { x: 392, y: 18, radiusX: 48, radiusY: 38, rotation: -20, isOptional: true },
  { x: 20, y: 372, radiusX: 46, radiusY: 38, rotation: 100, minDensity: 0.2, isOptional: true },
];

function createLilyCluster({ random }: SceneContext): ScenePart {
  return {
    parts: [
      placeElement(createLilyPad({ radius: 156, splitDensity: 0.6 }), {
        x: 112,
        y: 116,
        rotation: random.getNumber(-60, -40),
      }),
      placeElement(starWaterLily, { x: 108, y: 108, scale: 0.76, rotation: random.getNumber(0, 60) }),
    ],
  };
}

function createBanks(context: SceneContext): ScenePart[] {
  const { left, top, right, bottom } = context.frame;
  const createStones = () => createPebbles(context.random, BANK_STONES);
  const lowerRight = hasAnyArea(context, 'hands', 'whole_body') ? createStones() : createLilyCluster(context);
  return [
    placeElement(createStones(), { x: left, y: bottom, rotation: -90 }),
    placeElement(lowerRight, { x: right, y: bottom, rotation: 180 }),
    ...omitForAreas(
      context,
      ['head', 'throat', 'chest'],
      [placeElement(createStones(), { x: right, y: top, rotation: 90 })],
    ),
    ...omitForAreas(context, ['head', 'throat', 'chest', 'not_sure', 'whole_body'], [createLilyCluster(context)]),
  ];
}

function createPond({ density }: SceneContext): SceneElement {
  return {
    accessibilityLabel: 'Pond',
    paletteSlot: 'deep',
    hasWeather: true,
    scatters: [
      {
        elements: [createLilyPad({ radius: 56 })],
        count: getCountForDensity(density, 2, 4),
        maxRotation: 180,
        minScale: 0.8,
        maxScale: 1.2,
      },
      { elements: [createBrokenRings([16, 34], 2)], count: 4, maxRotation: 90 },
    ],
  };
}

function createCirclingPair(context: SceneContext): ScenePart {
  const { random } = context;
  const markings = ['scales', random.pickItem(KOI_MARKINGS)] as const;
  // The tails make the pair wider than it is tall, so it turns upright beside the drifting leaves.
  const rotation = random.getNumber(6, 18) + (hasAnyArea(context, 'not_sure') ? 100 : 0);
  return {
    isSubject: true,
    parts: markings.map((marking, index) =>
      placeElement(createKoi({ spine: PAIRED_SPINE, marking }), { rotation: rotation + 180 * index }),
    ),
  };
}

function createKoiAroundLily({ random }: SceneContext): ScenePart {
  const koi = createKoi({ spine: SOLITARY_SPINE, marking: random.pickItem(KOI_MARKINGS) });
  return placeElement(
    { parts: [placeElement(starWaterLily, { x: 84, y: 50, scale: 0.76 }), { ...koi, isSubject: true }] },
    { x: 10, scale: 1.1, rotation: random.getNumber(-8, 8) },
  );
}

export const koiPond: Composition = {
  id: 'clarity-koi-pond',
  motifs: { ...CLARITY_MOTIFS, weather: POND_WEATHER },
  haloScale: 1.26,
  createLayout: (context) => {
    const hasRoomForPair = !hasAnyArea(context, 'hands', 'chest');
    const koi =
      hasRoomForPair && context.random.getBoolean(0.85) ? createCirclingPair(context) : createKoiAroundLily(context);
    const centre = fitSubject(context, KOI_FIT);

    return {
      background: createPond(context),
      backdrop: omitForAreas(context, ['chest'], [placeElement(createBrokenRings(RING_RADII, 5), centre)]),
      scenery: createBanks(context),
      foreground: [placeElement(koi, centre)],
    };
  },
};
