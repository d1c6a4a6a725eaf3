import type { SqlStatement } from '../services/Database';
import { AppDatabase } from './AppDatabase';

/** Records the committed SQL. Each element of `failures` rejects one transaction. */
async function openRecordingDatabase() {
  const committedSql: string[] = [];
  const failures: Error[] = [];
  const connection = {
    queryRows: async () => [],
    async executeTransaction(statements: readonly SqlStatement[]) {
      const failure = failures.shift();
      if (failure) throw failure;
      committedSql.push(...statements.map(({ sql }) => sql));
    },
  };
  const database = new AppDatabase({ open: async () => connection, quarantine: async () => {} });
  await database.open();
  committedSql.length = 0;
  return { database, committedSql, failures };
}

test('a deferred statement commits once, before newer ones, when transactions overlap', async () => {
  const { database, committedSql, failures } = await openRecordingDatabase();
  failures.push(new Error('first failure'), new Error('second failure'));
  await expect(database.executeWithRetry([{ sql: 'deferred' }])).rejects.toThrow('first failure');

  await Promise.allSettled([
    database.executeTransaction([{ sql: 'rejected' }]),
    database.executeTransaction([{ sql: 'newer' }]),
  ]);
  await database.retryDeferredStatements();

  expect(committedSql).toEqual(['deferred', 'newer']);
});
