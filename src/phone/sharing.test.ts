import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from './files';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test('a file is shared by its URI and MIME type', async () => {
  await sharing.shareFile('cache/a.csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith(files.getUri('cache/a.csv'), { mimeType: 'text/csv' });
});

test('only Android keeps a shared file, for 15 minutes', () => {
  expect(sharing.retentionMs).toBe(Platform.select({ android: 900_000, ios: 0 }));
});
