import { DIRECTORIES } from '../../model/directories';
import { UserFacingError } from '../../model/errors';
import { MAX_PAGE_COUNT, type ReceiptImage } from '../../model/receipt-image';
import type { PickedFile } from '../../ports/files';
import { assertPhotoByteCount } from '../../scan/image/inspect-photo';
import { insertReceiptImage, listReceiptImages } from '../../storage/receipt-images';
import { discardFiles } from '../../storage/stored-files';
import { runInTransaction } from '../../storage/transaction';
import { insertEmptyDraft } from '../drafts';
import type { Services } from '../services';
import { createPageFiles } from './page-files';

/** Appends `photo` to a receipt. With a null `receiptId`, it becomes page one of a new draft. */
export async function addPage(
  services: Services,
  receiptId: string | null,
  photo: PickedFile,
): Promise<ReceiptImage> {
  const { db, files, system } = services;
  const originalPath = `${DIRECTORIES.originals}/${system.createId()}`;
  const writtenPaths = [originalPath];
  try {
    assertPhotoByteCount(photo.byteCount ?? 0);
    await files.copyFromUri(photo.uri, originalPath);
    const pageFiles = await createPageFiles(services, originalPath);
    writtenPaths.push(pageFiles.filePath, pageFiles.thumbnailPath);
    return await runInTransaction(db, async (transaction) => {
      const targetId = receiptId ?? (await insertEmptyDraft(transaction, system));
      const pageIndex = (await listReceiptImages(transaction, targetId)).length;
      if (pageIndex >= MAX_PAGE_COUNT) {
        throw new UserFacingError(`A receipt can have up to ${MAX_PAGE_COUNT} pages.`);
      }
      const image = { ...pageFiles, id: system.createId(), receiptId: targetId, pageIndex };
      await insertReceiptImage(transaction, image);
      return image;
    });
  } catch (error) {
    await discardFiles(files, writtenPaths);
    throw error;
  } finally {
    await photo.release();
  }
}
