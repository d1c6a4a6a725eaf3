import type { SQLiteDatabase } from 'expo-sqlite';

import type { Database, SqlStatement } from '../../services/Database';
import type { NativeCallQueue } from '../nativeCallQueue';

export type SqliteConnection = Pick<
  SQLiteDatabase,
  'execAsync' | 'getAllAsync' | 'isInTransactionAsync' | 'runAsync'
>;

// expo-sqlite's withTransactionAsync always issues ROLLBACK. After SQLITE_FULL, SQLite has already
// rolled back, so that ROLLBACK fails and its error replaces the original one.
async function executeTransaction(
  connection: SqliteConnection,
  statements: readonly SqlStatement[],
): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    for (const { sql, params } of statements) {
      // runAsync executes only the first statement in `sql`, and execAsync takes no parameters.
      await (params?.length ? connection.runAsync(sql, [...params]) : connection.execAsync(sql));
    }
    await connection.execAsync('COMMIT');
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

export function createDatabase(connection: SqliteConnection, enqueue: NativeCallQueue): Database {
  return {
    queryRows: <Row>({ sql, params = [] }: SqlStatement) =>
      enqueue(() => connection.getAllAsync<Row>(sql, [...params])),
    executeTransaction: (statements) => enqueue(() => executeTransaction(connection, statements)),
  };
}
