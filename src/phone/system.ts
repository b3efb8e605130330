import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { System } from '../ports/system';

// Read once: `getLocales` is a synchronous native call, and every formatted amount needs it.
const [{ languageTag, regionCode, currencyCode }] = getLocales();
const locale = { languageTag, regionCode, currencyCode };

export const system: System = {
  getNow: () => new Date(),
  createId: randomUUID,
  getLocale: () => locale,
  async computeSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource));
  },
};
