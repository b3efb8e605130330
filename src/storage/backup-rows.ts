import { sql } from 'kysely';
import type { Attachment } from '../model/attachment';
import type { Reading } from '../model/reading';
import type { Receipt } from '../model/receipt';
import type { PageFiles } from '../model/receipt-image';
import type { PageText } from '../model/recognized-text';
import { deserializeReceipt } from './receipts';
import type { Db } from './schema';

export interface StoredPage extends Omit<PageFiles, 'originalPath' | 'crop' | 'bytes'> {
  text: PageText | null;
}

/** A receipt with every row that belongs to it. */
export interface StoredReceipt {
  receipt: Receipt;
  categoryName: string | null;
  isEdited: boolean;
  hasPendingImport: boolean;
  pages: StoredPage[];
  attachment: Attachment | null;
  scan: { ocrRawText: string; reading: Reading | null } | null;
}

function parseJsonColumn<Value>(json: string | null): Value | null {
  return json === null ? null : (JSON.parse(json) as Value);
}

async function listPages(db: Db, receiptIds: string[]) {
  const rows = await db
    .selectFrom('receiptImages')
    .leftJoin('pageTexts', 'imageId', 'id')
    .select(['receiptId', 'filePath', 'thumbnailPath', 'width', 'height', 'sourceHash', 'content'])
    .where('receiptId', 'in', receiptIds)
    .orderBy('pageIndex')
    .execute();
  return rows.map(({ content, ...page }) => ({
    ...page,
    text: parseJsonColumn<PageText>(content),
  }));
}

/** The receipts whose id follows `afterId`. Ids never change, so paging by them skips none. */
export async function listStoredReceipts(
  db: Db,
  afterId: string,
  limit: number,
): Promise<StoredReceipt[]> {
  const rows = await db
    .selectFrom('receipts')
    .leftJoin('categories', 'categories.id', 'categoryId')
    .leftJoin('receiptScans', 'receiptScans.receiptId', 'receipts.id')
    .leftJoin('pendingImports', 'pendingImports.receiptId', 'receipts.id')
    .selectAll('receipts')
    .select(['categories.name as categoryName', 'pendingImports.filePath as pendingPath'])
    .select(['ocrRawText', 'reading'])
    .where('receipts.id', '>', afterId)
    .orderBy('receipts.id')
    .limit(limit)
    .execute();
  const receiptIds = rows.map((row) => row.id);
  const pages = await listPages(db, receiptIds);
  const attachments = await db
    .selectFrom('attachments')
    .selectAll()
    .where('receiptId', 'in', receiptIds)
    .execute();
  return rows.map(({ ocrRawText, reading, ...row }) => ({
    receipt: deserializeReceipt(row),
    categoryName: row.categoryName,
    isEdited: row.isEdited === 1,
    hasPendingImport: row.pendingPath !== null,
    pages: pages.filter((page) => page.receiptId === row.id),
    attachment: attachments.find((attachment) => attachment.receiptId === row.id) ?? null,
    scan: ocrRawText === null ? null : { ocrRawText, reading: parseJsonColumn<Reading>(reading) },
  }));
}

/** `fileByteCount` covers pages and attachments, but not thumbnails. */
export function getLibrarySize(db: Db): Promise<{ receiptCount: number; fileByteCount: number }> {
  return db
    .selectFrom('receipts')
    .select([
      sql<number>`count(*)`.as('receiptCount'),
      sql<number>`(SELECT total(bytes) FROM receiptImages) + (SELECT total(bytes) FROM attachments)`.as(
        'fileByteCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}
