import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import type { IncomingFiles } from '../ports/incoming-files';
import { createPickedCopy } from './picked-copy';

export const incomingFiles: IncomingFiles = {
  subscribe(listener) {
    function receiveUrl(url: string | null) {
      if (!url?.startsWith('file://') || !url.includes('Inbox/')) return;
      const file = new File(url);
      listener([createPickedCopy(url, file.name, file.size)]);
    }
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  },
};
