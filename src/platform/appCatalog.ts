import type { AppCatalog } from '../services/AppCatalog';
import { NativeAppCatalog } from '../specs/NativeAppCatalog';
import { callNative } from './callNative';
import { toUnsubscribe } from './toUnsubscribe';

export const appCatalog: AppCatalog = {
  listApps: () => callNative(() => NativeAppCatalog.listApps()),
  listPackageApps: ({ profileId, packageName }) =>
    callNative(() => NativeAppCatalog.listPackageApps(profileId, packageName)),
  findUninstalledPackages: (packageRefs) =>
    callNative(async () => {
      const isUninstalledByIndex = await Promise.all(
        packageRefs.map(({ profileId, packageName }) =>
          NativeAppCatalog.isPackageUninstalled(profileId, packageName),
        ),
      );
      return packageRefs.filter((_, index) => isUninstalledByIndex[index]);
    }),
  launchApp: ({ profileId, packageName, activityName }) =>
    callNative(() => NativeAppCatalog.launchApp(profileId, packageName, activityName)),
  openAppInfo: ({ profileId, packageName, activityName }) =>
    callNative(() => NativeAppCatalog.openAppInfo(profileId, packageName, activityName)),
  requestUninstall: ({ profileId, packageName }) =>
    callNative(() => NativeAppCatalog.requestUninstall(profileId, packageName)),
  subscribe: (listener) =>
    toUnsubscribe(
      NativeAppCatalog.onPackageChanged((ref) => listener({ type: 'packageChanged', ...ref })),
      NativeAppCatalog.onPackageRemoved((ref) => listener({ type: 'packageRemoved', ...ref })),
      NativeAppCatalog.onCatalogChanged(() => listener({ type: 'catalogChanged' })),
    ),
};
