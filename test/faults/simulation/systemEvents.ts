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

export function repairDisk({ phone: { disk } }: Simulation): void {
  disk.setFull(false);
  disk.clearWriteFault();
  STORE_NAMES.forEach((storeName) => disk.setUnreadable(storeName, false));
}

export const SYSTEM_EVENTS = {
  installApp({ phone, pick }) {
    const absentApps = APPS.filter(({ name }) => !phone.apps.isInstalled(name));
    if (absentApps.length > 0) phone.apps.installApp(pick(absentApps));
  },
  removeApp: withInstalledApp(({ phone, facts }, appName) => {
    facts.forget(({ name }) => name === appName);
    phone.apps.removeApp(appName);
  }),
  updateApp: withInstalledApp(({ phone }, name) => phone.apps.updateApp(name)),
  switchActivity: withInstalledApp(({ phone }, name) => phone.apps.switchActivity(name)),
  toggleApp: withInstalledApp(({ phone, pick }, name) =>
    phone.apps.setAppEnabled(name, pick([true, false])),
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
  togglePermission({ phone: { permissions, window }, pick }) {
    const name = pick(PERMISSION_NAMES);
    window.runInBackground(() => permissions.setGranted(name, !permissions.isGranted(name)));
  },

  advanceTime: ({ pick }) => jest.advanceTimersByTime(pick([300, 5000, 30 * MINUTE_MS])),
  skipTime: ({ phone, pick }) => phone.clock.skipTime(pick([MINUTE_MS, DAY_MS, 8 * DAY_MS])),
  shiftWallClock: ({ phone, pick }) =>
    phone.clock.shiftWallClock(pick([-400, -1, 1, 400]) * DAY_MS),
  changeTimeZone: ({ phone, pick }) =>
    phone.clock.setTimeFormat({ timeZone: pick(['Pacific/Kiritimati', 'America/St_Johns']) }),

  failNextCall: ({ phone, pick }) =>
    phone.faults.failNextCall(pick(FALLIBLE_METHODS), pick(TRANSIENT_ERROR_CODES)),
  failAtWrite: ({ phone, pick }) => phone.disk.failAtWrite(pick([1, 2, 3, 4])),
  killAtWrite: ({ phone, pick }) => phone.disk.killAtWrite(pick([1, 2, 3, 4])),
  degradeDisk({ phone, pick }) {
    const target = pick(['space', ...STORE_NAMES] as const);
    if (target === 'space') phone.disk.setFull(true);
    else phone.disk.setUnreadable(target, true);
  },
  repairDisk,
  changeBillingMode: ({ phone, pick }) => phone.billing.setMode(pick(BILLING_MODES)),
  changeLyricsReply: ({ phone, pick }) =>
    phone.lyrics.setReply({ mode: pick(LYRICS_MODES), delayMs: pick([0, 4000]) }),

  // Whatever a destroyed file held may be lost, except that a hidden app must stay hidden.
  corruptFile({ phone, facts, pick }) {
    const target = pick(['database', 'settings', 'deletedSettings'] as const);
    phone.killProcess();
    facts.forgetKinds(target === 'database' ? DATABASE_KINDS : SETTINGS_KINDS);
    if (target === 'database') phone.database.corruptFile();
    else if (target === 'settings') phone.keyValueStorage.corruptValues();
    else phone.keyValueStorage.clearValues();
  },
  restart: ({ phone, pick }) => pick([phone.killProcess, phone.forceStop, phone.reboot])(),
} satisfies Record<string, Step>;
