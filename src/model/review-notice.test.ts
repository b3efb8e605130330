import { buildFieldReading, buildReading } from '../../test/fixtures/readings';
import { buildReceipt } from '../../test/fixtures/receipts';
import { getReviewNotice } from './review-notice';

function getNotice({ receipt, ...sources }) {
  return getReviewNotice({
    receipt: buildReceipt({ status: 'draft', totalMinor: null, ...receipt }),
    isEdited: false,
    reading: null,
    pendingImport: null,
    ...sources,
  });
}

test.each([
  ['a waiting import', { pendingImport: { failureMessage: null }, isEdited: true }, 'unread'],
  ['a page without a reading', {}, 'unread'],
  ['an empty reading', { reading: buildReading() }, 'unreadable'],
  ['a refund', { reading: buildReading({ isRefund: true }) }, 'refund'],
])('%s has a notice', (_, sources, expectedKind) => {
  expect(getNotice(sources).kind).toBe(expectedKind);
});

test.each([
  ['a partial reading', { reading: buildReading({ store: buildFieldReading('Oak Hardware') }) }],
  ['a manual receipt', { receipt: { isManual: true } }],
  [
    'an unreadable scan with a typed total',
    { reading: buildReading(), receipt: { totalMinor: 1 } },
  ],
])('%s has no notice', (_, sources) => {
  expect(getNotice(sources)).toBeNull();
});

test('a failed import names the file and the cause', () => {
  const pendingImport = { fileName: 'taxi.pdf', failureMessage: 'This file is empty.' };
  expect(getNotice({ pendingImport }).message).toBe('taxi.pdf: This file is empty.');
});
