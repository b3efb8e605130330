import type { Receipt } from '../model/receipt';
import { detachOriginals } from '../storage/receipt-images';
import { upsertReceipt } from '../storage/receipts';
import { discardFiles } from '../storage/stored-files';
import { runInTransaction } from '../storage/transaction';
import type { Services } from './services';

/** Stores the user's values. A reviewed receipt no longer keeps its uncropped photos. */
export async function saveReceipt(
  { db, files, system }: Pick<Services, 'db' | 'files' | 'system'>,
  receipt: Receipt,
): Promise<void> {
  const updatedAt = system.getNow().toISOString();
  const originalPaths = await runInTransaction(db, async (transaction) => {
    await upsertReceipt(transaction, { ...receipt, updatedAt }, { isEdited: true });
    return receipt.status === 'reviewed' ? detachOriginals(transaction, receipt.id) : [];
  });
  await discardFiles(files, originalPaths);
}
