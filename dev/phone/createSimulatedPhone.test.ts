import { MINUTE_MS } from '../../src/constants/time';
import { PRODUCT_IDS } from '../../src/services/Billing';
import type { Services } from '../../src/services/Services';
import { SLOW_REPLY_MS } from '../billing.fake';
import { createSimulatedPhone, type SimulatedPhone } from './createSimulatedPhone';

const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };

let phone: SimulatedPhone;
let services: Services;

async function openNotesDatabase() {
  const database = await services.databaseFile.open();
  await database.executeTransaction([
    { sql: 'CREATE TABLE IF NOT EXISTS notes (id INTEGER PRIMARY KEY, parent REFERENCES notes)' },
  ]);
  return database;
}

function scheduleAlert(delayMs: number): Promise<void> {
  const alert = { title: 'Focus', body: 'Done', endsAt: phone.clock.getNowMs() + delayMs };
  return services.timerAlerts.replaceSchedule({
    countdown: alert,
    alerts: [{ ...alert, nextCountdown: null }],
    isExact: true,
    channelNames: { countdown: 'Countdown', alerts: 'Alerts' },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createSimulatedPhone();
  services = phone.startProcess();
});

describe('process death', () => {
  test('a killed process cannot write, and its call never settles', async () => {
    const handleSettled = jest.fn();
    phone.killProcess();
    void services.keyValueStorage.setItem('key', 'value').finally(handleSettled);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.keyValueStorage.getValues()).toEqual({});
    expect(handleSettled).not.toHaveBeenCalled();
  });

  test('killAtWrite counts the writes of all three stores', async () => {
    phone.disk.killAtWrite(3);
    await openNotesDatabase();
    await services.keyValueStorage.setItem('second', 'write');
    void services.secureStorage.setItem('third', 'write');
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.isProcessAlive()).toBe(false);
    expect(phone.keyValueStorage.getValues()).toEqual({ second: 'write' });
    expect(phone.secureStorage.getValues()).toEqual({});
  });

  test('a snapshot restores the stored data on another phone', async () => {
    const database = await openNotesDatabase();
    await database.executeTransaction([{ sql: 'PRAGMA user_version = 7' }]);

    const restored = createSimulatedPhone({ snapshot: phone.createSnapshot() });

    expect(await restored.database.runStatement('PRAGMA user_version')).toEqual([
      { user_version: 7 },
    ]);
  });
});

describe('database', () => {
  test('a foreign key violation rolls back the transaction, also after an export', async () => {
    const database = await openNotesDatabase();
    phone.database.exportFile();

    const transaction = database.executeTransaction([
      { sql: 'INSERT INTO notes VALUES (1, NULL)' },
      { sql: 'INSERT INTO notes VALUES (?, ?)', params: [2, 99] },
    ]);

    await expect(transaction).rejects.toMatchObject({ code: 'UNKNOWN' });
    expect(await database.queryRows({ sql: 'SELECT id FROM notes' })).toEqual([]);
  });

  test('a corrupt file rejects with DATA_CORRUPT until it is quarantined', async () => {
    phone.database.corruptFile();
    await expect(openNotesDatabase()).rejects.toMatchObject({ code: 'DATA_CORRUPT' });

    await services.databaseFile.quarantine();

    await expect(openNotesDatabase()).resolves.toBeDefined();
  });
});

describe('clock', () => {
  test('changing the wall clock leaves the monotonic clock unchanged', () => {
    const monotonicTime = services.clock.getMonotonicTime();
    phone.clock.shiftWallClock(MINUTE_MS);
    expect(services.clock.getMonotonicTime()).toEqual(monotonicTime);
  });

  test('minute ticks stop in the background', () => {
    const handleTick = jest.fn();
    services.clock.subscribe(handleTick);
    jest.advanceTimersByTime(MINUTE_MS);
    phone.apps.switchToApp('Maps');
    jest.advanceTimersByTime(5 * MINUTE_MS);

    expect(handleTick).toHaveBeenCalledTimes(1);
  });

  test('an alert fires while the process is dead', async () => {
    await scheduleAlert(MINUTE_MS);
    phone.killProcess();
    jest.advanceTimersByTime(MINUTE_MS);

    expect(phone.timerAlerts.listFiredAlerts()).toHaveLength(1);
  });

  test('a force stop cancels the alerts', async () => {
    await scheduleAlert(MINUTE_MS);
    phone.forceStop();
    phone.clock.skipTime(MINUTE_MS);

    expect(phone.timerAlerts.listFiredAlerts()).toEqual([]);
  });
});

describe('system dialogs', () => {
  test('the Home button cancels an open picker', async () => {
    const picking = services.contacts.pickContact();
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.window.isForeground()).toBe(false);

    phone.window.pressHome();

    expect(await picking).toBeNull();
    expect(phone.window.isForeground()).toBe(true);
  });

  test('a runtime permission that was denied twice opens App info', async () => {
    phone.permissions.setGranted('calls', false);
    phone.dialogs.queueAnswer('permission', 'deny');
    phone.dialogs.queueAnswer('permission', 'deny');
    for (let attempt = 0; attempt < 3; attempt++) {
      await services.permissions.requestPermission('calls');
    }

    expect(phone.dialogs.getOpenDialog()?.kind).toBe('appInfo');
  });

  test('the silent biometric fallback completes without a prompt', async () => {
    phone.secureStorage.setBiometryMode('silentFallback');
    await services.secureStorage.writeBiometricSentinel(PROMPT);

    expect(await services.secureStorage.readBiometricSentinel(PROMPT)).toEqual({
      status: 'completed',
      isBiometryEnforced: false,
    });
  });
});

test('revoking notification access hides notifications and media sessions', async () => {
  phone.media.startPlayback('Music');
  phone.permissions.setGranted('notificationAccess', false);

  expect(await services.notificationListener.getSnapshot()).toBeNull();
  expect(await services.mediaSessions.getSessions()).toEqual([]);
});

test('an app on an unmounted SD card is absent but not uninstalled', async () => {
  const chess = phone.apps.getApp('Chess');
  phone.apps.setSdCardMounted(false);

  expect(await services.appCatalog.listPackageApps(chess)).toEqual([]);
  expect(await services.appCatalog.findUninstalledPackages([chess])).toEqual([]);
});

test('the passkey hash depends on the passkey and on the salt', async () => {
  const { security } = services;
  const [salt, otherSalt] = [await security.createSalt(), await security.createSalt()];

  const hashes = await Promise.all([
    security.derivePasskeyHash('1234', salt, 1),
    security.derivePasskeyHash('1235', salt, 1),
    security.derivePasskeyHash('1234', otherSalt, 1),
  ]);

  expect(new Set(hashes).size).toBe(3);
});

test('a slow purchase completes after its delay', async () => {
  phone.billing.setMode('slow');
  void services.billing.purchase(PRODUCT_IDS.yearly);

  await jest.advanceTimersByTimeAsync(SLOW_REPLY_MS - 1);
  expect(phone.billing.getEntitlement().purchasedProductIds).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(phone.billing.getEntitlement().purchasedProductIds).toEqual([PRODUCT_IDS.yearly]);
});
