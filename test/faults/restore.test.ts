import { hideApps } from '../../dev/scenarios/baseStates';
import { setUpSampleData } from '../../dev/scenarios/sampleData';
import { selectBackupStage } from '../../src/features/backup/backupSlice';
import { applyBackup } from '../../src/features/backup/restoreThunks';
import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { selectStorageIssues } from '../../src/features/storage/storageSlice';
import { readFixture } from '../fixtures/readFixture';
import { listVisibleLabels, openBackupText, readSetup } from './setup';
import { startHeadlessLauncher, type HeadlessLauncher } from './startHeadlessLauncher';

/** The transaction, the settings, the hidden set's mirror, and the deletion of the pending record. */
const WRITE_NUMBERS = [1, 2, 3, 4];

/** A phone in use, with Dating hidden, on which the fixture is under review. It hides Diary. */
async function prepareRestore() {
  const app = await startHeadlessLauncher();
  await app.runAction(async () => {
    await setUpSampleData(app);
    await hideApps(app, ['Dating']);
    await openBackupText(app, readFixture('backup-v1.json'));
  });
  return app;
}

const runRestore = (app: HeadlessLauncher) => app.runAction(() => app.dispatch(applyBackup()));

let oldSetup: ReturnType<typeof readSetup>;
let newSetup: ReturnType<typeof readSetup>;
let writeCount: number;

beforeAll(async () => {
  const app = await prepareRestore();
  const initialWriteCount = app.phone.disk.getWriteCount();
  oldSetup = readSetup(app.getState());
  await runRestore(app);
  newSetup = readSetup(app.getState());
  writeCount = app.phone.disk.getWriteCount() - initialWriteCount;
});

function expectSetup(app: HeadlessLauncher, isCommitted: boolean): void {
  expect(readSetup(app.getState())).toEqual(isCommitted ? newSetup : oldSetup);
  const visibleLabels = listVisibleLabels(app.getState());
  expect(visibleLabels).not.toContain('Dating');
  expect(visibleLabels.includes('Diary')).toBe(!isCommitted);
}

test('the injected faults cover every write of a restore', () => {
  expect(writeCount).toBe(WRITE_NUMBERS.length);
  expect(newSetup).not.toEqual(oldSetup);
});

describe.each(WRITE_NUMBERS)('at write %i of a restore', (writeNumber) => {
  const isCommitted = writeNumber > 1;
  const outcome = isCommitted ? 'new' : 'old';

  test(`a failure leaves the ${outcome} setup, before and after a restart`, async () => {
    const app = await prepareRestore();
    app.phone.disk.failAtWrite(writeNumber);

    expect(await runRestore(app)).toBe(isCommitted);

    expectSetup(app, isCommitted);
    await app.restartProcess();
    expectSetup(app, isCommitted);
  });

  test(`a kill leaves the ${outcome} setup`, async () => {
    const app = await prepareRestore();
    app.phone.disk.killAtWrite(writeNumber);

    await runRestore(app);

    expect(app.phone.isProcessAlive()).toBe(false);
    await app.restartProcess();
    expectSetup(app, isCommitted);
  });

  test(`a kill, and one more during the recovery, leaves the ${outcome} setup`, async () => {
    for (const recoveryWriteNumber of WRITE_NUMBERS) {
      const app = await prepareRestore();
      app.phone.disk.killAtWrite(writeNumber);
      await runRestore(app);
      app.phone.disk.killAtWrite(recoveryWriteNumber);
      await app.restartProcess();
      app.phone.disk.clearWriteFault();

      await app.restartProcess();

      expectSetup(app, isCommitted);
    }
  });

  test(`a kill, and a full disk afterwards, leaves the ${outcome} setup`, async () => {
    const app = await prepareRestore();
    app.phone.disk.killAtWrite(writeNumber);
    await runRestore(app);
    app.phone.disk.setFull(true);

    await app.restartProcess();

    expectSetup(app, isCommitted);
  });
});

test('a restore that could not be saved says so, and can be tried again', async () => {
  const app = await prepareRestore();
  app.phone.disk.failAtWrite(1);

  await runRestore(app);

  expect(app.getState().toast.current?.message).toMatch(/storage is full/);
  expect(selectBackupStage(app.getState()).name).toBe('review');
  await runRestore(app);
  expectSetup(app, true);
});

test('a pending record that was not deleted does not undo a later setting', async () => {
  const app = await prepareRestore();
  app.phone.disk.failAtWrite(WRITE_NUMBERS.length);
  await runRestore(app);
  await app.runAction(() => app.dispatch(settingsChanged({ theme: 'dark' })));

  await app.restartProcess();

  expect(app.getState().settings.theme).toBe('dark');
  expect(selectStorageIssues(app.getState())).toEqual([]);
});

test('a restore leaves to-dos, usage counts, widgets and the lyrics server as they are', async () => {
  const app = await prepareRestore();
  const readUnaffectedData = () => {
    const { todos, library, widgets, settings } = app.getState();
    return [todos, library.usageById, widgets.stacks, settings.lyricsServerUrl];
  };
  const expectedData = readUnaffectedData();

  await runRestore(app);
  await app.restartProcess();

  expect(readUnaffectedData()).toEqual(expectedData);
});

test('a hidden package that was not installed is hidden from the moment it is', async () => {
  const app = await prepareRestore();
  await runRestore(app);
  await app.restartProcess();

  await app.runAction(() => app.phone.apps.installApp({ name: 'Poker' }));

  expect(app.getAppEntry('Poker').isAvailable).toBe(true);
  expect(listVisibleLabels(app.getState())).not.toContain('Poker');
});
