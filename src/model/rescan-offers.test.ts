import { buildReceipt } from '../../test/fixtures/receipts';
import { listRescanOffers } from './rescan-offers';

function listOffers(receiptOverrides, scannedValues) {
  const fields = Object.entries(scannedValues).map(([name, value]) => [
    name,
    { value, confidence: 0.9, alternatives: [] },
  ]);
  const reading = {
    ...Object.fromEntries(fields),
    amountCurrency: scannedValues.currency ?? 'USD',
  };
  const context = { dateFormat: 'mdy', decimalSeparator: '.', today: '2027-01-07' };
  return listRescanOffers(buildReceipt(receiptOverrides), reading, context);
}

test('only values that were read and differ are offered', () => {
  const offers = listOffers({ taxMinor: 350 }, { store: 'Oak Hardware', total: 1899 });

  expect(offers).toMatchObject([
    { fieldName: 'total', currentValue: '42.50', scannedValue: '18.99' },
  ]);
});

test('an offer changes and marks its own field only', () => {
  const [offer] = listOffers({}, { store: 'Elm Books', total: 1899 });

  expect(offer.result.value).toMatchObject({ store: 'Elm Books', totalMinor: 4250 });
  expect(offer.result.value.ocrFields).toEqual({ store: 0.9 });
});

test('a total below the current tax is invalid, and comes after the new tax', () => {
  const offers = listOffers({ taxMinor: 350 }, { total: 200, tax: 15 });

  expect(offers).toMatchObject([
    { fieldName: 'tax', result: { isValid: true } },
    { fieldName: 'total', result: { isValid: false, message: "Tax can't exceed total" } },
  ]);
});

test('a new currency keeps the number, whatever its minor unit', () => {
  const [offer] = listOffers({ totalMinor: 128_000 }, { currency: 'JPY' });

  expect(offer.result.value).toMatchObject({ currency: 'JPY', totalMinor: 1280 });
});

test('an equal amount is not offered when it was read in another minor unit', () => {
  expect(listOffers({ currency: 'JPY', totalMinor: 1280 }, { total: 128_000 })).toEqual([]);
});
