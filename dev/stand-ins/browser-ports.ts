import type { Ports } from '../../src/ports/ports';
import { createArchiver } from './archiver';
import { camera } from './camera';
import { createDatabase } from './database';
import { documentPicker } from './document-picker';
import { files, openFile, startFileServer } from './files';
import { incomingFiles } from './incoming-files';
import { pdfConverter } from './pdf-converter';
import { photoConverter } from './photo-converter';
import { printer } from './printer';
import { sharing } from './sharing';
import { loadSkia } from './skia';
import { system } from './system';
import { textRecognizer } from './text-recognizer';

export async function createBrowserPorts(): Promise<Ports> {
  const database = createDatabase();
  const [skia] = await Promise.all([loadSkia(), startFileServer()]);
  return {
    archiver: createArchiver(files, openFile),
    camera,
    database,
    documentPicker,
    files,
    incomingFiles,
    pdfConverter,
    photoConverter,
    printer,
    sharing,
    skia,
    system,
    textRecognizer,
  };
}
