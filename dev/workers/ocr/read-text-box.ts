import type { InferenceSession } from 'onnxruntime-web/wasm';
import { joinGlyphs, type Glyph } from './join-glyphs';
import { runModel } from './run-model';
import type { TextBox } from './text-box';

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 2400;
const INPUT_PADDING = 24;
const BLANK_CLASS = 0;

/** The characters that may be read, each with its class index in the model's output. */
type Alphabet = { classIndex: number; character: string }[];

interface LineReading {
  text: string;
  confidence: number;
}

export function createAlphabet(dictionary: string, allowedCharacter: RegExp): Alphabet {
  return dictionary
    .split('\n')
    .map((entry, index) => ({ classIndex: index + 1, character: entry.normalize('NFKC') }))
    .filter(({ character }) => allowedCharacter.test(character));
}

/** The character is empty when the blank class is likeliest. */
function findLikeliestCharacter(probabilities: Float32Array, alphabet: Alphabet) {
  let best = { character: '', probability: probabilities[BLANK_CLASS] ?? 0 };
  for (const { classIndex, character } of alphabet) {
    const probability = probabilities[classIndex] ?? 0;
    if (probability > best.probability) best = { character, probability };
  }
  return best;
}

/** Greedy CTC decoding. The last class is the space. */
function decodeOutput(values: Float32Array, classCount: number, alphabet: Alphabet): LineReading {
  const glyphs: Glyph[] = [];
  let previousCharacter = '';
  let gap = { stepCount: 0, spaceProbability: 0 };
  let probabilitySum = 0;
  for (let offset = 0; offset < values.length; offset += classCount) {
    const step = values.subarray(offset, offset + classCount);
    const spaceProbability = step.at(-1) ?? 0;
    const likeliest = findLikeliestCharacter(step, alphabet);
    const character = spaceProbability > likeliest.probability ? '' : likeliest.character;
    gap.stepCount += 1;
    if (character === '') {
      gap.spaceProbability = Math.max(gap.spaceProbability, spaceProbability);
    } else if (character !== previousCharacter) {
      glyphs.push({ character, gap });
      gap = { stepCount: 0, spaceProbability: 0 };
      probabilitySum += likeliest.probability;
    }
    previousCharacter = character;
  }
  return { text: joinGlyphs(glyphs), confidence: probabilitySum / Math.max(1, glyphs.length) };
}

export async function readTextBox(
  recognizer: InferenceSession,
  alphabet: Alphabet,
  image: ImageBitmap,
  box: TextBox,
): Promise<LineReading> {
  const textWidth = Math.min(MAX_INPUT_WIDTH, Math.ceil((box.width * INPUT_HEIGHT) / box.height));
  const inputSize = { width: textWidth + INPUT_PADDING, height: INPUT_HEIGHT };
  const { values, dimensions } = await runModel(recognizer, inputSize, (context) => {
    context.rect(0, 0, textWidth, INPUT_HEIGHT);
    context.clip();
    context.translate(textWidth / 2, INPUT_HEIGHT / 2);
    context.scale(textWidth / box.width, INPUT_HEIGHT / box.height);
    context.rotate(-box.angle);
    context.drawImage(image, -box.center.x, -box.center.y);
  });
  return decodeOutput(values, dimensions[2] ?? values.length, alphabet);
}
