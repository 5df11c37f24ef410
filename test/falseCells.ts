import { remove } from 'es-toolkit';
import sharp from 'sharp';

import { pageStrokeWidths } from '../src/theme/tokens';
import { PAGE_SIZE, type LineArt, type Region } from '../src/types/lineArt';

/** A pixel that is less than half covered by ink counts as paper. */
const MIN_INK_ALPHA = 128;
/** In pixels, one to a page unit. Smaller specks of paper, as in the tip of a wedge, do not read as cells. */
const MIN_CELL_AREA = 30;

function rasteriseInk({ regions, detailPathD, solidPathD }: LineArt): Promise<Uint8Array> {
  const svgText = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_SIZE}" height="${PAGE_SIZE}">
    <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">
      <path d="${regions.map(({ pathD }) => pathD).join('')}" stroke-width="${pageStrokeWidths.outline}"/>
      <path d="${detailPathD}" stroke-width="${pageStrokeWidths.detail}"/>
    </g>
    <path d="${solidPathD}" fill-rule="evenodd"/>
  </svg>`;
  return sharp(Buffer.from(svgText)).extractChannel('alpha').raw().toBuffer();
}

/** Inks the patch of paper around `startIndex` and returns its area. */
function floodPaper(alphas: Uint8Array, startIndex: number): number {
  const rowLength = PAGE_SIZE;
  const pendingIndices = [startIndex];
  let area = 0;
  // The edge of the page is inked, so no run leaves the image or wraps to another row.
  for (let index = pendingIndices.pop(); index !== undefined; index = pendingIndices.pop()) {
    while (alphas[index] < MIN_INK_ALPHA && alphas[index - 1] < MIN_INK_ALPHA) {
      index--;
    }
    for (const runStart = index; alphas[index] < MIN_INK_ALPHA; index++) {
      alphas[index] = MIN_INK_ALPHA;
      area++;
      for (let neighbour = index - rowLength; neighbour <= index + rowLength; neighbour += 2 * rowLength) {
        if (alphas[neighbour] < MIN_INK_ALPHA && (index === runStart || alphas[neighbour - 1] >= MIN_INK_ALPHA)) {
          pendingIndices.push(neighbour);
        }
      }
    }
  }
  return area;
}

function describeFalseCells(alphas: Uint8Array, regions: Region[]): string[] {
  const isLabelInked = ({ labelPoint }: Region) =>
    alphas[Math.floor(labelPoint.y) * PAGE_SIZE + Math.floor(labelPoint.x)] >= MIN_INK_ALPHA;
  const unseenRegions = [...regions];
  const descriptions = remove(unseenRegions, isLabelInked).map(({ name }) => `labelPoint of ${name} is under ink`);

  for (let index = 0; index < alphas.length; index++) {
    if (alphas[index] < MIN_INK_ALPHA) {
      const area = floodPaper(alphas, index);
      const regionCount = remove(unseenRegions, isLabelInked).length;
      if (area >= MIN_CELL_AREA && regionCount !== 1) {
        descriptions.push(
          `cell of area ${area} at ${index % PAGE_SIZE},${Math.floor(index / PAGE_SIZE)} holds ${regionCount} label points`,
        );
      }
    }
  }
  return descriptions;
}

/**
 * Draws the page and flood-fills its paper, independently of the geometry that made it. Describes each closed cell
 * that does not hold the label point of exactly one region.
 */
export async function findFalseCells(lineArt: LineArt): Promise<string[]> {
  return describeFalseCells(await rasteriseInk(lineArt), lineArt.regions);
}
