import type { Fills } from '../../types/drawing';
import type { Region } from '../../types/lineArt';
import type { HexColour } from '../../types/palette';

/** Swatches are numbered from 1. */
export function getSwatchNumber(colourIndex: number): number {
  return colourIndex + 1;
}

/** A region shows its number until its fill equals that swatch of the active palette. */
export function getNumberedRegions(regions: Region[], fills: Fills, colours: HexColour[]): Region[] {
  return regions.filter((region) => fills[region.index] !== colours[region.suggestedColourIndex]);
}

/** Filled regions are never highlighted, so that a non-matching colour is not marked as a mistake. */
export function getHighlightedRegions(regions: Region[], fills: Fills, colourIndex: number | null): Region[] {
  return regions.filter((region) => region.suggestedColourIndex === colourIndex && fills[region.index] === undefined);
}
