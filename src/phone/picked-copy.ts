import { File } from 'expo-file-system';
import type { PickedFile } from '../ports/files';

/** `uri` must name a copy that the system made for this app, since `release` deletes it. */
export function createPickedCopy(uri: string, name: string, byteCount: number | null): PickedFile {
  async function deleteCopy() {
    new File(uri).delete();
  }
  return {
    uri,
    name,
    byteCount,
    async release() {
      await Promise.allSettled([deleteCopy()]);
    },
  };
}
