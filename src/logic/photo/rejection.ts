export type RejectionReason = 'too_dark' | 'low_contrast' | 'too_small' | 'too_few_regions';

export const MIN_CROP_SIDE_PX = 128;
const MIN_PHOTO_REGION_COUNT = 10;

/** The photo is readable but cannot give a usable page. Another crop or another photo may. */
export class PhotoRejectedError extends Error {
  override readonly name = 'PhotoRejectedError';
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

interface Measurement {
  name: string;
  value: number;
  minimum: number;
}

export function assertMinimum(reason: RejectionReason, { name, value, minimum }: Measurement): void {
  if (value < minimum) {
    throw new PhotoRejectedError(reason, `${name} must be at least ${minimum}, received ${value}`);
  }
}

/** Call this before scaling: `cropSidePx` is in the photo's own pixels. */
export function assertCropSize(cropSidePx: number): void {
  assertMinimum('too_small', { name: 'cropSidePx', value: cropSidePx, minimum: MIN_CROP_SIDE_PX });
}

export function assertRegionCount(regionCount: number): void {
  assertMinimum('too_few_regions', { name: 'regionCount', value: regionCount, minimum: MIN_PHOTO_REGION_COUNT });
}
