import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import type { TextRecognizer, TextScript } from '../ports/text-recognizer';

const ML_KIT_SCRIPTS: Record<TextScript, TextRecognitionScript> = {
  japanese: TextRecognitionScript.JAPANESE,
  chinese: TextRecognitionScript.CHINESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

export const mlKitRecognizer: TextRecognizer = {
  optionalScripts: ['japanese', 'chinese', 'korean', 'devanagari'],
  async recognize(imageUri, script) {
    // The native module downloads http(s) URLs, and catches only IOException.
    if (!imageUri.startsWith('file://') || !new File(imageUri).exists) {
      throw new Error(`imageUri must name an existing local file, got ${imageUri}`);
    }
    const mlKitScript = script ? ML_KIT_SCRIPTS[script] : TextRecognitionScript.LATIN;
    return TextRecognition.recognize(imageUri, mlKitScript);
  },
};
