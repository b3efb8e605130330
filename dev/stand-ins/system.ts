import countryToCurrency from 'country-to-currency';
import type { DeviceLocale } from '../../src/model/settings';
import type { System } from '../../src/ports/system';

const CURRENCY_BY_REGION: Record<string, string | undefined> = countryToCurrency;

function readLocale(): DeviceLocale {
  // Chromium reports the POSIX locale as "en-US@posix", which is not valid BCP 47.
  const languageTag = navigator.language.replace(/@.*/, '');
  const regionCode = new Intl.Locale(languageTag).maximize().region ?? null;
  return { languageTag, regionCode, currencyCode: CURRENCY_BY_REGION[regionCode ?? ''] ?? null };
}

const locale = readLocale();

export const system: System = {
  getNow: () => new Date(),
  createId: () => crypto.randomUUID(),
  getLocale: () => locale,
  // A desktop browser keeps running while its screen is off.
  acquireWakeLock: () => () => {},
  async computeSha256(bytes) {
    return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource));
  },
};
