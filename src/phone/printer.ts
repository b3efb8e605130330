import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { DIRECTORIES } from '../model/directories';
import type { Size } from '../model/geometry';
import type { Printer } from '../ports/printer';
import { files } from './files';

/** The library's promise never settles when the web view's process dies. */
const PRINT_TIMEOUT_MS = 120_000;

/** Concurrent calls hang on Android. */
const runExclusively = pLimit(1);

async function printAndRead(html: string, { width, height }: Size): Promise<Uint8Array> {
  try {
    // Without textZoom, Android's WebView applies the system's font scale.
    const printing = printToFileAsync({ html, width, height, textZoom: 100 });
    const { uri } = await pTimeout(printing, { milliseconds: PRINT_TIMEOUT_MS });
    return await new File(uri).bytes();
  } finally {
    await files.remove(DIRECTORIES.printed);
  }
}

export const printer: Printer = {
  printToPdf: (html, pageSize) => runExclusively(printAndRead, html, pageSize),
};
