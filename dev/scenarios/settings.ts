import { fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const SETTINGS_SCENARIOS: Scenarios = {
  settings: fromLivedIn({ name: 'settings' }),
};
