import { PAGE_SIZE } from '../../../../types/lineArt';
import type { Composition, SceneContext, SceneLayout } from '../../composition';
import { turtleDovePair } from '../../elements/animals/birdPairs';
import { restingDoe, stag } from '../../elements/animals/deer';
import { camellia, wildRose } from '../../elements/plants/flowers';
import { berries } from '../../elements/plants/foliage';
import { bayLeaf } from '../../elements/plants/leaves';
import { birchPerch, birchTwig, createBirchTrunk, risingBirchBough } from '../../elements/trees/birch';
import { hasAnyArea } from '../../framing';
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

/** From the frame to the middle of a trunk, in page units. */
const TRUNK_INSETS = { usual: 100, throat: 72, hands: 180, notSure: 290 };
const NOMINAL_HALF_WIDTH = 350;
const TRUNK_HALF_WIDTH = 56;
const DEER_HALF_WIDTH = 322;
const PERCH_Y = 596;
const PERCH_RISE = 56;
const BOUGH_HEIGHT = 232;
/** How far down the drifting leaves reach between the trunks. */
const DRIFT_DEPTH = 120;

function getGlade(context: SceneContext): Glade {
  const { frame } = context;
  const frameInset = frame.left + (hasAnyArea(context, 'throat') ? TRUNK_INSETS.throat : TRUNK_INSETS.usual);
  const inset = hasAnyArea(context, 'hands') ? TRUNK_INSETS.hands : frameInset;
  const left = hasAnyArea(context, 'not_sure') ? TRUNK_INSETS.notSure : inset;
  const halfWidth = (PAGE_SIZE - inset - left) / 2;
  return { centreX: left + halfWidth, halfWidth, scale: halfWidth / NOMINAL_HALF_WIDTH };
}

function placeOnBothTrunks(part: ScenePart, y: number, { centreX, halfWidth, scale }: Glade): ScenePart[] {
  return [-1, 1].map((side) => placeElement(part, { x: centreX + side * halfWidth, y, scale, isMirrored: side > 0 }));
}

/** Pendants take the place of the boughs, and a halo or a canopy leaves room only for twigs. */
function createBoughs(context: SceneContext, glade: Glade): ScenePart[] {
  const { frame } = context;
  if (hasAnyArea(context, 'throat')) {
    return [];
  }
  if (hasAnyArea(context, 'chest')) {
    return hasAnyArea(context, 'head') ? [] : placeOnBothTrunks(birchTwig, frame.top + 76, glade);
  }
  const top = hasAnyArea(context, 'not_sure') ? DRIFT_DEPTH : frame.top;
  return hasAnyArea(context, 'head')
    ? placeOnBothTrunks(birchTwig, 350, glade)
    : placeOnBothTrunks(risingBirchBough, top + BOUGH_HEIGHT * glade.scale, glade);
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

/** A posy at the foot of each trunk, unless a side ornament or the corner of the border is there. */
function createUndergrowth(context: SceneContext, glade: Glade): ScenePart[] {
  const { random, frame } = context;
  if (hasAnyArea(context, 'hands', 'whole_body')) {
    return [];
  }
  const leaf = placeElement({ ...bayLeaf, isOptional: true }, { y: -44 });
  const parts = [
    ...[-30, 28].map((rotation) => placeElement(leaf, { rotation })),
    placeElement({ ...leaf, maxDensity: 0.6 }, { rotation: 100 }),
    placeElement({ ...berries, minDensity: 0.6, isOptional: true }, { x: 70, y: -6, rotation: 90 }),
    placeElement(random.pickItem([wildRose, camellia]), { scale: 1.05 }),
  ];
  return placeOnBothTrunks({ parts, minDensity: 0.2 }, frame.bottom - 62, { ...glade, scale: 1 });
}

function createDeerView(context: SceneContext, { centreX, halfWidth, scale }: Glade): GladeView {
  const groundY = context.frame.bottom - 140;
  const meadowY = groundY - 180 * scale;
  const parts = [
    placeElement(stag, { x: -102 }),
    placeElement(restingDoe, { x: 156, y: 4, isMirrored: true, scale: 0.8 }),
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
  const perchY = hasAnyArea(context, 'chest') ? context.focus.y + 50 : PERCH_Y;
  const meadowY = context.frame.bottom - 130;
  return {
    backdrop: [{ minDensity: 0.2, parts: createValleySides(context, { floorY: meadowY, height: 84 }) }],
    scenery: [
      createMeadow(createContour(context, { y: meadowY, amplitude: 6 }), context),
      ...placeOnBothTrunks(birchPerch, perchY + PERCH_RISE * scale, glade),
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
    const hasDeer = context.random.getBoolean(0.6) && !hasAnyArea(context, 'stomach');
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
