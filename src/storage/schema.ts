import type { Generated, GeneratedAlways, Kysely } from 'kysely';
import type { Attachment } from '../model/attachment';
import type { Category } from '../model/category';
import type { PendingImport } from '../model/pending-import';
import type { Receipt } from '../model/receipt';
import type { ReceiptImage } from '../model/receipt-image';
import type { Settings } from '../model/settings';

type SqlBoolean = 0 | 1;
type JsonText = string;

interface ReceiptsTable extends Omit<Receipt, 'isManual' | 'isDuplicateKept' | 'ocrFields'> {
  isDuplicateKept: SqlBoolean;
  isManual: SqlBoolean;
  ocrFields: JsonText;
  /** `store` and `note` after `foldText`. */
  searchText: string;
  /** `store` after `createStoreKey`. */
  storeKey: Generated<string>;
  /** `scannedStore` after `createStoreKey`, or empty. */
  scannedStoreKey: Generated<string>;
  /** `date`, or for an undated draft a value above every date. */
  sortDate: GeneratedAlways<string>;
  /** Set once the user has saved the receipt, as a draft or reviewed. */
  isEdited: Generated<SqlBoolean>;
}

interface ReceiptImagesTable extends Omit<ReceiptImage, 'crop'> {
  crop: JsonText | null;
}

interface PageTextsTable {
  imageId: string;
  /** A `PageText`. */
  content: JsonText;
}

/** Separate from `receipts` so that lists and totals don't read the OCR text. */
interface ReceiptScansTable {
  receiptId: string;
  /** `ocrRawText` after `foldText`. */
  searchText: string;
  ocrRawText: string;
  /** A `Reading`. */
  reading: JsonText | null;
}

interface CategoriesTable extends Omit<Category, 'isSystem'> {
  /** `name` after `foldCase`. */
  nameKey: string;
  isSystem: SqlBoolean;
}

interface SettingsTable extends Omit<Settings, 'lastExportRange'> {
  id: 1;
  lastExportRange: JsonText | null;
}

export interface Schema {
  attachments: Attachment;
  categories: CategoriesTable;
  /** Lets a restore tell a receipt that was deleted here from one that was never here. */
  deletedReceipts: { id: string };
  pageTexts: PageTextsTable;
  pendingImports: PendingImport;
  receiptImages: ReceiptImagesTable;
  receiptScans: ReceiptScansTable;
  receipts: ReceiptsTable;
  settings: SettingsTable;
}

/** The query builder, or an open transaction of it. */
export type Db = Kysely<Schema>;
