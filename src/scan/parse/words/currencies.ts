const CURRENCY_LISTS_BY_SIGN = {
  $: 'USD CAD AUD NZD SGD HKD MXN TWD ARS CLP COP UYU DOP BRL JMD TTD BBD BSD BZD BND FJD NAD XCD',
  '€': 'EUR',
  euro: 'EUR',
  euros: 'EUR',
  '£': 'GBP EGP GIP FKP',
  '¥': 'JPY CNY',
  円: 'JPY',
  元: 'CNY TWD',
  rmb: 'CNY',
  '₩': 'KRW',
  원: 'KRW',
  '₹': 'INR',
  rs: 'INR PKR LKR NPR MUR',
  '₪': 'ILS',
  '₺': 'TRY',
  '₫': 'VND',
  '₱': 'PHP',
  '฿': 'THB',
  baht: 'THB',
  '₽': 'RUB',
  '₴': 'UAH',
  '₦': 'NGN',
  kr: 'SEK NOK DKK ISK',
  zl: 'PLN',
  kc: 'CZK',
  lei: 'RON MDL',
  sfr: 'CHF',
  r: 'ZAR MYR INR BRL',
  rm: 'MYR',
  rp: 'IDR',
  us$: 'USD',
  c$: 'CAD NIO',
  ca$: 'CAD',
  cdn: 'CAD',
  a$: 'AUD',
  au$: 'AUD',
  nz$: 'NZD',
  s$: 'SGD',
  sg$: 'SGD',
  hk$: 'HKD',
  mx$: 'MXN',
  nt$: 'TWD',
  r$: 'BRL',
};

/** The currencies that use each sign, likeliest first. Signs are folded. */
export const CURRENCIES_BY_SIGN = new Map(
  Object.entries(CURRENCY_LISTS_BY_SIGN).map(([sign, codes]) => [sign, codes.split(' ')]),
);

/** The codes that are not also common words or abbreviations, as ALL, CUP and PEN are. */
export const DISTINCTIVE_CODES = new Set(
  `USD EUR GBP CAD AUD NZD CHF JPY CNY HKD SGD MYR INR SEK NOK DKK ISK PLN CZK HUF BGN HRK ZAR MXN
  BRL AED QAR KWD OMR JOD TND ILS THB IDR PHP VND KRW TWD UAH RSD EGP NGN KES PKR LKR CLP`.split(
    /\s+/,
  ),
);

const US_STATE_CODE = `al ak az ar ca co ct dc de fl ga hi id il in ia ks ky la me md ma mi mn ms mo
  mt ne nv nh nj nm ny nc nd [o0]h [o0]k [o0]r pa ri sc sd tn tx ut vt va wa wv wi wy`.replace(
  /\s+/g,
  '|',
);
/** The end of a city name. Without a comma, `ID` is an identifier and not Idaho. */
const CITY_END = '[a-z](?:, ?|[.; ]{1,2}(?!id))';

/** Folded text that tells which country's dollar, krone or yen a shared sign means. */
export const COUNTRY_CLUES: Record<string, RegExp> = {
  USD: new RegExp(`${CITY_END}(?:${US_STATE_CODE})[., ]{1,2}\\d{5}\\b|\\bunited states\\b`),
  // PST is also a time zone, so it counts only before a rate or an amount.
  CAD: /\b(?:hst|qst|tps|tvq|canada|[a-z]\d[a-z] \d[a-z]\d)\b|\bpst[^a-z\n]*\d[%.,]|\.ca\b/,
  AUD: /\b(?:abn|a\.b\.n|australia|nsw|qld|pty)\b|\.au\b/,
  NZD: /\b(?:new zealand|nz|auckland|christchurch)\b/,
  SGD: /\b(?:singapore|pte)\b|\.sg\b/,
  HKD: /\b(?:hong kong|kowloon)\b|\.hk\b/,
  MXN: /\b(?:rfc|de c\.?v)\b|\.mx\b/,
  NOK: /\b(?:mva|norge)\b|\.no\b/,
  DKK: /\b(?:cvr|heraf|i alt|danmark)\b|\.dk\b/,
  ISK: /\b(?:vsk|samtals)\b/,
  CNY: /合计|金额|发票|人民币/,
};
