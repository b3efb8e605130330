import type { Ports } from '../ports/ports';
import type { Db } from '../storage/schema';

/** The ports of a started app, with the open database in place of the raw connection. */
export interface Services extends Omit<Ports, 'database'> {
  db: Db;
}
