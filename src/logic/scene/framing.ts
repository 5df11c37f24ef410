import { clamp } from 'es-toolkit';

import type { BodyArea } from '../../types/checkIn';
import type { Point } from '../../types/geometry';
import type { Bounds } from '../geometry/polygon';
import { createTransform } from '../geometry/transform';

import { SUBJECT_RADIUS, type Focus, type SceneContext } from './composition';
import type { ScenePart } from './sceneElement';

type AreaContext = Pick<SceneContext, 'bodyAreas'>;
type FramingContext = Pick<SceneContext, 'bodyAreas' | 'focus' | 'frame'>;
type AreaMargins = Partial<Record<BodyArea, Partial<Bounds>>>;

export interface SubjectFit {
  /** The room that the subject needs around its origin, at scale 1. */
  bounds: Bounds;
  maxScale: number;
  /** A subject that is still too tall at this scale overflows downwards. */
  minScale?: number;
  /** A subject that is still too wide at this scale overflows to both sides. It defaults to `minScale`. */
  minScaleForWidth?: number;
  /** The least distance from the subject to the bottom of the frame, in page units. */
  groundDepth?: number;
  /** The preferred origin; the focus by default. */
  target?: Point;
  /** Replaces the fit when the page has a chest halo. It is in the coordinates of the focus. */
  haloPlacement?: Focus;
}

/** How far a subject stays from each side of the frame, in page units. The largest margin that applies wins. */
const PLAIN_MARGINS: Bounds = { left: 44, top: 44, right: 44, bottom: 0 };
const ORNAMENT_MARGINS: AreaMargins = {
  head: { top: 190 },
  throat: { left: 150, top: 200, right: 150 },
  chest: { top: 200 },
  stomach: { bottom: 200 },
  hands: { left: 200, right: 200 },
  not_sure: { left: 220, top: 130 },
};
const CROWDED_MARGINS: AreaMargins = {
  ...ORNAMENT_MARGINS,
  head: { top: 120 },
  stomach: { bottom: 160 },
  hands: { left: 150, right: 150 },
};
const MAX_UNCROWDED_AREA_COUNT = 2;
/** Below this scale, feathers and petals are too narrow to colour. */
const DEFAULT_MIN_SCALE = 0.86;

/** For a subject that is drawn within `SUBJECT_RADIUS`. */
export const ROUND_SUBJECT = {
  bounds: { left: -SUBJECT_RADIUS, top: -SUBJECT_RADIUS, right: SUBJECT_RADIUS, bottom: SUBJECT_RADIUS },
  minScale: 0.9,
  haloPlacement: { x: 0, y: 0, scale: 1 },
};

export function hasAnyArea({ bodyAreas }: AreaContext, ...areas: BodyArea[]): boolean {
  return areas.some((area) => bodyAreas.includes(area));
}

/** Returns `parts`, or nothing when the ornament of one of `areas` needs their space. */
export function omitForAreas(context: AreaContext, areas: BodyArea[], parts: ScenePart[]): ScenePart[] {
  return hasAnyArea(context, ...areas) ? [] : parts;
}

/** On a crowded page every ornament takes its most compact form. */
export function isPageCrowded({ bodyAreas }: AreaContext): boolean {
  return bodyAreas.length > MAX_UNCROWDED_AREA_COUNT;
}

/** Returns the part of the frame that the ornaments leave to the subject. */
export function getOpenBounds(context: Omit<FramingContext, 'focus'>): Bounds {
  const { frame, bodyAreas } = context;
  const areaMargins = isPageCrowded(context) ? CROWDED_MARGINS : ORNAMENT_MARGINS;
  const getMargin = (side: keyof Bounds) =>
    Math.max(PLAIN_MARGINS[side], ...bodyAreas.map((area) => areaMargins[area]?.[side] ?? 0));
  return {
    left: frame.left + getMargin('left'),
    top: frame.top + getMargin('top'),
    right: frame.right - getMargin('right'),
    bottom: frame.bottom - getMargin('bottom'),
  };
}

function clampOrCentre(value: number, minimum: number, maximum: number): number {
  return minimum > maximum ? (minimum + maximum) / 2 : clamp(value, minimum, maximum);
}

/** Returns the placement nearest to `target` at which the subject is as large as the ornaments allow. */
export function fitSubject(context: FramingContext, fit: SubjectFit): Focus {
  const { focus, frame } = context;
  const { bounds, maxScale, minScale = DEFAULT_MIN_SCALE, minScaleForWidth = minScale } = fit;
  const { groundDepth = 0, target = focus, haloPlacement } = fit;
  if (haloPlacement && hasAnyArea(context, 'chest')) {
    return { ...createTransform(focus)(haloPlacement), scale: focus.scale * haloPlacement.scale };
  }

  const open = getOpenBounds(context);
  const bottom = Math.min(open.bottom, frame.bottom - groundDepth);
  const scale = Math.min(
    maxScale,
    Math.max(minScaleForWidth, (open.right - open.left) / (bounds.right - bounds.left)),
    Math.max(minScale, (bottom - open.top) / (bounds.bottom - bounds.top)),
  );
  const clampX = (x: number, { left, right }: Bounds) =>
    clampOrCentre(x, left - scale * bounds.left, right - scale * bounds.right);
  return {
    // A subject that overflows the open bounds still stays inside the frame.
    x: clampX(clampX(target.x, open), getOpenBounds({ frame, bodyAreas: [] })),
    y: Math.max(open.top - scale * bounds.top, Math.min(target.y, bottom - scale * bounds.bottom)),
    scale,
  };
}
