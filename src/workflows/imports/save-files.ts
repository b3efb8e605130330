import { getUserMessage } from '../../model/errors';
import {
  DEFAULT_FAILURE_MESSAGE,
  type FailedFile,
  type PendingImport,
} from '../../model/pending-import';
import type { PickedFile } from '../../ports/files';
import type { System } from '../../ports/system';
import { insertPendingImport } from '../../storage/pending-imports';
import type { Db } from '../../storage/schema';
import { discardFiles } from '../../storage/stored-files';
import { runInTransaction } from '../../storage/transaction';
import { insertEmptyDraft } from '../drafts';
import { storeOriginal } from '../pages/originals';
import { discardFilesOnFailure } from '../pages/page-files';
import type { Services } from '../services';
import { hasPdfExtension, MAX_PDF_BYTES, OversizedPdfError } from './pdf-file';

type StoredFile = Pick<PendingImport, 'filePath' | 'fileName'>;

async function storeFile(services: Services, file: PickedFile): Promise<StoredFile> {
  if (hasPdfExtension(file.name) && (file.byteCount ?? 0) > MAX_PDF_BYTES) {
    await file.release();
    throw new OversizedPdfError();
  }
  return { filePath: await storeOriginal(services, file), fileName: file.name };
}

async function insertPendingDraft(transaction: Db, system: System, file: StoredFile) {
  const receiptId = await insertEmptyDraft(transaction, system);
  const pendingImport = { ...file, receiptId, attemptCount: 0, failureMessage: null };
  await insertPendingImport(transaction, pendingImport);
  return receiptId;
}

function describeFailure(fileName: string, error: unknown): FailedFile {
  return { fileName, failureMessage: getUserMessage(error, DEFAULT_FAILURE_MESSAGE) };
}

/** Stores `file`, unread, as a new draft and returns the draft's id. Releases `file` in any case. */
export async function saveFileAsDraft(services: Services, file: PickedFile): Promise<string> {
  const { db, files, system } = services;
  const storedFile = await storeFile(services, file);
  return discardFilesOnFailure(files, [storedFile.filePath], () =>
    runInTransaction(db, (transaction) => insertPendingDraft(transaction, system, storedFile)),
  );
}

/** The same for several files, with one commit. Returns those that could not be saved. */
export async function saveFilesAsDrafts(
  services: Services,
  pickedFiles: PickedFile[],
): Promise<FailedFile[]> {
  const { db, files, system } = services;
  const storedFiles: StoredFile[] = [];
  const failedFiles: FailedFile[] = [];
  for (const file of pickedFiles) {
    try {
      storedFiles.push(await storeFile(services, file));
    } catch (error) {
      failedFiles.push(describeFailure(file.name, error));
    }
  }
  try {
    await runInTransaction(db, async (transaction) => {
      for (const file of storedFiles) await insertPendingDraft(transaction, system, file);
    });
  } catch (error) {
    for (const { filePath, fileName } of storedFiles) {
      await discardFiles(files, [filePath]);
      failedFiles.push(describeFailure(fileName, error));
    }
  }
  return failedFiles;
}
