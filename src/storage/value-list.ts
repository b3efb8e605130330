import { sql, type RawBuilder } from 'kysely';

/** The right side of an `IN`, bound as one parameter, so that SQLite's limit on them can't apply. */
export function createValueList(values: readonly string[]): RawBuilder<string> {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
