import type { Unsubscribe } from './Unsubscribe';

/** The profile that the launcher runs in. Any other profile is identified by its user serial number. */
export const PERSONAL_PROFILE_ID = 0;

export interface PackageRef {
  profileId: number;
  packageName: string;
}

export interface ActivityRef extends PackageRef {
  activityName: string;
}

export interface InstalledApp extends ActivityRef {
  label: string;
  /** Cached image with the profile badge. The URI changes when the icon does. */
  iconUri: string | null;
  /** The adaptive icon's monochrome layer as an alpha mask, if the app has one. */
  monochromeIconUri: string | null;
  isSystemApp: boolean;
}

export type PackageEvent =
  /** Installed, updated, enabled, disabled, mounted or unmounted. */
  | ({ type: 'packageChanged' } & PackageRef)
  /** Uninstalled. Never emitted for an update. */
  | ({ type: 'packageRemoved' } & PackageRef)
  /** A profile was added, removed, paused or resumed, or the locale of the labels changed. */
  | { type: 'catalogChanged' };

export interface AppCatalog {
  /** The launchable activities of every active profile, except the launcher's own. */
  listApps(): Promise<InstalledApp[]>;
  listPackageApps(packageRef: PackageRef): Promise<InstalledApp[]>;
  /** The subset that the system confirms as uninstalled, as opposed to disabled, unmounted or paused. */
  findUninstalledPackages(packageRefs: readonly PackageRef[]): Promise<PackageRef[]>;
  launchApp(activityRef: ActivityRef): Promise<void>;
  openAppInfo(activityRef: ActivityRef): Promise<void>;
  /** Opens the system dialog. A confirmed uninstall arrives as a `packageRemoved` event. */
  requestUninstall(packageRef: PackageRef): Promise<void>;
  subscribe(listener: (event: PackageEvent) => void): Unsubscribe;
}
