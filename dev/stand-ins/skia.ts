import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { SkiaApi } from '../../src/ports/skia';

export async function loadSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/generated/${fileName}` });
  // The package reads the CanvasKit global when it is evaluated.
  return import('@shopify/react-native-skia');
}
