import type { InferenceSession } from 'onnxruntime-web/wasm';
import type { Size } from '../../../src/model/geometry';
import { runModel } from './run-model';
import { fitTextBox, type TextBox } from './text-box';

const MAX_INPUT_PIXELS = 900_000;
const MAX_UPSCALE = 1.5;
const INPUT_ALIGNMENT = 32;
const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_COMPONENT_PIXELS = 12;
/** The detector marks a shrunken core of each line. This is PaddleOCR's ratio for growing it back. */
const UNCLIP_RATIO = 1.5;

function getInputSize({ width, height }: Size): Size {
  const scale = Math.min(MAX_UPSCALE, Math.sqrt(MAX_INPUT_PIXELS / (width * height)));
  const alignLength = (length: number) =>
    Math.max(1, Math.round((length * scale) / INPUT_ALIGNMENT)) * INPUT_ALIGNMENT;
  return { width: alignLength(width), height: alignLength(height) };
}

/** Returns the pixel indexes of each 4-connected region that the model rates as text. */
function findTextComponents(probabilities: Float32Array, width: number): number[][] {
  const isUnvisited = Uint8Array.from(probabilities, (value) => (value > PIXEL_THRESHOLD ? 1 : 0));
  const components: number[][] = [];
  for (let seed = isUnvisited.indexOf(1); seed !== -1; seed = isUnvisited.indexOf(1, seed)) {
    const component = [seed];
    let probabilitySum = 0;
    isUnvisited[seed] = 0;
    for (const index of component) {
      probabilitySum += probabilities[index] ?? 0;
      const neighbors = [index - width, index + width];
      if (index % width > 0) neighbors.push(index - 1);
      if (index % width < width - 1) neighbors.push(index + 1);
      for (const neighbor of neighbors.filter((candidate) => isUnvisited[candidate])) {
        isUnvisited[neighbor] = 0;
        component.push(neighbor);
      }
    }
    const isConfident = probabilitySum / component.length >= MIN_MEAN_PROBABILITY;
    if (isConfident && component.length >= MIN_COMPONENT_PIXELS) components.push(component);
  }
  return components;
}

/** Finds the lines of text in `image`, from top to bottom, in its pixel coordinates. */
export async function detectTextBoxes(
  detector: InferenceSession,
  image: ImageBitmap,
): Promise<TextBox[]> {
  const input = getInputSize(image);
  const { values } = await runModel(detector, input, (context) => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, input.width, input.height);
  });
  const scaleX = image.width / input.width;
  const scaleY = image.height / input.height;
  return findTextComponents(values, input.width).map((component) => {
    const core = fitTextBox(
      component.map((index) => ({
        x: ((index % input.width) + 0.5) * scaleX,
        y: (Math.floor(index / input.width) + 0.5) * scaleY,
      })),
    );
    const width = core.width + scaleX;
    const height = core.height + scaleY;
    const growth = (UNCLIP_RATIO * width * height) / (width + height);
    return { ...core, width: width + growth, height: height + growth };
  });
}
