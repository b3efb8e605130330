import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../../src/app';
import { snapshotLibrary } from '../fixtures/library-snapshot';
import { createPickedFile } from '../fixtures/photos';
import { createSeededServices } from '../fixtures/seeded-services';
import { recordSharedFiles } from '../stand-ins/sharing';
import { recordWakeLocks } from '../stand-ins/wake-locks';
import { pressButton, renderApp } from './render-app';

async function openSettings() {
  await pressButton('Menu');
  await pressButton(/^Settings/);
}

async function deleteAllData() {
  await userEvent.paste(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete all data' }).at(-1));
}

/** Makes the statements that contain `sqlFragment` fail, until the returned spy is restored. */
function failStatements({ database }, sqlFragment, message) {
  const { execute } = database;
  return jest
    .spyOn(database, 'execute')
    .mockImplementation((sql, parameters) =>
      sql.includes(sqlFragment) ? Promise.reject(new Error(message)) : execute(sql, parameters),
    );
}

test('the screen stays on while a backup is made', async () => {
  const { ports } = await createSeededServices([{}]);
  const wakeLocks = recordWakeLocks(ports);
  ports.archiver.zip = () => new Promise(() => {});
  await renderApp(ports);

  await openSettings();
  await pressButton('Back up');

  await waitFor(() => expect(wakeLocks.size).toBe(1));
});

test('a library is backed up, deleted and restored', async () => {
  const services = await createSeededServices([{ pageCount: 1 }]);
  const { ports } = services;
  const expectedLibrary = await snapshotLibrary(services);
  const sharedFiles = recordSharedFiles(ports);
  ports.documentPicker.pickFiles = async () => [createPickedFile(sharedFiles[0].bytes, 'a.zip')];
  await renderApp(ports);

  await openSettings();
  await pressButton('Back up');
  await pressButton('Save or share');
  await pressButton("Yes, it's saved");
  await screen.findByText('Last backup: 01/07/2027');
  await pressButton('Delete all data');
  await deleteAllData();
  await screen.findByText('No receipts yet');
  await pressButton('Restore');
  await pressButton('Choose backup file');
  await pressButton('Restore');
  await screen.findByRole('button', { name: /Oak Hardware/ });

  await waitFor(async () => expect(await snapshotLibrary(services)).toEqual(expectedLibrary));
});

test('an orphaned file is removed after the first screen is shown', async () => {
  const { ports } = await createSeededServices();
  await ports.files.writeBytes('images/orphan.jpg', new Uint8Array(1));

  await renderApp(ports);

  await waitFor(async () => expect(await ports.files.listNames('images')).toEqual([]));
});

describe('after a failure', () => {
  beforeEach(() => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => console.error.mockRestore());

  test('a screen that throws leads back to the list, and opens once the cause is gone', async () => {
    const { ports } = await createSeededServices([{}]);
    await renderApp(ports);
    const failure = failStatements(ports, 'group by "categoryId"', 'disk I/O error');

    await pressButton('Menu');
    await pressButton(/^Categories/);
    await pressButton('Back to receipts');
    failure.mockRestore();
    await pressButton('Menu');
    await pressButton(/^Categories/);

    expect(await screen.findByText('Supplies')).toBeOnTheScreen();
  });

  test('the list can be tried again when it throws', async () => {
    const { ports } = await createSeededServices([{}]);
    const failure = failStatements(ports, 'from "receipts"', 'disk I/O error');
    render(<App ports={ports} />);
    await screen.findByText('Something went wrong');

    failure.mockRestore();
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /Oak Hardware/ })).toBeOnTheScreen();
  });

  test('damage that a screen runs into leads to saving the images', async () => {
    const { ports } = await createSeededServices([{ pageCount: 1 }]);
    const sharedFiles = recordSharedFiles(ports);
    failStatements(ports, 'from "receipts"', 'database disk image is malformed');
    render(<App ports={ports} />);

    await pressButton('Save the images');

    await waitFor(() =>
      expect(sharedFiles).toMatchObject([{ name: 'receipt-images_2027-01-07.zip' }]),
    );
  });
});
