import type { PermissionGrants, PermissionName } from '../../services/Permissions';
import type { SettingsPage } from '../../specs/NativePermissions';

export interface PermissionSystem {
  /** A permission with no entry can be granted only in Settings. */
  dialogs: Partial<Record<PermissionName, () => Promise<unknown>>>;
  getGrants(): Promise<PermissionGrants>;
  openSettingsPage(page: SettingsPage): Promise<void>;
  getElapsedMs(): number;
}

const SETTINGS_PAGES: Record<PermissionName, SettingsPage> = {
  defaultHome: 'defaultHome',
  notificationAccess: 'notificationAccess',
  accessibility: 'accessibility',
  contacts: 'appInfo',
  calls: 'appInfo',
  postNotifications: 'notifications',
  exactAlarms: 'exactAlarms',
};

/**
 * After repeated denials Android answers without showing the dialog, with the same result as for a
 * denial by the user. Only the response time tells the two apart.
 */
const MIN_USER_RESPONSE_MS = 600;

export async function requestPermission(
  system: PermissionSystem,
  name: PermissionName,
): Promise<void> {
  const showDialog = system.dialogs[name];
  if (showDialog) {
    const startMs = system.getElapsedMs();
    await showDialog();
    const hasUserResponded = system.getElapsedMs() - startMs >= MIN_USER_RESPONSE_MS;
    if (hasUserResponded || (await system.getGrants())[name]) return;
  }
  await system.openSettingsPage(SETTINGS_PAGES[name]);
}
