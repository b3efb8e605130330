import { mkdtempSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { Files } from '../../src/ports/files';

const temporaryDirectories: string[] = [];

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'receipts-'));
  temporaryDirectories.push(directory);
  return directory;
}

export function removeTemporaryDirectories(): void {
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
}

export function createNodeFiles(rootDirectory: string): Files {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);
  const statPath = (relativePath: string) => fs.stat(resolvePath(relativePath)).catch(() => null);

  async function prepareTarget(relativePath: string): Promise<string> {
    await fs.mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  }

  return {
    getUri: (filePath) => pathToFileURL(resolvePath(filePath)).href,
    async getInfo(filePath) {
      const stats = await statPath(filePath);
      return stats?.isFile() ? { byteCount: stats.size } : null;
    },
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    async listNames(directoryPath) {
      return (await statPath(directoryPath)) ? fs.readdir(resolvePath(directoryPath)) : [];
    },
    async readBytes(filePath) {
      const { buffer, byteOffset, byteLength } = await fs.readFile(resolvePath(filePath));
      return new Uint8Array(buffer, byteOffset, byteLength);
    },
    async writeBytes(filePath, bytes) {
      await fs.writeFile(await prepareTarget(filePath), bytes);
    },
    async openWriter(filePath) {
      const handle = await fs.open(await prepareTarget(filePath), 'w');
      return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
    async copyFromUri(sourceUri, targetPath) {
      await fs.copyFile(fileURLToPath(sourceUri), await prepareTarget(targetPath));
    },
    async moveFile(sourcePath, targetPath) {
      await fs.rename(resolvePath(sourcePath), await prepareTarget(targetPath));
    },
    remove: (filePath) => fs.rm(resolvePath(filePath), { recursive: true, force: true }),
    async removePickerLeftovers() {},
  };
}
