import { isCurrencyCode } from './currency';
import type { DateFormat, DayRange } from './day';

export type CsvSeparator = 'comma' | 'semicolon';
export type PaperSize = 'a4' | 'letter';

export interface Settings {
  defaultCurrency: string;
  dateFormat: DateFormat;
  csvSeparator: CsvSeparator;
  paperSize: PaperSize;
  lastExportRange: DayRange | null;
  /** ISO 8601 instant of the last backup known to have been saved. */
  lastBackupAt: string | null;
}

export interface DeviceLocale {
  /** BCP 47, such as `de-DE`. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
}

const MONTH_FIRST_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'PH', 'FM', 'MH'];
const YEAR_FIRST_REGIONS = ['CA', 'CN', 'HU', 'JP', 'KR', 'LT', 'MN', 'SE', 'TW', 'ZA'];
const LETTER_PAPER_REGIONS = 'US CA MX PR PH CL CO CR GT NI PA SV VE BZ'.split(' ');

function getRegionDateFormat(regionCode: string): DateFormat {
  if (MONTH_FIRST_REGIONS.includes(regionCode)) return 'mdy';
  return YEAR_FIRST_REGIONS.includes(regionCode) ? 'ymd' : 'dmy';
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  const regionCode = locale.regionCode ?? 'US';
  const { currencyCode } = locale;
  return {
    defaultCurrency: currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : 'USD',
    dateFormat: getRegionDateFormat(regionCode),
    csvSeparator: 'comma',
    paperSize: LETTER_PAPER_REGIONS.includes(regionCode) ? 'letter' : 'a4',
    lastExportRange: null,
    lastBackupAt: null,
  };
}
