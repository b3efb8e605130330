import type { Sharing } from '../../src/ports/sharing';
import { createElement } from '../page/create-element';
import { openFile } from './files';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** A download stands in for the share sheet. */
export const sharing: Sharing = {
  retentionMs: 0,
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
