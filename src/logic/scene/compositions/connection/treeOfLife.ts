import { SUBJECT_RADIUS, type Composition, type Focus, type SceneContext } from '../../composition';
import { songbird } from '../../elements/animals/birds';
import { restingDoe } from '../../elements/animals/deer';
import { carvedHeart } from '../../elements/charms/woodlandCharms';
import { tulip, wildRose } from '../../elements/plants/flowers';
import { bayLeaf, heartLeaf } from '../../elements/plants/leaves';
import { birchLeaf } from '../../elements/trees/birch';
import { createEntwinedFoliage, entwinedTrunks, sharedCrown, type LeafSize } from '../../elements/trees/entwinedTrees';
import { fitSubject, hasAnyArea, omitForAreas, type SubjectFit } from '../../framing';
import { createContour } from '../../kit/contours';
import { placeElement, type ScenePart } from '../../sceneElement';

import { CONNECTION_MOTIFS } from './connectionMotifs';
import { createMeadow, createValleySides, TREE_PAIR } from './countryside';

const TREES_FIT: SubjectFit = {
  ...TREE_PAIR,
  bounds: { left: -440, top: -880, right: 440, bottom: 54 },
  groundDepth: 40,
  minScaleForWidth: 0.74,
  target: { ...TREE_PAIR.target, y: 820 },
};
/** From the ground to the origin of the crown, and to the centre of the circle that holds the leaves. */
const CROWN_HEIGHT = 505;
const FOLIAGE_CIRCLE = { height: 465, radius: 432 };
const ROOT_REACH = 236;
/** In page units. */
const COMPANION_HALF_WIDTH = 116;
/** Below these scales, the leaves of that size lose their veins. */
const MIN_SCALES = { medium: 0.8, small: 0.85 };

/** The chest's halo becomes the crown, so there the leaves fit inside it. */
function getGroundPlacement(context: SceneContext): Focus {
  const { focus } = context;
  if (!hasAnyArea(context, 'chest')) {
    return fitSubject(context, TREES_FIT);
  }
  const scale = (SUBJECT_RADIUS * focus.scale + 10) / FOLIAGE_CIRCLE.radius;
  return { x: focus.x, y: focus.y + FOLIAGE_CIRCLE.height * scale, scale };
}

function getLeafSize(density: number, scale: number): LeafSize {
  if (density >= 0.65 && scale >= MIN_SCALES.small) {
    return 'small';
  }
  return density >= 0.2 && scale >= MIN_SCALES.medium ? 'medium' : 'large';
}

function createTrees(context: SceneContext, ground: Focus): ScenePart {
  const { random, density } = context;
  const emblem = random.pickItem([
    placeElement(carvedHeart, { y: 10, scale: 1.3 }),
    wildRose,
    placeElement(tulip, { y: 60, scale: 1.3 }),
  ]);
  const leaf = random.pickItem([bayLeaf, birchLeaf, placeElement(heartLeaf, { scale: 0.94 })]);
  const parts = [
    ...omitForAreas(context, ['chest'], [sharedCrown]),
    createEntwinedFoliage(leaf, getLeafSize(density, ground.scale)),
    { linePathData: 'M0 80V-40' },
    placeElement(emblem, { y: -70, scale: 0.84 }),
    { ...entwinedTrunks, isSubject: true },
  ];
  return placeElement(placeElement({ parts }, { y: -CROWN_HEIGHT }), ground);
}

/** Two of a kind, facing the trunks. */
function createCompanions(context: SceneContext, ground: Focus): ScenePart[] {
  const { random, density, frame } = context;
  const doe = placeElement(restingDoe, { scale: 0.7 });
  const companion = density < 0.2 ? doe : random.pickItem([doe, placeElement(songbird, { scale: 0.9 })]);
  const offset = ROOT_REACH * ground.scale + COMPANION_HALF_WIDTH;
  // They come forward onto the meadow unless the stomach bed is there.
  const y = hasAnyArea(context, 'stomach') ? ground.y + 50 : Math.min(ground.y + 170, frame.bottom - 34);
  return [ground.x - offset, ground.x + offset]
    .filter((x) => x > frame.left + COMPANION_HALF_WIDTH && x < frame.right - COMPANION_HALF_WIDTH)
    .map((x) => placeElement({ ...companion, isOptional: true }, { x, y, isMirrored: x > ground.x }));
}

export const treeOfLife: Composition = {
  id: 'connection-tree-of-life',
  motifs: CONNECTION_MOTIFS,
  createLayout: (context) => {
    const ground = getGroundPlacement(context);
    const knoll = createContour(context, { y: ground.y - 52, amplitude: 12, wavelength: 1100, crestX: ground.x });
    return {
      background: { accessibilityLabel: 'Sky', paletteSlot: 'sky', hasWeather: true },
      backdrop: createValleySides(context, { floorY: ground.y - 50, height: 110 }),
      scenery: [createMeadow(knoll, context), createTrees(context, ground), ...createCompanions(context, ground)],
    };
  },
};
