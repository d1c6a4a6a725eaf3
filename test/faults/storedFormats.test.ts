import initSqlJs from 'sql.js';

import { selectBackupStage } from '../../src/features/backup/backupSlice';
import { applyBackup } from '../../src/features/backup/restoreThunks';
import { selectUsage } from '../../src/features/library/librarySelectors';
import { selectIsOnboarding } from '../../src/features/onboarding/onboardingSlice';
import { selectSession } from '../../src/features/pomodoro/pomodoroSlice';
import { selectIsPremium } from '../../src/features/premium/entitlementSlice';
import { selectStorageIssues } from '../../src/features/storage/storageSlice';
import { selectStacks } from '../../src/features/widgets/widgetsSelectors';
import { readFixture } from '../fixtures/readFixture';
import { openBackupText, readSetup } from './setup';
import { startHeadlessLauncher } from './startHeadlessLauncher';

/** What the three version-1 fixtures have in common. */
const VERSION_1_SETUP = {
  settings: {
    theme: 'light',
    dynamicColor: true,
    font: 'inter',
    keypadColor: '#1d4e89',
    labelSize: 'L',
    quickOpen: true,
    learning: false,
    mediaAllowList: ['com.example.music'],
    mutedPackages: ['com.example.news'],
  },
  pomodoroSettings: { focusMin: 50, shortBreakMin: 10, longBreakMin: 30, rounds: 3 },
  apps: {
    Maps: { alias: 'Navigator', folder: 'Travel', launchDelaySec: 0 },
    Video: { alias: null, folder: null, launchDelaySec: 10 },
  },
  shortcuts: [
    { type: 'call', label: 'Call home', target: '+442079460000' },
    { type: 'chat', label: 'Office chat', target: 'whatsapp://send?phone=447700900123' },
    { type: 'web', label: 'Café menu', target: 'https://cafe.example.com/menu' },
  ],
  folders: ['Travel'],
  pins: ['Navigator', 'Call home', null, null],
};

async function startOnVersion1Data(extraSql = '') {
  const { Database } = await initSqlJs();
  const database = new Database();
  database.exec(readFixture('database-v1.sql') + extraSql);
  const databaseBytes = database.export();
  database.close();
  const values = JSON.parse(readFixture('keyValueStorage-v1.json')) as Record<string, string>;

  return startHeadlessLauncher({
    snapshot: { state: { keyValueStorage: { values } }, databaseBytes },
  });
}

test('the version-1 database and settings open with nothing lost', async () => {
  const { getState, getAppEntry } = await startOnVersion1Data();
  const state = getState();

  expect(selectStorageIssues(state)).toEqual([]);
  expect(readSetup(state)).toMatchObject({
    ...VERSION_1_SETUP,
    hiddenKeys: ['0:com.example.diary'],
  });
  expect(state.settings.lyricsServerUrl).toBe('https://lyrics.example.com');
  expect(state.todos).toMatchObject([{ text: 'Book the dentist', dueDate: '2027-01-10' }]);
  expect(selectUsage(state, getAppEntry('Maps').id)?.launchCount).toBe(22);
  expect(selectStacks(state)).toMatchObject([{ widgets: [{ label: 'Forecast' }] }]);
  expect(selectSession(state)).toMatchObject({ phase: 'paused', remainingSec: 600, round: 2 });
  expect(selectIsPremium(state)).toBe(true);
  expect(selectIsOnboarding(state)).toBe(false);
});

test('a database of a newer version is reported and left as it is', async () => {
  const { phone, getState } = await startOnVersion1Data('PRAGMA user_version = 999;');

  expect(selectStorageIssues(getState())).toEqual(['databaseUnavailable']);
  expect(phone.database.getQuarantinedFileCount()).toBe(0);
  expect(await phone.database.runStatement('SELECT label FROM apps')).toHaveLength(3);
});

test('the format-1 backup restores, and counts the packages that are not installed', async () => {
  const app = await startHeadlessLauncher();

  await app.runAction(() => openBackupText(app, readFixture('backup-v1.json')));
  await app.runAction(() => app.dispatch(applyBackup()));

  const setup = readSetup(app.getState());
  expect(setup).toMatchObject(VERSION_1_SETUP);
  expect(setup.apps.Timesheet?.folder).toBe('Travel');
  expect(setup.hiddenKeys).toEqual(['0:com.example.diary', '0:com.example.poker']);
  expect(selectBackupStage(app.getState())).toEqual({
    name: 'restored',
    summary: {
      shortcutCount: 3,
      folderCount: 1,
      pinCount: 2,
      appCount: 3,
      hiddenCount: 1,
      skippedCount: 2,
    },
  });
});
