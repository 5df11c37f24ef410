import type { Bounds, Polyline } from '../../geometry/polygon';

/** A rectangle of grid cells. */
export interface GridBox {
  /** Has a bit for each column. */
  columnMask: number;
  firstRow: number;
  lastRow: number;
}

/** A row is a bit mask in one integer. */
const LAST_INDEX = 29;
/** The first and last row and column hold everything beyond the bounds. */
const INNER_CELL_COUNT = LAST_INDEX - 2;

/** Returns the box of each chord of `polyline`, on a grid over `bounds` whose cells are at least `minCellSize`. */
export function getChordBoxes(
  polyline: Polyline,
  { left, top, right, bottom }: Bounds,
  minCellSize: number,
): GridBox[] {
  const cellWidth = Math.max(minCellSize, (right - left) / INNER_CELL_COUNT);
  const cellHeight = Math.max(minCellSize, (bottom - top) / INNER_CELL_COUNT);
  const boxes: GridBox[] = [];
  let previousColumn = 0;
  let previousRow = 0;
  for (let index = 0; index < polyline.length; index++) {
    const column = getCellIndex((polyline[index].x - left) / cellWidth);
    const row = getCellIndex((polyline[index].y - top) / cellHeight);
    if (index > 0) {
      boxes.push({
        columnMask: column < previousColumn ? getBitRange(column, previousColumn) : getBitRange(previousColumn, column),
        firstRow: row < previousRow ? row : previousRow,
        lastRow: row < previousRow ? previousRow : row,
      });
    }
    previousColumn = column;
    previousRow = row;
  }
  return boxes;
}

function getCellIndex(offsetInCells: number): number {
  const index = (offsetInCells + 1.5) | 0;
  if (index < 0) {
    return 0;
  }
  return index > LAST_INDEX ? LAST_INDEX : index;
}

function getBitRange(firstBit: number, lastBit: number): number {
  return (2 << lastBit) - (1 << firstBit);
}

/** The boxes must overlap, as those of consecutive chords do. */
export function combineBoxes(first: GridBox, second: GridBox): GridBox {
  return {
    columnMask: first.columnMask | second.columnMask,
    firstRow: first.firstRow < second.firstRow ? first.firstRow : second.firstRow,
    lastRow: first.lastRow > second.lastRow ? first.lastRow : second.lastRow,
  };
}

/** A coarse bitmap of where a set of chords may be. */
export class OccupancyGrid {
  private readonly rows = new Array<number>(LAST_INDEX + 1).fill(0);

  addBox({ columnMask, firstRow, lastRow }: GridBox): void {
    const { rows } = this;
    for (let row = firstRow; row <= lastRow; row++) {
      rows[row] |= columnMask;
    }
  }

  overlapsBox({ columnMask, firstRow, lastRow }: GridBox): boolean {
    const { rows } = this;
    for (let row = firstRow; row <= lastRow; row++) {
      if ((rows[row] & columnMask) !== 0) {
        return true;
      }
    }
    return false;
  }
}
