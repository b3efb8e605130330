import { CURRENCY_CODES } from './currency';
import { formatMoney } from './money';

// The two CFA francs have the same value, and their signs differ only by a space.
const DISTINCT_CODES = CURRENCY_CODES.filter((code) => code !== 'XOF');

test.each(['en-US', 'en-CA', 'fr-CA', 'en-AU', 'es-MX', 'sv-SE', 'da-DK', 'ja-JP', 'zh-CN'])(
  'no two currencies are shown with the same sign in %s',
  (locale) => {
    const signs = DISTINCT_CODES.map((code) =>
      formatMoney(0, code, locale).replace(/[\d\s.,]/g, ''),
    );
    expect(new Set(signs).size).toBe(DISTINCT_CODES.length);
  },
);
