import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type PackageRef = { profileId: number; packageName: string };

type InstalledApp = {
  profileId: number;
  packageName: string;
  activityName: string;
  label: string;
  iconUri: string | null;
  monochromeIconUri: string | null;
  isSystemApp: boolean;
};

export interface Spec extends TurboModule {
  listApps(): Promise<InstalledApp[]>;
  listPackageApps(profileId: number, packageName: string): Promise<InstalledApp[]>;
  isPackageUninstalled(profileId: number, packageName: string): Promise<boolean>;
  launchApp(profileId: number, packageName: string, activityName: string): Promise<void>;
  openAppInfo(profileId: number, packageName: string, activityName: string): Promise<void>;
  requestUninstall(profileId: number, packageName: string): Promise<void>;
  readonly onPackageChanged: CodegenTypes.EventEmitter<PackageRef>;
  readonly onPackageRemoved: CodegenTypes.EventEmitter<PackageRef>;
  readonly onCatalogChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeAppCatalog = TurboModuleRegistry.getEnforcing<Spec>('NinekeyAppCatalog');
