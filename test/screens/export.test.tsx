import { screen, userEvent } from '@testing-library/react-native';
import { startApp } from '../../src/workflows/start-app';
import { seedReceipts } from '../fixtures/seed-receipts';
import { recordSharedFiles } from '../stand-ins/sharing';
import { createTestPorts } from '../stand-ins/test-ports';
import { pressButton, renderApp } from './render-app';

async function openScreen(screenName, seeds, portOverrides = {}) {
  const ports = await createTestPorts(portOverrides);
  await seedReceipts(await startApp(ports), seeds);
  const sharedFiles = recordSharedFiles(ports);
  await renderApp(ports);
  await pressButton('Menu');
  await pressButton(screenName);
  return { ports, sharedFiles };
}

async function chooseOption(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function exportAndWait() {
  await pressButton('Export');
  await screen.findByRole('button', { name: /^Last used/ });
}

test('a quarter is exported as a workbook', async () => {
  const { sharedFiles } = await openScreen('Export', [{ date: '2026-04-01' }]);

  await chooseOption('Q2');
  await chooseOption('Excel');
  await exportAndWait();

  expect(sharedFiles.map(({ name }) => name)).toEqual(['receipts_2026-04-01_2026-06-30.xlsx']);
});

test('"Last used" selects the range of the previous export', async () => {
  await openScreen('Export', [{}]);
  await chooseOption('Q1');
  await exportAndWait();
  await chooseOption('2027');

  await pressButton('Last used: 01/01/2026 – 03/31/2026');

  expect(await screen.findByRole('radio', { name: 'Q1' })).toBeChecked();
});

test('the preview says how many drafts are left out', async () => {
  await openScreen('Export', [{ status: 'draft' }, { status: 'draft', date: null }]);

  expect(await screen.findByText('1 draft left out')).toBeVisible();
  expect(screen.getByText('1 draft without a date left out')).toBeVisible();
});

test('the warning about a likely duplicate leads to its review', async () => {
  await openScreen('Export', [{}, {}]);
  await screen.findByText('This range holds 1 likely duplicate.');

  await pressButton('Show which');
  await pressButton(/^Oak Hardware/);

  expect(await screen.findByDisplayValue('Oak Hardware')).toBeVisible();
});

test('a receipt whose image is missing is named after the export', async () => {
  const { ports } = await openScreen('Export', [{ store: 'Ferry', pageCount: 1 }]);
  await ports.files.remove('images');
  await chooseOption('ZIP');
  await exportAndWait();

  await pressButton('Show which');

  expect(await screen.findByRole('button', { name: /^Ferry/ })).toBeVisible();
});

test('a failed build shows the failure message', async () => {
  const printer = { printToPdf: () => Promise.reject(new Error('The web view process exited')) };
  await openScreen('Export', [{}], { printer });

  await chooseOption('PDF');
  await pressButton('Export');

  expect(await screen.findByText('Export failed — try a smaller range')).toBeVisible();
});

test('a full disk is named as the reason for a failure', async () => {
  const { ports } = await openScreen('Export', [{}]);
  ports.files.getFreeByteCount = async () => 0;

  await chooseOption('ZIP');
  await pressButton('Export');

  expect(await screen.findByText(/^Not enough storage/)).toBeVisible();
});

test('Cancel ends a slow build at once, so that another can start', async () => {
  let rejectPrint;
  const printer = { printToPdf: () => new Promise((_, reject) => (rejectPrint = reject)) };
  const { sharedFiles } = await openScreen('Export', [{}], { printer });
  await chooseOption('PDF');
  await pressButton('Export');
  await screen.findByRole('progressbar');

  await pressButton('Cancel');
  await chooseOption('CSV');
  await exportAndWait();

  expect(sharedFiles.map(({ mimeType }) => mimeType)).toEqual(['text/csv']);
  // The cancelled build closes its file only once the print call has settled.
  rejectPrint?.(new Error('The print call timed out'));
});

test('"Save to folder" saves the file without the share sheet', async () => {
  const saveFile = jest.fn();
  const sharing = { retentionMs: 0, pickDirectory: async () => ({ saveFile }) };
  const { sharedFiles } = await openScreen('Export', [{}], { sharing });

  await pressButton('Save to folder');
  await screen.findByRole('button', { name: /^Last used/ });

  expect(saveFile).toHaveBeenCalledWith(expect.any(String), 'receipts_2026-01-01_2026-12-31.csv');
  expect(sharedFiles).toEqual([]);
});

test('Summary shows the months of the chosen currency', async () => {
  await openScreen('Summary', [{}, {}, { currency: 'EUR', totalMinor: 745 }]);

  await chooseOption('EUR');

  expect(await screen.findByRole('button', { name: 'March €7.45, 1 receipt' })).toBeVisible();
});

test("a month of an earlier year's Summary opens the list of its receipts", async () => {
  await openScreen('Summary', [{}, { store: 'Ferry', date: '2025-06-30' }]);

  await pressButton('Previous year');
  await pressButton('June $42.50, 1 receipt');

  expect(await screen.findByText('1 receipt')).toBeVisible();
  expect(await screen.findByRole('button', { name: /Ferry/ })).toBeVisible();
});
