import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** `cachePath` must end in `.png`: iOS infers the type from the extension, Android from `mimeType`. */
export async function shareImage(cachePath: string): Promise<void> {
  await shareAsync(new File(Paths.cache, cachePath).uri, { mimeType: 'image/png' });
}
