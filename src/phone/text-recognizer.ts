import { Platform } from 'react-native';
import type { TextRecognizer } from '../ports/text-recognizer';
import { mlKitRecognizer } from './ml-kit-recognizer';
import { visionRecognizer } from './vision-recognizer';

// ML Kit reports usage to Google, and only Android can take the network away from an app.
export const textRecognizer: TextRecognizer =
  Platform.OS === 'ios' ? visionRecognizer : mlKitRecognizer;
