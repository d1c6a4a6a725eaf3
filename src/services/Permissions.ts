export const PERMISSION_NAMES = [
  'defaultHome',
  'notificationAccess',
  'accessibility',
  'contacts',
  'calls',
  'postNotifications',
  'exactAlarms',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** True where granted, or where this Android version requires no grant. */
export type PermissionGrants = Record<PermissionName, boolean>;

export interface Permissions {
  getGrants(): Promise<PermissionGrants>;
  /**
   * Resolves when the system dialog has closed, or when the settings page has opened. A runtime
   * permission that Android no longer prompts for opens the launcher's App info page instead.
   */
  requestPermission(name: PermissionName): Promise<void>;
  /** The page whose menu has "Allow restricted settings". */
  openLauncherAppInfo(): Promise<void>;
  openSystemSettings(): Promise<void>;
  openWallpaperSettings(): Promise<void>;
}
