import { PDFName, PDFNumber, PDFRawStream, type PDFObject } from '@cantoo/pdf-lib';
import type { SkiaApi } from '../../ports/skia';

// A placeholder is a blank image whose size in pixels encodes an index. The height keeps it apart
// from emoji, which engines also embed as images, of up to 160 pixels a side.
const MIN_WIDTH = 100;
const MIN_HEIGHT = 170;
const WIDTH_COUNT = 10;

export function createPlaceholderUri(skia: SkiaApi, index: number): string {
  const { Skia, AlphaType, ColorType, ImageFormat } = skia;
  const width = MIN_WIDTH + (index % WIDTH_COUNT);
  const height = MIN_HEIGHT + Math.floor(index / WIDTH_COUNT);
  const pixels = Skia.Data.fromBytes(new Uint8Array(width * height).fill(0xee));
  const imageInfo = { width, height, alphaType: AlphaType.Opaque, colorType: ColorType.Gray_8 };
  const image = Skia.Image.MakeImage(imageInfo, pixels, width);
  pixels.dispose();
  if (!image) throw new Error(`Image.MakeImage failed for ${width}x${height}`);
  const base64 = image.encodeToBase64(ImageFormat.PNG);
  image.dispose();
  return `data:image/png;base64,${base64}`;
}

/** Returns null when `object` is not a placeholder. */
export function readPlaceholderIndex(object: PDFObject): number | null {
  if (!(object instanceof PDFRawStream)) return null;
  if (object.dict.lookup(PDFName.of('Subtype')) !== PDFName.of('Image')) return null;
  const column = object.dict.lookup(PDFName.of('Width'), PDFNumber).asNumber() - MIN_WIDTH;
  const row = object.dict.lookup(PDFName.of('Height'), PDFNumber).asNumber() - MIN_HEIGHT;
  return column >= 0 && column < WIDTH_COUNT && row >= 0 ? row * WIDTH_COUNT + column : null;
}
