import type { PendingImport } from '../../model/pending-import';
import { deletePendingImport } from '../../storage/pending-imports';
import { listReceiptImages, markPagesChanged } from '../../storage/receipt-images';
import { deleteReceiptRow, getUneditedDraft } from '../../storage/receipts';
import { discardFiles } from '../../storage/stored-files';
import { runInTransaction } from '../../storage/transaction';
import type { Services } from '../services';

/** Deletes a pending file, and its draft unless the user has given it values or pages. */
export async function discardImport(
  { db, files, system }: Services,
  { receiptId, filePath }: PendingImport,
): Promise<void> {
  await runInTransaction(db, async (transaction) => {
    const isEdited = (await getUneditedDraft(transaction, receiptId)) === null;
    const hasPages = (await listReceiptImages(transaction, receiptId)).length > 0;
    await deletePendingImport(transaction, receiptId);
    if (isEdited || hasPages) await markPagesChanged(transaction, receiptId, system.getNow());
    else await deleteReceiptRow(transaction, receiptId);
  });
  await discardFiles(files, [filePath]);
}
