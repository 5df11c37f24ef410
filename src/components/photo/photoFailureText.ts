import { SAVE_FAILURE_MESSAGES } from '../../logic/saveFailure';
import type { PhotoFailure } from '../../workflows/photo/photoFailure';
import { MAX_PHOTO_MEGAPIXELS } from '../../workflows/photo/workingCopy';

export const PHOTO_FAILURE_TEXT: Record<PhotoFailure, { title: string; message: string }> = {
  no_clear_shapes: {
    title: "This photo didn't give clear shapes — try another",
    message: 'Bright, sharp photos with one clear subject work best.',
  },
  unreadable: {
    title: "Couldn't read this photo",
    message: "The file may be damaged, or in a format that this phone can't open.",
  },
  too_large: {
    title: 'This photo is too large',
    message: `Tinge opens photos of up to ${MAX_PHOTO_MEGAPIXELS} megapixels. A smaller copy or a screenshot of it will work.`,
  },
  disk_full: {
    title: SAVE_FAILURE_MESSAGES.disk_full,
    message: 'Free up a little room on this phone, then try again.',
  },
  unexpected: {
    title: "Couldn't use this photo just now",
    message: 'Something got in the way. Please try again.',
  },
};
