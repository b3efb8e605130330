import type { PickedFile } from './files';

/** Files that other apps hand to this one. */
export interface IncomingFiles {
  /** Also delivers the files that started the app. Returns a function that unsubscribes. */
  subscribe(listener: (files: PickedFile[]) => void): () => void;
}
