import type { Size } from '../model/geometry';

export interface Printer {
  /** Renders self-contained HTML without margins. `pageSize` is in whole points. */
  printToPdf(html: string, pageSize: Size): Promise<Uint8Array>;
}
