import type { LauncherDriver } from '../launcherDriver';
import { addSampleWidget } from './baseStates';
import { fromFreshInstall, fromSampleData } from './defineScenario';
import { buyPlan, expireSubscription } from './premium';
import type { Scenarios } from './ScenarioContext';

const WIDGET_CENTER_ROUTE = { name: 'widgetCenter' } as const;

const addFourthWidget = (driver: LauncherDriver) => addSampleWidget(driver, 'Balance');

export const WIDGET_SCENARIOS: Scenarios = {
  widgets: fromSampleData(WIDGET_CENTER_ROUTE),
  'widgets-empty': fromFreshInstall(WIDGET_CENTER_ROUTE),
  'widgets-editing': fromSampleData(WIDGET_CENTER_ROUTE, ({ pressControl }) =>
    pressControl('Edit widgets'),
  ),
  'widgets-premium': fromSampleData(buyPlan('yearly'), addFourthWidget, WIDGET_CENTER_ROUTE),
  'widgets-locked': fromSampleData(
    buyPlan('yearly'),
    addFourthWidget,
    expireSubscription,
    WIDGET_CENTER_ROUTE,
  ),
  'widgets-loading': fromSampleData(
    ({ phone }) => phone.faults.suspendCalls('widgetHost.getBoundProvider'),
    WIDGET_CENTER_ROUTE,
  ),
  'widgets-failed': fromSampleData(
    ({ phone }) => phone.faults.failNextCall('widgetHost.getBoundProvider'),
    WIDGET_CENTER_ROUTE,
  ),
  'widgets-missing': fromSampleData(
    ({ phone }) => phone.apps.removeApp('Calendar'),
    WIDGET_CENTER_ROUTE,
  ),
  'widgets-picker': fromFreshInstall(WIDGET_CENTER_ROUTE, async ({ phone, pressControl }) => {
    phone.widgets.setPickerMode('unavailable');
    await pressControl('Add widget');
  }),
};
