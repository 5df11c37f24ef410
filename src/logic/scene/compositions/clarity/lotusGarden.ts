import type { Composition, SceneContext } from '../../composition';
import { createPebbles, steppingStone } from '../../elements/land/riverStones';
import { lotus } from '../../elements/plants/flowers';
import { createLilyPad } from '../../elements/plants/lilyPads';
import { standingLotusBud, standingLotusLeaf } from '../../elements/plants/lotusStems';
import { createOpenLotus } from '../../elements/plants/openLotus';
import { stoneLantern } from '../../elements/structures/lanterns';
import { createRippleRings } from '../../elements/water/stillWater';
import { fitSubject, hasAnyArea, omitForAreas, type SubjectFit } from '../../framing';
import { repeatPath } from '../../kit/paths';
import { createDots, createRays, getRadialPlacements } from '../../kit/patterns';
import { placeElement, type ScenePart } from '../../sceneElement';

import { CLARITY_MOTIFS } from './clarityMotifs';
import { CLEAR_SKY, createOpenWater, placeInCorner } from './waterside';

const LOTUS_FIT: SubjectFit = {
  bounds: { left: -310, top: -270, right: 310, bottom: 220 },
  maxScale: 1.06,
  minScale: 0.94,
  target: { x: 490, y: 490 },
  haloPlacement: { x: 0, y: 32, scale: 1 },
};

const LONG_RAY_FAN = { count: 5, startAngle: -116, endAngle: -64 };
const SHORT_RAY_FAN = { count: 6, startAngle: -122.5, endAngle: -57.5 };

/** Measured from the side of the frame and the waterline. */
const SHORE_PEBBLES = [
  { x: 70, y: -60, radiusX: 52, radiusY: 42, rotation: 6, minDensity: 0.5 },
  { x: 136, y: 4, radiusX: 58, radiusY: 38, rotation: -6, minDensity: 0.2 },
  { x: 38, y: -2, radiusX: 80, radiusY: 54, rotation: 6 },
];

const glow: ScenePart = {
  accessibilityLabel: 'Bead of light',
  detailPathData: [
    createRays({ ...LONG_RAY_FAN, innerRadius: 286, outerRadius: 336 }),
    createRays({ ...SHORT_RAY_FAN, innerRadius: 280, outerRadius: 310 }),
  ],
  parts: [
    { maxDensity: 0.6, solidPathData: createDots(getRadialPlacements({ ...LONG_RAY_FAN, radius: 354 }), 5) },
    {
      minDensity: 0.6,
      paletteSlot: 'gold',
      pathData: repeatPath(
        'M0 0C-36 -34 -16 -54 0 -54C16 -54 36 -34 0 0Z',
        getRadialPlacements({ ...LONG_RAY_FAN, radius: 352 }),
      ),
    },
  ],
};

function createStems(context: SceneContext, waterY: number): ScenePart[] {
  const { random, frame } = context;
  const [leftStem, rightStem] = random.shuffleItems([standingLotusLeaf, standingLotusBud]);
  // Under the canopy or inside the border there is room only for buds.
  if (hasAnyArea(context, 'head', 'whole_body')) {
    const bud = { ...standingLotusBud, isOptional: true };
    return [
      placeElement(bud, { x: frame.left + 72, y: waterY + 170 }),
      placeElement(bud, { x: frame.right - 72, y: waterY + 190, isMirrored: true }),
    ];
  }
  return [
    placeElement({ ...leftStem, isOptional: true }, { x: 126, y: waterY + 10, scale: 1.04 }),
    placeElement({ ...rightStem, isOptional: true }, { x: 874, y: waterY + 20, scale: 1.04, isMirrored: true }),
  ];
}

function createFarShore({ random, frame }: SceneContext, waterY: number): ScenePart[] {
  return [
    placeElement(createPebbles(random, SHORE_PEBBLES), { x: frame.left, y: waterY }),
    placeElement(createPebbles(random, SHORE_PEBBLES), { x: frame.right, y: waterY, isMirrored: true }),
  ];
}

/** The stones cross the foreground to a lantern, or to a small lotus where a lantern would not fit. */
function createStonePath(context: SceneContext): ScenePart {
  const lantern = [
    placeElement(steppingStone, { x: 130, y: -70, scaleX: 1.2 }),
    placeElement(stoneLantern, { x: 130, y: -66, scale: 0.9 }),
  ];
  const smallLotus = [
    placeElement(createLilyPad({ radius: 124, aspectRatio: 0.42 }), { x: 160, y: -76 }),
    placeElement(lotus, { x: 160, y: -64, scale: 0.86 }),
  ];
  const middleStones = [
    placeElement(steppingStone, { x: 400, y: -112, scale: 0.88, isMirrored: true }),
    placeElement(steppingStone, { x: 630, y: -104, scale: 0.96 }),
  ];
  const hasLantern = !hasAnyArea(context, 'hands', 'whole_body', 'not_sure') && context.random.getBoolean(0.8);
  return placeInCorner(context, 'right', [
    ...(hasLantern ? lantern : smallLotus),
    ...omitForAreas(context, ['stomach'], middleStones),
    placeElement(steppingStone, { x: 876, y: -134, scale: 1.02, isMirrored: true }),
  ]);
}

export const lotusGarden: Composition = {
  id: 'clarity-lotus-garden',
  motifs: CLARITY_MOTIFS,
  createLayout: (context) => {
    const centre = fitSubject(context, LOTUS_FIT);
    const waterY = centre.y + 92;
    const ripples = placeElement(createRippleRings({ innerRadius: 340, count: context.density > 0.2 ? 1 : 0 }), {
      y: 166,
      scaleY: 1.5,
    });
    const pad = placeElement(createLilyPad({ radius: 262, aspectRatio: 0.44, splitDensity: 0.6 }), {
      y: 146,
      isMirrored: true,
    });

    return {
      background: CLEAR_SKY,
      backdrop: omitForAreas(context, ['head', 'throat', 'chest'], [placeElement(glow, centre)]),
      scenery: [
        ...createStems(context, waterY),
        createOpenWater('Pond', waterY),
        placeElement(ripples, centre),
        ...omitForAreas(context, ['hands', 'whole_body'], createFarShore(context, waterY)),
        placeElement(pad, centre),
        createStonePath(context),
      ],
      foreground: [placeElement({ ...createOpenLotus(context.random), isSubject: true }, centre)],
    };
  },
};
