/** A file outside the app's directory that the user picked, shot or shared. */
export interface PickedFile {
  uri: string;
  name: string;
  /** Null when the source does not report it. */
  byteCount: number | null;
  /** Deletes the temporary copy that the picker made, if any. Never rejects. */
  release(): Promise<void>;
}

export interface FileInfo {
  byteCount: number;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private files. Paths are relative and use `/`. Those under `cache/` are outside device
 * backups. Every write creates missing parent directories, replaces an existing file, is not
 * atomic, and rejects with `StorageFullError` when the disk is full.
 */
export interface Files {
  /** The URI is valid until the app restarts, so it must not be stored. */
  getUri(path: string): string;
  /** Resolves to null when there is no file at `path`. */
  getInfo(path: string): Promise<FileInfo | null>;
  /** Resolves to null when the platform does not report it. */
  getFreeByteCount(): Promise<number | null>;
  /** The names of a directory's files and subdirectories. Empty when it does not exist. */
  listNames(directoryPath: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  /** `sourceUri` is that of a `PickedFile`, or comes from `getUri`. */
  copyFromUri(sourceUri: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /**
   * Removes the copies that pickers and other native libraries made and a crash left unreleased.
   * It would also remove a `PickedFile` that is in use.
   */
  removePickerLeftovers(): Promise<void>;
}
