import { StorageFullError } from '../../src/model/errors';
import type { Files, FileWriter } from '../../src/ports/files';

/** The directory in the origin-private file system, and the URL prefix that serves it. */
const ROOT_NAME = 'files';

/** Chromium implements `move`, which TypeScript's DOM types lack. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function openDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of [ROOT_NAME, ...path.split('/').filter(Boolean)]) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

async function openParent(path: string, create = false) {
  const nameIndex = path.lastIndexOf('/') + 1;
  return {
    parent: await openDirectory(path.slice(0, nameIndex), create),
    name: path.slice(nameIndex),
  };
}

async function openFileHandle(path: string, create = false): Promise<MovableFileHandle> {
  const { parent, name } = await openParent(path, create);
  return (await parent.getFileHandle(name, { create })) as MovableFileHandle;
}

export async function openFile(path: string): Promise<File> {
  return (await openFileHandle(path)).getFile();
}

function ignoreMissingEntry(error: unknown): null {
  const name = error instanceof DOMException ? error.name : '';
  if (name === 'NotFoundError' || name === 'TypeMismatchError') return null;
  throw error;
}

function throwWriteError(cause: unknown): never {
  const isFull = cause instanceof DOMException && cause.name === 'QuotaExceededError';
  throw isFull ? new StorageFullError({ cause }) : cause;
}

async function openWritable(path: string): Promise<FileSystemWritableFileStream> {
  return (await openFileHandle(path, true)).createWritable();
}

async function writeFile(path: string, content: Blob | BufferSource): Promise<void> {
  const writable = await openWritable(path);
  await writable.write(content);
  await writable.close();
}

export const files: Files = {
  getUri(path) {
    return `${location.origin}/${ROOT_NAME}/${path.split('/').map(encodeURIComponent).join('/')}`;
  },
  async getInfo(path) {
    const file = await openFile(path).catch(ignoreMissingEntry);
    return file && { byteCount: file.size };
  },
  async getFreeByteCount() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
  async listNames(directoryPath) {
    const directory = await openDirectory(directoryPath).catch(ignoreMissingEntry);
    return directory ? Array.fromAsync(directory.keys()) : [];
  },
  async readBytes(path) {
    return new Uint8Array(await (await openFile(path)).arrayBuffer());
  },
  writeBytes(path, bytes) {
    return writeFile(path, bytes as BufferSource).catch(throwWriteError);
  },
  async openWriter(path): Promise<FileWriter> {
    const writable = await openWritable(path).catch(throwWriteError);
    return {
      write: (bytes) => writable.write(bytes as BufferSource).catch(throwWriteError),
      close: () => writable.close().catch(throwWriteError),
    };
  },
  async copyFromUri(sourceUri, targetPath) {
    const response = await fetch(sourceUri);
    if (!response.ok) throw new Error(`sourceUri ${sourceUri} returned status ${response.status}`);
    await writeFile(targetPath, await response.blob()).catch(throwWriteError);
  },
  async moveFile(sourcePath, targetPath) {
    const { parent, name } = await openParent(targetPath, true);
    await (await openFileHandle(sourcePath)).move(parent, name).catch(throwWriteError);
  },
  async remove(path) {
    await openParent(path)
      .then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
      .catch(ignoreMissingEntry);
  },
  // The browser's file chooser makes no copies.
  async removePickerLeftovers() {},
};

/** Resolves once the URIs from `files.getUri` can be loaded. */
export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/file-service-worker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}
