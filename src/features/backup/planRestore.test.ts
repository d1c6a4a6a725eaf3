import { readFixture } from '../../../test/fixtures/readFixture';
import { DEFAULT_APP_PREFERENCES, type AppEntry } from '../apps/appEntry';
import type { Backup } from './backupSchema';
import { planRestore } from './planRestore';

const BACKUP = JSON.parse(readFixture('backup-v1.json')) as Backup;

function createEntry(name: string, activity: string, fields: Partial<AppEntry> = {}): AppEntry {
  return {
    id: `${name}-${activity}`,
    profileId: 0,
    packageName: `com.example.${name}`,
    activityName: `com.example.${name}.${activity}`,
    label: name,
    iconUri: null,
    monochromeIconUri: null,
    isSystemApp: false,
    isAvailable: true,
    ...DEFAULT_APP_PREFERENCES,
    ...fields,
  };
}

const planLibrary = (...entries: AppEntry[]) => planRestore(BACKUP, entries, []).library;

test("a package's only activity gets its alias and pin under another name", () => {
  const { apps, pins } = planLibrary(createEntry('maps', 'AlternateIcon'));

  expect(apps[0]?.alias).toBe('Navigator');
  expect(pins[0]).toBe('maps-AlternateIcon');
});

test('of two activities, only the named one gets the alias', () => {
  const { apps } = planLibrary(createEntry('maps', 'Driving'), createEntry('maps', 'MainActivity'));

  expect(apps.map(({ alias }) => alias)).toEqual([null, 'Navigator']);
});

test('of two activities with other names, neither gets the alias', () => {
  const { apps } = planLibrary(createEntry('maps', 'Driving'), createEntry('maps', 'Transit'));

  expect(apps.map(({ alias }) => alias)).toEqual([null, null]);
});

test('a work app matches in a work profile of any id, and not in the personal one', () => {
  const { apps } = planLibrary(
    createEntry('timesheet', 'MainActivity'),
    createEntry('timesheet', 'MainActivity', { id: 'work', profileId: 12 }),
  );

  expect(apps.map(({ folderId }) => folderId)).toEqual([null, BACKUP.folders[0]?.id]);
});

test('an app that the file does not name loses its alias, folder and launch delay', () => {
  const preferences = { alias: 'Post', folderId: 'old', launchDelaySec: 5 } as const;

  expect(planLibrary(createEntry('mail', 'MainActivity', preferences)).apps).toMatchObject([
    DEFAULT_APP_PREFERENCES,
  ]);
});

test('a chat shortcut is kept on a phone without its app', () => {
  expect(planLibrary().shortcuts).toEqual(BACKUP.shortcuts);
});

test('the hidden sets are merged', () => {
  expect(planRestore(BACKUP, [], ['0:com.example.bank', '0:com.example.diary']).hiddenKeys).toEqual(
    ['0:com.example.bank', '0:com.example.diary', '0:com.example.poker'],
  );
});
