import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../ports/document-picker';
import { mapWriteError } from './files';
import { createPickedCopy } from './picked-copy';

export const documentPicker: DocumentPicker = {
  async pickFiles({ mimeTypes, isMultiple }) {
    const { assets } = await mapWriteError(() =>
      getDocumentAsync({ type: mimeTypes, multiple: isMultiple, copyToCacheDirectory: true }),
    );
    return (assets ?? []).map(({ uri, name, size }) => createPickedCopy(uri, name, size ?? null));
  },
};
