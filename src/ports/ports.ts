import type { Archiver } from './archiver';
import type { Camera, PhotoConverter } from './camera';
import type { Database } from './database';
import type { DocumentPicker } from './document-picker';
import type { Files } from './files';
import type { IncomingFiles } from './incoming-files';
import type { PdfConverter } from './pdf-converter';
import type { Printer } from './printer';
import type { Sharing } from './sharing';
import type { SkiaApi } from './skia';
import type { System } from './system';
import type { TextRecognizer } from './text-recognizer';

/** Everything that the app needs from a device. An entry point passes one to `App`. */
export interface Ports {
  archiver: Archiver;
  camera: Camera;
  database: Database;
  documentPicker: DocumentPicker;
  files: Files;
  incomingFiles: IncomingFiles;
  pdfConverter: PdfConverter;
  photoConverter: PhotoConverter;
  printer: Printer;
  sharing: Sharing;
  skia: SkiaApi;
  system: System;
  textRecognizer: TextRecognizer;
}
