import { PAGE_SIZE } from '../../../../types/lineArt';
import { getDistance } from '../../../geometry/point';
import { getCountForDensity, type Composition, type Focus, type SceneContext } from '../../composition';
import { createFlyingDove } from '../../elements/animals/flyingDove';
import { createSprig } from '../../elements/plants/foliage';
import { bayLeaf, heartLeaf, willowLeaf } from '../../elements/plants/leaves';
import { createCloudBank } from '../../elements/sky/cloudBank';
import { createOpenBirdcage } from '../../elements/structures/birdcage';
import { createTiledParapet } from '../../elements/structures/tiledParapet';
import { fitSubject, hasAnyArea, omitForAreas, type SubjectFit } from '../../framing';
import { placeElement, type ScenePart } from '../../sceneElement';

import { createOpenSky, createSwallowScatter } from './openSky';
import { SPACE_MOTIFS } from './spaceMotifs';

/** Includes the room that the cage needs, below and to the left. */
const DOVE_FIT: SubjectFit = {
  bounds: { left: -450, top: -240, right: 190, bottom: 350 },
  maxScale: 1.3,
  groundDepth: 140,
  haloPlacement: { x: 16, y: 0, scale: 1 },
  // The corner furthest from the cage.
  target: { x: PAGE_SIZE, y: 0 },
};

const PARAPET_HEIGHT = 140;
/** From the origin of the cage to its bottom corner. */
const CAGE_HALF_WIDTH = 152;
const CAGE_HALF_HEIGHT = 206;
/** Below this distance the dove would hide the cage, which is then omitted. */
const MIN_DOVE_DISTANCE = 375;

function getCagePlacement(context: SceneContext): Focus {
  const { frame, bodyAreas } = context;
  const isEnclosed = bodyAreas.length > 1 || !hasAnyArea(context, 'stomach', 'head');
  const scale = isEnclosed ? 0.92 : 1.08;
  const margin = hasAnyArea(context, 'hands', 'not_sure') ? 200 : 56;
  return {
    x: frame.left + margin + CAGE_HALF_WIDTH * scale,
    y: frame.bottom - PARAPET_HEIGHT - CAGE_HALF_HEIGHT * scale,
    scale,
  };
}

function createHangingVine({ random, density, frame }: SceneContext): ScenePart {
  const vine = createSprig({
    stem: 'M-10 70C80 130 160 150 250 130',
    leaf: random.pickItem([bayLeaf, willowLeaf, heartLeaf]),
    leafCount: getCountForDensity(density, 3, 4),
    leafScale: 0.9,
  });
  return placeElement({ ...vine, isOptional: true }, { x: frame.left, y: frame.top });
}

function createFarClouds({ random, frame }: SceneContext): ScenePart {
  const options = { random, billowWidth: 104 };
  const parts: ScenePart[] = [
    { ...createCloudBank('M600 860C660 700 900 650 1050 630', options), paletteSlot: 'rose' },
    createCloudBank('M480 900C560 790 860 780 1050 790', options),
  ];
  return placeElement({ parts }, { y: -frame.top });
}

export const openBirdcage: Composition = {
  id: 'space-open-birdcage',
  motifs: SPACE_MOTIFS,
  createLayout: (context) => {
    const { random, density, frame, focus } = context;
    const cagePlacement = getCagePlacement(context);
    const dovePlacement = fitSubject(context, DOVE_FIT);
    const hasCage = getDistance(cagePlacement, dovePlacement) >= MIN_DOVE_DISTANCE;
    const dove = placeElement({ ...createFlyingDove(random), isSubject: true }, { rotation: random.getNumber(0, 10) });
    return {
      background: createOpenSky(createSwallowScatter(density)),
      backdrop: [
        createFarClouds(context),
        ...omitForAreas(context, ['chest', 'not_sure'], [createHangingVine(context)]),
      ],
      scenery: [
        placeElement(createTiledParapet(random), { y: frame.bottom - PARAPET_HEIGHT }),
        ...(hasCage ? [placeElement(createOpenBirdcage(random), cagePlacement)] : []),
      ],
      foreground: [placeElement(dove, hasCage ? dovePlacement : focus)],
    };
  },
};
