/** What a word says about the amount beside it. */
export const AMOUNT_CONCEPTS = [
  'total',
  'finalTotal', // Grand total
  'due', // Balance due, which is 0.00 once paid
  'amount', // Names an amount without calling it the total: Sale, Fare
  'subtotal',
  'net',
  'gross',
  'tax',
  'taxBase', // Taxable amount
  'including',
  'excluding',
  'tip',
  'fee',
  'discount',
  'voucher', // A discount above the total, and a payment below it
  'rounding',
  'itemCount',
  'paid',
  'cash',
  'card',
  'transfer',
  'change',
  'refund',
  'suggestion', // Introduces tips that were not paid
  'earlierBalance', // Owed on earlier bills
  'unrelated', // Loyalty points, withheld income tax, the total in a second currency
] as const;

type DateConcept =
  | 'date'
  | 'issueDate'
  | 'relatedDate' // Order, delivery or arrival: the answer only when no better date is printed
  | 'deadline'; // Due, expiry and return-by dates

type HeaderConcept =
  | 'title' // Tax invoice, Customer copy
  | 'metadata' // Cashier, Table
  | 'itemColumn' // Description, Unit price
  | 'greeting'
  | 'storeIntro' // Comes just before the store's name: Welcome to
  | 'storeOutro' // Comes just after it: thanks you
  | 'seller'
  | 'customer'
  | 'thirdParty' // Banks and makers of tills
  | 'legalSuffix'
  | 'businessType'
  | 'descriptor' // Describes a business without naming it: Authentic Italian
  | 'slogan' // Common in sentences and rare in names
  | 'street'
  | 'country'
  | 'contact'
  | 'registration'
  | 'currency';

export type Concept = (typeof AMOUNT_CONCEPTS)[number] | DateConcept | HeaderConcept;

export interface WordList {
  /**
   * Comma-separated phrases. Case, accents, spaces and punctuation are ignored, and the longest
   * phrase wins, so `tax invoice` under `title` keeps those words from counting as `tax`.
   */
  phrases: Partial<Record<Concept, string>>;
  /** The twelve months, comma-separated. Spaces separate spellings of one month. */
  months?: string;
  /** Comma-separated endings of street names that are written as one word, without accents. */
  streetEndings?: string;
}

export function splitList(list = ''): string[] {
  return list.split(',').flatMap((entry) => entry.trim() || []);
}
