import type { Point } from '../../types/geometry';

/** An ellipse whose axes follow those of its coordinate system. */
export interface Ellipse extends Point {
  radiusX: number;
  radiusY: number;
}

export function isPointInEllipse({ x, y }: Point, ellipse: Ellipse): boolean {
  const fractionX = (x - ellipse.x) / ellipse.radiusX;
  const fractionY = (y - ellipse.y) / ellipse.radiusY;
  return fractionX * fractionX + fractionY * fractionY < 1;
}

export function createCircle({ x, y }: Point, radius: number): Ellipse {
  return { x, y, radiusX: radius, radiusY: radius };
}

export function scaleEllipse({ x, y, radiusX, radiusY }: Ellipse, factor: number): Ellipse {
  return { x, y, radiusX: radiusX * factor, radiusY: radiusY * factor };
}

/** Returns the photo cells whose centres lie inside `ellipse`. */
export function getCellsInEllipse({ x, y, radiusX, radiusY }: Ellipse, stride: number): number[] {
  const cells: number[] = [];
  const lastRow = Math.min(y + radiusY + 0.5, stride - 2);
  for (let row = Math.max(Math.ceil(y - radiusY + 0.5), 1); row <= lastRow; row++) {
    const halfWidth = radiusX * Math.sqrt(1 - ((row - 0.5 - y) / radiusY) ** 2);
    const lastColumn = Math.min(x + halfWidth + 0.5, stride - 2);
    for (let column = Math.max(Math.ceil(x - halfWidth + 0.5), 1); column <= lastColumn; column++) {
      cells.push(row * stride + column);
    }
  }
  return cells;
}

export function getMeanRadius({ radiusX, radiusY }: Ellipse): number {
  return (radiusX + radiusY) / 2;
}
