import type { PickedFile } from '../../ports/files';
import { insertPendingImport } from '../../storage/pending-imports';
import { runInTransaction } from '../../storage/transaction';
import { insertEmptyDraft } from '../drafts';
import { storeOriginal } from '../pages/originals';
import { discardFilesOnFailure } from '../pages/page-files';
import type { Services } from '../services';
import { hasPdfExtension, MAX_PDF_BYTES, OversizedPdfError } from './pdf-file';

/** Stores `file`, unread, as a new draft and returns the draft's id. Releases `file` in any case. */
export async function saveFileAsDraft(services: Services, file: PickedFile): Promise<string> {
  const { db, files, system } = services;
  if (hasPdfExtension(file.name) && (file.byteCount ?? 0) > MAX_PDF_BYTES) {
    await file.release();
    throw new OversizedPdfError();
  }
  const filePath = await storeOriginal(services, file);
  return discardFilesOnFailure(files, [filePath], () =>
    runInTransaction(db, async (transaction) => {
      const receiptId = await insertEmptyDraft(transaction, system);
      await insertPendingImport(transaction, {
        receiptId,
        filePath,
        fileName: file.name,
        attemptCount: 0,
        failureMessage: null,
      });
      return receiptId;
    }),
  );
}
