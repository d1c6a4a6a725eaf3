import { screen } from '@testing-library/react-native';

import type { SimulatedPhone } from '../../dev/phone/createSimulatedPhone';
import { hidePackage, unhidePackage } from '../../src/features/vault/hiddenKeysThunks';
import { resetVault } from '../../src/features/vault/resetVault';
import type { RenderedLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import {
  isVaultOpen,
  listVisibleApps,
  openPasskeyScreen,
  openVault,
  renderWithHiddenApp,
  requestReset,
} from './support/vault';

type Fault = (phone: SimulatedPhone) => void;

const ALL_APPS = ['Dating', 'Diary', 'Files'];
const VISIBLE_APPS = ['Dating', 'Files'];

const deleteDatabase: Fault = (phone) => phone.database.deleteFile();
const corruptDatabase: Fault = (phone) => phone.database.corruptFile();
const corruptMirror: Fault = (phone) => phone.keyValueStorage.setValue('hiddenPackages', '["0:');
const deleteMirror: Fault = (phone) => {
  const { hiddenPackages: _mirror, ...otherValues } = phone.keyValueStorage.getValues();
  phone.keyValueStorage.clearValues();
  for (const [key, value] of Object.entries(otherValues))
    phone.keyValueStorage.setValue(key, value);
};

async function restartAfterFaults(app: RenderedLauncher, ...faults: Fault[]): Promise<void> {
  await app.runAction(app.phone.killProcess);
  faults.forEach((injectFault) => injectFault(app.phone));
  await app.restartProcess();
}

describe('one copy of the hidden set is lost', () => {
  test.each<[string, Fault, Fault]>([
    ['a deleted database', deleteDatabase, deleteMirror],
    ['a corrupt database', corruptDatabase, deleteMirror],
    ['a deleted mirror', deleteMirror, deleteDatabase],
    ['a corrupt mirror', corruptMirror, deleteDatabase],
  ])('%s exposes nothing, and is repaired', async (_name, loseCopy, loseOtherCopy) => {
    const app = await renderWithHiddenApp();

    await restartAfterFaults(app, loseCopy);
    expect(await listVisibleApps(app)).toEqual(VISIBLE_APPS);

    await restartAfterFaults(app, loseOtherCopy);
    expect(await listVisibleApps(app)).toEqual(VISIBLE_APPS);
  });

  test('a database that cannot be opened exposes nothing', async () => {
    const app = await renderWithHiddenApp();

    await restartAfterFaults(app, (phone) => phone.disk.setUnreadable('database', true));

    expect(await listVisibleApps(app)).toEqual(VISIBLE_APPS);
  });
});

describe('both copies are lost', () => {
  async function renderWithLostSet() {
    const app = await renderWithHiddenApp();
    await restartAfterFaults(app, deleteDatabase, deleteMirror);
    return app;
  }

  test('no app is listed, also after another restart', async () => {
    const app = await renderWithLostSet();
    await app.restartProcess();

    expect(queryButton('Unlock the vault to see apps')).toBeOnTheScreen();
    expect(await listVisibleApps(app)).toEqual([]);
  });

  test('no app is listed after a start behind the lock screen', async () => {
    const app = await renderWithHiddenApp();

    await restartAfterFaults(app, deleteDatabase, deleteMirror, (phone) =>
      phone.screenLock.setLocked(true),
    );
    await app.runAction(() => app.phone.screenLock.setLocked(false));

    expect(await listVisibleApps(app)).toEqual([]);
  });

  test('unlocking the vault lists the apps again, and says why', async () => {
    const app = await renderWithLostSet();

    await openVault(app);

    expect(screen.getByText('The list of hidden apps was lost. Hide them again')).toBeOnTheScreen();
    expect(await listVisibleApps(app)).toEqual(ALL_APPS);
  });

  test('resetting the vault lists the apps again', async () => {
    const app = await renderWithLostSet();
    await openPasskeyScreen(app);

    await requestReset(app);
    await app.answerDialog('confirm');

    expect(await listVisibleApps(app)).toEqual(ALL_APPS);
  });

  test('unlocking lists the apps on a phone that cannot store the set', async () => {
    const app = await renderWithLostSet();
    app.phone.disk.setUnreadable('keyValueStorage', true);

    await openVault(app);

    expect(await listVisibleApps(app)).toEqual(ALL_APPS);
  });

  test('a copy that is readable again at the unlock keeps its apps hidden', async () => {
    const app = await renderWithHiddenApp();
    const mirror = app.phone.keyValueStorage.getValues().hiddenPackages ?? '';
    await restartAfterFaults(app, deleteDatabase, corruptMirror);
    app.phone.keyValueStorage.setValue('hiddenPackages', mirror);

    await openVault(app);

    expect(await listVisibleApps(app)).toEqual(VISIBLE_APPS);
  });
});

describe('an interrupted write', () => {
  const OPERATIONS = {
    hide: (app: RenderedLauncher) => app.dispatch(hidePackage(app.getAppEntry('Dating'))),
    unhide: (app: RenderedLauncher) => app.dispatch(unhidePackage(app.getAppEntry('Diary'))),
    reset: (app: RenderedLauncher) => {
      app.phone.dialogs.queueAnswer('screenLockPrompt', 'confirm');
      return app.dispatch(resetVault());
    },
  };
  type OperationName = keyof typeof OPERATIONS;

  /** Columns: operation, write number, apps after a failure, apps after a kill, passkey is kept. */
  const WRITES: [OperationName, number, string[], string[], boolean][] = [
    ['hide', 1, VISIBLE_APPS, VISIBLE_APPS, true],
    ['hide', 2, VISIBLE_APPS, ['Files'], true],
    ['unhide', 1, VISIBLE_APPS, VISIBLE_APPS, true],
    ['unhide', 2, VISIBLE_APPS, VISIBLE_APPS, true],
    ['reset', 1, VISIBLE_APPS, VISIBLE_APPS, true],
    ['reset', 2, VISIBLE_APPS, VISIBLE_APPS, true],
    ['reset', 3, ALL_APPS, ALL_APPS, true],
    ['reset', 4, ALL_APPS, ALL_APPS, false],
  ];

  /** The operation's promise is not awaited, since it never settles after a kill. */
  function runOperation(app: RenderedLauncher, name: OperationName): Promise<void> {
    return app.runAction(() => void OPERATIONS[name](app));
  }

  async function expectStateAfterRestart(
    app: RenderedLauncher,
    expectedApps: string[],
    isPasskeyKept: boolean,
  ): Promise<void> {
    await app.restartProcess();
    expect(await listVisibleApps(app)).toEqual(expectedApps);
    await openVault(app);
    expect(isVaultOpen()).toBe(isPasskeyKept);
    expect(screen.queryByText("The vault can't be opened")).toBeNull();
  }

  test('the table lists every write of each operation', async () => {
    const app = await renderWithHiddenApp();

    for (const name of Object.keys(OPERATIONS) as OperationName[]) {
      const initialCount = app.phone.disk.getWriteCount();
      await runOperation(app, name);
      const expectedCount = WRITES.filter(([rowName]) => rowName === name).length;
      expect(app.phone.disk.getWriteCount() - initialCount).toBe(expectedCount);
    }
  });

  describe.each(WRITES)('%s, at write %i', (name, writeNumber, failedApps, killedApps, isKept) => {
    test('a failure leaves the same state before and after a restart', async () => {
      const app = await renderWithHiddenApp();
      app.phone.disk.failAtWrite(writeNumber);

      await runOperation(app, name);

      expect(screen.queryByText(/^Couldn't save|couldn't be cleared/) !== null).toBe(isKept);
      expect(await listVisibleApps(app)).toEqual(failedApps);
      await expectStateAfterRestart(app, failedApps, isKept);
    });

    test('a kill leaves no hidden app without its passkey', async () => {
      const app = await renderWithHiddenApp();
      app.phone.disk.killAtWrite(writeNumber);

      await runOperation(app, name);

      expect(app.phone.isProcessAlive()).toBe(false);
      await expectStateAfterRestart(app, killedApps, isKept);
    });
  });
});
