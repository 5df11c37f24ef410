export interface ScalarField {
  stride: number;
  /** By cell. The frame is below `level`. */
  values: Float32Array;
  level: number;
}

/** A cell just outside a blob. */
export interface RimCell {
  index: number;
  /** The index step that leads away from the blob. */
  outwardOffset: number;
}

/** A 4-connected area in which a field is above its level. */
export interface FieldBlob {
  cells: number[];
  /** One entry for each cell side of the perimeter. */
  rim: RimCell[];
}

export function findBlobs({ stride, values, level }: ScalarField): FieldBlob[] {
  const offsets = [-stride, 1, stride, -1];
  const isVisited = new Uint8Array(values.length);

  const growBlob = (startIndex: number): FieldBlob => {
    const cells = [startIndex];
    const rim: RimCell[] = [];
    isVisited[startIndex] = 1;
    // The iteration includes the cells that it appends.
    for (const cell of cells) {
      for (const offset of offsets) {
        const index = cell + offset;
        if (values[index] <= level) {
          rim.push({ index, outwardOffset: offset });
        } else if (!isVisited[index]) {
          isVisited[index] = 1;
          cells.push(index);
        }
      }
    }
    return { cells, rim };
  };

  const blobs: FieldBlob[] = [];
  const cellCount = stride * stride;
  for (let index = 0; index < cellCount; index++) {
    if (values[index] > level && !isVisited[index]) {
      blobs.push(growBlob(index));
    }
  }
  return blobs;
}
