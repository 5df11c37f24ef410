import { clamp, sum, uniq } from 'es-toolkit';

import { getFeeling } from '../../data/feelings';
import { KIND_STYLES, type KindStyle } from '../../data/kindStyles';
import type { BodyArea, CheckIn, FeelingKind } from '../../types/checkIn';
import { createRandom, type Random } from '../random';

import { SUBJECT_RADIUS, type Focus, type SceneContext } from './composition';
import { PAGE_BOUNDS } from './engine/page';
import { hasAnyArea, isPageCrowded } from './framing';
import { BORDER_OPENING } from './ornaments/border';
import { CANOPY_DEPTHS } from './ornaments/canopy';
import { SLIM_HALO_REACH } from './ornaments/halo';

/** Where the first body area puts the subject. */
const AREA_FOCUSES: Record<BodyArea, Focus> = {
  head: { x: 500, y: 400, scale: 0.94 },
  throat: { x: 500, y: 450, scale: 0.96 },
  chest: { x: 500, y: 440, scale: 0.94 },
  stomach: { x: 500, y: 550, scale: 0.96 },
  hands: { x: 500, y: 490, scale: 0.94 },
  whole_body: { x: 500, y: 460, scale: 1.14 },
  not_sure: { x: 580, y: 450, scale: 1 },
};

const MIN_FOCUS_SCALE = 0.9;
const BED_HEIGHT = 200;
/** The weight of the first, second and third kind in a blend. */
const KIND_WEIGHTS = [3, 1.5, 1];
/** Each further ornament brings regions of its own, so the rest of the page gives some up. */
const DENSITY_FACTOR_PER_EXTRA_AREA = 0.82;

function blendKindStyles(kinds: FeelingKind[]): KindStyle {
  const weights = KIND_WEIGHTS.slice(0, kinds.length);
  const blend = (property: keyof KindStyle) =>
    sum(weights.map((weight, index) => weight * KIND_STYLES[kinds[index]][property])) / sum(weights);
  return {
    density: blend('density'),
    wavelengthFactor: blend('wavelengthFactor'),
    amplitudeFactor: blend('amplitudeFactor'),
    sharpness: blend('sharpness'),
    irregularity: blend('irregularity'),
  };
}

function getFocus({ bodyAreas, frame }: Pick<SceneContext, 'bodyAreas' | 'frame'>, random: Random): Focus {
  const preferred = AREA_FOCUSES[bodyAreas[0]];
  const smallestScale = Math.min(...bodyAreas.map((area) => AREA_FOCUSES[area].scale));
  const scale = isPageCrowded({ bodyAreas }) ? MIN_FOCUS_SCALE : smallestScale + random.getNumber(-0.04, 0.04);
  const radius = SUBJECT_RADIUS * scale;
  const minY = frame.top + (bodyAreas.includes('head') ? CANOPY_DEPTHS.full : 0) + radius;
  const maxY = frame.bottom - (bodyAreas.includes('stomach') ? BED_HEIGHT : 0) - radius;
  const haloRoom = bodyAreas.includes('chest') ? Math.min(SLIM_HALO_REACH, (maxY - minY) / 2) : 0;
  // Ornaments at the sides leave the subject little room to move sideways.
  const maxShift = hasAnyArea({ bodyAreas }, 'hands', 'throat', 'not_sure') ? 8 : 55;
  return {
    x: preferred.x + random.getNumber(-maxShift, maxShift),
    y: clamp(preferred.y + random.getNumber(-14, 14), minY + haloRoom, maxY - haloRoom),
    scale,
  };
}

/** Each `attemptIndex` gives another framing and other random choices for the same answers. */
export function createSceneContext(
  { feelings, bodyAreas }: Pick<CheckIn, 'feelings' | 'bodyAreas'>,
  seed: number,
  attemptIndex = 0,
): SceneContext {
  const feelingKinds = uniq(feelings.map((id) => getFeeling(id).kind));
  const { density, ...curveStyle } = blendKindStyles(feelingKinds);
  const frame = bodyAreas.includes('whole_body') ? BORDER_OPENING : PAGE_BOUNDS;
  return {
    random: createRandom(seed, `layout ${attemptIndex}`),
    density: density * DENSITY_FACTOR_PER_EXTRA_AREA ** (bodyAreas.length - 1),
    curveStyle,
    feelingKinds,
    bodyAreas,
    focus: getFocus({ bodyAreas, frame }, createRandom(seed, `framing ${attemptIndex}`)),
    frame,
  };
}
