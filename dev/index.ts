import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

// Skia reads the CanvasKit global when its module is evaluated, so the app is imported afterwards.
async function loadPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { startPreview } = await import('./start-preview');
  await startPreview();
}

void loadPreview();
