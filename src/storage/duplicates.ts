import { sql, type RawBuilder } from 'kysely';
import type { Receipt } from '../model/receipt';
import type { ReceiptFilter } from '../model/receipt-filter';
import { areStoreKeysAlike } from '../model/store-name';
import { selectReceipts } from './receipt-selection';
import { createStoreKeys, deserializeReceipt, type StoreKeys } from './receipts';
import type { Db } from './schema';

export interface Duplicate {
  receipt: Receipt;
  reason: 'sameFile' | 'sameValues';
}

interface GroupMember extends StoreKeys {
  id: string;
  isDuplicateKept: 0 | 1;
  groupKey: string;
}

/** Runs the same query on the two tables that have a `sourceHash`. */
function unionHashedTables(buildQuery: (table: RawBuilder<unknown>) => RawBuilder<unknown>) {
  return sql`${buildQuery(sql`receiptImages`)} UNION ALL ${buildQuery(sql`attachments`)}`;
}

function haveAlikeStores(first: StoreKeys, second: StoreKeys): boolean {
  return [first.storeKey, first.scannedStoreKey].some(
    (key) =>
      areStoreKeysAlike(key, second.storeKey) || areStoreKeysAlike(key, second.scannedStoreKey),
  );
}

/** Later drafts are left out, so that a pair in the queue brings one warning, on its second. */
function selectPossibleOriginals(db: Db, { id, createdAt }: Receipt) {
  return db
    .selectFrom('receipts')
    .selectAll()
    .where('id', '<>', id)
    .where(
      sql<boolean>`(status = 'reviewed' OR isDuplicateKept OR (createdAt, id) < (${createdAt}, ${id}))`,
    );
}

function findWithSameFile(db: Db, receipt: Receipt) {
  const otherIds = unionHashedTables(
    (table) => sql`
      SELECT other.receiptId FROM ${table} AS own
      JOIN ${table} AS other USING (sourceHash)
      WHERE own.receiptId = ${receipt.id}`,
  );
  return selectPossibleOriginals(db, receipt)
    .where(sql<boolean>`id IN (${otherIds})`)
    .limit(1)
    .executeTakeFirst();
}

async function findWithSameValues(db: Db, receipt: Receipt) {
  const { date, totalMinor, currency } = receipt;
  if (date === null || totalMinor === null) return undefined;
  const rows = await selectPossibleOriginals(db, receipt)
    .where('totalMinor', '=', totalMinor)
    .where('date', '=', date)
    .where('currency', '=', currency)
    .execute();
  const storeKeys = createStoreKeys(receipt);
  return rows.find((row) => haveAlikeStores(row, storeKeys));
}

/** Finds a stored receipt that `receipt` seems to repeat. `receipt` may hold unsaved values. */
export async function findDuplicate(db: Db, receipt: Receipt): Promise<Duplicate | null> {
  if (receipt.isDuplicateKept) return null;
  const sameFileRow = await findWithSameFile(db, receipt);
  if (sameFileRow) return { receipt: deserializeReceipt(sameFileRow), reason: 'sameFile' };
  const sameValuesRow = await findWithSameValues(db, receipt);
  if (sameValuesRow) return { receipt: deserializeReceipt(sameValuesRow), reason: 'sameValues' };
  return null;
}

/** Both receipts are marked, so that neither warns again while a third copy still does. */
export async function markDuplicatesKept(db: Db, receiptIds: [string, string]): Promise<void> {
  await db
    .updateTable('receipts')
    .set({ isDuplicateKept: 1 })
    .where('id', 'in', receiptIds)
    .execute();
}

/** `members` selects `id` and `groupKey`. Returns groups of two or more, kept and older first. */
async function listGroupMembers(db: Db, members: RawBuilder<unknown>): Promise<GroupMember[]> {
  const { rows } = await sql<GroupMember>`
    WITH members AS (${members})
    SELECT DISTINCT id, groupKey, isDuplicateKept, storeKey, scannedStoreKey
    FROM members CROSS JOIN receipts USING (id)
    WHERE groupKey IN (SELECT groupKey FROM members GROUP BY groupKey HAVING count(*) > 1)
    ORDER BY isDuplicateKept DESC, createdAt, id`.execute(db);
  return rows;
}

function listRepeatedIds(
  members: GroupMember[],
  isRepeat: (original: GroupMember, member: GroupMember) => boolean,
): string[] {
  const originalsByGroup = new Map<string, GroupMember[]>();
  const repeatedIds: string[] = [];
  for (const member of members) {
    const originals = originalsByGroup.get(member.groupKey) ?? [];
    if (!member.isDuplicateKept && originals.some((original) => isRepeat(original, member))) {
      repeatedIds.push(member.id);
    } else {
      originalsByGroup.set(member.groupKey, [...originals, member]);
    }
  }
  return repeatedIds;
}

/** The selected receipts that repeat another selected one and were not kept: one of each pair. */
export async function listLikelyDuplicateIds(db: Db, filter: ReceiptFilter): Promise<string[]> {
  const selection = selectReceipts(db, filter).select([
    'receipts.id',
    'date',
    'currency',
    'totalMinor',
  ]);
  const fileMembers = unionHashedTables(
    (table) => sql`
      SELECT receiptId AS id, sourceHash AS groupKey
      FROM ${selection} AS selection JOIN ${table} ON receiptId = selection.id`,
  );
  const valueMembers = sql`SELECT id, date || currency || totalMinor AS groupKey FROM ${selection}`;
  const ids = new Set([
    ...listRepeatedIds(await listGroupMembers(db, fileMembers), () => true),
    ...listRepeatedIds(await listGroupMembers(db, valueMembers), haveAlikeStores),
  ]);
  return [...ids];
}
