import type { IncomingFiles } from '../../src/ports/incoming-files';
import { createPickedFile } from './document-picker';

/** Delivers `files` as if they had been dropped on the window. */
export function deliverIncomingFiles(files: File[]): void {
  const dataTransfer = new DataTransfer();
  for (const file of files) dataTransfer.items.add(file);
  window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
}

/** Dropping files on the window stands in for sharing them from another app. */
export const incomingFiles: IncomingFiles = {
  subscribe(listener) {
    function receiveDrop(event: DragEvent) {
      event.preventDefault();
      const files = Array.from(event.dataTransfer?.files ?? [], createPickedFile);
      if (files.length > 0) listener(files);
    }
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('dragover', (event) => event.preventDefault(), options);
    window.addEventListener('drop', receiveDrop, options);
    return () => controller.abort();
  },
};
