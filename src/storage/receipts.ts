import { sql, type Insertable, type Selectable } from 'kysely';
import { foldText } from '../model/fold-text';
import type { OcrFields, Receipt } from '../model/receipt';
import { createStoreKey } from '../model/store-name';
import type { Db, Schema } from './schema';
import { createValueList } from './value-list';

export interface StoreKeys {
  storeKey: string;
  scannedStoreKey: string;
}

export function createStoreKeys({ store, scannedStore }: Receipt): StoreKeys {
  return { storeKey: createStoreKey(store), scannedStoreKey: createStoreKey(scannedStore ?? '') };
}

function serializeReceipt(receipt: Receipt): Insertable<Schema['receipts']> {
  return {
    ...receipt,
    ...createStoreKeys(receipt),
    isManual: receipt.isManual ? 1 : 0,
    isDuplicateKept: receipt.isDuplicateKept ? 1 : 0,
    ocrFields: JSON.stringify(receipt.ocrFields),
    searchText: foldText(`${receipt.store}\n${receipt.note}`),
  };
}

export function deserializeReceipt(row: Selectable<Schema['receipts']>): Receipt {
  return {
    id: row.id,
    store: row.store,
    date: row.date,
    totalMinor: row.totalMinor,
    taxMinor: row.taxMinor,
    currency: row.currency,
    categoryId: row.categoryId,
    paymentMethod: row.paymentMethod,
    note: row.note,
    status: row.status,
    isManual: row.isManual === 1,
    ocrFields: JSON.parse(row.ocrFields) as OcrFields,
    scannedStore: row.scannedStore,
    isDuplicateKept: row.isDuplicateKept === 1,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

export async function getReceipt(db: Db, id: string): Promise<Receipt | null> {
  const row = await db.selectFrom('receipts').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? deserializeReceipt(row) : null;
}

/** Returns the receipt only if the user has never saved it, so that a reading may fill it. */
export async function getUneditedDraft(db: Db, id: string): Promise<Receipt | null> {
  const row = await db
    .selectFrom('receipts')
    .selectAll()
    .where('id', '=', id)
    .where('isEdited', '=', 0)
    .executeTakeFirst();
  return row ? deserializeReceipt(row) : null;
}

/** Inserts or updates by id. `isEdited` is true when the values come from the user. */
export async function upsertReceipt(
  db: Db,
  receipt: Receipt,
  { isEdited }: { isEdited: boolean },
): Promise<void> {
  const { id, ...columns } = { ...serializeReceipt(receipt), isEdited: isEdited ? 1 : 0 } as const;
  await db
    .insertInto('receipts')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

/** Rows that belong to the receipts go with them, by cascade. Files are left to the caller. */
export async function deleteReceiptRows(db: Db, ids: readonly string[]): Promise<void> {
  const idList = createValueList(ids);
  await db.deleteFrom('receipts').where('id', 'in', idList).execute();
  await sql`REPLACE INTO deletedReceipts (id) SELECT * FROM ${idList}`.execute(db);
}

export function deleteReceiptRow(db: Db, id: string): Promise<void> {
  return deleteReceiptRows(db, [id]);
}
