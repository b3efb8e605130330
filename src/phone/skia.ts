import * as ReactNativeSkia from '@shopify/react-native-skia';
import type { SkiaApi } from '../ports/skia';

export const skia: SkiaApi = ReactNativeSkia;
