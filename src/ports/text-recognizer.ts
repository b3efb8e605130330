import type { RecognizedText } from '../model/recognized-text';

export type TextScript = 'japanese' | 'chinese' | 'korean' | 'devanagari';

export interface TextRecognizer {
  /** `imageUri` must name an existing, upright JPEG in the app's directory. */
  recognize(imageUri: string, script?: TextScript): Promise<RecognizedText>;
  /** The scripts that the engine reads only on request. Empty when it detects the script itself. */
  optionalScripts: readonly TextScript[];
}
