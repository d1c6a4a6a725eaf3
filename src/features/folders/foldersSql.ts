import type { Database, SqlStatement } from '../../services/Database';
import type { Folder } from './folder';

export function readFolders(database: Database): Promise<Folder[]> {
  return database.queryRows<Folder>({
    sql: 'SELECT id, name, sort_order AS "order" FROM folders ORDER BY sort_order',
  });
}

export function upsertFolder({ id, name, order }: Folder): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO folders (id, name, sort_order) VALUES (?, ?, ?)',
    params: [id, name, order],
  };
}
