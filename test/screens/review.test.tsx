import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { StorageFullError } from '../../src/model/errors';
import { SaveBar } from '../../src/screens/review/save-bar';
import { insertAttachment } from '../../src/storage/attachments';
import * as textModule from '../../src/ui/text';
import { suspendCall } from '../fixtures/import-app';
import { createPickedFile, encodeBlankPhoto } from '../fixtures/photos';
import { createSeededServices } from '../fixtures/seeded-services';
import { createTestPorts } from '../stand-ins/test-ports';
import { createFixedRecognizer } from '../stand-ins/text-recognizer';
import { pressButton, renderApp } from './render-app';

async function openQueue(seeds) {
  const services = await createSeededServices(seeds.map((seed) => ({ status: 'draft', ...seed })));
  await renderApp(services.ports);
  await pressButton(/receipts? needs? review/);
  await screen.findByLabelText('Store');
  return services;
}

function listReceipts({ db }) {
  return db.selectFrom('receipts').selectAll().orderBy('createdAt').execute();
}

afterEach(() => jest.restoreAllMocks());

test('the queue saves a corrected receipt and moves on to the next', async () => {
  const services = await openQueue([{ pageCount: 1 }, { store: 'Corner Cafe' }]);

  await userEvent.paste(screen.getByLabelText('Total'), '7,45');
  await pressButton('Category Uncategorized');
  await userEvent.press(screen.getByRole('radio', { name: 'Travel' }));
  await pressButton('Save and next');

  await screen.findByDisplayValue('Corner Cafe');
  expect(await listReceipts(services)).toMatchObject([
    { status: 'reviewed', totalMinor: 745, categoryId: 'travel' },
    { status: 'draft' },
  ]);
});

test('amounts are shown with a comma where the locale writes one', async () => {
  const { ports } = await createSeededServices([{ status: 'draft', totalMinor: 4250 }]);
  ports.system.getLocale = () => ({ languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR' });
  await renderApp(ports);

  await pressButton('1 receipt needs review');

  expect(await screen.findByLabelText('Total')).toHaveDisplayValue('42,50');
});

test('the pager turns to the next page', async () => {
  await openQueue([{ pageCount: 2 }]);
  const layout = { width: 390, height: 230 };
  fireEvent(screen.getByTestId('page-pager'), 'layout', { nativeEvent: { layout } });

  await pressButton('Next page');

  expect(screen.getByLabelText('Page 2')).toBeOnTheScreen();
});

test.each(['Store', 'Date', 'Total', 'Tax', 'Note'])(
  'a keystroke in %s renders only that field',
  async (label) => {
    // Every field, button and banner renders its words through Text.
    const renderText = jest.spyOn(textModule, 'Text');
    await openQueue([{ pageCount: 1 }]);
    await screen.findByRole('button', { name: 'Save and next', disabled: false });
    // The first edit also tells the navigator to guard the screen, which renders the header.
    fireEvent.changeText(screen.getByLabelText(label), '1');
    renderText.mockClear();

    fireEvent.changeText(screen.getByLabelText(label), '12');

    expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual([label]);
  },
);

test('a reading that arrives late fills the untouched fields and leaves the typed one', async () => {
  const ports = await createTestPorts();
  ports.camera.pickPhotos = async () => [createPickedFile(encodeBlankPhoto(ports.skia))];
  const suspension = suspendCall(ports.textRecognizer, 'recognize', 1);
  await renderApp(ports);
  await pressButton('Scan');
  await pressButton('Several receipts');
  await pressButton('Choose from Photos');
  await pressButton('1 receipt needs review');
  await screen.findByText("This receipt isn't read yet. What you type is kept.");
  await userEvent.type(screen.getByLabelText('Store'), 'Typed');

  const resumeRecognition = await suspension;
  await act(async () => resumeRecognition());

  await waitFor(() => expect(screen.getByLabelText('Total')).toHaveDisplayValue('42.50'));
  expect(screen.getByLabelText('Store')).toHaveDisplayValue('Typed');
});

test('a full disk shows "Not enough storage", and the kept form saves on the next try', async () => {
  const services = await openQueue([{}]);
  await userEvent.paste(screen.getByLabelText('Note'), 'Shelves');
  const { database } = services.ports;
  const { execute } = database;
  database.execute = (sql, parameters) =>
    sql.startsWith('insert') ? Promise.reject(new StorageFullError()) : execute(sql, parameters);

  await pressButton('Save and next');
  await screen.findByText('Not enough storage');
  database.execute = execute;
  await pressButton('Save and next');

  await screen.findByText('All reviewed');
  expect(await listReceipts(services)).toMatchObject([{ status: 'reviewed', note: 'Shelves' }]);
});

test('Review says how many pages of a longer PDF it shows', async () => {
  const { db, ports, receipts } = await createSeededServices([{ status: 'draft', pageCount: 5 }]);
  const file = { filePath: 'attachments/a.pdf', bytes: 1, pageCount: 7, sourceHash: 'abc' };
  await insertAttachment(db, { receiptId: receipts[0].id, ...file });
  await renderApp(ports);

  await pressButton('1 receipt needs review');

  expect(await screen.findByText(/5 of 7 pages/)).toBeOnTheScreen();
});

test('a refund is named, and its total stays empty', async () => {
  const textRecognizer = createFixedRecognizer(['Oak Hardware', 'REFUND TOTAL -25.00']);
  const ports = await createTestPorts({ textRecognizer });
  ports.camera.pickPhotos = async () => [createPickedFile(encodeBlankPhoto(ports.skia))];
  await renderApp(ports);

  await pressButton('Scan');
  await pressButton('Choose from Photos');
  await pressButton('Done');

  expect(await screen.findByText(/looks like a refund/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total')).toHaveDisplayValue('');
});

test('typing the name of a known store fills in its category', async () => {
  const { ports } = await createSeededServices([{ categoryId: 'supplies' }]);
  await renderApp(ports);
  await pressButton('Scan');
  await pressButton('Add without photo');

  await userEvent.paste(await screen.findByLabelText('Store'), 'oak hardware');

  expect(await screen.findByRole('button', { name: 'Category Supplies' })).toBeOnTheScreen();
});

test('"Save and next" ignores a press that arrives as its receipt appears', () => {
  const onSave = jest.fn();
  render(<SaveBar isInQueue onSave={onSave} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save and next' }));

  expect(onSave).not.toHaveBeenCalled();
});
