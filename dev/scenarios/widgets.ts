import type { LauncherDriver } from '../launcherDriver';
import { placeWidget } from './baseStates';
import { fromFreshInstall, fromLivedIn } from './defineScenario';
import { buyPlan, expireSubscription } from './premium';
import type { Scenarios } from './ScenarioContext';

const WIDGET_CENTER_ROUTE = { name: 'widgetCenter' } as const;

const placeFourthWidget = (driver: LauncherDriver) => placeWidget(driver, 'Balance');

export const WIDGET_SCENARIOS: Scenarios = {
  widgets: fromLivedIn(WIDGET_CENTER_ROUTE),
  'widgets-empty': fromFreshInstall(WIDGET_CENTER_ROUTE),
  'widgets-editing': fromLivedIn(WIDGET_CENTER_ROUTE, ({ pressControl }) =>
    pressControl('Edit widgets'),
  ),
  'widgets-premium': fromLivedIn(buyPlan('yearly'), placeFourthWidget, WIDGET_CENTER_ROUTE),
  'widgets-locked': fromLivedIn(
    buyPlan('yearly'),
    placeFourthWidget,
    expireSubscription,
    WIDGET_CENTER_ROUTE,
  ),
  'widgets-loading': fromLivedIn(
    ({ phone }) => phone.faults.suspendCalls('widgetHost.getBoundProvider'),
    WIDGET_CENTER_ROUTE,
  ),
  'widgets-failed': fromLivedIn(
    ({ phone }) => phone.faults.failNextCall('widgetHost.getBoundProvider'),
    WIDGET_CENTER_ROUTE,
  ),
  'widgets-missing': fromLivedIn(
    ({ phone }) => phone.apps.removeApp('Calendar'),
    WIDGET_CENTER_ROUTE,
  ),
  'widgets-picker': fromFreshInstall(WIDGET_CENTER_ROUTE, async ({ phone, pressControl }) => {
    phone.widgets.setPickerMode('unavailable');
    await pressControl('Add widget');
  }),
};
