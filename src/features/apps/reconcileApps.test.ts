import { DEFAULT_APP_PREFERENCES } from './appEntry';
import { reconcileApps } from './reconcileApps';

const MAPS = {
  profileId: 0,
  packageName: 'com.example.maps',
  activityName: 'Main',
  label: 'Maps',
  iconUri: null,
  monochromeIconUri: null,
  isSystemApp: false,
};
const ENTRY = {
  ...MAPS,
  ...DEFAULT_APP_PREFERENCES,
  id: 'stored',
  isAvailable: true,
  alias: 'Routes',
  folderId: 'travel',
};
const createId = () => 'new';

test('an unchanged app gives no change', () => {
  expect(reconcileApps([ENTRY], [MAPS], createId)).toEqual([]);
});

test('an app that the scan lacks becomes unavailable and keeps its data', () => {
  expect(reconcileApps([ENTRY], [], createId)).toEqual([{ ...ENTRY, isAvailable: false }]);
});

test('the same package in another profile is another entry', () => {
  const changes = reconcileApps([ENTRY], [MAPS, { ...MAPS, profileId: 10 }], createId);

  expect(changes).toMatchObject([{ id: 'new', profileId: 10, alias: null }]);
});

test("a package's only activity keeps its id, alias and folder when it is renamed", () => {
  const changes = reconcileApps([ENTRY], [{ ...MAPS, activityName: 'Alias' }], createId);

  expect(changes).toEqual([{ ...ENTRY, activityName: 'Alias' }]);
});

test('a rename is recognised when the package had no activity in between', () => {
  const changes = reconcileApps(
    [{ ...ENTRY, isAvailable: false }],
    [{ ...MAPS, activityName: 'Alias' }],
    createId,
  );

  expect(changes).toEqual([{ ...ENTRY, activityName: 'Alias' }]);
});

test('a second activity does not take over the first one’s entry', () => {
  const changes = reconcileApps([ENTRY], [{ ...MAPS, activityName: 'Second' }, MAPS], createId);

  expect(changes).toMatchObject([{ id: 'new', activityName: 'Second', alias: null }]);
});

test('one activity that replaces two is a new entry', () => {
  const secondEntry = { ...ENTRY, id: 'second', activityName: 'Second' };

  const changes = reconcileApps(
    [ENTRY, secondEntry],
    [{ ...MAPS, activityName: 'Third' }],
    createId,
  );

  expect(changes.filter(({ isAvailable }) => isAvailable)).toMatchObject([{ id: 'new' }]);
});
