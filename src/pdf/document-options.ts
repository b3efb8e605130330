/** The `getDocument` options under which nothing in a PDF is executed, fetched or logged. */
export const DOCUMENT_OPTIONS = {
  enableXfa: false,
  isEvalSupported: false,
  useWorkerFetch: false,
  // The bundled standard fonts give the same glyph widths on every device.
  useSystemFonts: false,
  verbosity: 0,
} as const;
