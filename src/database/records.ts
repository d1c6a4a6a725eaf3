import type { Database, SqlStatement } from '../services/Database';

/** Single JSON values that must commit in the same transaction as other rows. */
type RecordKey = 'hiddenPackages' | 'pendingRestore';

export async function readRecord(database: Database, key: RecordKey): Promise<string | null> {
  const [row] = await database.queryRows<{ value: string }>({
    sql: 'SELECT value FROM records WHERE key = ?',
    params: [key],
  });
  return row?.value ?? null;
}

export function upsertRecord(key: RecordKey, value: unknown): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO records (key, value) VALUES (?, ?)',
    params: [key, JSON.stringify(value)],
  };
}

export function deleteRecord(key: RecordKey): SqlStatement {
  return { sql: 'DELETE FROM records WHERE key = ?', params: [key] };
}
