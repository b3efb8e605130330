import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Sharing } from '../ports/sharing';
import { pickExternalDirectory } from './external-directory';
import { files } from './files';

const ANDROID_RETENTION_MS = 15 * 60 * 1000;

const isAndroid = Platform.OS === 'android';
// Android rejects a call that overlaps another.
const runExclusively = pLimit(1);

export const sharing: Sharing = {
  shareFile(path, mimeType) {
    return runExclusively(() => shareAsync(files.getUri(path), { mimeType }));
  },
  // Android's mail apps read an attachment after the share sheet has closed.
  retentionMs: isAndroid ? ANDROID_RETENTION_MS : 0,
  // The iOS share sheet has "Save to Files".
  pickDirectory: isAndroid ? pickExternalDirectory : undefined,
};
