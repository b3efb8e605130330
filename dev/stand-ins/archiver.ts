import { BlobReader, configure, ZipReader, ZipWriter } from '@zip.js/zip.js';
import type { Archiver } from '../../src/ports/archiver';
import type { Files } from '../../src/ports/files';

configure({ useWebWorkers: false });

/** The paths of all files below `directoryPath`, relative to it. */
export async function listFilesRecursively(files: Files, directoryPath: string): Promise<string[]> {
  const relativePaths: string[] = [];
  for (const name of await files.listNames(directoryPath)) {
    const path = directoryPath === '' ? name : `${directoryPath}/${name}`;
    if (await files.getInfo(path)) {
      relativePaths.push(name);
      continue;
    }
    for (const childPath of await listFilesRecursively(files, path)) {
      relativePaths.push(`${name}/${childPath}`);
    }
  }
  return relativePaths.sort();
}

/** `openBlob` gives random access to a file without reading it into memory. */
export function createArchiver(files: Files, openBlob: (path: string) => Promise<Blob>): Archiver {
  async function writeStream(path: string, produce: (stream: WritableStream) => Promise<unknown>) {
    const writer = await files.openWriter(path);
    try {
      await produce(new WritableStream({ write: (chunk: Uint8Array) => writer.write(chunk) }));
    } finally {
      await writer.close();
    }
  }

  async function openReader(archivePath: string) {
    // The default rejects ZIPs whose local and central flags differ, as those of fflate do.
    return new ZipReader(new BlobReader(await openBlob(archivePath)), { strictness: 'tolerant' });
  }

  return {
    async zip(directoryPath, archivePath, { signal, onProgress } = {}) {
      const names = await listFilesRecursively(files, directoryPath);
      await writeStream(archivePath, async (stream) => {
        const zipWriter = new ZipWriter(stream, { level: 0, signal, useUnicodeFileNames: true });
        for (const [index, name] of names.entries()) {
          await zipWriter.add(name, new BlobReader(await openBlob(`${directoryPath}/${name}`)));
          onProgress?.((index + 1) / names.length);
        }
        await zipWriter.close();
      });
    },
    async listEntries(archivePath) {
      const entries = [];
      for await (const entry of (await openReader(archivePath)).getEntriesGenerator()) {
        const { filename, uncompressedSize, directory } = entry;
        entries.push({ name: filename, byteCount: uncompressedSize, isDirectory: directory });
      }
      return entries;
    },
    async unzip(archivePath, directoryPath, { signal, onProgress } = {}) {
      const entries = (await openReader(archivePath)).getEntriesGenerator({
        onprogress: async (entryCount, totalCount) => onProgress?.(entryCount / totalCount),
      });
      for await (const entry of entries) {
        if (entry.directory) continue;
        if (entry.filename.split('/').includes('..')) {
          throw new Error(`Entry ${entry.filename} is outside the target directory`);
        }
        await writeStream(`${directoryPath}/${entry.filename}`, (stream) =>
          entry.getData(stream, { signal }),
        );
      }
    },
  };
}
