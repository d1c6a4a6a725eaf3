import { createNativeCallQueue } from '../nativeCallQueue';
import { createDatabase, type SqliteConnection } from './createDatabase';

/** `FAIL` leaves the transaction open. `FILL DISK` ends it, as SQLite does on SQLITE_FULL. */
function setUpDatabase() {
  const executedSql: string[] = [];
  let isInTransaction = false;
  const executeSql = async (sql: string) => {
    if (sql === 'ROLLBACK' && !isInTransaction) throw new Error('cannot rollback');
    executedSql.push(sql);
    if (sql === 'BEGIN IMMEDIATE') isInTransaction = true;
    if (['COMMIT', 'ROLLBACK', 'FILL DISK'].includes(sql)) isInTransaction = false;
    if (sql === 'FAIL') throw new Error('UNIQUE constraint failed');
    if (sql === 'FILL DISK') throw new Error('database or disk is full');
  };
  const connection: SqliteConnection = {
    execAsync: executeSql,
    runAsync: (sql: string) => executeSql(sql).then(() => ({ changes: 1, lastInsertRowId: 1 })),
    getAllAsync: (sql: string) => executeSql(sql).then(() => []),
    isInTransactionAsync: async () => isInTransaction,
  };
  return { database: createDatabase(connection, createNativeCallQueue()), executedSql };
}

test('a query waits for the open transaction to commit', async () => {
  const { database, executedSql } = setUpDatabase();
  await Promise.all([
    database.executeTransaction([{ sql: 'INSERT', params: [1] }, { sql: 'UPDATE' }]),
    database.queryRows({ sql: 'SELECT' }),
  ]);
  expect(executedSql).toEqual(['BEGIN IMMEDIATE', 'INSERT', 'UPDATE', 'COMMIT', 'SELECT']);
});

test('a failed statement rolls the transaction back', async () => {
  const { database, executedSql } = setUpDatabase();
  await expect(database.executeTransaction([{ sql: 'FAIL' }, { sql: 'UPDATE' }])).rejects.toThrow(
    'UNIQUE',
  );
  expect(executedSql).toEqual(['BEGIN IMMEDIATE', 'FAIL', 'ROLLBACK']);
});

test('a full disk rejects with STORAGE_FULL although SQLite has already rolled back', async () => {
  const { database } = setUpDatabase();
  await expect(database.executeTransaction([{ sql: 'FILL DISK' }])).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
});
