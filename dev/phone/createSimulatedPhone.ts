import { version } from '../../package.json';
import type { PermissionGrants } from '../../src/services/Permissions';
import type { Services } from '../../src/services/Services';
import type { AppearanceSnapshot } from '../../src/services/SystemAppearance';
import { createFakeLyrics } from '../../test/lyrics.fake';
import { createFakeBilling } from '../billing.fake';
import { createFakeAppCatalog } from './appCatalog.fake';
import { createFakeContacts } from './contacts.fake';
import { createFakeDatabaseFile } from './database.fake';
import { createFakeDatePicker } from './datePicker.fake';
import { createFakeDeviceSecurity } from './deviceSecurity.fake';
import { createDisk } from './disk';
import { createFakeDocuments } from './documents.fake';
import { createForeground } from './foreground';
import { createFakeHaptics } from './haptics.fake';
import { createFakeKeyValueStorage } from './keyValueStorage.fake';
import { createLauncherProcess, type LauncherProcess } from './launcherProcess';
import { createFakeLauncherWindow } from './launcherWindow.fake';
import { createFakeLinks } from './links.fake';
import { createFakeMediaSessions } from './mediaSessions.fake';
import { createFakeNativeViews } from './nativeViews.fake';
import { createFakeNotificationListener } from './notificationListener.fake';
import { createPackageManager, type AppDefinition } from './packageManager';
import { createFakePermissions } from './permissions.fake';
import { createEmitter, createPhoneContext, type PhoneState } from './PhoneContext';
import { SAMPLE_APPS } from './samples/apps';
import { createFakeScreenLock } from './screenLock.fake';
import { createFakeSecureStorage } from './secureStorage.fake';
import { createServiceFaults } from './serviceFaults';
import { createFakeSystemAppearance } from './systemAppearance.fake';
import { createFakeSystemClock, type ClockOptions } from './systemClock.fake';
import { createSystemDialogs } from './systemDialogs';
import { createFakeTimerAlerts } from './timerAlerts.fake';
import { createFakeWidgetHost } from './widgetHost.fake';

export interface PhoneSnapshot {
  state: PhoneState;
  databaseBytes: Uint8Array | null;
}

export interface SimulatedPhoneOptions extends ClockOptions {
  /** The default is `SAMPLE_APPS`. */
  apps?: readonly AppDefinition[];
  /** A permission that is not listed is granted. */
  grants?: Partial<PermissionGrants>;
  appearance?: Partial<AppearanceSnapshot>;
  /** Continues from `createSnapshot`, and takes precedence over the other options. */
  snapshot?: PhoneSnapshot;
  sqlWasmUrl?: string;
}

/** An Android phone in memory: `startProcess` returns the launcher's services, the rest controls it. */
export function createSimulatedPhone(options: SimulatedPhoneOptions = {}) {
  const context = createPhoneContext(structuredClone(options.snapshot?.state));
  const processDeaths = createEmitter();
  let currentProcess: LauncherProcess | null = null;

  const faults = createServiceFaults();
  const foreground = createForeground(context);
  const dialogs = createSystemDialogs(context, foreground);
  const packages = createPackageManager(context, options.apps ?? SAMPLE_APPS);
  const disk = createDisk(context, killProcess);

  const appCatalog = createFakeAppCatalog(packages, foreground, dialogs);
  const appearance = createFakeSystemAppearance(context, options.appearance);
  const billing = createFakeBilling(context, foreground);
  const clock = createFakeSystemClock(context, foreground, options);
  const permissions = createFakePermissions(context, dialogs, options.grants);
  const contacts = createFakeContacts(permissions, dialogs);
  const database = createFakeDatabaseFile(context, disk, {
    fileBytes: options.snapshot?.databaseBytes,
    sqlWasmUrl: options.sqlWasmUrl,
  });
  const datePicker = createFakeDatePicker(dialogs);
  const documents = createFakeDocuments(context, disk, dialogs);
  const haptics = createFakeHaptics();
  const keyValueStorage = createFakeKeyValueStorage(context, disk, 'keyValueStorage');
  const launcherWindow = createFakeLauncherWindow(context, foreground, dialogs);
  const links = createFakeLinks(packages, permissions, foreground);
  const lyrics = createFakeLyrics();
  const notifications = createFakeNotificationListener(
    context,
    packages,
    permissions,
    foreground,
    clock,
  );
  const media = createFakeMediaSessions(context, packages, permissions, notifications, clock);
  const screenLock = createFakeScreenLock(permissions, foreground);
  const security = createFakeDeviceSecurity(context, dialogs);
  const secureStorage = createFakeSecureStorage(context, disk, dialogs, foreground.isScreenLocked);
  const timerAlerts = createFakeTimerAlerts(context, permissions, clock);
  const widgetHost = createFakeWidgetHost(context, packages, dialogs);
  const views = createFakeNativeViews(widgetHost.controls.getBoundWidget);

  function bindServices({ bindAsyncService, bindSyncService }: LauncherProcess): Services {
    return {
      getAppVersion: () => version,
      appCatalog: bindAsyncService('appCatalog', appCatalog.service),
      appearance: bindSyncService(appearance.service),
      billing: bindAsyncService('billing', billing.service),
      clock: bindSyncService(clock.service),
      contacts: bindAsyncService('contacts', contacts),
      createLyricsSource: (serverUrl) =>
        bindAsyncService('lyricsSource', lyrics.createSource(serverUrl)),
      databaseFile: bindAsyncService('databaseFile', {
        ...database.service,
        open: async () => bindAsyncService('database', await database.service.open()),
      }),
      datePicker: bindAsyncService('datePicker', datePicker.service),
      documents: bindAsyncService('documents', documents.service),
      haptics: bindSyncService(haptics.service),
      keyValueStorage: bindAsyncService('keyValueStorage', keyValueStorage.service),
      launcherWindow: bindSyncService(launcherWindow.service),
      links: bindAsyncService('links', links.service),
      mediaSessions: bindAsyncService('mediaSessions', media.service),
      notificationListener: bindAsyncService('notificationListener', notifications.service),
      permissions: bindAsyncService('permissions', permissions.service),
      screenLock: bindAsyncService('screenLock', screenLock.service),
      secureStorage: bindAsyncService('secureStorage', secureStorage.service),
      security: {
        ...bindAsyncService('security', security.service),
        createUuid: security.createUuid,
      },
      timerAlerts: bindAsyncService('timerAlerts', timerAlerts.service),
      views,
      widgetHost: bindAsyncService('widgetHost', widgetHost.service),
    };
  }

  /** Kills the running process, if any, and returns new services over the same stored data. */
  function startProcess(): Services {
    killProcess();
    currentProcess = createLauncherProcess(context, faults);
    return bindServices(currentProcess);
  }

  /** As the system does when memory is low. Alarms stay scheduled. */
  function killProcess(): void {
    if (!currentProcess) return;
    currentProcess.kill();
    currentProcess = null;
    dialogs.cancelDialogs();
    launcherWindow.resetWindow();
    void widgetHost.service.setListening(false);
    processDeaths.emit();
  }

  function forceStop(): void {
    killProcess();
    timerAlerts.cancelAlarms();
    permissions.controls.setGranted('accessibility', false);
  }

  function reboot(): void {
    killProcess();
    timerAlerts.cancelAlarms();
    media.clearSessions();
    notifications.controls.clearNotifications();
    foreground.setOpenedApp(null);
    foreground.setScreenLocked(false);
    clock.resetMonotonicClock();
  }

  /** Widget ids stay allocated, and store purchases and saved documents remain. */
  function clearAppData(): void {
    forceStop();
    database.controls.deleteFile();
    keyValueStorage.controls.clearValues();
    secureStorage.controls.clearValues();
    secureStorage.controls.invalidateBiometricKey();
    permissions.resetRuntimePermissions();
  }

  function createSnapshot(): PhoneSnapshot {
    return { state: structuredClone(context.state), databaseBytes: database.controls.exportFile() };
  }

  return {
    apps: appCatalog.controls,
    appearance: appearance.controls,
    billing: billing.controls,
    clock: clock.controls,
    database: database.controls,
    dialogs: dialogs.controls,
    disk: disk.controls,
    documents: documents.controls,
    faults: faults.controls,
    haptics: haptics.controls,
    keyValueStorage: keyValueStorage.controls,
    lyrics: lyrics.controls,
    media: media.controls,
    notifications: notifications.controls,
    permissions: permissions.controls,
    screenLock: screenLock.controls,
    secureStorage: secureStorage.controls,
    security: security.controls,
    timerAlerts: timerAlerts.controls,
    widgets: widgetHost.controls,
    window: launcherWindow.controls,

    startProcess,
    killProcess,
    forceStop,
    reboot,
    clearAppData,
    createSnapshot,
    isProcessAlive: () => currentProcess !== null,
    getSubscriptionCount: () => currentProcess?.getSubscriptionCount() ?? 0,
    subscribeToProcessDeath: processDeaths.subscribe,
    subscribeToChanges: context.subscribeToChanges,
  };
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
