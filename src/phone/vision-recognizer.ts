import { requireNativeModule } from 'expo';
import { getBoundingFrame, mapQuad, type Quad, type Size } from '../model/geometry';
import { createRecognizedText } from '../model/recognized-text';
import type { TextRecognizer } from '../ports/text-recognizer';

interface VisionResult extends Size {
  /** `corners` are fractions of the image, with the origin at the bottom left. */
  lines: { text: string; corners: Quad }[];
}

interface VisionTextModule {
  recognize(imageUri: string): Promise<VisionResult>;
}

export const visionRecognizer: TextRecognizer = {
  optionalScripts: [],
  async recognize(imageUri) {
    const nativeModule = requireNativeModule<VisionTextModule>('VisionText');
    const { width, height, lines } = await nativeModule.recognize(imageUri);
    return createRecognizedText(
      lines.map(({ text, corners }) => {
        const cornerPoints = mapQuad(corners, ({ x, y }) => ({
          x: x * width,
          y: (1 - y) * height,
        }));
        return { text, cornerPoints, frame: getBoundingFrame(cornerPoints) };
      }),
    );
  },
};
