import type { PaletteSlot } from '../../data/kindPalettes';
import { parsePathData, type Subpath } from '../geometry/pathData';
import type { Bounds } from '../geometry/polygon';
import { composeTransforms, createTransform, type Placement, type Transform } from '../geometry/transform';

/** SVG path data, the result of a kit function, or a list of either. */
export type PathSource = string | Subpath | PathSource[];

/** Copies of elements that the engine places wherever a part is visible and has room for them. */
export interface Scatter {
  /** Used in turn. Their size is in page units, whatever the scale of the part. */
  elements: SceneElement[];
  /** An upper limit: a copy that finds no room is left out. */
  count: number;
  minScale?: number;
  maxScale?: number;
  /** In degrees, either way. */
  maxRotation?: number;
  /** The free margin around each copy, in page units. */
  clearance?: number;
  /** Limits the origins of the copies, in the coordinates of the part. */
  area?: Bounds;
  /** Lets a copy run off the side of the page, as a cloud may. */
  canLeavePage?: boolean;
}

/** A shape, or without `pathData` a group. Parts are listed from back to front. */
export interface ScenePart {
  /** Starts the name of every region in this part, as "Fox" does in "Fox, tail". */
  accessibilityLabel?: string;
  /** Ends the name of every region in this part, as "tail" does in "Fox, tail". */
  name?: string;
  /** The intended tone, inherited by `parts`. An `ink` shape is filled with the outline colour and has no minimum size. */
  paletteSlot?: PaletteSlot | 'ink';
  /** An opaque shape. Overlapping subpaths unite, and a subpath wholly inside another is a hole. */
  pathData?: PathSource;
  /** Clipped to `pathData`, as are the three kinds of line and mark. */
  parts?: ScenePart[];
  /** Lines of outline weight behind `parts`, such as stems and stripes. Every cell that they enclose is a region. */
  linePathData?: PathSource;
  /** Thin lines that never enclose a cell. They lie behind the `parts` of a shape and in front of those of a group. */
  detailPathData?: PathSource;
  /** Small filled marks, such as pupils and dots. A mark that would touch an outline is left out. */
  solidPathData?: PathSource;
  /** The part is drawn only when the density is at least this. */
  minDensity?: number;
  /** The part is drawn only when the density is below this. */
  maxDensity?: number;
  /** The subject has first claim on its palette slots and is kept distinct from its surroundings. */
  isSubject?: boolean;
  /** The whole part is left out when a body-area ornament would overlap it. */
  isOptional?: boolean;
  /** The weather of the check-in's feelings is scattered over this shape. */
  hasWeather?: boolean;
  scatters?: Scatter[];
  /** Set by `placeElement`. */
  transform?: Transform;
}

/** A nameable thing, drawn around its own origin. */
export interface SceneElement extends ScenePart {
  accessibilityLabel: string;
}

/** Returns a copy of `element` with its origin at `placement`. A placed element can be nested and placed again. */
export function placeElement<Part extends ScenePart>(element: Part, placement: Placement): Part {
  return { ...element, transform: composeTransforms(createTransform(placement), element.transform) };
}

export function getSubpaths(source: PathSource, parse = parsePathData): Subpath[] {
  if (typeof source === 'string') {
    return parse(source);
  }
  return Array.isArray(source) ? source.flatMap((item) => getSubpaths(item, parse)) : [source];
}
