import { open } from '@op-engineering/op-sqlite';
import { createNativeError } from '../../test/fixtures/native-error';
import { StorageFullError } from '../model/errors';
import { database } from './database';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const execute = jest.fn();
open.mockReturnValue({ execute });

test('a query resolves to its rows', async () => {
  execute.mockResolvedValue({ rowsAffected: 0, rows: [{ total: 4250 }] });
  expect(await database.execute('SELECT ? AS total', [4250])).toEqual([{ total: 4250 }]);
});

test('SQLITE_FULL becomes StorageFullError', async () => {
  execute.mockRejectedValue(createNativeError(13, 'database or disk is full'));
  await expect(database.execute('COMMIT')).rejects.toThrow(StorageFullError);
});

test('a constraint failure keeps its own error', async () => {
  execute.mockRejectedValue(createNativeError(19, 'CHECK constraint failed'));
  await expect(database.execute('COMMIT')).rejects.toThrow('CHECK constraint failed');
});
