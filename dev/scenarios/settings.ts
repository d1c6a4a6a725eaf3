import type { PremiumOption } from '../../src/features/navigation/routes';
import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { revokePermission } from './baseStates';
import { fromFreshInstall, runSteps } from './defineScenario';
import { buyPlan } from './premium';
import type { Scenarios } from './ScenarioContext';

const SETTINGS_ROUTE = { name: 'settings' } as const;

const openOption = (option: PremiumOption) =>
  runSteps(SETTINGS_ROUTE, { name: 'premiumOption', option });

const applyPremiumSettings = runSteps(buyPlan('lifetime'), ({ dispatch }) =>
  dispatch(settingsChanged({ font: 'spaceGrotesk', keypadColor: '#1d4e89', dynamicColor: true })),
);

const revokePermissions = runSteps((driver) => {
  revokePermission(driver, 'defaultHome');
  revokePermission(driver, 'accessibility');
});

export const SETTINGS_SCENARIOS: Scenarios = {
  settings: fromFreshInstall(SETTINGS_ROUTE),
  'settings-customized': fromFreshInstall(applyPremiumSettings, SETTINGS_ROUTE),
  'settings-not-home-app': fromFreshInstall(revokePermissions, SETTINGS_ROUTE),
  'settings-permissions': fromFreshInstall(
    revokePermissions,
    SETTINGS_ROUTE,
    async ({ waitForText }) => {
      await waitForText('On-time alerts');
      document.querySelector('[aria-label^="Calls,"]')?.scrollIntoView({ block: 'center' });
    },
  ),
  'settings-permission': fromFreshInstall(revokePermissions, SETTINGS_ROUTE, {
    name: 'permission',
    permission: 'accessibility',
  }),
  'settings-reset-usage': fromFreshInstall(SETTINGS_ROUTE, { name: 'resetUsage' }),
  'settings-font': fromFreshInstall(openOption('font')),
  'settings-label-size': fromFreshInstall(openOption('labelSize')),
  'settings-monochrome': fromFreshInstall(openOption('monochrome')),
  'settings-keypad-color': fromFreshInstall(applyPremiumSettings, openOption('keypadColor')),
  'settings-keypad-color-hex': fromFreshInstall(openOption('keypadColor'), ({ fillInput }) =>
    fillInput('Hex code', '#7F1D3A'),
  ),
  'settings-about': fromFreshInstall(SETTINGS_ROUTE, { name: 'about' }),
  'settings-licenses': fromFreshInstall({ name: 'licenses' }, ({ pressControl }) =>
    pressControl('@hookform/resolvers'),
  ),
};
