import { TextDecoder } from 'node:util';
import * as skiaEnums from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import type { SkiaApi } from '../../src/ports/skia';

/** The library's API on CanvasKit. Its headless entry loads native code under the phone presets. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  // The phone presets install Expo's UTF-8-only TextDecoder, and CanvasKit needs UTF-16 to load.
  const installedTextDecoder = globalThis.TextDecoder;
  Object.assign(globalThis, { TextDecoder });
  await LoadSkiaWeb();
  globalThis.TextDecoder = installedTextDecoder;
  // The CommonJS build declares its own copies of the same types.
  return { ...skiaEnums, Skia: JsiSkApi(globalThis.CanvasKit) } as unknown as SkiaApi;
}
