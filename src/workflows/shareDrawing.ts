import { renderShareImage, SHARE_IMAGE_WIDTH_PX, type ShareImageContent } from '../rendering/shareImage';
import type { ImageFile, Services } from '../services/Services';
import type { LocalDate } from '../types/checkIn';

const EXPORT_DIRECTORY = 'exports';
const PREVIEW_WIDTH_PX = 660;

/** Returns the share image at a reduced size, as a data URI. */
export function createSharePreview(content: ShareImageContent): ImageFile {
  const image = renderShareImage(content, PREVIEW_WIDTH_PX);
  try {
    return { uri: `data:image/png;base64,${image.encodeToBase64()}`, width: image.width(), height: image.height() };
  } finally {
    image.dispose();
  }
}

export function encodeShareImage(content: ShareImageContent): Uint8Array {
  const image = renderShareImage(content, SHARE_IMAGE_WIDTH_PX);
  try {
    // The native implementation can return null despite its declared type.
    const pngBytes: Uint8Array | null = image.encodeToBytes();
    if (!pngBytes) {
      throw new Error(`encodeToBytes returned null for ${image.width()} × ${image.height()} px`);
    }
    return pngBytes;
  } finally {
    image.dispose();
  }
}

/** The file outlives this call, because an Android receiver may read it after the share sheet has closed. */
export async function shareDrawing(
  services: Services,
  content: ShareImageContent,
  localDate: LocalDate,
): Promise<void> {
  const exportPath = `${EXPORT_DIRECTORY}/${services.createId()}/tinge-${localDate}.png`;
  await services.cacheFiles.writeFile(exportPath, encodeShareImage(content));
  await services.shareImage(exportPath);
}

export function deleteExports(services: Services): Promise<void> {
  return services.cacheFiles.deleteDirectory(EXPORT_DIRECTORY);
}
