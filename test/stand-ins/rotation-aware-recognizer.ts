import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createPageText, createRecognizedText } from '../../src/model/recognized-text';
import { rotatePageText } from '../../src/scan/orientation/rotate-page-text';
import { findMarkerRotation } from '../fixtures/photos';
import { CLEAR_RECEIPT_LINES } from '../fixtures/receipts';
import { createFixedText } from './text-recognizer';

const UPRIGHT_TEXT = createFixedText(CLEAR_RECEIPT_LINES);

/** What each kind of engine returns for a page that is `quarterTurns` from upright. */
export const ROTATED_TEXT_BY_ENGINE = {
  'reads rotated text': (quarterTurns) => {
    const pageText = createPageText(UPRIGHT_TEXT, { width: 300, height: 400 });
    return createRecognizedText(rotatePageText(pageText, quarterTurns).lines);
  },
  'returns garbage': () => createFixedText(["0S'2t 7V101", "00'6E 7VLO1anS", 'aueMpueH XeO']),
  'returns nothing': () => createFixedText([]),
};

/** Reads the photos of `encodeMarkedPhoto`, whose marker shows how the page is turned. */
export function createRotationAwareRecognizer(skia, engine = 'reads rotated text') {
  return {
    optionalScripts: [],
    async recognize(imageUri) {
      const quarterTurns = findMarkerRotation(skia, readFileSync(fileURLToPath(imageUri)));
      return quarterTurns <= 0 ? UPRIGHT_TEXT : ROTATED_TEXT_BY_ENGINE[engine](quarterTurns);
    },
  };
}
