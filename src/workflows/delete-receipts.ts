import { deleteReceiptRows } from '../storage/receipts';
import { discardFiles, listReferencedPaths } from '../storage/stored-files';
import { runInTransaction } from '../storage/transaction';
import type { Services } from './services';

/** Deletes the rows first, so that a crash never leaves a row whose file is missing. */
export async function deleteReceipts(
  { db, files }: Pick<Services, 'db' | 'files'>,
  receiptIds: readonly string[],
): Promise<void> {
  const paths = await runInTransaction(db, async (transaction) => {
    const referencedPaths = await listReferencedPaths(transaction, receiptIds);
    await deleteReceiptRows(transaction, receiptIds);
    return referencedPaths;
  });
  await discardFiles(files, paths);
}
