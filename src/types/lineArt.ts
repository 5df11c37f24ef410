import type { Point } from './geometry';
import type { HexColour } from './palette';

/** Side length of the square page. All line-art coordinates are in these units. */
export const PAGE_SIZE = 1000;

export const MAX_REGION_COUNT = 120;

export interface Region {
  /** Equals the position of the region in `LineArt.regions`. */
  index: number;
  /** SVG path data of one connected shape; holes follow the even-odd rule. */
  pathD: string;
  suggestedColourIndex: number;
  labelPoint: Point;
  /** Distance from `labelPoint` to the nearest outline or detail. */
  inscribedRadius: number;
  /** Read by screen readers, for example "Fox, tail". */
  name: string;
}

export interface LineArt {
  /** A partition of the page: no gaps and no overlaps. */
  regions: Region[];
  /** SVG path data of stroked, non-fillable lines such as veins and stitches. May be empty. */
  detailPathD: string;
  /** SVG path data of non-fillable marks filled with the outline colour, such as pupils. May be empty. */
  solidPathD: string;
}

/** The output of both the scene generator and the photo converter. */
export interface ColouringPage {
  lineArt: LineArt;
  /** The suggested colours, addressed by `Region.suggestedColourIndex`. */
  colours: HexColour[];
}

/** Simplified geometry of a `LineArt`, for drawing at small sizes. */
export interface Thumbnail {
  /** SVG path data by region index. */
  regionPaths: string[];
  detailPathD: string;
  solidPathD: string;
}
