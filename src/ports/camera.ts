import type { PickedFile } from './files';

/** `takePhoto` and `pickPhotos` reject with `PermissionDeniedError` when access is denied. */
export interface Camera {
  /** Resolves to null when the user cancels. */
  takePhoto(): Promise<PickedFile | null>;
  /** Resolves to an empty array when the user cancels. Android allows 100 at most, and older versions ignore `maxCount`. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  openSettings(): Promise<void>;
}

/** The platform's own decoder, for photos that Skia can't decode (HEIC) or shouldn't (too large). */
export interface PhotoConverter {
  /** Returns an upright JPEG whose long side is at most `maxSide` pixels. */
  convertToJpeg(imageUri: string, maxSide: number): Promise<Uint8Array>;
}
