import type { Path64, Paths64 } from 'clipper2-ts';

import { combineBoxes, OccupancyGrid, type GridBox } from './OccupancyGrid';

export interface CulledInput {
  /** The stretches of the lines that may cross a shape. */
  lines: Paths64;
  shapes: Paths64;
  /**
   * Maps the `z` at an end of a stretch to the `z` at the far end of the culled chords beside it. Those cross nothing,
   * so they are kept if that end is.
   */
  zExtensions: Map<number | undefined, number | undefined>;
}

/** Returns the first and last vertex index of each run of true values, or of the first chord if there is none. */
function findChordRuns(isChordNear: boolean[]): { startIndex: number; endIndex: number }[] {
  const runs: { startIndex: number; endIndex: number }[] = [];
  let startIndex = isChordNear.indexOf(true);
  while (startIndex >= 0) {
    const farIndex = isChordNear.indexOf(false, startIndex);
    const endIndex = farIndex < 0 ? isChordNear.length : farIndex;
    runs.push({ startIndex, endIndex });
    startIndex = isChordNear.indexOf(true, endIndex);
  }
  return runs.length > 0 ? runs : [{ startIndex: 0, endIndex: 1 }];
}

/** Replaces each run of chords whose combined box holds no line with one chord, which has every line on the same side. */
function simplifyShape(shape: Path64, boxes: GridBox[], lineGrid: OccupancyGrid): Path64 {
  const vertices = [shape[0]];
  let runBox = boxes[0];
  for (let index = 1; index < boxes.length; index++) {
    runBox = combineBoxes(runBox, boxes[index]);
    if (lineGrid.overlapsBox(runBox)) {
      vertices.push(shape[index]);
      runBox = boxes[index];
    }
  }
  return vertices;
}

/** Drops the vertices that cannot affect the result, as the clipper's time grows with them. Shapes end at their start. */
export function cullClipperInput(lines: Paths64, shapes: Paths64, getBoxes: (path: Path64) => GridBox[]): CulledInput {
  const shapeBoxes = shapes.map(getBoxes);
  const shapeGrid = new OccupancyGrid();
  shapeBoxes.forEach((boxes) => boxes.forEach((box) => shapeGrid.addBox(box)));

  const nearLines: Paths64 = [];
  const zExtensions: CulledInput['zExtensions'] = new Map();
  const lineGrid = new OccupancyGrid();
  lines.forEach((line) => {
    const boxes = getBoxes(line);
    const runs = findChordRuns(boxes.map((box) => shapeGrid.overlapsBox(box)));
    zExtensions.set(line[runs[0].startIndex].z, line[0].z);
    runs.forEach(({ startIndex, endIndex }, runIndex) => {
      const nextIndex = runIndex + 1 < runs.length ? runs[runIndex + 1].startIndex : line.length - 1;
      zExtensions.set(line[endIndex].z, line[nextIndex].z);
      nearLines.push(line.slice(startIndex, endIndex + 1));
      boxes.slice(startIndex, endIndex).forEach((box) => lineGrid.addBox(box));
    });
  });

  return {
    lines: nearLines,
    shapes: shapes.map((shape, index) => simplifyShape(shape, shapeBoxes[index], lineGrid)),
    zExtensions,
  };
}
