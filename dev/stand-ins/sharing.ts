import { findUnusedName } from '../../src/model/find-unused-name';
import type { ExternalDirectory, Sharing } from '../../src/ports/sharing';
import { createElement } from '../page/create-element';
import { openFile } from './files';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Chromium implements this picker, which TypeScript's DOM types lack. */
declare function showDirectoryPicker(options: {
  mode: 'readwrite';
}): Promise<FileSystemDirectoryHandle>;

async function pickDirectory(): Promise<ExternalDirectory | null> {
  try {
    const directory = await showDirectoryPicker({ mode: 'readwrite' });
    return {
      async saveFile(path, fileName) {
        const name = findUnusedName(fileName, await Array.fromAsync(directory.keys()));
        const target = await directory.getFileHandle(name, { create: true });
        await (await openFile(path)).stream().pipeTo(await target.createWritable());
      },
    };
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return null;
    throw error;
  }
}

/** A download stands in for the share sheet, and Chromium's directory picker for Android's. */
export const sharing: Sharing = {
  retentionMs: 0,
  pickDirectory,
  async shareFile(path, mimeType) {
    const file = await openFile(path);
    // The download outlives the stored file, so it gets a copy.
    const copy = await new Response(file.stream(), {
      headers: { 'Content-Type': mimeType },
    }).blob();
    const href = URL.createObjectURL(copy);
    createElement('a', { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
  },
};
