import { bytesToHex } from '@noble/hashes/utils.js';
import { DIRECTORIES } from '../../model/directories';
import type { PageFiles } from '../../model/receipt-image';
import type { Files } from '../../ports/files';
import { renderPage, type EncodedImage } from '../../scan/image/render-page';
import { discardFiles } from '../../storage/stored-files';
import type { Services } from '../services';
import { loadOriginal } from './originals';

/** A page in memory. */
interface PageContent extends Pick<PageFiles, 'originalPath' | 'crop' | 'sourceHash'> {
  storedCopy: EncodedImage;
  thumbnail: EncodedImage;
  /** Null when the page needs no reading. */
  ocrCopy: EncodedImage | null;
}

/** Where a page's full-size copy waits until the page has been read. */
export function getOcrCopyPath(filePath: string): string {
  return filePath.replace(DIRECTORIES.images, DIRECTORIES.temporary);
}

/** The files that were rendered for `page`: all but its original. */
export function listRenderedPaths(page: Pick<PageFiles, 'filePath' | 'thumbnailPath'>): string[] {
  return [page.filePath, page.thumbnailPath, getOcrCopyPath(page.filePath)];
}

export async function discardFilesOnFailure<Result>(
  files: Files,
  paths: readonly string[],
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    await discardFiles(files, paths);
    throw error;
  }
}

/** Validates the photo at `originalPath` and crops it to the receipt's edges. */
export async function renderOriginal(services: Services, originalPath: string) {
  const { sourceBytes, photoBytes } = await loadOriginal(services, originalPath);
  const sourceHash = bytesToHex(await services.system.computeSha256(sourceBytes));
  return { ...(await renderPage(services.skia, photoBytes)), originalPath, sourceHash };
}

/** Writes `content` under a new file name, so that no stored file is ever overwritten. */
export async function writePageFiles(
  { files, system }: Pick<Services, 'files' | 'system'>,
  content: PageContent,
): Promise<PageFiles> {
  const { storedCopy, thumbnail, ocrCopy, originalPath, crop, sourceHash } = content;
  const fileName = `${system.createId()}.jpg`;
  const paths = {
    filePath: `${DIRECTORIES.images}/${fileName}`,
    thumbnailPath: `${DIRECTORIES.thumbnails}/${fileName}`,
  };
  await discardFilesOnFailure(files, listRenderedPaths(paths), async () => {
    await files.writeBytes(paths.filePath, storedCopy.jpeg);
    await files.writeBytes(paths.thumbnailPath, thumbnail.jpeg);
    if (ocrCopy) await files.writeBytes(getOcrCopyPath(paths.filePath), ocrCopy.jpeg);
  });
  const { width, height, jpeg } = storedCopy;
  return { ...paths, width, height, bytes: jpeg.length, originalPath, crop, sourceHash };
}
