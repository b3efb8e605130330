/** How long a job may occupy the JavaScript thread before it lets the screen update. */
const TIME_SLICE_MS = 40;
const BATCH_SIZE = 200;

/**
 * Reports a fraction from 0 to 1. Awaiting it lets the screen update, and it rejects once the
 * job has been cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export function createProgressReporter({ signal, onProgress }: JobOptions): ReportProgress {
  let sliceStartMs = -Infinity;
  return async (fraction) => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new Error('The job was aborted through its signal');
  };
}

/** Maps the progress of one stage onto the interval from `start` to `end` of the whole. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}

export async function processInBatches<Item>(
  items: Item[],
  reportProgress: ReportProgress,
  processBatch: (batch: Item[], startIndex: number) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await reportProgress(startIndex / items.length);
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
}
