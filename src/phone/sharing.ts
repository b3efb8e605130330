import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Sharing } from '../ports/sharing';
import { files } from './files';

const ANDROID_RETENTION_MS = 15 * 60 * 1000;

export const sharing: Sharing = {
  shareFile(path, mimeType) {
    return shareAsync(files.getUri(path), { mimeType });
  },
  // Android's mail apps read an attachment after the share sheet has closed.
  retentionMs: Platform.OS === 'android' ? ANDROID_RETENTION_MS : 0,
};
