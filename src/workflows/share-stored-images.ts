import { getLocalDay } from '../model/day';
import { DIRECTORIES } from '../model/directories';
import { StorageFullError, UserFacingError } from '../model/errors';
import { OCR_MAX_SIDE } from '../model/receipt-image';
import type { Ports } from '../ports/ports';
import { renderWholePhoto } from '../scan/image/render-page';
import { discardFiles } from '../storage/stored-files';
import { isPdfFile } from './imports/pdf-file';
import { shareOutgoingFile } from './outgoing-files';
import { loadOriginal } from './pages/originals';

async function listPaths({ files }: Ports, directory: string): Promise<string[]> {
  return (await files.listNames(directory)).map((name) => `${directory}/${name}`);
}

/** An import that was never read exists only as an original. Re-encoding drops its location. */
async function copyOriginal(ports: Ports, originalPath: string, targetStem: string): Promise<void> {
  const { files, skia } = ports;
  if (isPdfFile(originalPath, await files.readBytes(originalPath))) {
    return files.copyFromUri(files.getUri(originalPath), `${targetStem}.pdf`);
  }
  try {
    const { photoBytes } = await loadOriginal(ports, originalPath);
    const { jpeg } = await renderWholePhoto(skia, photoBytes, OCR_MAX_SIDE);
    await files.writeBytes(`${targetStem}.jpg`, jpeg);
  } catch (error) {
    const isInvalidImage = error instanceof UserFacingError && !(error instanceof StorageFullError);
    if (!isInvalidImage) throw error;
  }
}

/** Shares a ZIP of every stored page, imported PDF and original, without using the database. */
export async function shareStoredImages(ports: Ports): Promise<void> {
  const { archiver, files, system } = ports;
  const workDirectory = `${DIRECTORIES.temporary}/${system.createId()}`;
  const contentDirectory = `${workDirectory}/content`;
  const archivePath = `${workDirectory}/images.zip`;
  try {
    for (const directory of [DIRECTORIES.images, DIRECTORIES.attachments]) {
      for (const path of await listPaths(ports, directory)) {
        await files.copyFromUri(files.getUri(path), `${contentDirectory}/${path}`);
      }
    }
    for (const path of await listPaths(ports, DIRECTORIES.originals)) {
      await copyOriginal(ports, path, `${contentDirectory}/${path}`);
    }
    if ((await files.listNames(contentDirectory)).length === 0) {
      throw new UserFacingError('There are no images to save');
    }
    await archiver.zip(contentDirectory, archivePath);
    const name = `receipt-images_${getLocalDay(system.getNow())}.zip`;
    await shareOutgoingFile(ports, { path: archivePath, name, mimeType: 'application/zip' });
  } finally {
    await discardFiles(files, [workDirectory]);
  }
}
