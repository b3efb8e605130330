import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import type { PickedFile } from '../ports/files';
import type { IncomingFiles } from '../ports/incoming-files';
import { createPickedCopy } from './picked-copy';

const INBOX_FILE_URL = /^file:\/\/.*Inbox\/[^/]+$/;
const FILE_EXTENSION = /\.\w+$/;

/** "Open in" copies the file into the app's Inbox directory and opens the copy's URL. */
function takeIosFiles(url: string | null): PickedFile[] {
  if (url === null || !INBOX_FILE_URL.test(url)) return [];
  const { name, size } = new File(url);
  return [createPickedCopy(url, name, size)];
}

/** The file belongs to the sending app, so `release` leaves it. Its URI may end in an opaque id. */
function createContentFile(uri: string): PickedFile {
  const { name, size } = new File(uri);
  return {
    uri,
    name: FILE_EXTENSION.test(name) ? name : 'Shared file',
    byteCount: size,
    release: async () => {},
  };
}

/** A VIEW intent's URL is the file. expo-sharing holds the files of a SEND intent until cleared. */
function takeAndroidFiles(url: string | null): PickedFile[] {
  const sharedValues = getSharedPayloads().map(({ value }) => value);
  clearSharedPayloads();
  return [url ?? '', ...sharedValues]
    .filter((uri) => uri.startsWith('content://'))
    .map(createContentFile);
}

/** `getInitialURL` returns the same URL for as long as the app runs. */
let isInitialUrlTaken = false;

export const incomingFiles: IncomingFiles = {
  subscribe(listener) {
    function receiveUrl(url: string | null) {
      const files = Platform.OS === 'android' ? takeAndroidFiles(url) : takeIosFiles(url);
      if (files.length > 0) listener(files);
    }
    if (!isInitialUrlTaken) void Linking.getInitialURL().then(receiveUrl);
    isInitialUrlTaken = true;
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  },
};
