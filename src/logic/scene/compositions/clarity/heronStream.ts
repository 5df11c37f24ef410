import { PAGE_SIZE } from '../../../../types/lineArt';
import { getCountForDensity, type Composition, type Focus, type SceneContext } from '../../composition';
import { createHeron } from '../../elements/animals/heron';
import { mountain } from '../../elements/land/landforms';
import { createPebbles } from '../../elements/land/riverStones';
import { flatRock } from '../../elements/land/rocks';
import { bulrush } from '../../elements/plants/foliage';
import { iris } from '../../elements/plants/iris';
import { createWillowStrands } from '../../elements/trees/willowStrands';
import { createCurrents } from '../../elements/water/stillWater';
import { createWaveRows, ringedFanWave } from '../../elements/water/swells';
import { PAGE_CENTRE } from '../../engine/page';
import { fitSubject, hasAnyArea, omitForAreas, type SubjectFit } from '../../framing';
import { placeElement, type ScenePart } from '../../sceneElement';

import { CLARITY_MOTIFS } from './clarityMotifs';
import { CLEAR_SKY, createHazySun } from './waterside';

const HERON_HEIGHT = 600;
const HERON_FIT: SubjectFit = {
  bounds: { left: -300, top: -HERON_HEIGHT - 20, right: 300, bottom: 100 },
  maxScale: 1.1,
  minScaleForWidth: 1.1,
  groundDepth: 126,
  target: { x: PAGE_CENTRE, y: PAGE_SIZE },
};
const FAN_ROWS = { x: 42, spacingX: 184, spacingY: 58, scale: 0.84 };
const BANK_PLANTS: ScenePart[] = [
  { ...iris, isOptional: true },
  placeElement({ ...bulrush, isOptional: true }, { scaleX: 1.05, scaleY: 1.3 }),
];

/** The tall plant stands under the beak and the short one beyond the tail. */
function createBankPlants(context: SceneContext, waterY: number): { tallPlant: ScenePart; shortPlant: ScenePart } {
  const { random, frame } = context;
  const [firstPlant, secondPlant] = random.shuffleItems(BANK_PLANTS);
  const tallScale = hasAnyArea(context, 'throat') ? 0.86 : 1.02;
  return {
    tallPlant: placeElement(firstPlant, { x: frame.left + 116, y: waterY + 40, scale: tallScale }),
    shortPlant: placeElement(
      { ...secondPlant, minDensity: 0.2 },
      { x: frame.right - 96, y: waterY + 70, scale: 0.86, isMirrored: true },
    ),
  };
}

function createMountainSunrise(context: SceneContext): ScenePart[] {
  return [
    ...createHazySun(context, { x: -292, y: -176, radius: 110 }),
    placeElement(mountain, { x: -292, y: 36, scale: 0.9 }),
  ];
}

function createPerch({ random }: SceneContext): ScenePart {
  const pebbles = createPebbles(random, [
    { x: -176, y: 92, radiusX: 80, radiusY: 66, rotation: -8 },
    { x: 240, y: 92, radiusX: 70, radiusY: 60, rotation: 8 },
  ]);
  return { parts: [placeElement(flatRock, { x: 20, y: 136, scaleY: 1.2 }), pebbles] };
}

function createNearWater(context: SceneContext, feet: Focus): ScenePart {
  const { random, density, frame } = context;
  const top = feet.y + 92 * feet.scale;
  return density > random.getNumber(0.1, 0.6)
    ? { parts: createWaveRows([ringedFanWave], { ...FAN_ROWS, y: top + 88, maxY: frame.bottom + 68 }) }
    : createCurrents(context, { top, bottom: frame.bottom });
}

export const heronStream: Composition = {
  id: 'clarity-heron-stream',
  motifs: CLARITY_MOTIFS,
  haloScale: 1.28,
  createLayout: (context) => {
    const { random, density, frame } = context;
    const feet = fitSubject(context, HERON_FIT);
    const farWaterY = feet.y - 10;
    // Only the bowed head fits inside the chest halo.
    const poseName = hasAnyArea(context, 'chest') || random.getBoolean() ? 'bowed' : 'upright';
    const heron = placeElement({ ...createHeron(poseName), isSubject: true }, { y: -HERON_HEIGHT / 2 });
    const maxStrandCount = hasAnyArea(context, 'whole_body', 'not_sure') ? 2 : 3;
    const strandCount = getCountForDensity(density, 1, maxStrandCount);
    const willow = placeElement(createWillowStrands(strandCount), { x: frame.right, y: frame.top, isMirrored: true });
    const { tallPlant, shortPlant } = createBankPlants(context, farWaterY);
    const hasMountain = !hasAnyArea(context, 'chest', 'hands', 'not_sure') && random.getBoolean(0.45);
    const distantView = hasMountain
      ? createMountainSunrise(context)
      : createHazySun(context, { x: 44, y: -205, radius: 258 });

    return {
      background: CLEAR_SKY,
      backdrop: [placeElement({ parts: distantView }, feet)],
      scenery: [
        ...omitForAreas(context, ['head', 'throat', 'chest'], [willow]),
        ...(hasMountain ? [] : omitForAreas(context, ['chest'], [tallPlant])),
        ...omitForAreas(context, ['chest', 'whole_body', 'not_sure'], [shortPlant]),
        createCurrents(context, { top: farWaterY, bottom: farWaterY + 60 }),
        placeElement(createPerch(context), feet),
        createNearWater(context, feet),
      ],
      foreground: [placeElement(heron, feet)],
    };
  },
};
