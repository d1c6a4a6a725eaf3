import type { Database, SqlStatement } from '../../services/Database';
import type { Shortcut } from './shortcut';

export function readShortcuts(database: Database): Promise<Shortcut[]> {
  return database.queryRows<Shortcut>({
    sql: 'SELECT id, type, label, target, created_at AS createdAt FROM shortcuts',
  });
}

export function upsertShortcut({ id, type, label, target, createdAt }: Shortcut): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO shortcuts (id, type, label, target, created_at)
          VALUES (?, ?, ?, ?, ?)`,
    params: [id, type, label, target, createdAt],
  };
}
