import type { Need } from '../types/checkIn';
import type { Fills } from '../types/drawing';
import type { Thumbnail } from '../types/lineArt';

import generatedPreviews from './needPreviews.generated.json';

export interface NeedPreview {
  thumbnail: Thumbnail;
  fills: Fills;
}

/** One scene for each need, written by `npm run generate:previews` so that no screen waits for the generator. */
export const NEED_PREVIEWS: Record<Need, NeedPreview> = generatedPreviews;
