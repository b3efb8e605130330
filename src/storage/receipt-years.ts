import { sql } from 'kysely';
import type { Db } from './schema';

/**
 * The years that have a receipt, newest first. Each step is one index seek for the latest date
 * before the previous year, where `SELECT DISTINCT` would read every receipt.
 */
export async function listReceiptYears(db: Db): Promise<number[]> {
  const { rows } = await sql<{ year: string }>`
    WITH RECURSIVE years (year) AS (
      SELECT (SELECT substr(max(sortDate), 1, 4) FROM receipts WHERE sortDate < '9999')
      UNION ALL
      SELECT (SELECT substr(max(sortDate), 1, 4) FROM receipts WHERE sortDate < year)
      FROM years WHERE year IS NOT NULL
    )
    SELECT year FROM years WHERE year IS NOT NULL`.execute(db);
  return rows.map(({ year }) => Number(year));
}
