import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';
import { App } from './src/app';
import { archiver } from './src/phone/archiver';
import { camera } from './src/phone/camera';
import { database } from './src/phone/database';
import { documentPicker } from './src/phone/document-picker';
import { files } from './src/phone/files';
import { incomingFiles } from './src/phone/incoming-files';
import { pdfConverter, PdfConverterHost } from './src/phone/pdf/pdf-converter';
import { photoConverter } from './src/phone/photo-converter';
import { printer } from './src/phone/printer';
import { sharing } from './src/phone/sharing';
import { skia } from './src/phone/skia';
import { system } from './src/phone/system';
import { textRecognizer } from './src/phone/text-recognizer';
import type { Ports } from './src/ports/ports';

const ports: Ports = {
  archiver,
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

registerRootComponent(() =>
  createElement(Fragment, null, createElement(App, { ports }), createElement(PdfConverterHost)),
);
