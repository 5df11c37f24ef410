/** A write failed because the device has no free space. */
export class DiskFullError extends Error {
  override readonly name = 'DiskFullError';

  constructor(operationName: string, options?: ErrorOptions) {
    super(`${operationName} failed: the disk is full`, options);
  }
}

/** A stored drawing has a missing file, or a file or row that fails validation. */
export class DamagedDrawingError extends Error {
  override readonly name = 'DamagedDrawingError';

  constructor(drawingId: string, options?: ErrorOptions) {
    super(`Stored data is missing or invalid for drawingId ${drawingId}`, options);
  }
}

/** An image file could not be decoded. */
export class UnreadableImageError extends Error {
  override readonly name = 'UnreadableImageError';
}
