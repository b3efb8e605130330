import { sql, type RawBuilder } from 'kysely';
import { UNCATEGORIZED_ID } from '../model/category';
import type { ReceiptFilter } from '../model/receipt-filter';
import { parseSearchTerms, type SearchTerm } from '../model/search-terms';
import type { Db } from './schema';
import { createValueList } from './value-list';

/** Uses `instr`, to which `%` and `_` are ordinary characters. */
export function createTextCondition(
  table: 'receipts' | 'receiptScans',
  term: SearchTerm,
): RawBuilder<boolean> {
  const alternatives = term.spellings.map(
    (spelling) => sql`instr(${sql.table(table)}.searchText, ${spelling}) > 0`,
  );
  return sql`(${sql.join(alternatives, sql` OR `)})`;
}

function createTermCondition(term: SearchTerm) {
  const alternatives = [
    createTextCondition('receipts', term),
    ...term.amountRanges.map(
      ({ currencies, minMinor, maxMinor }) =>
        sql`(totalMinor BETWEEN ${minMinor} AND ${maxMinor} AND currency IN ${createValueList(currencies)})`,
    ),
  ];
  return sql`(${sql.join(alternatives, sql` OR `)})`;
}

/** True for a receipt that matches all of `terms`, which must not be empty. */
export function createSearchCondition(terms: SearchTerm[]): RawBuilder<boolean> {
  return sql`(${sql.join(terms.map(createTermCondition), sql` AND `)})`;
}

/** The one translation of a filter to SQL, shared by the list, the totals and every export. */
export function selectReceipts(db: Db, { range, categoryIds, status, searchText }: ReceiptFilter) {
  let query = db.selectFrom('receipts');
  if (range) {
    query = query.where('sortDate', '>=', range.from).where('sortDate', '<=', range.to);
  }
  if (categoryIds) {
    query = query.where(sql<string>`coalesce(categoryId, ${UNCATEGORIZED_ID})`, 'in', categoryIds);
  }
  if (status) {
    query = query.where('status', '=', status);
  }
  const terms = parseSearchTerms(searchText);
  return terms.length > 0 ? query.where(createSearchCondition(terms)) : query;
}
