import { range, remove } from 'es-toolkit';
import sharp from 'sharp';

import { pageStrokeWidths } from '../src/theme/tokens';
import type { Point } from '../src/types/geometry';
import { PAGE_SIZE, type LineArt } from '../src/types/lineArt';

/** `PAPER` or `INK` for each pixel, row by row, with one pixel to a page unit. */
export type InkRaster = Uint8Array;

/** A horizontal stretch of paper, given by its leftmost pixel. */
interface PixelRun extends Point {
  length: number;
}

/** A connected patch of paper. */
export interface PaperCell {
  /** The first is the topmost. */
  runs: PixelRun[];
  labelCount: number;
}

/** A pixel that is less than half covered by ink counts as paper. */
const MIN_INK_COVERAGE = 128;
const PAPER = 0;
const INK = 255;

export async function rasteriseInk({ regions, detailPathD, solidPathD }: LineArt): Promise<InkRaster> {
  const outlines = regions.map(({ pathD }) => `<path d="${pathD}"/>`);
  const svgText = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_SIZE}" height="${PAGE_SIZE}">
    <rect width="100%" height="100%"/>
    <g fill="none" stroke="white" stroke-linecap="round" stroke-linejoin="round">
      <g stroke-width="${pageStrokeWidths.outline}">${outlines.join('')}</g>
      <path d="${detailPathD}" stroke-width="${pageStrokeWidths.detail}"/>
    </g>
    <path d="${solidPathD}" fill="white" fill-rule="evenodd"/>
  </svg>`;
  const pixels = await sharp(Buffer.from(svgText))
    .threshold(MIN_INK_COVERAGE, { greyscale: false })
    .extractChannel('red')
    .raw()
    .toBuffer();
  // Unlike that of a Buffer, the `slice` of a plain array is a copy.
  return new Uint8Array(pixels);
}

function getPixelIndex({ x, y }: Point): number {
  return Math.floor(y) * PAGE_SIZE + Math.floor(x);
}

export function isInked(raster: InkRaster, point: Point): boolean {
  return raster[getPixelIndex(point)] === INK;
}

export function inkPixel(raster: InkRaster, point: Point): void {
  raster[getPixelIndex(point)] = INK;
}

/** Returns the first pixel of each run of paper from `startIndex` up to `endIndex`. */
function findRunStarts(raster: InkRaster, startIndex: number, endIndex: number): number[] {
  const pixels = raster.subarray(0, endIndex);
  const indices: number[] = [];
  for (
    let index = pixels.indexOf(PAPER, startIndex);
    index >= 0;
    index = pixels.indexOf(PAPER, raster.indexOf(INK, index))
  ) {
    indices.push(index);
  }
  return indices;
}

/** Inks the patch of paper around `seedIndex` and returns its runs. */
function floodPaper(raster: InkRaster, seedIndex: number): PixelRun[] {
  const pendingIndices = [seedIndex];
  const runs: PixelRun[] = [];
  // The edge of the page is inked, so no run leaves the image or wraps to another row.
  for (let index = pendingIndices.pop(); index !== undefined; index = pendingIndices.pop()) {
    if (raster[index] === PAPER) {
      const startIndex = raster.lastIndexOf(INK, index) + 1;
      const endIndex = raster.indexOf(INK, index);
      raster.fill(INK, startIndex, endIndex);
      runs.push({ x: startIndex % PAGE_SIZE, y: Math.floor(startIndex / PAGE_SIZE), length: endIndex - startIndex });
      pendingIndices.push(
        ...findRunStarts(raster, startIndex - PAGE_SIZE, endIndex - PAGE_SIZE),
        ...findRunStarts(raster, startIndex + PAGE_SIZE, endIndex + PAGE_SIZE),
      );
    }
  }
  return runs;
}

/** Returns every patch of paper, with the number of `labelPoints` in it. */
export function findPaperCells(raster: InkRaster, labelPoints: Point[]): PaperCell[] {
  const floodedRaster = raster.slice();
  const unseenPoints = labelPoints.filter((point) => !isInked(raster, point));
  const cells: PaperCell[] = [];
  for (let index = floodedRaster.indexOf(PAPER); index >= 0; index = floodedRaster.indexOf(PAPER, index)) {
    const runs = floodPaper(floodedRaster, index);
    cells.push({ runs, labelCount: remove(unseenPoints, (point) => isInked(floodedRaster, point)).length });
  }
  return cells;
}

/** Returns the centre of a disc of `radius` pixels that fits inside `cell`, if there is one. */
export function findInscribedDisc({ runs }: PaperCell, radius: number): Point | undefined {
  const containsDisc = (centre: Point) =>
    range(-radius, radius + 1).every((offsetY) => {
      const halfWidth = Math.sqrt(radius ** 2 - offsetY ** 2);
      return runs.some(
        ({ x, y, length }) =>
          y === centre.y + offsetY && x <= centre.x - halfWidth && x + length > centre.x + halfWidth,
      );
    });
  return runs
    .filter(({ length }) => length > 2 * radius)
    .flatMap(({ x, y, length }) => range(x + radius, x + length - radius).map((centreX) => ({ x: centreX, y })))
    .find(containsDisc);
}
