import { HOUR_MS } from '../../src/constants/time';
import { pinItem } from '../../src/features/library/libraryChanges';
import { createRestartStep, fromFreshInstall, fromSampleData } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const HOME_SCENARIOS: Scenarios = {
  home: fromSampleData(),
  'home-fresh': fromFreshInstall(),
  'home-typing': fromSampleData(({ typeDigits }) => typeDigits('22')),
  'home-no-match': fromSampleData(({ typeDigits }) => typeDigits('472')),
  'home-item-actions': fromSampleData(({ typeDigits, openRoute, getAppEntry }) => {
    typeDigits('22');
    openRoute({ name: 'itemActions', itemId: getAppEntry('Calendar').id });
  }),
  'home-rename': fromSampleData(({ openRoute, getAppEntry }) =>
    openRoute({ name: 'renameApp', appId: getAppEntry('Calendar').id }),
  ),
  'home-menu': fromSampleData({ name: 'menu' }),
  'home-all-apps': fromSampleData({ name: 'allApps' }),
  'home-launch-countdown': fromSampleData(({ openRoute, getAppEntry }) =>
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
  'home-12-hour': fromSampleData(({ phone }) => {
    phone.clock.setTimeFormat({ is24Hour: false, locale: 'en-US' });
    phone.clock.shiftWallClock(3 * HOUR_MS);
  }),
  'home-launch-failed': fromSampleData(
    async ({ phone, getAppEntry, pressControl, waitForText }) => {
      const { label } = getAppEntry('Maps');
      phone.faults.failNextCall('appCatalog.launchApp');
      await pressControl(label);
      await waitForText(`Couldn't open ${label}`);
    },
  ),
  'home-pinned-item-actions': fromFreshInstall(async ({ dispatch, openRoute, getAppEntry }) => {
    const itemId = getAppEntry('Timesheet').id;
    await dispatch(pinItem(itemId, 1));
    openRoute({ name: 'itemActions', itemId });
  }),
  'home-discard-changes': fromSampleData(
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
  'home-damaged-database': fromSampleData(
    createRestartStep(({ database }) => database.corruptFile()),
  ),
};
