import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { StorageFullError } from '../../src/model/errors';
import { listReceipts } from '../../src/storage/receipt-list';
import { createSeededServices } from '../fixtures/seeded-services';
import { pressButton, renderApp } from './render-app';

const RECEIPTS = [
  { store: 'City Parking', date: '2026-03-16', pageCount: 1 },
  { store: 'Corner Cafe', date: '2026-03-15', pageCount: 1 },
  { store: 'Oak Hardware', date: '2026-03-14', pageCount: 1, status: 'draft' },
];

async function renderList() {
  const services = await createSeededServices(RECEIPTS);
  await renderApp(services.ports);
  await screen.findByText('Oak Hardware');
  return services;
}

test('a search narrows the rows and their count', async () => {
  await renderList();
  await userEvent.paste(screen.getByLabelText('Search'), 'CAFÉ');

  expect(await screen.findByText('1 receipt')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Oak Hardware')).toBeNull());
});

test("a screen reader's Delete action deletes a row after confirmation", async () => {
  const { db } = await renderList();
  const row = screen.getByRole('button', {
    name: 'Oak Hardware, 03/14/2026, $42.50, Uncategorized, Needs review',
  });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressButton('Delete');

  expect(await screen.findByText('2 receipts')).toBeVisible();
  expect(await listReceipts(db, { searchText: 'oak' }, null)).toEqual([]);
});

test('a long press starts a selection with that row', async () => {
  await renderList();
  await userEvent.longPress(screen.getByRole('button', { name: /Corner Cafe/ }), { duration: 600 });

  expect(screen.getByRole('checkbox', { name: /Corner Cafe/ })).toBeChecked();
  expect(screen.getByText('1 selected')).toBeVisible();
});

if (Platform.OS === 'android') {
  test('the Back button ends a selection', async () => {
    await renderList();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Select');
    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => void handleBackPress());

    expect(screen.queryByText('0 selected')).toBeNull();
  });
}

test('a save renders only the row that changed, even when it moves past the others', async () => {
  const { db, ports } = await renderList();
  await pressButton('1 receipt needs review');
  await userEvent.paste(await screen.findByLabelText('Date'), '03/20/2026');
  // A row asks for the URI of its thumbnail once on each render.
  const getUri = jest.spyOn(ports.files, 'getUri');
  await pressButton(/^Save( and \w+)?$/);
  await screen.findByText('03/20/2026 · Uncategorized');

  const [savedItem] = await listReceipts(db, {}, null);
  const renderedPaths = getUri.mock.calls.flat().filter((path) => path.startsWith('thumbnails/'));
  expect(renderedPaths).toEqual([savedItem.thumbnailPath]);
});

test('a category comes back when its deletion fails', async () => {
  const { database } = (await renderList()).ports;
  await pressButton('Menu');
  await pressButton('Categories');
  await pressButton('Delete Travel');
  jest.spyOn(database, 'execute').mockRejectedValueOnce(new StorageFullError());
  await pressButton('Delete');

  await screen.findByText('Not enough storage');
  expect(await screen.findByRole('button', { name: 'Delete Travel' })).toBeVisible();
});
