/**
 * Skia's imperative API on CanvasKit. Scripts resolve `@shopify/react-native-skia` to this module, so they run
 * `src/rendering` unchanged on Node. Start such a script with `npm run tsx:skia -- SCRIPT [ARGUMENT...]`.
 */
import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';

export * from '@shopify/react-native-skia/lib/commonjs/skia/types';

export const { Skia } = getSkiaExports();
