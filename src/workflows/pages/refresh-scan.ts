import { getLocalDay } from '../../model/day';
import type { Reading } from '../../model/reading';
import { OCR_FIELD_NAMES, type OcrFields, type Receipt } from '../../model/receipt';
import type { System } from '../../ports/system';
import { parseReceipt } from '../../scan/parse/parse-receipt';
import { listReceiptImages } from '../../storage/receipt-images';
import { getUneditedDraft, upsertReceipt } from '../../storage/receipts';
import { clearReading, getPageText, replaceScan } from '../../storage/scans';
import type { Db } from '../../storage/schema';
import { getSettings } from '../../storage/settings';

function applyReading(draft: Receipt, reading: Reading): Receipt {
  const ocrFields: OcrFields = {};
  for (const name of OCR_FIELD_NAMES) {
    const field = reading[name];
    if (field) ocrFields[name] = field.confidence;
  }
  return {
    ...draft,
    store: reading.store?.value ?? '',
    date: reading.date?.value ?? null,
    totalMinor: reading.total?.value ?? null,
    taxMinor: reading.tax?.value ?? null,
    currency: reading.amountCurrency,
    paymentMethod: reading.paymentMethod?.value ?? null,
    ocrFields,
    scannedStore: reading.store?.value ?? null,
  };
}

/**
 * Parses the stored text of all pages as one receipt, and fills the receipt's fields unless the user
 * has saved it. While any page is unread, the receipt has no reading.
 */
export async function refreshScan(
  transaction: Db,
  system: System,
  receiptId: string,
): Promise<void> {
  const pages = await listReceiptImages(transaction, receiptId);
  const pageTexts = await Promise.all(pages.map(({ id }) => getPageText(transaction, id)));
  if (!pageTexts.every((pageText) => pageText !== null)) {
    await clearReading(transaction, receiptId);
    return;
  }
  const { dateFormat, defaultCurrency } = await getSettings(transaction);
  const today = getLocalDay(system.getNow());
  const { reading, ocrRawText } = parseReceipt(pageTexts, { dateFormat, defaultCurrency, today });
  const hasPages = pages.length > 0;
  await replaceScan(transaction, receiptId, { ocrRawText, reading: hasPages ? reading : null });
  const draft = await getUneditedDraft(transaction, receiptId);
  if (draft) await upsertReceipt(transaction, applyReading(draft, reading), { isEdited: false });
}
