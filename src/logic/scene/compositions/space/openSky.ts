import { clamp } from 'es-toolkit';

import type { BodyArea } from '../../../../types/checkIn';
import type { Bounds } from '../../../geometry/polygon';
import type { Focus, SceneContext } from '../../composition';
import { distantBird } from '../../elements/birds';
import { placeElement, type Scatter, type SceneElement } from '../../sceneElement';

/** How far from each side of the frame a subject stays when no ornament is there. */
const DEFAULT_MARGINS: Bounds = { left: 44, top: 44, right: 44, bottom: 140 };
const ORNAMENT_MARGINS: Partial<Record<BodyArea, Partial<Bounds>>> = {
  head: { top: 200 },
  throat: { left: 170, top: 250, right: 170 },
  stomach: { bottom: 230 },
  hands: { left: 210, right: 210 },
  not_sure: { left: 260, top: 130 },
};
/** Below this scale, feathers are too narrow to colour. */
const MIN_SUBJECT_SCALE = 0.86;

interface SubjectSize {
  /** The room that the subject needs around its origin, at scale 1. */
  bounds: Bounds;
  maxScale: number;
  /** Relative to the centre of the chest halo. It keeps the head of a bird clear of the rim. */
  haloPlacement: Focus;
}

const distantFlock: SceneElement = {
  accessibilityLabel: 'Distant birds',
  parts: [
    { x: -34, y: 14, scale: 0.9 },
    { x: 22, y: -18, scale: 0.72 },
    { x: 44, y: 24, scale: 0.56 },
  ].map((placement) => placeElement(distantBird, placement)),
};

/** Returns a sky with weather, then `companions` and distant birds wherever there is room. */
export function createOpenSky(...companions: Scatter[]): SceneElement {
  return {
    accessibilityLabel: 'Sky',
    paletteSlot: 'sky',
    hasWeather: true,
    scatters: [...companions, { elements: [distantFlock, distantBird], count: 3, maxRotation: 12 }],
  };
}

/**
 * Returns the placement nearest to the focus at which a subject with `bounds` is as large as the ornaments allow,
 * up to `maxScale`.
 */
export function fitSubject(
  { focus, frame, bodyAreas }: SceneContext,
  { bounds, maxScale, haloPlacement }: SubjectSize,
): Focus {
  if (bodyAreas.includes('chest')) {
    return { x: focus.x + haloPlacement.x, y: focus.y + haloPlacement.y, scale: haloPlacement.scale };
  }
  const getMargin = (side: keyof Bounds) =>
    Math.max(DEFAULT_MARGINS[side], ...bodyAreas.map((area) => ORNAMENT_MARGINS[area]?.[side] ?? 0));
  const left = frame.left + getMargin('left');
  const top = frame.top + getMargin('top');
  const right = frame.right - getMargin('right');
  const bottom = frame.bottom - getMargin('bottom');
  const scale = Math.min(
    maxScale,
    (right - left) / (bounds.right - bounds.left),
    (bottom - top) / (bounds.bottom - bounds.top),
  );
  return {
    x: clamp(focus.x, left - scale * bounds.left, right - scale * bounds.right),
    y: clamp(focus.y, top - scale * bounds.top, bottom - scale * bounds.bottom),
    scale: Math.max(MIN_SUBJECT_SCALE, scale),
  };
}
