import type { Database } from '../services/Database';
import { ServiceError } from '../services/ServiceError';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';

/** Append only. `PRAGMA user_version` holds the number of migrations that a database has had. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>({ sql: 'PRAGMA user_version' });
  const version = row?.user_version ?? 0;
  const latestVersion = MIGRATIONS.length;
  if (version > latestVersion) {
    throw new ServiceError('UNAVAILABLE', `user_version ${version} is above ${latestVersion}`);
  }
  if (version === latestVersion) return;

  const sqlTexts = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${latestVersion}`];
  await database.executeTransaction(sqlTexts.map((sql) => ({ sql })));
}
