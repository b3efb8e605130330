import { getUserMessage, StorageFullError, UserFacingError } from '../../model/errors';
import { DEFAULT_FAILURE_MESSAGE } from '../../model/pending-import';
import { updatePendingImport } from '../../storage/pending-imports';
import type { Services } from '../services';
import { ImportAbortedError, type ImportJob } from './import-job';
import { importPhoto } from './import-photo';
import { isPdfFile } from './pdf-file';

const MAX_ATTEMPT_COUNT = 2;

async function importFile(services: Services, job: ImportJob): Promise<void> {
  const bytes = await services.files.readBytes(job.filePath);
  if (bytes.length === 0) throw new UserFacingError('This file is empty.');
  if (!isPdfFile(job.fileName, bytes)) return importPhoto(services, job);
  const { importPdf } = await import('./pdf/import-pdf');
  return importPdf(services, job, bytes);
}

/**
 * Turns the job's file into pages, or records why it can't. Rejects, leaving the file in the queue,
 * when the job is aborted or the storage is full.
 */
export async function attemptImport(services: Services, job: ImportJob): Promise<void> {
  const { db } = services;
  const { receiptId, attemptCount } = job;
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    const failureMessage = 'The app closed twice while reading this file.';
    await updatePendingImport(db, receiptId, { failureMessage });
    return;
  }
  // Committed first, so that an attempt that kills the app still counts.
  await updatePendingImport(db, receiptId, { attemptCount: attemptCount + 1 });
  try {
    await importFile(services, job);
  } catch (error) {
    if (error instanceof StorageFullError || error instanceof ImportAbortedError) {
      await updatePendingImport(db, receiptId, { attemptCount });
      throw error;
    }
    const failureMessage = getUserMessage(error, DEFAULT_FAILURE_MESSAGE);
    await updatePendingImport(db, receiptId, { failureMessage });
  }
}
