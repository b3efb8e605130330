import { bytesToHex } from '@noble/hashes/utils.js';
import type { z } from 'zod';
import type { Services } from '../services';
import type { BackupFile } from './backup-format';
import { InvalidBackupError } from './invalid-backup-error';

/** Files are read whole, so this bounds the memory that a restore can use. */
export const MAX_FILE_BYTES = 100_000_000;

/** The unpacked form of a backup. Every `path` is relative to `rootPath`. */
export class BackupDirectory {
  /** The total of the files written through this object. */
  readonly writtenSize = { fileCount: 0, byteCount: 0 };

  constructor(
    private readonly services: Pick<Services, 'files' | 'system'>,
    readonly rootPath: string,
  ) {}

  resolvePath(path: string): string {
    return `${this.rootPath}/${path}`;
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<BackupFile> {
    await this.services.files.writeBytes(this.resolvePath(path), bytes);
    this.writtenSize.fileCount += 1;
    this.writtenSize.byteCount += bytes.length;
    return { path, bytes: bytes.length, sha256: await this.computeChecksum(bytes) };
  }

  writeText(path: string, text: string): Promise<BackupFile> {
    return this.writeBytes(path, new TextEncoder().encode(text));
  }

  /** Decoding drops a byte-order mark, which an editor may have added. */
  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(await this.readBytes(path));
  }

  async verifyFile({ path, sha256 }: BackupFile): Promise<void> {
    await this.assertChecksum(path, await this.readBytes(path), sha256);
  }

  async readVerifiedJson<Value>(
    { path, sha256 }: Pick<BackupFile, 'path' | 'sha256'>,
    schema: z.ZodType<Value>,
  ): Promise<Value> {
    const text = await this.readText(path);
    await this.assertChecksum(path, new TextEncoder().encode(text), sha256);
    try {
      return schema.parse(JSON.parse(text));
    } catch (cause) {
      throw new InvalidBackupError('altered', { path, cause });
    }
  }

  private async readBytes(path: string): Promise<Uint8Array> {
    const { files } = this.services;
    const info = await files.getInfo(this.resolvePath(path));
    if (!info) throw new InvalidBackupError('incomplete', { path });
    // An archive can declare a smaller size than it unpacks to.
    if (info.byteCount > MAX_FILE_BYTES) throw new InvalidBackupError('oversized');
    return files.readBytes(this.resolvePath(path));
  }

  private async computeChecksum(bytes: Uint8Array): Promise<string> {
    return bytesToHex(await this.services.system.computeSha256(bytes));
  }

  private async assertChecksum(path: string, bytes: Uint8Array, expectedChecksum: string) {
    const checksum = await this.computeChecksum(bytes);
    if (checksum !== expectedChecksum) throw new InvalidBackupError('altered', { path });
  }
}
