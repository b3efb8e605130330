export const MAX_BATCH_SIZE = 500;
export const DEFAULT_FAILURE_MESSAGE = "This file couldn't be opened.";

/** The file of a draft that has not been turned into pages yet. */
export interface PendingImport {
  receiptId: string;
  filePath: string;
  /** The name that the user knows the file by. */
  fileName: string;
  /** How often processing has started. An attempt that never ended means that the app died. */
  attemptCount: number;
  /** Why the file was set aside, in the user's words. Null while it waits in the queue. */
  failureMessage: string | null;
}

/** A file that could not be saved or read, and the cause in the user's words. */
export interface FailedFile {
  fileName: string;
  failureMessage: string;
}
