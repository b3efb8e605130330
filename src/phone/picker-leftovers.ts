import { Directory, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { decodeFileUri } from './file-uris';

const LIBRARY_CACHE_DIRECTORIES = [
  'DocumentPicker',
  'ImageManipulator',
  'Print',
  'react-native-image-crop-picker',
];
/** Where the photo picker puts shots and copies on Android. Its own `clean` misses both. */
const ANDROID_EXTERNAL_DIRECTORIES = ['files/Pictures', 'cache/temp'];

function removeDirectory(parent: Directory | string, name: string): void {
  const directory = new Directory(parent, name);
  if (directory.exists) directory.delete();
}

/** expo-file-system has no path for it, so it is derived from `…/<user id>/<package>/cache/`. */
function getAndroidExternalUri(): string {
  const [, userId = '0', packageName] =
    /(?:\/(\d+))?\/([^/]+)\/cache\/$/.exec(Paths.cache.uri) ?? [];
  return `file:///storage/emulated/${userId}/Android/data/${packageName}/`;
}

/** iOS copies files from "Open in" to the inbox. The one that launched the app is still needed. */
async function emptyIosInbox(): Promise<void> {
  const inbox = new Directory(Paths.document, 'Inbox');
  const launchPath = decodeFileUri((await Linking.getInitialURL()) ?? '');
  for (const entry of inbox.exists ? inbox.list() : []) {
    if (!launchPath.normalize().endsWith(`/Inbox/${entry.name.normalize()}`)) entry.delete();
  }
}

export async function removePickerLeftovers(): Promise<void> {
  for (const name of LIBRARY_CACHE_DIRECTORIES) removeDirectory(Paths.cache, name);
  if (Platform.OS === 'android') {
    for (const name of ANDROID_EXTERNAL_DIRECTORIES) removeDirectory(getAndroidExternalUri(), name);
  } else {
    await emptyIosInbox();
    await ImagePicker.clean();
  }
}
