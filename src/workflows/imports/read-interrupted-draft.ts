import { listReceiptImages } from '../../storage/receipt-images';
import { getPageText, replacePageText } from '../../storage/scans';
import { runInTransaction } from '../../storage/transaction';
import { rereadReceipt } from '../read-receipt';
import type { Services } from '../services';

/**
 * Reads a draft whose reading never finished. Its unread pages get empty text first, so that a page
 * that kills the app a second time is not tried again at every start.
 */
export async function readInterruptedDraft(services: Services, receiptId: string): Promise<void> {
  await runInTransaction(services.db, async (transaction) => {
    for (const { id, width, height } of await listReceiptImages(transaction, receiptId)) {
      const isUnread = (await getPageText(transaction, id)) === null;
      if (isUnread) await replacePageText(transaction, id, { width, height, lines: [] });
    }
  });
  await rereadReceipt(services, receiptId);
}
