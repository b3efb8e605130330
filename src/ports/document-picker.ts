import type { PickedFile } from './files';

export interface DocumentPicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { mimeTypes: string[]; isMultiple: boolean }): Promise<PickedFile[]>;
}
