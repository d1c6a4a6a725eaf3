import type { ActivityRef, AppCatalog, InstalledApp } from '../../src/services/AppCatalog';
import { ServiceError } from '../../src/services/ServiceError';
import type { Foreground } from './foreground';
import { listActivities, type PackageManager } from './packageManager';
import { isConfirmed, type SystemDialogs } from './systemDialogs';

export function createFakeAppCatalog(
  packages: PackageManager,
  foreground: Foreground,
  dialogs: SystemDialogs,
) {
  function getActivity(activityRef: ActivityRef): InstalledApp {
    const installed = packages.findAvailablePackage(activityRef);
    const activities = installed ? listActivities(installed) : [];
    const activity = activities.find((app) => app.activityName === activityRef.activityName);
    if (!activity) {
      throw new ServiceError('NOT_FOUND', `Activity ${activityRef.activityName} is not available`);
    }
    return activity;
  }

  const service: AppCatalog = {
    listApps: async () => packages.listAvailablePackages().flatMap(listActivities),

    async listPackageApps(packageRef) {
      const installed = packages.findAvailablePackage(packageRef);
      return installed ? listActivities(installed) : [];
    },

    findUninstalledPackages: async (packageRefs) =>
      packageRefs.filter((packageRef) => !packages.findPackage(packageRef)),

    async launchApp(activityRef) {
      foreground.setOpenedApp({ ...getActivity(activityRef), action: 'launch' });
    },

    async openAppInfo(activityRef) {
      const { label, packageName } = getActivity(activityRef);
      const message = `${label} (${packageName})`;
      void dialogs.showDialog(
        { kind: 'appInfo', layout: 'page', title: 'App info', message, options: [] },
        () => {},
      );
    },

    async requestUninstall(packageRef) {
      const installed = packages.findPackage(packageRef);
      if (!installed) {
        throw new ServiceError('NOT_FOUND', `Package ${packageRef.packageName} is not installed`);
      }
      void dialogs.showDialog(
        {
          kind: 'uninstall',
          layout: 'dialog',
          title: installed.label,
          message: installed.isSystemApp
            ? 'This app is part of the system and can’t be uninstalled.'
            : 'Do you want to uninstall this app?',
          options: installed.isSystemApp ? [] : [{ answer: 'confirm', label: 'Uninstall' }],
        },
        (answer) => {
          if (isConfirmed(answer)) packages.controls.removeApp(installed.name);
        },
      );
    },

    subscribe: packages.subscribe,
  };

  const controls = {
    ...packages.controls,

    /** Brings an app to the foreground without the launcher, as Recents does. */
    switchToApp: (name: string) =>
      foreground.setOpenedApp({ ...packages.controls.getApp(name), action: 'launch' }),
  };

  return { service, controls };
}
