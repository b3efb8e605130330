import { Tensor, type InferenceSession } from 'onnxruntime-web/wasm';
import type { Size } from '../../../src/model/geometry';

/** Runs a PP-OCR model on what `draw` paints. Both models take planar BGR from -1 to 1. */
export async function runModel(
  session: InferenceSession,
  { width, height }: Size,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<{ values: Float32Array; dimensions: readonly number[] }> {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2d context for a ${width}x${height} canvas`);
  // Mid grey normalises to zero, the value that the models were trained to see as padding.
  context.fillStyle = '#808080';
  context.fillRect(0, 0, width, height);
  draw(context);

  const rgba = context.getImageData(0, 0, width, height).data;
  const pixelCount = width * height;
  const planes = new Float32Array(3 * pixelCount);
  for (let plane = 0; plane < 3; plane++) {
    for (let index = 0; index < pixelCount; index++) {
      planes[plane * pixelCount + index] = (rgba[index * 4 + 2 - plane] ?? 0) / 127.5 - 1;
    }
  }
  const [output] = Object.values(
    await session.run({ x: new Tensor(planes, [1, 3, height, width]) }),
  );
  if (!output) throw new Error('The model returned no output tensor');
  return { values: output.data as Float32Array, dimensions: output.dims };
}
