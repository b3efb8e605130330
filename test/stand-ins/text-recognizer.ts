import { createRecognizedText, type RecognizedText } from '../../src/model/recognized-text';
import type { TextRecognizer } from '../../src/ports/text-recognizer';

/** Lays `lines` out as the rows of a receipt. */
export function createFixedText(lines: string[]): RecognizedText {
  return createRecognizedText(
    lines.map((text, index) => ({
      text,
      frame: { left: 20, top: 20 + index * 40, width: text.length * 14, height: 24 },
    })),
  );
}

export function createFixedRecognizer(lines: string[]): TextRecognizer {
  return { optionalScripts: [], recognize: async () => createFixedText(lines) };
}
