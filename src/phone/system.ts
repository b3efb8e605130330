import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import type { System } from '../ports/system';

// Read once: `getLocales` is a synchronous native call, and every formatted amount needs it.
const [{ languageTag, regionCode, currencyCode }] = getLocales();
const locale = { languageTag, regionCode, currencyCode };

let wakeLockCount = 0;

export const system: System = {
  getNow: () => new Date(),
  createId: randomUUID,
  getLocale: () => locale,
  // Android rejects both calls while the app has no activity, when the screen doesn't matter.
  acquireWakeLock() {
    const tag = `job-${wakeLockCount++}`;
    void Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
  },
  async computeSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource));
  },
};
