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
  'home-damaged-database': fromLivedIn(async ({ phone, flushPersistedState, restartProcess }) => {
    await flushPersistedState();
    phone.database.corruptFile();
    await restartProcess();
  }),
};
