import type { Size } from '../model/geometry';
import { createPageText, type PageText } from '../model/recognized-text';
import type { TextRecognizer } from '../ports/text-recognizer';

/** Never rejects: a page that the engine fails on has no lines. */
export async function recognizeText(
  textRecognizer: TextRecognizer,
  imageUri: string,
  { width, height }: Size,
): Promise<PageText> {
  try {
    return createPageText(await textRecognizer.recognize(imageUri), { width, height });
  } catch {
    return { width, height, lines: [] };
  }
}
