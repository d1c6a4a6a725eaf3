import type { Database, SqlStatement } from '../../services/Database';
import type { AppEntry } from './appEntry';

type AppRow = Omit<AppEntry, 'isSystemApp' | 'isAvailable'> & {
  isSystemApp: number;
  isAvailable: number;
};

export async function readApps(database: Database): Promise<AppEntry[]> {
  const rows = await database.queryRows<AppRow>({
    sql: `SELECT id, profile_id AS profileId, package_name AS packageName,
            activity_name AS activityName, label, icon_uri AS iconUri,
            monochrome_icon_uri AS monochromeIconUri, is_system_app AS isSystemApp,
            is_available AS isAvailable, alias, folder_id AS folderId,
            launch_delay_sec AS launchDelaySec
          FROM apps`,
  });
  return rows.map((row) => ({
    ...row,
    isSystemApp: row.isSystemApp === 1,
    isAvailable: row.isAvailable === 1,
  }));
}

export function upsertApp(app: AppEntry): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO apps (id, profile_id, package_name, activity_name, label, icon_uri,
            monochrome_icon_uri, is_system_app, is_available, alias, folder_id, launch_delay_sec)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      app.id,
      app.profileId,
      app.packageName,
      app.activityName,
      app.label,
      app.iconUri,
      app.monochromeIconUri,
      Number(app.isSystemApp),
      Number(app.isAvailable),
      app.alias,
      app.folderId,
      app.launchDelaySec,
    ],
  };
}
