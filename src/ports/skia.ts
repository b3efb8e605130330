import type * as ReactNativeSkia from '@shopify/react-native-skia';

/** The library's API object and enums, so that one piece of image code runs on every platform. */
export type SkiaApi = Pick<
  typeof ReactNativeSkia,
  | 'Skia'
  | 'AlphaType'
  | 'BlendMode'
  | 'ColorType'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'TileMode'
>;
