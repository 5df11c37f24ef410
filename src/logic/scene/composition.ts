import type { CurveStyle } from '../../data/kindStyles';
import type { BodyArea, FeelingKind } from '../../types/checkIn';
import type { Point } from '../../types/geometry';
import { getDistance, interpolateNumber } from '../geometry/point';
import type { Bounds } from '../geometry/polygon';
import type { Random } from '../random';

import type { SceneElement, ScenePart } from './sceneElement';
import type { WeatherSet } from './weather';

/** No ornament covers a subject that is drawn within this distance of its origin and placed at the focus. */
export const SUBJECT_RADIUS = 270;

/** Where the body areas put the subject. Pass it to `placeElement`. */
export interface Focus extends Point {
  scale: number;
}

export interface SceneContext {
  random: Random;
  /** From 0 (few, large regions) to 1 (many). */
  density: number;
  curveStyle: CurveStyle;
  /** Distinct kinds, in the order of selection. */
  feelingKinds: FeelingKind[];
  bodyAreas: BodyArea[];
  focus: Focus;
  /** The visible area: the page, or the opening of the whole-body border. */
  frame: Bounds;
}

/** What the body-area ornaments and the weather are made of. Every motif must keep its regions at a scale of 0.8. */
export interface MotifSet {
  /** Centred on the origin, about 50 in radius, with 1 to 3 regions. A string ends at 0, -40. */
  charms: SceneElement[];
  /** Pointing up from the origin, about 125 long and 58 wide, with 1 region. */
  leaves: SceneElement[];
  /** Centred on the origin, about 75 in radius, with 2 to 7 regions. */
  blooms: SceneElement[];
  /** The weather that suits the setting; a daytime sky by default. */
  weather?: WeatherSet;
}

/** What is in the picture, from back to front. */
export interface SceneLayout {
  /** Covers the page, so it needs no `pathData`. */
  background: SceneElement;
  /** Behind the chest halo: far hills, a window. */
  backdrop?: ScenePart[];
  /** In front of the halo and behind the other ornaments. */
  scenery: ScenePart[];
  /** In front of every ornament but the stomach bed and the border: for a subject wider than `SUBJECT_RADIUS`. */
  foreground?: ScenePart[];
}

export interface Composition {
  /** In kebab case, starting with the need. */
  id: string;
  motifs: MotifSet;
  /** The scale of the focus when the page has a chest halo, for a subject that the usual halo cannot hold. */
  haloScale?: number;
  createLayout: (context: SceneContext) => SceneLayout;
}

/** Returns a whole number from `sparseCount` at density 0 to `denseCount` at density 1. */
export function getCountForDensity(density: number, sparseCount: number, denseCount: number): number {
  return Math.round(interpolateNumber(sparseCount, denseCount, density));
}

/** Returns how far `point` lies outside the circle that is reserved for the subject; negative inside it. */
export function getDistanceFromSubject(point: Point, focus: Focus): number {
  return getDistance(point, focus) - SUBJECT_RADIUS * focus.scale;
}
