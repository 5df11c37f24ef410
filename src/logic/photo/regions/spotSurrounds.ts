import type { Lab } from '../../colour/lab';
import { createCircle, getCellsInEllipse, type Ellipse } from '../ellipse';
import { splitCellsByLabel, type LabelGrid } from '../grid';
import { isSameMaterial } from '../material';

const FLATTENED_RADII = 3;
const MAX_FLATTENED_RADIUS_CELLS = 22;

/**
 * Gives the shading around each spot to the region that covers most of that area. The outline of an eye socket would
 * otherwise look like a monocle. A region of another hue, such as an iris or the background, keeps its cells.
 */
export function flattenSpotSurrounds(grid: LabelGrid, regionColours: Lab[], spots: Ellipse[]): LabelGrid {
  const labels = grid.labels.slice();
  for (const spot of spots) {
    const radius = Math.min(FLATTENED_RADII * Math.max(spot.radiusX, spot.radiusY), MAX_FLATTENED_RADIUS_CELLS);
    const parts = splitCellsByLabel(getCellsInEllipse(createCircle(spot, radius), grid.stride), labels);
    const mainLabel = labels[parts[0][0]];
    const shadedParts = parts
      .slice(1)
      .filter(([index]) => isSameMaterial(regionColours[labels[index]], regionColours[mainLabel]));
    shadedParts.flat().forEach((index) => {
      labels[index] = mainLabel;
    });
  }
  return { ...grid, labels };
}
