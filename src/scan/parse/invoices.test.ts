import {
  createPrintedPage,
  getValues,
  PARSE_CONTEXT,
  readPrintedText,
} from '../../../test/fixtures/printed-text';
import { INVOICES } from '../../../test/fixtures/printed-invoices';
import { parseReceipt } from './parse-receipt';

test.each(INVOICES)('an invoice is read: $layout', ({ text, expected }) => {
  expect(getValues(readPrintedText(text))).toEqual(expected);
});

test('the total on the last of 200 pages is found, with its page', () => {
  const itemPages = Array.from({ length: 199 }, (_, index) =>
    createPrintedPage(`Larkspur Hosting Ltd\nServer ${index}      10.00\nPage ${index + 1} of 200`),
  );
  const lastPage = createPrintedPage('Larkspur Hosting Ltd\nTotal      1,990.00\nPage 200 of 200');
  const { total } = parseReceipt([...itemPages, lastPage], PARSE_CONTEXT).reading;
  expect(total).toMatchObject({ value: 199000, source: { pageIndex: 199 } });
});
