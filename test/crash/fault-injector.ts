import { openAsBlob } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createArchiver } from '../../dev/stand-ins/archiver';
import { StorageFullError } from '../../src/model/errors';

/** What happens at the chosen write. */
export const FAULTS = {
  /** The write is cut short, and nothing after it reaches the disk. */
  crash: 'a crash',
  /** The write is cut short and fails. Later ones succeed. */
  failedWrite: 'a lack of space',
  /** The write is cut short and fails, and so does every later one that needs space. */
  fullDisk: 'a disk that stays full',
};

const WRITE_STATEMENT_PATTERN =
  /^\s*(insert|replace|update|delete|create|alter|drop|commit|vacuum|pragma user_version =|with\b.*\b(insert|update|delete)\b)/is;

function getFirstHalf(bytes) {
  return bytes.subarray(0, bytes.length / 2);
}

/** Wraps the ports that store data. It counts writes from `arm` on, and injects a fault at one. */
export class FaultInjector {
  writeCount = 0;
  hasFired = false;

  constructor(realPorts) {
    const files = this.wrapFiles(realPorts.files);
    this.ports = {
      ...realPorts,
      files,
      database: this.wrapDatabase(realPorts.database),
      archiver: createArchiver(files, (path) => openAsBlob(fileURLToPath(files.getUri(path)))),
    };
  }

  arm(fault, writeIndex) {
    this.fault = fault;
    this.faultIndex = writeIndex;
    this.writeCount = 0;
  }

  assertAlive() {
    if (this.hasFired && this.fault === FAULTS.crash) throw new Error('The app has crashed');
  }

  async runWrite(write, writePartially = async () => {}) {
    this.assertAlive();
    if (this.hasFired && this.fault === FAULTS.fullDisk) throw new StorageFullError();
    if (this.writeCount++ !== this.faultIndex) return write();
    this.hasFired = true;
    await writePartially();
    this.assertAlive();
    throw new StorageFullError();
  }

  /** A removal needs no space, so only a crash can stop it. */
  runRemoval(remove) {
    return this.fault === FAULTS.crash ? this.runWrite(remove) : remove();
  }

  wrapDatabase(database) {
    return {
      execute: async (sql, parameters) => {
        this.assertAlive();
        const execute = () => database.execute(sql, parameters);
        return WRITE_STATEMENT_PATTERN.test(sql) ? this.runWrite(execute) : execute();
      },
      deleteFile: () => this.runRemoval(() => database.deleteFile()),
    };
  }

  wrapFiles(files) {
    const writeBytes = (path, bytes) =>
      this.runWrite(
        () => files.writeBytes(path, bytes),
        () => files.writeBytes(path, getFirstHalf(bytes)),
      );
    const openWriter = async (path) => {
      const writer = await this.runWrite(() => files.openWriter(path));
      const write = (bytes) =>
        this.runWrite(
          () => writer.write(bytes),
          () => writer.write(getFirstHalf(bytes)),
        );
      return { write, close: () => writer.close() };
    };
    return {
      ...files,
      writeBytes,
      openWriter,
      copyFromUri: async (uri, path) => writeBytes(path, await readFile(fileURLToPath(uri))),
      moveFile: (sourcePath, path) => this.runWrite(() => files.moveFile(sourcePath, path)),
      remove: (path) => this.runRemoval(() => files.remove(path)),
      removePickerLeftovers: () => this.runRemoval(() => files.removePickerLeftovers()),
    };
  }
}
