import { hideApps } from '../../dev/scenarios/baseStates';
import { setUpSampleData } from '../../dev/scenarios/sampleData';
import { createFolder } from '../../src/features/folders/foldersThunks';
import { launchApp } from '../../src/features/library/launchThunks';
import { selectIsOnboarding } from '../../src/features/onboarding/onboardingSlice';
import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { selectStorageIssues, type StorageIssue } from '../../src/features/storage/storageSlice';
import { DAMAGED_STATE_KEY, PERSISTED_STATE_KEY } from '../../src/store/createPersistence';
import { listVisibleLabels, readSetup } from './setup';
import { startHeadlessLauncher, type HeadlessLauncher } from './startHeadlessLauncher';

async function startWithHiddenDiary() {
  const app = await startHeadlessLauncher();
  await app.runAction(async () => {
    await setUpSampleData(app);
    await hideApps(app, ['Diary']);
    app.dispatch(settingsChanged({ theme: 'light' }));
  });
  return app;
}

const freeDiskSpace = ({ phone, runAction }: HeadlessLauncher) =>
  runAction(() => phone.window.runInBackground(() => phone.disk.setFull(false)));

const FAULTS: [string, (phone: HeadlessLauncher['phone']) => void, StorageIssue][] = [
  ['a full disk', ({ disk }) => disk.setFull(true), 'writeFailed'],
  ['a corrupt database', ({ database }) => database.corruptFile(), 'databaseDamaged'],
  [
    'an unreadable database',
    ({ disk }) => disk.setUnreadable('database', true),
    'databaseUnavailable',
  ],
  ['corrupt settings', ({ keyValueStorage }) => keyValueStorage.corruptValues(), 'settingsDamaged'],
  ['deleted settings', ({ keyValueStorage }) => keyValueStorage.clearValues(), 'settingsLost'],
  [
    'unreadable settings',
    ({ disk }) => disk.setUnreadable('keyValueStorage', true),
    'settingsUnreadable',
  ],
];

describe.each(FAULTS)('with %s', (_description, injectFault, expectedIssue) => {
  async function restartWithFault() {
    const app = await startWithHiddenDiary();
    injectFault(app.phone);
    await app.restartProcess();
    return app;
  }

  test('an app opens from Home, and the user is told', async () => {
    const { phone, runAction, dispatch, getState, getAppEntry } = await restartWithFault();

    await runAction(() => dispatch(launchApp(getAppEntry('Maps'))));

    expect(selectIsOnboarding(getState())).toBe(false);
    expect(phone.window.getOpenedApp()?.label).toBe('Maps');
    expect(selectStorageIssues(getState())).toContain(expectedIssue);
  });

  test('only the hidden app is unlisted, in the next process too', async () => {
    const app = await restartWithFault();
    const expectedLabels = app.phone.apps
      .listPackages()
      .map(({ label }) => label)
      .filter((label) => label !== 'Diary');

    for (let processCount = 0; processCount < 2; processCount++) {
      expect(listVisibleLabels(app.getState())).toEqual(expect.arrayContaining(expectedLabels));
      expect(listVisibleLabels(app.getState())).not.toContain('Diary');
      expect(selectIsOnboarding(app.getState())).toBe(false);
      await app.restartProcess();
    }
  });
});

test('a first run reports no storage issue, and an unchanged second run writes nothing', async () => {
  const { phone, getState, restartProcess } = await startHeadlessLauncher();
  expect(selectStorageIssues(getState())).toEqual([]);
  const writeCount = phone.disk.getWriteCount();

  await restartProcess();

  expect(phone.disk.getWriteCount()).toBe(writeCount);
  expect(selectIsOnboarding(getState())).toBe(true);
});

test('a corrupt database file is kept, and the new one stores changes', async () => {
  const app = await startWithHiddenDiary();
  app.phone.database.corruptFile();
  await app.restartProcess();

  await app.runAction(() => app.dispatch(createFolder('Games')));
  await app.restartProcess();

  expect(app.phone.database.getQuarantinedFileCount()).toBe(1);
  expect(readSetup(app.getState()).folders).toEqual(['Games']);
});

test('a database that a write finds corrupt is kept, and rebuilt with nothing lost', async () => {
  const app = await startWithHiddenDiary();
  const readContent = () => {
    const state = app.getState();
    return [readSetup(state), state.todos, state.library.usageById, state.widgets.stacks];
  };
  const expectedContent = readContent();
  app.phone.database.corruptFile();

  expect(await app.runAction(() => app.dispatch(createFolder('Games')))).toBeNull();
  await app.restartProcess();

  expect(app.phone.database.getQuarantinedFileCount()).toBe(1);
  expect(readContent()).toEqual(expectedContent);
  expect(selectStorageIssues(app.getState())).toEqual([]);
});

test('the user is told when a kill interrupts the rebuild of a corrupt database', async () => {
  const app = await startWithHiddenDiary();
  app.phone.database.corruptFile();
  app.phone.disk.killAtWrite(2);
  await app.runAction(() => app.dispatch(createFolder('Games')));

  await app.restartProcess();

  expect(selectStorageIssues(app.getState())).toEqual(['databaseDamaged']);
});

test('damaged settings are not overwritten until their copy is stored', async () => {
  const { phone, restartProcess } = await startWithHiddenDiary();
  phone.keyValueStorage.setValue(PERSISTED_STATE_KEY, '{"settings":');
  phone.disk.failAtWrite(1);

  await restartProcess();

  expect(phone.keyValueStorage.getValues()[DAMAGED_STATE_KEY]).toBe('{"settings":');
});

test.each(['database', 'keyValueStorage'] as const)(
  'the setup returns when an unreadable %s becomes readable',
  async (storeName) => {
    const app = await startWithHiddenDiary();
    const expectedSetup = readSetup(app.getState());
    app.phone.disk.setUnreadable(storeName, true);
    await app.restartProcess();
    app.phone.disk.setUnreadable(storeName, false);
    await app.runAction(() => app.dispatch(launchApp(app.getAppEntry('Maps'))));
    await app.runAction(() => app.phone.window.pressHome());

    await app.restartProcess();

    expect(readSetup(app.getState())).toEqual(expectedSetup);
  },
);

test('no app is listed when the database and the settings are both corrupt', async () => {
  const { phone, getState, restartProcess } = await startWithHiddenDiary();
  phone.database.corruptFile();
  phone.keyValueStorage.corruptValues();

  await restartProcess();
  await restartProcess();

  expect(listVisibleLabels(getState())).toEqual([]);
});

test('an edit on a full disk is refused with the reason, and changes nothing', async () => {
  const { phone, runAction, dispatch, getState } = await startWithHiddenDiary();
  phone.disk.setFull(true);

  await runAction(() => dispatch(createFolder('Games')));

  expect(readSetup(getState()).folders).not.toContain('Games');
  expect(getState().toast.current?.message).toMatch(/storage is full/);
});

test('a setting and a launch count from a full disk are stored once space is freed', async () => {
  const app = await startWithHiddenDiary();
  const notes = app.getAppEntry('Notes');
  app.phone.disk.setFull(true);
  await app.runAction(() => app.dispatch(settingsChanged({ theme: 'dark' })));
  await app.runAction(() => app.dispatch(launchApp(notes)));
  await app.runAction(() => app.phone.window.pressHome());

  await freeDiskSpace(app);

  expect(selectStorageIssues(app.getState())).toEqual([]);
  await app.restartProcess();
  expect(app.getState().settings.theme).toBe('dark');
  expect(app.getState().library.usageById[notes.id]?.launchCount).toBe(1);
});
