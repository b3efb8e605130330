import type { DocumentPicker } from '../../src/ports/document-picker';
import type { PickedFile } from '../../src/ports/files';
import { createElement } from '../page/create-element';

export function createPickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    name: file.name,
    byteCount: file.size,
    release: async () => URL.revokeObjectURL(uri),
  };
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ mimeTypes, isMultiple }) {
    const input = createElement('input', {
      type: 'file',
      accept: mimeTypes.join(','),
      multiple: isMultiple,
      hidden: true,
    });
    document.body.append(input);
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    return Array.from(input.files ?? [], createPickedFile);
  },
};
