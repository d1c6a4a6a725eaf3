import type { Database, SqlStatement } from '../../services/Database';
import { createPins, type Pins, type Usage, type UsageById } from './libraryItem';

export async function readPins(database: Database): Promise<Pins> {
  const rows = await database.queryRows<{ slot: number; itemId: string }>({
    sql: 'SELECT slot, item_id AS itemId FROM pins',
  });
  return createPins((slot) => rows.find((row) => row.slot === slot)?.itemId);
}

export function replacePins(pins: Pins): SqlStatement[] {
  const insertions = pins.flatMap((itemId, slot) =>
    itemId
      ? [{ sql: 'INSERT INTO pins (slot, item_id) VALUES (?, ?)', params: [slot, itemId] }]
      : [],
  );
  return [{ sql: 'DELETE FROM pins' }, ...insertions];
}

export async function readUsage(database: Database): Promise<UsageById> {
  const rows = await database.queryRows<Usage & { itemId: string }>({
    sql: `SELECT item_id AS itemId, launch_count AS launchCount, last_launched_at AS lastLaunchedAt
          FROM item_usage`,
  });
  return Object.fromEntries(rows.map(({ itemId, ...usage }) => [itemId, usage]));
}

export function upsertUsage(itemId: string, usage: Usage): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO item_usage (item_id, launch_count, last_launched_at)
          VALUES (?, ?, ?)`,
    params: [itemId, usage.launchCount, usage.lastLaunchedAt],
  };
}

export const DELETE_ALL_USAGE: SqlStatement = { sql: 'DELETE FROM item_usage' };

/** Deletes apps, shortcuts and folders by id, with every reference to them. */
export function deleteItems(itemIds: readonly string[]): SqlStatement[] {
  return [
    'DELETE FROM apps WHERE id',
    'DELETE FROM shortcuts WHERE id',
    'DELETE FROM folders WHERE id',
    'DELETE FROM pins WHERE item_id',
    'DELETE FROM item_usage WHERE item_id',
    'UPDATE apps SET folder_id = NULL WHERE folder_id',
  ].map((sql) => ({
    sql: `${sql} IN (SELECT value FROM json_each(?))`,
    params: [JSON.stringify(itemIds)],
  }));
}
