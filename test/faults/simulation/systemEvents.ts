import { BILLING_MODES } from '../../../dev/billing.fake';
import { STORE_NAMES } from '../../../dev/phone/disk';
import type { MethodPath } from '../../../dev/phone/serviceFaults';
import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import { PERMISSION_NAMES } from '../../../src/services/Permissions';
import { SERVICE_ERROR_CODES } from '../../../src/services/ServiceError';
import { LYRICS_MODES } from '../../lyrics.fake';
import { DATABASE_KINDS, SETTINGS_KINDS } from './facts';
import { APPS, withInstalledApp, type Simulation, type Step } from './Simulation';

const FALLIBLE_METHODS: MethodPath[] = [
  'appCatalog.findUninstalledPackages',
  'appCatalog.launchApp',
  'appCatalog.listApps',
  'appCatalog.listPackageApps',
  'billing.currentEntitlement',
  'billing.purchase',
  'contacts.findPhotoUri',
  'database.executeTransaction',
  'database.queryRows',
  'databaseFile.open',
  'databaseFile.quarantine',
  'documents.pickDocument',
  'documents.saveJsonDocument',
  'keyValueStorage.getItem',
  'keyValueStorage.setItem',
  'links.findHandlers',
  'links.openLink',
  'lyricsSource.find',
  'mediaSessions.getSessions',
  'notificationListener.dismissNotifications',
  'notificationListener.getSnapshot',
  'permissions.getGrants',
  'permissions.requestPermission',
  'screenLock.lockScreen',
  'secureStorage.getItem',
  'secureStorage.setItem',
  'security.derivePasskeyHash',
  'timerAlerts.clearSchedule',
  'timerAlerts.replaceSchedule',
  'widgetHost.allocateWidgetId',
  'widgetHost.configureWidget',
  'widgetHost.getBoundProvider',
  'widgetHost.listAllocatedWidgetIds',
  'widgetHost.releaseWidgetId',
  'widgetHost.setListening',
];

/** Corruption has its own steps, which update the model. */
const TRANSIENT_ERROR_CODES = SERVICE_ERROR_CODES.filter((code) => code !== 'DATA_CORRUPT');

export function clearDiskFaults({ phone: { disk } }: Simulation): void {
  disk.setFull(false);
  disk.clearWriteFault();
  STORE_NAMES.forEach((storeName) => disk.setUnreadable(storeName, false));
}

export const SYSTEM_EVENTS = {
  installApp({ phone, pickItem }) {
    const absentApps = APPS.filter(({ name }) => !phone.apps.isInstalled(name));
    if (absentApps.length > 0) phone.apps.installApp(pickItem(absentApps));
  },
  removeApp: withInstalledApp(({ phone, facts }, appName) => {
    facts.removeFacts(({ name }) => name === appName);
    phone.apps.removeApp(appName);
  }),
  updateApp: withInstalledApp(({ phone }, name) => phone.apps.updateApp(name)),
  switchActivity: withInstalledApp(({ phone }, name) => phone.apps.switchActivity(name)),
  toggleApp: withInstalledApp(({ phone, pickItem }, name) =>
    phone.apps.setAppEnabled(name, pickItem([true, false])),
  ),
  toggleSdCard: ({ phone: { apps } }) => apps.setSdCardMounted(!apps.isSdCardMounted()),
  toggleWorkProfile: ({ phone: { apps } }) =>
    apps.setWorkProfilePaused(!apps.isWorkProfilePaused()),

  postNotification: withInstalledApp(({ phone, text }, name) =>
    phone.notifications.postNotification(name, { title: text }),
  ),
  // The artist is the app's name, which identifies the source of a lyrics request.
  startPlayback: withInstalledApp(({ phone, text }, name) =>
    phone.media.startPlayback(name, { title: text, artist: name }),
  ),
  togglePermission({ phone: { permissions, window }, pickItem }) {
    const name = pickItem(PERMISSION_NAMES);
    window.runInBackground(() => permissions.setGranted(name, !permissions.isGranted(name)));
  },

  advanceTime: ({ pickItem }) => jest.advanceTimersByTime(pickItem([300, 5000, 30 * MINUTE_MS])),
  skipTime: ({ phone, pickItem }) =>
    phone.clock.skipTime(pickItem([MINUTE_MS, DAY_MS, 8 * DAY_MS])),
  shiftWallClock: ({ phone, pickItem }) =>
    phone.clock.shiftWallClock(pickItem([-400, -1, 1, 400]) * DAY_MS),
  changeTimeZone: ({ phone, pickItem }) =>
    phone.clock.setTimeFormat({ timeZone: pickItem(['Pacific/Kiritimati', 'America/St_Johns']) }),

  failNextCall: ({ phone, pickItem }) =>
    phone.faults.failNextCall(pickItem(FALLIBLE_METHODS), pickItem(TRANSIENT_ERROR_CODES)),
  failAtWrite: ({ phone, pickItem }) => phone.disk.failAtWrite(pickItem([1, 2, 3, 4])),
  killAtWrite: ({ phone, pickItem }) => phone.disk.killAtWrite(pickItem([1, 2, 3, 4])),
  degradeDisk({ phone, pickItem }) {
    const target = pickItem(['space', ...STORE_NAMES] as const);
    if (target === 'space') phone.disk.setFull(true);
    else phone.disk.setUnreadable(target, true);
  },
  clearDiskFaults,
  changeBillingMode: ({ phone, pickItem }) => phone.billing.setMode(pickItem(BILLING_MODES)),
  changeLyricsReply: ({ phone, pickItem }) =>
    phone.lyrics.setReply({ mode: pickItem(LYRICS_MODES), delayMs: pickItem([0, 4000]) }),

  // Whatever a destroyed file held may be lost, except that a hidden app must stay hidden.
  corruptFile({ phone, facts, pickItem }) {
    const target = pickItem(['database', 'settings', 'deletedSettings'] as const);
    phone.killProcess();
    facts.removeFactsOfKinds(target === 'database' ? DATABASE_KINDS : SETTINGS_KINDS);
    if (target === 'database') phone.database.corruptFile();
    else if (target === 'settings') phone.keyValueStorage.corruptValues();
    else phone.keyValueStorage.clearValues();
  },
  restart: ({ phone, pickItem }) => pickItem([phone.killProcess, phone.forceStop, phone.reboot])(),
} satisfies Record<string, Step>;
