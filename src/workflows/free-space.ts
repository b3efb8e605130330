import { StorageFullError } from '../model/errors';
import { formatByteCount } from '../model/format-byte-count';
import type { Files } from '../ports/files';

/** Kept free for the database's journal and for the rest of the phone. */
const RESERVED_BYTES = 50_000_000;

/** Throws a `StorageFullError` whose message names the amount to free. */
export async function assertFreeSpace(files: Files, requiredByteCount: number): Promise<void> {
  const freeByteCount = (await files.getFreeByteCount()) ?? Infinity;
  const missingByteCount = requiredByteCount + RESERVED_BYTES - freeByteCount;
  if (missingByteCount <= 0) return;
  const error = new StorageFullError();
  error.message += `. Free up ${formatByteCount(missingByteCount)}, then try again.`;
  throw error;
}
