import type { InstalledApp, PackageRef } from '../../services/AppCatalog';

export const LAUNCH_DELAYS_SEC = [0, 5, 10, 30] as const;
export type LaunchDelaySec = (typeof LAUNCH_DELAYS_SEC)[number];

export const MAX_ALIAS_LENGTH = 40;

/** What the user has set for one app. */
export interface AppPreferences {
  alias: string | null;
  folderId: string | null;
  launchDelaySec: LaunchDelaySec;
}

export const DEFAULT_APP_PREFERENCES: AppPreferences = {
  alias: null,
  folderId: null,
  launchDelaySec: 0,
};

export interface AppEntry extends InstalledApp, AppPreferences {
  /** A UUID. It survives a renamed activity, so pins and usage counts do too. */
  id: string;
  /** False while the app is disabled, unmounted or in a paused profile. */
  isAvailable: boolean;
}

export function getAppName(app: AppEntry): string {
  return app.alias ?? app.label;
}

export function getPackageKey({ profileId, packageName }: PackageRef): string {
  return `${profileId}:${packageName}`;
}
