import { execFileSync } from 'node:child_process';
import { unzipSync } from 'fflate';
import { parseCsv } from 'hucre/csv';
import { readXlsx } from 'hucre/xlsx';

// Each reader is a different library from the one that wrote the file.

/** The pages of a PDF. pdf.js is an ES module that Jest can't load, so it runs in its own process. */
export function readPdf(bytes) {
  const scriptPath = require.resolve('./read-pdf-process.mjs');
  const options = { input: bytes, maxBuffer: Infinity, stdio: 'pipe' };
  return JSON.parse(execFileSync(process.execPath, [scriptPath], options));
}

/** The bytes of each entry by name. A name is decoded as UTF-8 only if the entry is flagged so. */
export function readZip(bytes) {
  return unzipSync(new Uint8Array(bytes));
}

export function readCsv(bytes, delimiter = ',') {
  return parseCsv(Buffer.from(bytes).toString(), { delimiter, typeInference: false });
}

export async function readWorkbook(bytes) {
  return (await readXlsx(new Uint8Array(bytes), { readStyles: true })).sheets;
}
