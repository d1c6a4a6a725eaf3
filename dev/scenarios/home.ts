import { pinItem } from '../../src/features/library/libraryChanges';
import { fromFreshInstall, fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const HOME_SCENARIOS: Scenarios = {
  home: fromLivedIn(),
  'home-fresh': fromFreshInstall(),
  'home-typing': fromLivedIn(({ typeDigits }) => typeDigits('22')),
  'home-no-match': fromLivedIn(({ typeDigits }) => typeDigits('472')),
  'home-item-actions': fromLivedIn(({ typeDigits, openRoute, getAppEntry }) => {
    typeDigits('22');
    openRoute({ name: 'itemActions', itemId: getAppEntry('Calendar').id });
  }),
  'home-rename': fromLivedIn(({ openRoute, getAppEntry }) =>
    openRoute({ name: 'renameApp', appId: getAppEntry('Calendar').id }),
  ),
  'home-menu': fromLivedIn({ name: 'menu' }),
  'home-all-apps': fromLivedIn({ name: 'allApps' }),
  'home-launch-countdown': fromLivedIn(({ openRoute, getAppEntry }) =>
    openRoute({ name: 'launchCountdown', appId: getAppEntry('Video').id }),
  ),
  'home-many-results': fromFreshInstall(({ phone, typeDigits }) => {
    for (const suffix of [
      'Archive',
      'Board',
      'Cloud',
      'Draw',
      'Export',
      'Flow',
      'Grid',
      'Hub',
      'Ink',
    ]) {
      phone.apps.installApp({ name: `Notes ${suffix}`, glyph: 'StickyNote' });
    }
    typeDigits('6683');
  }),
  'home-12-hour': fromLivedIn(({ phone }) => {
    phone.clock.setTimeFormat({ is24Hour: false, locale: 'en-US' });
    phone.clock.shiftWallClock(3 * 60 * 60_000);
  }),
  'home-launch-failed': fromLivedIn(async ({ phone, pressControl, waitForText }) => {
    phone.faults.failNextCall('appCatalog.launchApp');
    await pressControl('Maps');
    await waitForText("Couldn't open Maps");
  }),
  'home-pinned-item-actions': fromFreshInstall(async ({ dispatch, openRoute, getAppEntry }) => {
    const itemId = getAppEntry('Timesheet').id;
    await dispatch(pinItem(itemId, 1));
    openRoute({ name: 'itemActions', itemId });
  }),
  'home-discard-changes': fromLivedIn(
    ({ openRoute, getAppEntry }) =>
      openRoute({ name: 'renameApp', appId: getAppEntry('Calendar').id }),
    ({ fillInput }) => fillInput('Name', 'Agenda'),
    ({ pressControl }) => pressControl('Close'),
  ),
  'home-all-apps-loading': fromFreshInstall(
    async ({ phone, flushPersistedState, restartProcess, waitForText }) => {
      await flushPersistedState();
      phone.database.deleteFile();
      phone.faults.suspendCalls('appCatalog.listApps');
      void restartProcess();
      await waitForText('Hold a result');
    },
    { name: 'allApps' },
  ),
  'home-crash': fromFreshInstall(
    // An unknown locale is a value that the clock cannot format.
    ({ phone }) => phone.clock.setTimeFormat({ locale: 'not a locale' }),
    ({ waitForText }) => waitForText('Ninekey hit a problem'),
  ),
  'home-damaged-database': fromLivedIn(async ({ phone, flushPersistedState, restartProcess }) => {
    await flushPersistedState();
    phone.database.corruptFile();
    await restartProcess();
  }),
};
