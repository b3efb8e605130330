import type { Reading } from '../../src/model/reading';
import type { PageText } from '../../src/model/recognized-text';

export const FIXTURE_DIRECTORY = 'test/formats/fixtures';

const pageText: PageText = {
  width: 48,
  height: 64,
  lines: [{ text: 'TOTAL 3.275', frame: { left: 12, top: 16, width: 24, height: 8 } }],
};

const reading: Reading = {
  store: null,
  date: null,
  total: {
    value: 3275,
    source: { pageIndex: 0, text: 'TOTAL 3.275', frame: null },
    confidence: 0.75,
    isDoubtful: true,
    alternatives: [],
  },
  tax: null,
  currency: null,
  paymentMethod: null,
  amountCurrency: 'KWD',
  isRefund: false,
};

/** The values in the fixtures of every version. Released fixtures hold them, so never edit one. */
export const FIXTURE_LIBRARY = {
  settings: {
    defaultCurrency: 'EUR',
    dateFormat: 'dmy',
    csvSeparator: 'semicolon',
    paperSize: 'a4',
  },
  scanned: {
    id: 'scanned',
    store: 'Bäckerei Süd',
    date: '2026-01-01',
    totalMinor: 123456,
    taxMinor: 19711,
    currency: 'EUR',
    paymentMethod: 'card',
    note: 'Two lines,\n"quoted"',
    status: 'reviewed',
    scannedStore: 'BACKEREI SUD',
    ocrFields: { total: 0.9 },
  },
  manual: {
    id: 'manual',
    store: 'さくら文具店',
    date: '1990-01-01',
    totalMinor: 1280,
    currency: 'JPY',
  },
  imported: { id: 'imported', store: 'Harbor Telecom', date: '2026-12-31', totalMinor: 5900 },
  draft: { id: 'draft', status: 'draft', store: '', date: null, totalMinor: null, currency: 'KWD' },
  pageText,
  reading,
} as const;
