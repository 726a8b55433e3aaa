import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from '../sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn(async (values) => ({ getAllAsync: async () => [values] })),
    finalizeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockClear();
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, connection: await openSqliteConnection('tappet.db') };
}

it('returns rows as arrays, which keep columns of the same name apart', async () => {
  const { connection } = await openConnection();
  expect(await connection.query('SELECT ? AS id, ? AS id', ['a', 'b'])).toEqual([['a', 'b']]);
});

it('runs every statement on one connection', async () => {
  const { connection } = await openConnection();
  await connection.query('BEGIN', []);
  await connection.query('COMMIT', []);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement that fails', async () => {
  const { connection, statement } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  await expect(connection.query('COMMIT', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalled();
});
