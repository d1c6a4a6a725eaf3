import { TurboModuleRegistry, type TurboModule } from 'react-native';

type PermissionGrants = {
  defaultHome: boolean;
  notificationAccess: boolean;
  accessibility: boolean;
  contacts: boolean;
  calls: boolean;
  postNotifications: boolean;
  exactAlarms: boolean;
};

export type SettingsPage =
  | 'system'
  | 'appInfo'
  | 'defaultHome'
  | 'notificationAccess'
  | 'accessibility'
  | 'notifications'
  | 'exactAlarms'
  | 'wallpaper';

export interface Spec extends TurboModule {
  getGrants(): Promise<PermissionGrants>;
  /** Resolves when the dialog closes, or immediately where the system has no home role dialog. */
  requestHomeRole(): Promise<void>;
  openSettingsPage(page: SettingsPage): Promise<void>;
}

export const NativePermissions = TurboModuleRegistry.getEnforcing<Spec>('NinekeyPermissions');
