// Preloaded with `--import`, because CanvasKit initialises asynchronously and modules use Skia as they load.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb.js';

await LoadSkiaWeb();
