import { getCountForDensity, type Composition, type Focus, type SceneContext } from '../../composition';
import { stone } from '../../elements/land/landforms';
import { bayLeaf } from '../../elements/plants/leaves';
import { crocus } from '../../elements/plants/meadowFlowers';
import { speck } from '../../elements/sky/stars';
import { HEART_OFFSET, HEART_ROOTS, rootHeart, rootlets } from '../../elements/trees/joinedRoots';
import { createGinkgo, createOak } from '../../elements/trees/spreadingTrees';
import { createSpruce } from '../../elements/trees/spruce';
import { fitSubject, type SubjectFit } from '../../framing';
import { createScallops } from '../../kit/alongPath';
import { closeBelow, createShapeBelow } from '../../kit/contours';
import { joinIntoShape } from '../../kit/paths';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { CONNECTION_MOTIFS } from './connectionMotifs';
import { createValleySides, TREE_PAIR } from './countryside';

const TREES_FIT: SubjectFit = {
  ...TREE_PAIR,
  bounds: { left: -480, top: -585, right: 480, bottom: 340 },
  groundDepth: 40,
};

const turf: SceneElement = {
  accessibilityLabel: 'Turf',
  paletteSlot: 'leaf',
  pathData: joinIntoShape('M800 10Q0 -90 -800 10', createScallops('M-800 46Q0 -54 800 46', { width: 50, height: -12 })),
};

const sapling: SceneElement = {
  accessibilityLabel: 'Sapling',
  linePathData: 'M0 4V-36',
  parts: [-52, 52].map((rotation) =>
    placeElement(bayLeaf, { y: -34, rotation, scale: 0.66, isMirrored: rotation < 0 }),
  ),
};

function createSoil(context: SceneContext, ground: Focus): ScenePart[] {
  const scatters = [
    {
      elements: [stone],
      count: getCountForDensity(context.density, 0, 7),
      minScale: 0.5,
      maxScale: 0.7,
      maxRotation: 20,
      clearance: 10,
    },
    { elements: [speck], count: 10 },
  ];
  const sideY = ground.y + 180 * ground.scale;
  const bottomY = ground.y + 480 * ground.scale;
  const hollowBelowRoots = `M-40 ${sideY}C100 ${sideY} 80 ${bottomY} 500 ${bottomY}S900 ${sideY} 1040 ${sideY}`;
  return [
    { accessibilityLabel: 'Soil', paletteSlot: 'coral', pathData: createShapeBelow(ground.y - 6), scatters },
    { accessibilityLabel: 'Deep soil', paletteSlot: 'deep', pathData: closeBelow(hollowBelowRoots), scatters },
  ];
}

function createTrees({ random, density }: SceneContext): ScenePart[] {
  // Only the ginkgo has enough regions for a dense page.
  const treeFactories =
    density < 0.5
      ? [createGinkgo, createOak, createSpruce]
      : [createGinkgo, random.pickItem([createOak, createSpruce])];
  const [leftTree, rightTree] = random.shuffleItems(treeFactories).map((createTree) => createTree(HEART_ROOTS));
  return [
    rootHeart,
    placeElement({ parts: [rootlets, leftTree] }, { x: -HEART_OFFSET }),
    placeElement({ parts: [rootlets, rightTree] }, { x: HEART_OFFSET, isMirrored: true }),
  ];
}

export const sharedRoots: Composition = {
  id: 'connection-shared-roots',
  motifs: CONNECTION_MOTIFS,
  createLayout: (context) => {
    const ground = fitSubject(context, TREES_FIT);
    return {
      background: { accessibilityLabel: 'Sky', paletteSlot: 'sky', hasWeather: true },
      scenery: [
        ...createValleySides(context, { floorY: ground.y + 150, height: 270 }),
        ...createSoil(context, ground),
        placeElement(
          {
            parts: [
              placeElement(context.random.pickItem([sapling, crocus]), { y: -40, scale: 1.15 }),
              turf,
              ...createTrees(context),
            ],
          },
          ground,
        ),
      ],
    };
  },
};
