import { DIRECTORIES } from '../../model/directories';
import type { Size } from '../../model/geometry';
import { OCR_MAX_SIDE } from '../../model/receipt-image';
import type { PickedFile } from '../../ports/files';
import { assertPhotoByteCount, inspectPhoto } from '../../scan/image/inspect-photo';
import { renderWholePhoto } from '../../scan/image/render-page';
import { detachOriginals } from '../../storage/receipt-images';
import { getReceipt } from '../../storage/receipts';
import { discardFiles } from '../../storage/stored-files';
import type { Services } from '../services';
import { getPageLocks } from './page-locks';

const PREVIEW_MAX_SIDE = 1600;

/** Copies `file` into the app's directory and returns its path. Releases `file` in any case. */
export async function storeOriginal(
  { files, system }: Pick<Services, 'files' | 'system'>,
  file: PickedFile,
): Promise<string> {
  const originalPath = `${DIRECTORIES.originals}/${system.createId()}`;
  try {
    assertPhotoByteCount(file.byteCount ?? 0);
    await files.copyFromUri(file.uri, originalPath);
    // Not every source reports `byteCount`.
    assertPhotoByteCount((await files.getInfo(originalPath))?.byteCount ?? 0);
    return originalPath;
  } catch (error) {
    await discardFiles(files, [originalPath]);
    throw error;
  } finally {
    await file.release();
  }
}

/** Validates the photo at `originalPath`. `photoBytes` is a version that Skia can safely decode. */
export async function loadOriginal(
  { files, photoConverter }: Pick<Services, 'files' | 'photoConverter'>,
  originalPath: string,
) {
  const sourceBytes = await files.readBytes(originalPath);
  const header = inspectPhoto(sourceBytes);
  const photoBytes =
    header.isSkiaFormat && Math.max(header.width, header.height) <= OCR_MAX_SIDE
      ? sourceBytes
      : await photoConverter.convertToJpeg(files.getUri(originalPath), OCR_MAX_SIDE);
  return { sourceBytes, photoBytes };
}

/** Writes the uncropped photo as an upright JPEG at `previewPath`, and returns its size. */
export async function writeOriginalPreview(
  services: Services,
  originalPath: string,
  previewPath: string,
): Promise<Size> {
  const { photoBytes } = await loadOriginal(services, originalPath);
  const { jpeg, width, height } = await renderWholePhoto(
    services.skia,
    photoBytes,
    PREVIEW_MAX_SIDE,
  );
  await services.files.writeBytes(previewPath, jpeg);
  return { width, height };
}

/**
 * A photo added to a reviewed receipt keeps its original only until the user has seen the crop.
 * Resolves to whether any original was deleted.
 */
export function discardReviewedOriginals(services: Services, receiptId: string): Promise<boolean> {
  const { db, files } = services;
  return getPageLocks(services).runEdit(async () => {
    if ((await getReceipt(db, receiptId))?.status !== 'reviewed') return false;
    const originalPaths = await detachOriginals(db, receiptId);
    await discardFiles(files, originalPaths);
    return originalPaths.length > 0;
  });
}
