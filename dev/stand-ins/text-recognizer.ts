import { wrap, type Remote } from 'comlink';
import type { TextRecognizer } from '../../src/ports/text-recognizer';

type OcrWorker = Remote<Pick<TextRecognizer, 'recognize'>>;

let ocrWorker: OcrWorker | undefined;

/** Starts the worker, which loads its models at once. Later calls return the same worker. */
export function startOcrWorker(): OcrWorker {
  ocrWorker ??= wrap(new Worker('/generated/ocr-worker.js', { type: 'module' }));
  return ocrWorker;
}

/** PP-OCRv4. Like ML Kit, it reads Latin text unless another script is requested. */
export const textRecognizer: TextRecognizer = {
  optionalScripts: ['chinese'],
  recognize: (imageUri, script) => startOcrWorker().recognize(imageUri, script),
};
