import { open } from 'react-native-nitro-sqlite';
import { createDatabaseOpener } from './database';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

const database = { executeAsync: jest.fn(), executeBatchAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  open.mockReturnValue(database);
});

it('enables foreign keys', async () => {
  await createDatabaseOpener()();

  expect(database.executeAsync).toHaveBeenCalledWith('PRAGMA foreign_keys = ON');
});

it('reuses the open handle on a second call', async () => {
  const openDatabase = createDatabaseOpener();
  await openDatabase();
  await openDatabase();

  expect(open).toHaveBeenCalledTimes(1);
});

it('opens again after a failed attempt', async () => {
  open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const openDatabase = createDatabaseOpener();

  await expect(openDatabase()).rejects.toThrow('unable to open');
  await expect(openDatabase()).resolves.toBeDefined();
});

it('returns the rows of a query', async () => {
  const connection = await createDatabaseOpener()();
  database.executeAsync.mockResolvedValue({ rows: { _array: [{ id: 7 }] } });

  const rows = await connection.queryRows({ sql: 'SELECT ? AS id', parameters: [7] });

  expect(database.executeAsync).toHaveBeenLastCalledWith('SELECT ? AS id', [7]);
  expect(rows).toEqual([{ id: 7 }]);
});

it('sends a transaction as one batch without empty parameter lists', async () => {
  const connection = await createDatabaseOpener()();

  await connection.executeTransaction([
    { sql: 'DELETE FROM part', parameters: [] },
    { sql: 'INSERT INTO part VALUES (?)', parameters: [null] },
  ]);

  expect(database.executeBatchAsync.mock.calls).toStrictEqual([
    [[{ query: 'DELETE FROM part' }, { query: 'INSERT INTO part VALUES (?)', params: [null] }]],
  ]);
});

it('sends no batch for an empty transaction', async () => {
  const connection = await createDatabaseOpener()();

  await connection.executeTransaction([]);

  expect(database.executeBatchAsync).not.toHaveBeenCalled();
});

it('rejects when the batch fails', async () => {
  const connection = await createDatabaseOpener()();
  database.executeBatchAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(connection.executeTransaction([{ sql: 'DELETE FROM part' }])).rejects.toThrow(
    'full',
  );
});
