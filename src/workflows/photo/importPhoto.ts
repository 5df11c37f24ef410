import { createTimestamp } from '../../logic/journal/dates';
import { assertCropSize } from '../../logic/photo/rejection';
import { CONVERSION_SIZE_PX, convertPhoto } from '../../rendering/photo/convertPhoto';
import type { ImageFile, ImageFiles } from '../../services/Services';
import type { Rectangle } from '../../types/geometry';
import type { ColouringPage } from '../../types/lineArt';
import type { Runtime } from '../runtime';
import { saveNewDrawing } from '../saveNewDrawing';

export interface PhotoImportRequest {
  workingCopy: ImageFile;
  /** A square, in pixels of `workingCopy`. */
  crop: Rectangle;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

async function convertCrop(
  imageFiles: ImageFiles,
  { workingCopy, crop, signal, onProgress }: PhotoImportRequest,
): Promise<ColouringPage> {
  assertCropSize(crop.width);
  const { uri } = await imageFiles.transformImage(workingCopy.uri, { crop, width: CONVERSION_SIZE_PX });
  const image = await imageFiles.decodeImage(uri).finally(() => imageFiles.deleteImage(uri));
  try {
    return await convertPhoto(image, { signal, onProgress });
  } finally {
    image.dispose();
  }
}

/** Converts a crop, stores it as a drawing and returns the drawing's id. Once aborted, it rejects and keeps nothing. */
export async function importPhoto(runtime: Runtime, request: PhotoImportRequest): Promise<string> {
  const page = await convertCrop(runtime.services.imageFiles, request);
  const drawingId = await saveNewDrawing(runtime, page, {
    source: 'photo',
    checkIn: null,
    ...createTimestamp(new Date()),
    seed: 0,
    sentence: null,
  });

  if (request.signal.aborted) {
    await runtime.store.deleteDrawing(drawingId);
    throw new Error(`signal aborted while drawingId ${drawingId} was being saved`);
  }
  return drawingId;
}
