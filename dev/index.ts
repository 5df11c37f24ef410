import '@expo/metro-runtime';
import './phoneFrame.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

// A reload stands in for restarting the app, which never resumes on an inner screen.
const [navigationEntry] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
if (navigationEntry?.type === 'reload') {
  history.replaceState(null, '', '/');
}

void LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => {
  // Skia's modules read the CanvasKit global when they load, so the app cannot be imported statically.
  require('./startPreview');
});
