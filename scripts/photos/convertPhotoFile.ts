import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { PhotoRejectedError, type RejectionReason } from '../../src/logic/photo/rejection';
import { CONVERSION_SIZE_PX, convertPhoto } from '../../src/rendering/photo/convertPhoto';
import { UnreadableImageError } from '../../src/types/errors';
import type { ColouringPage } from '../../src/types/lineArt';

import { createSkiaImage, decodeCentreSquare } from './loadPhoto';
import { measureDeltaE } from './measureDeltaE';

export interface ConvertedPhoto {
  page: ColouringPage;
  /** The converted square, over white. */
  cropPng: Uint8Array;
  meanDeltaE: number;
}

export interface RefusedPhoto {
  rejectionReason: RejectionReason | 'unreadable';
}

async function convertCrop(rgbaPixels: Uint8Array): Promise<ConvertedPhoto> {
  const image = createSkiaImage(rgbaPixels);
  const page = await convertPhoto(image).finally(() => image.dispose());
  const cropPng = await sharp(rgbaPixels, {
    raw: { width: CONVERSION_SIZE_PX, height: CONVERSION_SIZE_PX, channels: 4 },
  })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  return { page, cropPng, meanDeltaE: await measureDeltaE(cropPng, page) };
}

export async function convertPhotoFile(photoPath: string): Promise<ConvertedPhoto | RefusedPhoto> {
  try {
    return await convertCrop(await decodeCentreSquare(await readFile(photoPath)));
  } catch (error) {
    if (error instanceof PhotoRejectedError) {
      return { rejectionReason: error.reason };
    }
    if (error instanceof UnreadableImageError) {
      return { rejectionReason: 'unreadable' };
    }
    throw error;
  }
}
