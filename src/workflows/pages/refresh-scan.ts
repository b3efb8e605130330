import { getLocalDay } from '../../model/day';
import type { Reading } from '../../model/reading';
import { OCR_FIELD_NAMES, type OcrFields, type Receipt } from '../../model/receipt';
import { MAX_PAGE_COUNT } from '../../model/receipt-image';
import type { PageText } from '../../model/recognized-text';
import type { System } from '../../ports/system';
import { parseReceipt, type ParsedReceipt } from '../../scan/parse/parse-receipt';
import { getAttachment } from '../../storage/attachments';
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

export async function parsePageTexts(
  db: Db,
  system: System,
  pageTexts: PageText[],
): Promise<ParsedReceipt> {
  const { dateFormat, defaultCurrency } = await getSettings(db);
  const today = getLocalDay(system.getNow());
  return parseReceipt(pageTexts, { dateFormat, defaultCurrency, today });
}

/** Stores the scan, and fills the receipt's fields unless the user has saved it. */
export async function storeParsedReceipt(
  transaction: Db,
  receiptId: string,
  parsed: ParsedReceipt,
): Promise<void> {
  await replaceScan(transaction, receiptId, parsed);
  const draft = await getUneditedDraft(transaction, receiptId);
  if (draft) {
    await upsertReceipt(transaction, applyReading(draft, parsed.reading), { isEdited: false });
  }
}

/** Parses the stored text of all pages as one receipt. While any is unread, there is no reading. */
export async function refreshScan(
  transaction: Db,
  system: System,
  receiptId: string,
): Promise<void> {
  const pages = await listReceiptImages(transaction, receiptId);
  const pageTexts = await Promise.all(pages.map(({ id }) => getPageText(transaction, id)));
  if (pages.length === 0) {
    await replaceScan(transaction, receiptId, { ocrRawText: '', reading: null });
  } else if (pageTexts.every((pageText) => pageText !== null)) {
    const parsed = await parsePageTexts(transaction, system, pageTexts);
    // A long PDF's fields were read from more pages than are stored, so they must stay.
    const attachment = await getAttachment(transaction, receiptId);
    const isPartial = attachment !== null && attachment.pageCount > MAX_PAGE_COUNT;
    if (isPartial) await replaceScan(transaction, receiptId, parsed);
    else await storeParsedReceipt(transaction, receiptId, parsed);
  } else {
    await clearReading(transaction, receiptId);
  }
}
