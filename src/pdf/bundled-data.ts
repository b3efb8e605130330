import { toByteArray } from 'base64-js';

/** Base64 file contents by path within pdfjs-dist. plugins/inline-pdfjs-data.js supplies it. */
declare const __PDFJS_DATA__: Record<string, string>;

const BASE64_BY_PATH = __PDFJS_DATA__;

function readDataFile(path: string): Uint8Array {
  const base64 = BASE64_BY_PATH[path];
  if (base64 === undefined) throw new Error(`pdfjs-dist/${path} is not bundled`);
  return toByteArray(base64);
}

/** `getDocument` options that replace the factories with which pdf.js downloads its data. */
export const BUNDLED_DATA_FACTORIES = {
  CMapReaderFactory: class {
    async fetch({ name }: { name: string }) {
      return { cMapData: readDataFile(`cmaps/${name}.bcmap`), isCompressed: true };
    }
  },
  StandardFontDataFactory: class {
    async fetch({ filename }: { filename: string }) {
      return readDataFile(`standard_fonts/${filename}`);
    }
  },
  WasmFactory: class {
    async fetch({ filename }: { filename: string }) {
      return readDataFile(`wasm/${filename}`);
    }
  },
};
