import { StorageFullError } from '../../model/errors';
import { formatByteCount } from '../../model/format-byte-count';
import type { Files } from '../../ports/files';

/** Kept free for the database's journal and for the rest of the phone. */
const RESERVED_BYTES = 50_000_000;

export interface JobOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The options of a step that spans `startFraction` to `endFraction` of the job's progress. */
export function createStepOptions(
  { signal, onProgress }: JobOptions,
  startFraction: number,
  endFraction: number,
): JobOptions {
  return {
    signal,
    onProgress: (fraction) =>
      onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}

/** Also the job's cancellation point: it throws once `signal` is aborted. */
export function reportProgress({ signal, onProgress }: JobOptions, fraction: number): void {
  if (signal?.aborted) throw new Error('The job was aborted through its signal');
  onProgress?.(Math.min(fraction, 1));
}

export async function assertFreeSpace(files: Files, requiredByteCount: number): Promise<void> {
  const freeByteCount = (await files.getFreeByteCount()) ?? Infinity;
  const missingByteCount = requiredByteCount + RESERVED_BYTES - freeByteCount;
  if (missingByteCount <= 0) return;
  const error = new StorageFullError();
  error.message += `. Free up ${formatByteCount(missingByteCount)}, then try again.`;
  throw error;
}
