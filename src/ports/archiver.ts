export interface ArchiveEntry {
  /** As written in the archive, so it may be absolute or contain `..`. */
  name: string;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
  isDirectory: boolean;
}

export interface ArchiveOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. Some platforms report only the end. */
  onProgress?: (fraction: number) => void;
}

/** ZIP files. Paths are those of the `Files` port. A failed call may leave partial output. */
export interface Archiver {
  /** Stores the directory's contents without compression, replacing `archivePath`. */
  zip(directoryPath: string, archivePath: string, options?: ArchiveOptions): Promise<void>;
  /** Rejects when the file is not a complete ZIP. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  unzip(archivePath: string, directoryPath: string, options?: ArchiveOptions): Promise<void>;
}
