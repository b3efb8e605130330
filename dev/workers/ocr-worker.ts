import { expose } from 'comlink';
import { env, InferenceSession } from 'onnxruntime-web/wasm';
import pLimit from 'p-limit';
import { getBoundingFrame } from '../../src/model/geometry';
import { createRecognizedText, type RecognizedLine } from '../../src/model/recognized-text';
import type { TextScript } from '../../src/ports/text-recognizer';
import { detectTextBoxes } from './ocr/detect-text-boxes';
import { createAlphabet, readTextBox } from './ocr/read-text-box';
import { getBoxCorners } from './ocr/text-box';

const MIN_LINE_CONFIDENCE = 0.5;

async function loadModels() {
  env.logLevel = 'error';
  const options = { logSeverityLevel: 3 } as const;
  const dictionary = await (await fetch('ppocr_keys_v1.txt')).text();
  return {
    detector: await InferenceSession.create('ch_PP-OCRv4_det_infer.onnx', options),
    recognizer: await InferenceSession.create('ch_PP-OCRv4_rec_infer.onnx', options),
    latinAlphabet: createAlphabet(dictionary, /^[\x20-\x7e\xa0-\u024f€]+$/),
    fullAlphabet: createAlphabet(dictionary, /./),
  };
}

const models = loadModels();

async function recognizeImage(imageUri: string, script?: TextScript) {
  const { detector, recognizer, latinAlphabet, fullAlphabet } = await models;
  const image = await createImageBitmap(await (await fetch(imageUri)).blob());
  const alphabet = script ? fullAlphabet : latinAlphabet;
  const lines: RecognizedLine[] = [];
  for (const box of await detectTextBoxes(detector, image)) {
    const { text, confidence } = await readTextBox(recognizer, alphabet, image, box);
    if (confidence < MIN_LINE_CONFIDENCE) continue;
    const cornerPoints = getBoxCorners(box);
    lines.push({ text, cornerPoints, frame: getBoundingFrame(cornerPoints) });
  }
  image.close();
  return createRecognizedText(lines);
}

// An inference session runs one input at a time.
const runExclusively = pLimit(1);

expose({
  recognize: (imageUri: string, script?: TextScript) =>
    runExclusively(recognizeImage, imageUri, script),
});
