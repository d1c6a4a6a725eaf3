import fc from 'fast-check';

import { WORK_PROFILE_ID } from '../../dev/phone/packageManager';
import { LAUNCH_DELAYS_SEC, MAX_ALIAS_LENGTH } from '../../src/features/apps/appEntry';
import { updateAppPreferences } from '../../src/features/apps/appsThunks';
import { exportBackup } from '../../src/features/backup/backupThunks';
import { applyBackup } from '../../src/features/backup/restoreThunks';
import { MAX_FOLDER_NAME_LENGTH } from '../../src/features/folders/folder';
import { createFolder } from '../../src/features/folders/foldersThunks';
import { pinItem } from '../../src/features/library/libraryChanges';
import { PIN_SLOT_COUNT } from '../../src/features/library/libraryItem';
import { selectVisibleItems } from '../../src/features/library/librarySelectors';
import { MAX_PHASE_MINUTES, MAX_ROUNDS } from '../../src/features/pomodoro/pomodoroSchemas';
import { changeTimerSettings } from '../../src/features/pomodoro/pomodoroThunks';
import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { MAX_SHORTCUT_LABEL_LENGTH } from '../../src/features/shortcuts/shortcut';
import { saveShortcut } from '../../src/features/shortcuts/shortcutsThunks';
import { hidePackage } from '../../src/features/vault/hiddenKeysThunks';
import { THEME_NAMES } from '../../src/theme/createTheme';
import { FONT_NAMES, LABEL_SIZES } from '../../src/theme/typography';
import { listVisibleLabels, openBackupText, readSetup } from './setup';
import { startHeadlessLauncher, type HeadlessLauncher } from './startHeadlessLauncher';

const APPS = [
  { name: 'Maps' },
  { name: 'Camera', secondActivityLabel: 'Scanner' },
  { name: 'Mail' },
  { name: 'Work mail', packageName: 'com.example.mail', profileId: WORK_PROFILE_ID },
  { name: 'Chat', linkPrefixes: ['chat:'] },
];

const characterArbitrary = fc.oneof(
  fc.constantFrom('"', '\\', "'", ' ', '\n', '\u2028', '\ufffd', '🔥'),
  fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
);

const createTextArbitrary = (maxLength: number) =>
  fc
    .string({ unit: characterArbitrary, minLength: 1, maxLength, size: 'max' })
    .map((text) => text.trim())
    .filter((text) => text !== '');

const shortcutArbitrary = fc
  .tuple(
    createTextArbitrary(MAX_SHORTCUT_LABEL_LENGTH),
    fc.oneof(
      fc.record({ type: fc.constant('call'), target: fc.stringMatching(/^\+?\d{3,20}$/) }),
      fc.record({ type: fc.constant('chat'), target: fc.stringMatching(/^chat:\w{1,20}$/) }),
      fc.record({ type: fc.constant('web'), target: fc.webUrl({ withQueryParameters: true }) }),
    ),
  )
  .map(([label, fields]) => ({ label, ...fields }));

const minutesArbitrary = fc.integer({ min: 1, max: MAX_PHASE_MINUTES });
const packageNamesArbitrary = fc.subarray(['com.example.maps', 'com.example.absent', 'android']);

const setupArbitrary = fc.record({
  settings: fc.record({
    theme: fc.constantFrom(...THEME_NAMES),
    dynamicColor: fc.boolean(),
    font: fc.constantFrom(...FONT_NAMES),
    keypadColor: fc.option(fc.stringMatching(/^#[0-9a-f]{6}$/)),
    labelSize: fc.constantFrom(...LABEL_SIZES),
    quickOpen: fc.boolean(),
    learning: fc.boolean(),
    mediaAllowList: packageNamesArbitrary,
    mutedPackages: packageNamesArbitrary,
  }),
  pomodoroSettings: fc.record({
    focusMin: minutesArbitrary,
    shortBreakMin: minutesArbitrary,
    longBreakMin: minutesArbitrary,
    rounds: fc.integer({ min: 1, max: MAX_ROUNDS }),
  }),
  shortcuts: fc.array(shortcutArbitrary, { maxLength: 4 }),
  folderNames: fc.array(createTextArbitrary(MAX_FOLDER_NAME_LENGTH), { maxLength: 3 }),
  apps: fc.array(
    fc.record({
      index: fc.nat(),
      alias: fc.option(createTextArbitrary(MAX_ALIAS_LENGTH)),
      folderIndex: fc.nat(3),
      launchDelaySec: fc.constantFrom(...LAUNCH_DELAYS_SEC),
    }),
  ),
  pinnedIndexes: fc.array(fc.nat(), { maxLength: PIN_SLOT_COUNT }),
  hiddenNames: fc.subarray(APPS.map(({ name }) => name)),
});

type GeneratedSetup = typeof setupArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applySetup(app: HeadlessLauncher, setup: GeneratedSetup): Promise<void> {
  const { dispatch, getState, getAppEntry } = app;
  const getItemId = (index: number, kind?: 'app') => {
    const items = selectVisibleItems(getState()).filter((item) => !kind || item.kind === kind);
    return items[index % items.length]?.id ?? '';
  };

  dispatch(settingsChanged(setup.settings));
  dispatch(changeTimerSettings(setup.pomodoroSettings));
  for (const fields of setup.shortcuts) await dispatch(saveShortcut(null, fields));
  const folderIds = await Promise.all(
    setup.folderNames.map((name) => dispatch(createFolder(name))),
  );
  for (const { index, folderIndex, ...preferences } of setup.apps) {
    const folderId = folderIds[folderIndex] ?? null;
    await dispatch(updateAppPreferences(getItemId(index, 'app'), { ...preferences, folderId }));
  }
  for (const [slot, index] of setup.pinnedIndexes.entries()) {
    await dispatch(pinItem(getItemId(index), slot));
  }
  for (const name of setup.hiddenNames) await dispatch(hidePackage(getAppEntry(name)));
}

/** A work profile's hidden key changes in a restore, so the visible apps are compared instead. */
function readObservableSetup({ getState }: HeadlessLauncher) {
  const { hiddenKeys, ...setup } = readSetup(getState());
  return { ...setup, visibleLabels: listVisibleLabels(getState()).sort() };
}

async function exportAndRestore(app: HeadlessLauncher): Promise<void> {
  app.phone.dialogs.queueAnswer('saveDocument', 'confirm');
  await app.runAction(() => app.dispatch(exportBackup()));
  const text = app.phone.documents.listDocuments()[0]?.text ?? '';

  app.phone.clearAppData();
  await app.restartProcess();
  await app.runAction(() => openBackupText(app, text));
  expect(await app.runAction(() => app.dispatch(applyBackup()))).toBe(true);
  await app.restartProcess();
}

test('any setup is the same after an export, clearing app data and a restore', async () => {
  await fc.assert(
    fc.asyncProperty(setupArbitrary, async (setup) => {
      const app = await startHeadlessLauncher({ apps: APPS });
      await app.runAction(() => applySetup(app, setup));
      const expectedSetup = readObservableSetup(app);

      await exportAndRestore(app);

      expect(readObservableSetup(app)).toEqual(expectedSetup);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('references to a deleted folder do not make the export invalid', async () => {
  const app = await startHeadlessLauncher({ apps: APPS });
  await app.runAction(async () => {
    await app.dispatch(pinItem('deleted-folder', 0));
    const preferences = { alias: 'Atlas', folderId: 'deleted-folder' };
    await app.dispatch(updateAppPreferences(app.getAppEntry('Maps').id, preferences));
  });

  await exportAndRestore(app);

  expect(app.getAppEntry('Maps')).toMatchObject({ alias: 'Atlas', folderId: null });
});
