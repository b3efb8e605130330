import type { ReportProgress } from '../model/progress';
import type { ArchiveOptions } from '../ports/archiver';

export function createArchiveOptions(
  reportProgress: ReportProgress,
  signal: AbortSignal | undefined,
): ArchiveOptions {
  // `reportProgress` rejects after a cancellation, which the archiver learns of through `signal`.
  return { signal, onProgress: (fraction) => void reportProgress(fraction).catch(() => {}) };
}
