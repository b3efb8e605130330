import { getLocalDay } from '../model/day';
import type { Reading } from '../model/reading';
import { OCR_FIELD_NAMES, type OcrFields, type Receipt } from '../model/receipt';
import type { ReceiptImage } from '../model/receipt-image';
import type { PageText } from '../model/recognized-text';
import { parseReceipt, type ParseContext, type ParsedReceipt } from '../scan/parse/parse-receipt';
import { recognizeText } from '../scan/recognize-text';
import { listReceiptImages } from '../storage/receipt-images';
import { getUneditedDraft, upsertReceipt } from '../storage/receipts';
import { getPageText, replacePageText, replaceScan } from '../storage/scans';
import type { Db } from '../storage/schema';
import { getSettings } from '../storage/settings';
import { runInTransaction } from '../storage/transaction';
import type { Services } from './services';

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

async function loadPageText(services: Services, image: ReceiptImage): Promise<PageText> {
  const { db, files, textRecognizer } = services;
  const storedText = await getPageText(db, image.id);
  if (storedText) return storedText;
  const pageText = await recognizeText(textRecognizer, files.getUri(image.filePath), image);
  await replacePageText(db, image.id, pageText);
  return pageText;
}

export async function getParseContext({ db, system }: Services): Promise<ParseContext> {
  const { dateFormat, defaultCurrency } = await getSettings(db);
  return { dateFormat, defaultCurrency, today: getLocalDay(system.getNow()) };
}

/** Stores the scan, and fills the receipt's fields unless the user has saved it. */
export function storeParsedReceipt(
  db: Db,
  receiptId: string,
  parsed: ParsedReceipt,
): Promise<void> {
  return runInTransaction(db, async (transaction) => {
    await replaceScan(transaction, receiptId, parsed);
    const draft = await getUneditedDraft(transaction, receiptId);
    if (draft) {
      await upsertReceipt(transaction, applyReading(draft, parsed.reading), { isEdited: false });
    }
  });
}

/** Recognises the pages that have no text yet, and parses all pages as one receipt. */
export async function readReceipt(services: Services, receiptId: string): Promise<void> {
  const pages: PageText[] = [];
  for (const image of await listReceiptImages(services.db, receiptId)) {
    pages.push(await loadPageText(services, image));
  }
  const parsed = parseReceipt(pages, await getParseContext(services));
  await storeParsedReceipt(services.db, receiptId, parsed);
}
