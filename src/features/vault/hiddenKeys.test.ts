import { getPackageKey } from '../apps/appEntry';
import { ANY_WORK_PROFILE_ID, createHiddenPredicate, parsePackageKey } from './hiddenKeys';

const PERSONAL_MAIL = { profileId: 0, packageName: 'com.example.mail' };
const WORK_MAIL = { ...PERSONAL_MAIL, profileId: 10 };
const ANY_WORK_MAIL = { ...PERSONAL_MAIL, profileId: ANY_WORK_PROFILE_ID };

test.each([
  ['a personal package', PERSONAL_MAIL, [PERSONAL_MAIL]],
  ['a work package', WORK_MAIL, [WORK_MAIL]],
  ['a restored work package', ANY_WORK_MAIL, [WORK_MAIL]],
])('hiding %s leaves the other profile visible', (_name, hiddenPackage, expectedPackages) => {
  const isHidden = createHiddenPredicate([getPackageKey(hiddenPackage)]);

  expect([PERSONAL_MAIL, WORK_MAIL].filter(isHidden)).toEqual(expectedPackages);
});

test('every package is hidden while the set is unknown', () => {
  expect(createHiddenPredicate(null)(PERSONAL_MAIL)).toBe(true);
});

test('parsePackageKey inverts getPackageKey', () => {
  expect(parsePackageKey(getPackageKey(ANY_WORK_MAIL))).toEqual(ANY_WORK_MAIL);
});
