import type { Attachment } from '../../model/attachment';
import { getLocalDay } from '../../model/day';
import type { PendingImport } from '../../model/pending-import';
import type { Reading } from '../../model/reading';
import { createEmptyDraft, type Receipt } from '../../model/receipt';
import type { ReceiptImage } from '../../model/receipt-image';
import type { RememberedStore } from '../../model/remembered-store';
import type { System } from '../../ports/system';
import { getAttachment } from '../../storage/attachments';
import { findDuplicate, type Duplicate } from '../../storage/duplicates';
import { getPendingImport } from '../../storage/pending-imports';
import { listReceiptImages } from '../../storage/receipt-images';
import { getReceipt, getUneditedDraft } from '../../storage/receipts';
import { findRememberedStore } from '../../storage/remembered-stores';
import { getReading } from '../../storage/scans';
import type { Db } from '../../storage/schema';

/** What other receipts say about this one. */
interface RelatedReceipts {
  rememberedStore: RememberedStore | null;
  duplicate: Duplicate | null;
}

/** Everything that the Review screen shows. */
export interface Review extends RelatedReceipts {
  receipt: Receipt;
  /** False for a new receipt without a photo, which has no row until it is saved. */
  isStored: boolean;
  /** True once the user has saved the receipt. */
  isEdited: boolean;
  images: ReceiptImage[];
  reading: Reading | null;
  attachment: Attachment | null;
  pendingImport: PendingImport | null;
}

export async function findRelatedReceipts(db: Db, receipt: Receipt): Promise<RelatedReceipts> {
  const rememberedStore = await findRememberedStore(db, receipt.store);
  const isStoreAsScanned = receipt.store === receipt.scannedStore;
  const store = isStoreAsScanned && rememberedStore ? rememberedStore.store : receipt.store;
  return { rememberedStore, duplicate: await findDuplicate(db, { ...receipt, store }) };
}

/** Resolves to null when the receipt does not exist. */
export function loadReview(db: Db, receiptId: string): Promise<Review | null> {
  // Holding the connection keeps a background import from committing between the reads.
  return db.connection().execute(async (connection) => {
    const receipt = await getReceipt(connection, receiptId);
    if (!receipt) return null;
    return {
      receipt,
      isStored: true,
      isEdited: (await getUneditedDraft(connection, receiptId)) === null,
      images: await listReceiptImages(connection, receiptId),
      reading: await getReading(connection, receiptId),
      attachment: await getAttachment(connection, receiptId),
      pendingImport: await getPendingImport(connection, receiptId),
      ...(await findRelatedReceipts(connection, receipt)),
    };
  });
}

export function createManualReview(system: System, currency: string): Review {
  const now = system.getNow();
  const draft = createEmptyDraft(system.createId(), currency, now);
  return {
    receipt: { ...draft, date: getLocalDay(now), isManual: true },
    isStored: false,
    isEdited: false,
    images: [],
    reading: null,
    attachment: null,
    pendingImport: null,
    rememberedStore: null,
    duplicate: null,
  };
}
