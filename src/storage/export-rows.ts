import { sql } from 'kysely';
import { UNCATEGORIZED_NAME } from '../model/category';
import type { DayVolume } from '../model/export-request';
import type { ExportImage, ExportRow } from '../model/export-row';
import type { ReceiptFilter } from '../model/receipt-filter';
import { selectReceipts } from './receipt-selection';
import type { Db } from './schema';
import { createValueList } from './value-list';

const IMAGES_JSON = sql<string>`(
  SELECT json_group_array(
    json_object('filePath', filePath, 'width', width, 'height', height) ORDER BY pageIndex
  )
  FROM receiptImages WHERE receiptId = receipts.id
)`;

/** Oldest first, and within a day in order of creation. */
const EXPORT_ORDER = sql`sortDate, createdAt, receipts.id`;

/** In export order. */
export async function listExportIds(db: Db, filter: ReceiptFilter): Promise<string[]> {
  const { ids } = await selectReceipts(db, filter)
    .select(sql<string>`json_group_array(id ORDER BY ${EXPORT_ORDER})`.as('ids'))
    .executeTakeFirstOrThrow();
  return JSON.parse(ids) as string[];
}

/** In export order. Every receipt in `receiptIds` must have a date. */
export async function listExportRows(db: Db, receiptIds: string[]): Promise<ExportRow[]> {
  const rows = await db
    .selectFrom('receipts')
    .leftJoin('categories', 'categories.id', 'categoryId')
    .leftJoin('attachments', 'attachments.receiptId', 'receipts.id')
    .select('receipts.id')
    .select(['sortDate as date', 'store', 'totalMinor', 'taxMinor', 'currency', 'paymentMethod'])
    .select(['status', 'note', 'attachments.filePath as attachmentPath', IMAGES_JSON.as('images')])
    .select(sql<string>`coalesce(categories.name, ${UNCATEGORIZED_NAME})`.as('categoryName'))
    .where(sql<boolean>`receipts.id IN ${createValueList(receiptIds)}`)
    .orderBy(EXPORT_ORDER)
    .execute();
  return rows.map((row) => ({ ...row, images: JSON.parse(row.images) as ExportImage[] }));
}

/** One row for each day that has receipts, oldest first. */
export function listDayVolumes(db: Db, filter: ReceiptFilter): Promise<DayVolume[]> {
  const images = sql`FROM receiptImages WHERE receiptId = receipts.id`;
  return selectReceipts(db, filter)
    .leftJoin('attachments', 'attachments.receiptId', 'receipts.id')
    .select([
      'sortDate as day',
      sql<number>`count(*)`.as('receiptCount'),
      sql<number>`total(octet_length(store) + octet_length(note))`.as('textByteCount'),
      sql<number>`total((SELECT count(*) ${images}))`.as('imageCount'),
      sql<number>`total((SELECT sum(receiptImages.bytes) ${images}))`.as('imageByteCount'),
      sql<number>`total(attachments.bytes)`.as('attachmentByteCount'),
    ])
    .groupBy('sortDate')
    .orderBy('sortDate')
    .execute();
}
