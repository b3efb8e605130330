import { buildFieldReading, buildReading } from '../../test/fixtures/readings';
import { buildReceipt } from '../../test/fixtures/receipts';
import { createFormSuggestion, filterOcrFields } from './form-suggestion';

const CONTEXT = {
  dateFormat: 'dmy',
  decimalSeparator: '.',
  defaultCurrency: 'EUR',
  today: '2027-01-07',
};
const REMEMBERED_STORE = { store: 'Oak Hardware', categoryId: 'supplies', paymentMethod: 'card' };

function suggestForScan({ store = 'OAK HARDWARE', isDoubtful = false, receipt, ...sources }) {
  return createFormSuggestion(
    {
      receipt: buildReceipt({
        store,
        status: 'draft',
        ocrFields: { store: 0.9, total: 0.8 },
        ...receipt,
      }),
      reading: buildReading({ store: buildFieldReading(store, { isDoubtful }) }),
      isEdited: false,
      rememberedStore: null,
      ...sources,
    },
    CONTEXT,
  );
}

test('only the fields in ocrFields are marked as scanned', () => {
  expect(suggestForScan({}).origins).toEqual({ store: 'scanned', total: 'scanned' });
});

test('a doubtful value of a draft is flagged', () => {
  expect([...suggestForScan({ isDoubtful: true }).doubtfulNames]).toEqual(['store']);
});

test('a doubtful value is no longer flagged once the receipt is reviewed', () => {
  const suggestion = suggestForScan({ isDoubtful: true, receipt: { status: 'reviewed' } });
  expect([...suggestion.doubtfulNames]).toEqual([]);
});

test('an unreadable scan gets today and the default currency, without markers', () => {
  const receipt = { totalMinor: null, currency: 'GBP', ocrFields: { currency: 0.4 } };
  const suggestion = suggestForScan({ store: '', receipt, reading: buildReading() });
  expect(suggestion.values).toMatchObject({ date: '07/01/2027', total: '', currency: 'EUR' });
  expect(suggestion.origins).toEqual({});
});

test('a missing date stays empty on a partial reading', () => {
  expect(suggestForScan({ receipt: { date: null } }).values.date).toBe('');
});

describe('with a remembered store', () => {
  const suggestRemembered = (options) =>
    suggestForScan({ rememberedStore: REMEMBERED_STORE, ...options });

  test('its name, category and payment method are filled in and marked', () => {
    expect(suggestRemembered({})).toMatchObject({
      values: REMEMBERED_STORE,
      origins: { store: 'remembered', categoryId: 'remembered', paymentMethod: 'remembered' },
    });
  });

  test('a category that the draft already has stays', () => {
    expect(suggestRemembered({ receipt: { categoryId: 'travel' } }).values.categoryId).toBe(
      'travel',
    );
  });

  test('a printed payment method stays', () => {
    const { values } = suggestRemembered({ receipt: { paymentMethod: 'cash' } });
    expect(values.paymentMethod).toBe('cash');
  });

  test('a receipt that the user has saved is left alone', () => {
    const { values } = suggestRemembered({ isEdited: true });
    expect(values).toMatchObject({ store: 'OAK HARDWARE', categoryId: null, paymentMethod: null });
  });

  test('a doubtful name that matches is no longer doubtful', () => {
    expect([...suggestRemembered({ isDoubtful: true }).doubtfulNames]).toEqual([]);
  });

  test('a doubtful line that was renamed last time stays doubtful', () => {
    const suggestion = suggestRemembered({ store: 'CUSTOMER COPY', isDoubtful: true });
    expect([...suggestion.doubtfulNames]).toEqual(['store']);
  });
});

test('an edited field is dropped from ocrFields', () => {
  const ocrFields = filterOcrFields({ store: 0.9, total: 0.8 }, suggestForScan({}), { total: '1' });
  expect(ocrFields).toEqual({ store: 0.9 });
});
