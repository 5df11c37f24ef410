import { PAGE_SIZE } from '../../../../types/lineArt';
import { getCountForDensity, type Composition, type SceneContext } from '../../composition';
import { swallow } from '../../elements/animals/birds';
import { createFolkSwallow } from '../../elements/animals/folkSwallow';
import { mountain } from '../../elements/land/landforms';
import { createCloudBank } from '../../elements/sky/cloudBank';
import { createScallopedSea } from '../../elements/water/scallopedSea';
import { fitSubject, omitForAreas, type SubjectFit } from '../../framing';
import { createDividers, createPetalDividers } from '../../kit/patterns';
import { createCircle, createRosette } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { createOpenSky } from './openSky';
import { SPACE_MOTIFS } from './spaceMotifs';

const SWALLOW_FIT: SubjectFit = {
  bounds: { left: -335, top: -280, right: 335, bottom: 405 },
  maxScale: 1.2,
  groundDepth: 140,
  haloPlacement: { x: -10, y: 12, scale: 0.67 },
};
const BANKING_ANGLE = 38;
const SEA_HEIGHT = 150;
const SUN_RAY_COUNT = 14;

const risingSun: SceneElement = {
  accessibilityLabel: 'Sun',
  parts: [
    {
      name: 'ray',
      paletteSlot: 'coral',
      pathData: createRosette({ count: SUN_RAY_COUNT, innerRadius: 94, outerRadius: 128, petalShape: 'pointed' }),
      parts: [createDividers(createPetalDividers({ count: SUN_RAY_COUNT, radius: 96 }), 0.6)],
    },
    { paletteSlot: 'gold', pathData: createCircle({ radius: 68 }) },
  ],
};

/** Each stands on the horizon, below the nearer wing. */
const LANDMARKS = [
  placeElement(risingSun, { x: 700, y: 24 }),
  placeElement({ ...mountain, accessibilityLabel: 'Island' }, { x: 700, y: 66, scale: 0.6, scaleX: 1.3 }),
];

/** Two banks of cloud that hang from the top right corner. */
function createOverheadClouds({ random }: SceneContext): ScenePart {
  const options = { random, billowWidth: 92 };
  const parts: ScenePart[] = [
    { ...createCloudBank('M-50 740C80 800 220 900 330 1050', options), paletteSlot: 'rose' },
    createCloudBank('M-50 870C40 900 120 970 170 1050', options),
  ];
  return placeElement({ parts, isOptional: true }, { x: PAGE_SIZE, y: PAGE_SIZE, rotation: 180 });
}

export const soaringSwallow: Composition = {
  id: 'space-soaring-swallow',
  motifs: SPACE_MOTIFS,
  haloScale: 1.32,
  createLayout: (context) => {
    const { random, density, frame } = context;
    const horizonY = (frame.bottom + PAGE_SIZE) / 2 - SEA_HEIGHT;
    const placement = fitSubject(context, SWALLOW_FIT);
    return {
      background: createOpenSky({
        elements: [placeElement(swallow, { rotation: -40 })],
        count: getCountForDensity(density, 2, 4),
        minScale: 0.75,
        maxScale: 0.85,
        maxRotation: 14,
      }),
      backdrop: omitForAreas(
        context,
        ['chest'],
        [
          createOverheadClouds(context),
          placeElement({ ...random.pickItem(LANDMARKS), isOptional: true }, { y: horizonY }),
        ],
      ),
      scenery: [placeElement(createScallopedSea(random, density), { y: horizonY })],
      foreground: [
        placeElement({ ...createFolkSwallow(random), isSubject: true }, { ...placement, rotation: BANKING_ANGLE }),
      ],
    };
  },
};
