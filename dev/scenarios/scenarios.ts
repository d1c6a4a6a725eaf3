import { BACKUP_SCENARIOS } from './backup';
import { FOLDER_SCENARIOS } from './folders';
import { GLANCE_SCENARIOS } from './glance';
import { HOME_SCENARIOS } from './home';
import { MEDIA_SCENARIOS } from './media';
import { NOTIFICATION_SCENARIOS } from './notifications';
import { ONBOARDING_SCENARIOS } from './onboarding';
import { POMODORO_SCENARIOS } from './pomodoro';
import { PREMIUM_SCENARIOS } from './premium';
import type { Scenario, Scenarios } from './ScenarioContext';
import { SETTINGS_SCENARIOS } from './settings';
import { SHORTCUT_SCENARIOS } from './shortcuts';
import { VAULT_SCENARIOS } from './vault';
import { WIDGET_SCENARIOS } from './widgets';

const SCENARIOS: Scenarios = {
  ...HOME_SCENARIOS,
  ...SHORTCUT_SCENARIOS,
  ...FOLDER_SCENARIOS,
  ...VAULT_SCENARIOS,
  ...NOTIFICATION_SCENARIOS,
  ...GLANCE_SCENARIOS,
  ...MEDIA_SCENARIOS,
  ...POMODORO_SCENARIOS,
  ...WIDGET_SCENARIOS,
  ...ONBOARDING_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...PREMIUM_SCENARIOS,
  ...BACKUP_SCENARIOS,
};

export const DEFAULT_SCENARIO_NAME = 'home';
export const SCENARIO_NAMES = Object.keys(SCENARIOS);

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) throw new Error(`"${name}" is not a scenario: ${SCENARIO_NAMES.join(', ')}`);
  return scenario;
}
