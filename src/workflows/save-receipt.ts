import type { Receipt } from '../model/receipt';
import { detachOriginals } from '../storage/receipt-images';
import { getUneditedDraft, upsertReceipt } from '../storage/receipts';
import { getReading } from '../storage/scans';
import type { Db } from '../storage/schema';
import { discardFiles } from '../storage/stored-files';
import { runInTransaction } from '../storage/transaction';
import type { Services } from './services';

/** True when the reading is still to come and would overwrite nothing that the user entered. */
async function canReadingFill(db: Db, receipt: Receipt): Promise<boolean> {
  const { id, store, date, totalMinor, taxMinor, paymentMethod, currency } = receipt;
  if (store !== '' || [date, totalMinor, taxMinor, paymentMethod].some((value) => value !== null)) {
    return false;
  }
  const storedDraft = await getUneditedDraft(db, id);
  return storedDraft?.currency === currency && (await getReading(db, id)) === null;
}

/** Stores the user's values. A reviewed receipt no longer keeps its uncropped photos. */
export async function saveReceipt(
  { db, files, system }: Pick<Services, 'db' | 'files' | 'system'>,
  receipt: Receipt,
): Promise<void> {
  const updatedAt = system.getNow().toISOString();
  const originalPaths = await runInTransaction(db, async (transaction) => {
    const isEdited = !(await canReadingFill(transaction, receipt));
    await upsertReceipt(transaction, { ...receipt, updatedAt }, { isEdited });
    return receipt.status === 'reviewed' ? detachOriginals(transaction, receipt.id) : [];
  });
  await discardFiles(files, originalPaths);
}
