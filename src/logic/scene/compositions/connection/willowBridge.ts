import { getCountForDensity, type Composition, type SceneContext } from '../../composition';
import { swanPair } from '../../elements/animals/birdPairs';
import { lotus } from '../../elements/plants/flowers';
import { grassTuft, seedHeads } from '../../elements/plants/foliage';
import { createLilyPad } from '../../elements/plants/lilyPads';
import { stoneFootbridge, woodenFootbridge } from '../../elements/structures/footbridges';
import { cherryTree, maple, pearTree } from '../../elements/trees/leaningTrees';
import { weepingWillow } from '../../elements/trees/weepingWillow';
import { ripple } from '../../elements/water/stillWater';
import { fitSubject, hasAnyArea, type SubjectFit } from '../../framing';
import { getPointsAlong } from '../../kit/alongPath';
import { addMirroredCopy } from '../../kit/mirroring';
import { repeatPath } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import { createEllipse } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { CONNECTION_MOTIFS } from './connectionMotifs';
import { TREE_PAIR } from './countryside';

// The garden is drawn around an origin on the water, below the middle of the bridge.

const GARDEN_FIT: SubjectFit = {
  ...TREE_PAIR,
  bounds: { left: -530, top: -650, right: 530, bottom: 130 },
  groundDepth: 150,
};
/** Gives up the near water, so that the crowns stay below the pendants. */
const LOWERED_GARDEN_FIT: SubjectFit = { ...GARDEN_FIT, bounds: { ...GARDEN_FIT.bounds, top: -740 }, groundDepth: 30 };

const FURROW_STARTS = [350, 424, 498, 572].map((x) => ({ x, y: -250 }));

const farHill: SceneElement = {
  accessibilityLabel: 'Far hill',
  paletteSlot: 'pine',
  pathData: 'M-420 0C-300 -60 -240 -130 -60 -150C100 -170 180 -120 320 -140C460 -160 620 -250 800 -230V0Z',
  parts: [createDividers(repeatPath('M0 0Q90 90 120 250', FURROW_STARTS), 0.5)],
};

const NEAR_SHORELINE = 'M-290 106Q-330 130 -380 136C-450 146 -520 152 -590 162';
const edgingStone: ScenePart = { pathData: createEllipse({ radiusX: 42, radiusY: 44 }) };

const leftBank: SceneElement = {
  accessibilityLabel: 'River bank',
  paletteSlot: 'leaf',
  pathData:
    'M-800 -40C-500 -60 -300 -60 -180 -34C-100 -10 -80 40 -190 56C-290 70 -250 116 -380 136C-500 154 -600 150 -800 220Z',
  parts: [
    {
      name: 'edging stone',
      paletteSlot: 'cream',
      minDensity: 0.6,
      parts: getPointsAlong(NEAR_SHORELINE, { spacing: 76 }).map((point) => placeElement(edgingStone, point)),
    },
  ],
  scatters: [{ elements: [grassTuft, seedHeads], count: 3, clearance: 9 }],
};

function createRiver({ density }: SceneContext): SceneElement {
  const lilyPad = createLilyPad({ radius: 68, aspectRatio: 0.5 });
  return {
    accessibilityLabel: 'River',
    paletteSlot: 'deep',
    pathData: 'M-800 -38H800V600H-800Z',
    scatters: [
      { elements: [lilyPad], count: getCountForDensity(density, 1, 7), minScale: 0.8, clearance: 9 },
      { elements: [ripple], count: 8, minScale: 0.7 },
    ],
  };
}

const lotusPair = { parts: [placeElement(lotus, { x: -116, y: -26, scale: 0.94 }), placeElement(lotus, { x: 126 })] };

function createFloatingPair({ random, density }: SceneContext): ScenePart {
  const pair = density > 0.2 && random.getBoolean(0.4) ? lotusPair : swanPair;
  return placeElement({ ...pair, isOptional: true }, { y: 250 });
}

export const willowBridge: Composition = {
  id: 'connection-willow-bridge',
  motifs: CONNECTION_MOTIFS,
  createLayout: (context) => {
    const { random } = context;
    const hasPendants = hasAnyArea(context, 'throat');
    const parts = [
      farHill,
      createRiver(context),
      ...addMirroredCopy(leftBank),
      random.pickItem([woodenFootbridge, stoneFootbridge]),
      placeElement({ ...weepingWillow, isSubject: true }, { x: -322, y: 50 }),
      placeElement({ ...random.pickItem([cherryTree, maple, pearTree]), isSubject: true }, { x: 320, y: 50 }),
      ...(hasPendants ? [] : [createFloatingPair(context)]),
    ];
    return {
      background: { accessibilityLabel: 'Sky', paletteSlot: 'sky', hasWeather: true },
      scenery: [placeElement({ parts }, fitSubject(context, hasPendants ? LOWERED_GARDEN_FIT : GARDEN_FIT))],
    };
  },
};
