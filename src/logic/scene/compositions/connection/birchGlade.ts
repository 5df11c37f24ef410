import { PAGE_SIZE } from '../../../../types/lineArt';
import type { Composition, SceneContext, SceneLayout } from '../../composition';
import { birchPerch, birchTwig, createBirchTrunk, risingBirchBough } from '../../elements/birch';
import { turtleDovePair } from '../../elements/birdPairs';
import { restingDoe, stag } from '../../elements/deer';
import { camellia, wildRose } from '../../elements/flowers';
import { bayLeaf } from '../../elements/leaves';
import { createContour } from '../../kit/contours';
import { placeElement, type ScenePart } from '../../sceneElement';

import { CONNECTION_MOTIFS } from './connectionMotifs';
import { createMeadow, createValleySides } from './countryside';

/** The opening between the two trunks. */
interface Glade {
  centreX: number;
  halfWidth: number;
  /** Of everything that spans the opening. */
  scale: number;
}

type GladeView = Pick<SceneLayout, 'backdrop' | 'scenery'>;

/** From the frame to the middle of a trunk, in page units. The outermost pendant hangs down the middle of the trunk. */
const TRUNK_INSETS = { usual: 100, throat: 72, hands: 180, notSure: 290 };
const NOMINAL_HALF_WIDTH = 350;
const TRUNK_HALF_WIDTH = 56;
const DEER_HALF_WIDTH = 322;
const MIN_PERCH_Y = 590;
const BOUGH_HEIGHT = 220;
const PERCH_DROP = 320;
/** How far down the drifting leaves reach between the trunks. */
const DRIFT_DEPTH = 140;

function getGlade({ frame, bodyAreas }: SceneContext): Glade {
  const frameInset = frame.left + (bodyAreas.includes('throat') ? TRUNK_INSETS.throat : TRUNK_INSETS.usual);
  const inset = bodyAreas.includes('hands') ? TRUNK_INSETS.hands : frameInset;
  const left = bodyAreas.includes('not_sure') ? TRUNK_INSETS.notSure : inset;
  const halfWidth = (PAGE_SIZE - inset - left) / 2;
  return { centreX: left + halfWidth, halfWidth, scale: halfWidth / NOMINAL_HALF_WIDTH };
}

function placeOnBothTrunks(part: ScenePart, y: number, { centreX, halfWidth, scale }: Glade): ScenePart[] {
  return [-1, 1].map((side) => placeElement(part, { x: centreX + side * halfWidth, y, scale, isMirrored: side > 0 }));
}

function getBoughY({ frame, bodyAreas }: SceneContext, { scale }: Glade): number {
  return (bodyAreas.includes('not_sure') ? DRIFT_DEPTH : frame.top) + BOUGH_HEIGHT * scale;
}

/** Pendants take the place of the boughs, and a halo or a canopy leaves room only for twigs. */
function createBoughs(context: SceneContext, glade: Glade): ScenePart[] {
  const { frame, bodyAreas } = context;
  if (bodyAreas.includes('throat')) {
    return [];
  }
  if (bodyAreas.includes('chest')) {
    return bodyAreas.includes('head') ? [] : placeOnBothTrunks(birchTwig, frame.top + 100, glade);
  }
  return bodyAreas.includes('head')
    ? placeOnBothTrunks(birchTwig, 350, glade)
    : placeOnBothTrunks(risingBirchBough, getBoughY(context, glade), glade);
}

function createTrunks({ random, frame }: SceneContext, { centreX, halfWidth }: Glade): ScenePart[] {
  return [-1, 1].map((side) =>
    placeElement(createBirchTrunk(random), {
      x: centreX + side * halfWidth,
      y: frame.bottom - random.getNumber(44, 70),
      isMirrored: side > 0,
    }),
  );
}

/** A posy at the foot of each trunk, unless a sprig or the corner of the border is there. */
function createUndergrowth({ random, frame, bodyAreas }: SceneContext, glade: Glade): ScenePart[] {
  if (bodyAreas.includes('hands') || bodyAreas.includes('whole_body')) {
    return [];
  }
  const leaf = placeElement(bayLeaf, { y: -44 });
  const parts = [
    ...[-70, 74, 118].map((rotation) => placeElement(leaf, { rotation })),
    placeElement(random.pickItem([wildRose, camellia]), { scale: 1.05 }),
  ];
  return placeOnBothTrunks({ parts, minDensity: 0.2 }, frame.bottom - 50, { ...glade, scale: 1 });
}

function createDeerView(context: SceneContext, { centreX, halfWidth, scale }: Glade): GladeView {
  const groundY = context.frame.bottom - 140;
  const meadowY = groundY - 180 * scale;
  const parts = [
    placeElement(stag, { x: -102 }),
    placeElement(restingDoe, { x: 158, y: 24, isMirrored: true, scale: 0.8 }),
  ];
  return {
    backdrop: createValleySides(context, { floorY: meadowY, height: 130 * scale }),
    scenery: [
      createMeadow(createContour(context, { y: meadowY, amplitude: 6 }), context),
      placeElement(
        { parts, isSubject: true },
        { x: centreX, y: groundY, scale: (halfWidth - TRUNK_HALF_WIDTH) / DEER_HALF_WIDTH },
      ),
    ],
  };
}

function createDoveView(context: SceneContext, glade: Glade): GladeView {
  const { centreX, scale } = glade;
  const perchY = Math.max(MIN_PERCH_Y, getBoughY(context, glade) + PERCH_DROP * scale);
  const meadowY = context.frame.bottom - 130;
  return {
    backdrop: createValleySides(context, { floorY: meadowY, height: 120 }),
    scenery: [
      createMeadow(createContour(context, { y: meadowY, amplitude: 6 }), context),
      ...placeOnBothTrunks(birchPerch, perchY + 56 * scale, glade),
      placeElement({ ...turtleDovePair, isSubject: true }, { x: centreX, y: perchY, scale }),
    ],
  };
}

export const birchGlade: Composition = {
  id: 'connection-birch-glade',
  motifs: CONNECTION_MOTIFS,
  createLayout: (context) => {
    const glade = getGlade(context);
    // The stomach bed takes the ground that the deer need.
    const hasDeer = context.random.getBoolean(0.6) && !context.bodyAreas.includes('stomach');
    const { backdrop, scenery } = hasDeer ? createDeerView(context, glade) : createDoveView(context, glade);
    return {
      background: { accessibilityLabel: 'Sky', paletteSlot: 'sky', hasWeather: true },
      backdrop,
      scenery: [
        ...scenery,
        ...createBoughs(context, glade),
        ...createTrunks(context, glade),
        ...createUndergrowth(context, glade),
      ],
    };
  },
};
