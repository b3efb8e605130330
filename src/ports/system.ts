import type { DeviceLocale } from '../model/settings';

export interface System {
  getNow(): Date;
  /** A random UUID. */
  createId(): string;
  getLocale(): DeviceLocale;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
}
