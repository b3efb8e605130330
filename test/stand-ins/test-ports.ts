import { createHash, randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';
import { createArchiver } from '../../dev/stand-ins/archiver';
import type { Ports } from '../../src/ports/ports';
import type { System } from '../../src/ports/system';
import { CLEAR_RECEIPT_LINES, TEST_NOW } from '../fixtures/receipts';
import { createTestDatabase } from './database';
import { createNodeFiles, createTemporaryDirectory } from './files';
import { createFakePdfConverter } from './pdf-converter';
import { loadNodeSkia } from './skia';
import { createFixedRecognizer } from './text-recognizer';

/** Its clock starts at `TEST_NOW` and advances by a millisecond on every read. */
function createTestSystem(): System {
  let nowMs = TEST_NOW.getTime();
  return {
    getNow: () => new Date(nowMs++),
    createId: () => randomUUID(),
    getLocale: () => ({ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' }),
    acquireWakeLock: () => () => {},
    computeSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
  };
}

function rejectCall(methodName: string): Promise<never> {
  return Promise.reject(new Error(`The test passed no stand-in for ${methodName}`));
}

/** The ports of a fresh install: real SQLite, files, ZIP and Skia. Every picker is cancelled. */
export async function createTestPorts(
  overrides: Partial<Ports> = {},
  rootDirectory = createTemporaryDirectory(),
): Promise<Ports> {
  const files = overrides.files ?? createNodeFiles(rootDirectory);
  const skia = await loadNodeSkia();
  return {
    archiver: createArchiver(files, (filePath) => openAsBlob(path.join(rootDirectory, filePath))),
    camera: {
      takePhoto: async () => null,
      pickPhotos: async () => [],
      openSettings: async () => {},
    },
    database: overrides.database ?? (await createTestDatabase()),
    documentPicker: { pickFiles: async () => [] },
    files,
    incomingFiles: { subscribe: () => () => {} },
    pdfConverter: createFakePdfConverter(files, skia),
    photoConverter: { convertToJpeg: () => rejectCall('photoConverter.convertToJpeg') },
    printer: { printToPdf: () => rejectCall('printer.printToPdf') },
    sharing: { retentionMs: 0, shareFile: async () => {} },
    skia,
    system: createTestSystem(),
    textRecognizer: createFixedRecognizer(CLEAR_RECEIPT_LINES),
    ...overrides,
  };
}
