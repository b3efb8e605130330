import { parseFormValues } from './receipt-form';

const VALID_VALUES = {
  store: ' Oak Hardware ',
  date: '04/03/2026',
  total: '42,50',
  tax: '3.50',
  currency: 'EUR',
  categoryId: null,
  paymentMethod: null,
  note: '',
};

function validateChanges(changes, status = 'reviewed') {
  const context = { status, dateFormat: 'dmy', today: '2027-01-07' };
  return parseFormValues({ ...VALID_VALUES, ...changes }, context);
}

test('converts typed values to stored fields', () => {
  expect(validateChanges({}).fields).toMatchObject({
    store: 'Oak Hardware',
    date: '2026-03-04',
    totalMinor: 4250,
    taxMinor: 350,
  });
});

test.each([
  [{ store: '  ' }, { store: 'Store is required' }],
  [{ store: 'x'.repeat(101) }, { store: 'Use at most 100 characters' }],
  [{ date: '' }, { date: 'Date is required' }],
  [{ date: '1989-12-31' }, { date: "Date can't be before 1990" }],
  [{ date: '2027-01-09' }, { date: "Date can't be more than 1 day in the future" }],
  [{ total: '' }, { total: 'Total is required' }],
  [{ total: '0', tax: '' }, { total: 'A zero total can only be saved as a draft' }],
  [{ total: '10.00', tax: '12.00' }, { tax: "Tax can't exceed total" }],
  [{ note: 'x'.repeat(501) }, { note: 'Use at most 500 characters' }],
])('blocks Save with the message under its field (case %#)', (changes, expectedErrors) => {
  expect(validateChanges(changes).errors).toEqual(expectedErrors);
});

test.each(['1990-01-01', '2027-01-08'])('accepts the boundary date %s', (date) => {
  expect(validateChanges({ date }).fields.date).toBe(date);
});

test('accepts a draft with no store, date or total', () => {
  const result = validateChanges({ store: '', date: '', total: '', tax: '' }, 'draft');
  expect(result.fields).toMatchObject({ store: '', date: null, totalMinor: null, taxMinor: null });
});

test('rejects a draft whose present values are invalid', () => {
  expect(validateChanges({ total: '1.00' }, 'draft').errors).toEqual({
    tax: "Tax can't exceed total",
  });
});
