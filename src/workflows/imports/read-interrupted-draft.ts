import { listReceiptImages } from '../../storage/receipt-images';
import { deletePageTexts, getPageText, replacePageText } from '../../storage/scans';
import type { Db } from '../../storage/schema';
import { runInTransaction } from '../../storage/transaction';
import { rereadReceipt } from '../read-receipt';
import type { Services } from '../services';

/** Gives each unread page empty text, and returns the ids of those pages. */
function insertPlaceholderTexts(db: Db, receiptId: string): Promise<string[]> {
  return runInTransaction(db, async (transaction) => {
    const imageIds: string[] = [];
    for (const { id, width, height } of await listReceiptImages(transaction, receiptId)) {
      if (await getPageText(transaction, id)) continue;
      await replacePageText(transaction, id, { width, height, lines: [] });
      imageIds.push(id);
    }
    return imageIds;
  });
}

/**
 * Reads a draft whose reading never finished. If a page kills the app a second time, its
 * placeholder text stays, so that it is not tried again at every start.
 */
export async function readInterruptedDraft(services: Services, receiptId: string): Promise<void> {
  const imageIds = await insertPlaceholderTexts(services.db, receiptId);
  try {
    await rereadReceipt(services, receiptId);
  } catch (error) {
    await deletePageTexts(services.db, imageIds);
    throw error;
  }
}
