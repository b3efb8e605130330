import type { DeviceLocale } from '../model/settings';

export interface System {
  getNow(): Date;
  /** A random UUID. */
  createId(): string;
  getLocale(): DeviceLocale;
  /** Keeps the screen on until the returned function is called. Locks may overlap. */
  acquireWakeLock(): () => void;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
}
