import { z } from 'zod';
import { MAX_CATEGORY_NAME_LENGTH } from '../../model/category';
import { DATE_FORMATS, EARLIEST_DAY } from '../../model/day';
import { MAX_NOTE_LENGTH, MAX_STORE_LENGTH, PAYMENT_METHODS } from '../../model/receipt';
import { MAX_PAGE_COUNT } from '../../model/receipt-image';
import { pageTextSchema, readingSchema } from './scan-schemas';

// docs/storage-formats.md describes this format for people.
export const FORMAT_NAME = 'receipts-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const MANIFEST_CHECKSUM_PATH = 'manifest.sha256';

/** Counts code points, as the database's constraints do. */
function createTextSchema(maxLength: number) {
  return z.string().refine((text) => [...text].length <= maxLength);
}

const categoryNameSchema = createTextSchema(MAX_CATEGORY_NAME_LENGTH).min(1);
const currencySchema = z.string().regex(/^[A-Z]{3}$/);
const amountSchema = z.int().nonnegative().nullable();
const countSchema = z.int().positive();
/** With a fixed precision, instants compare correctly as text. */
const instantSchema = z.iso.datetime({ precision: 3 });

const fileSchema = z.object({
  /** Exactly one directory deep, so that it can't lead out of the backup. */
  path: z.string().regex(/^[a-z]+\/[\w-]+\.[a-z]+$/),
  bytes: countSchema,
  sha256: z.string(),
});

const pageSchema = z.object({
  image: fileSchema,
  thumbnail: fileSchema,
  width: countSchema,
  height: countSchema,
  sourceHash: z.string().nullable(),
  // The app can read a page again, so text that it doesn't understand must not stop a restore.
  text: pageTextSchema.nullable().catch(null),
});

const recordSchema = z
  .object({
    id: z.string().min(1),
    store: createTextSchema(MAX_STORE_LENGTH),
    date: z.iso
      .date()
      .refine((day) => day >= EARLIEST_DAY)
      .nullable(),
    totalMinor: amountSchema,
    taxMinor: amountSchema,
    currency: currencySchema,
    category: categoryNameSchema.nullable(),
    paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
    note: createTextSchema(MAX_NOTE_LENGTH),
    status: z.enum(['draft', 'reviewed']),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    isManual: z.boolean(),
    isEdited: z.boolean(),
    isDuplicateKept: z.boolean(),
    ocrFields: z.record(z.string(), z.number()).catch({}),
    scannedStore: createTextSchema(MAX_STORE_LENGTH).nullable(),
    attachment: z
      .object({ file: fileSchema, pageCount: countSchema, sourceHash: z.string() })
      .nullable(),
    pages: z.array(pageSchema).max(MAX_PAGE_COUNT),
    scan: z
      .object({ ocrRawText: z.string(), reading: readingSchema.nullable().catch(null) })
      .nullable(),
  })
  .refine(({ totalMinor, taxMinor }) => (taxMinor ?? 0) <= (totalMinor ?? Infinity))
  .refine(
    ({ status, store, date, totalMinor }) =>
      status === 'draft' || (store !== '' && date !== null && (totalMinor ?? 0) > 0),
  );

export const recordListSchema = z.array(recordSchema);

/** The part of the manifest that no version may change. */
export const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: countSchema,
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: instantSchema,
  receiptCount: z.int().nonnegative(),
  settings: z.object({
    defaultCurrency: currencySchema,
    dateFormat: z.enum(DATE_FORMATS),
    csvSeparator: z.enum(['comma', 'semicolon']),
    paperSize: z.enum(['a4', 'letter']),
  }),
  categories: z.array(categoryNameSchema),
  recordFiles: z.array(fileSchema),
});

export type BackupFile = z.infer<typeof fileSchema>;
export type BackupRecord = z.infer<typeof recordSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export function listRecordFiles({ pages, attachment }: BackupRecord): BackupFile[] {
  const pageFiles = pages.flatMap((page) => [page.image, page.thumbnail]);
  return attachment ? [...pageFiles, attachment.file] : pageFiles;
}
