import type { Fills } from '../../types/drawing';
import type { HexColour } from '../../types/palette';

/** Concatenates the paths of regions that share a fill, so a thumbnail needs about 9 native views rather than 120. */
export function mergePathsByFill(regionPaths: string[], fills: Fills, emptyColour: HexColour): Map<HexColour, string> {
  const pathsByFill = new Map<HexColour, string>();
  regionPaths.forEach((pathD, regionIndex) => {
    const fill = fills[regionIndex] ?? emptyColour;
    pathsByFill.set(fill, (pathsByFill.get(fill) ?? '') + pathD);
  });
  return pathsByFill;
}
