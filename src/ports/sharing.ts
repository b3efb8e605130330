/** A directory outside the app that the user chose. */
export interface ExternalDirectory {
  /** Copies the file at `path` without overwriting any file, and verifies the copy's size. */
  saveFile(path: string, fileName: string): Promise<void>;
}

export interface Sharing {
  /** Resolves when the share sheet closes. Success and cancellation look the same. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** How long after the sheet closes the receiving app may still read the file. */
  retentionMs: number;
  /** Absent where the share sheet itself can save files. Resolves to null when the user cancels. */
  pickDirectory?: () => Promise<ExternalDirectory | null>;
}
