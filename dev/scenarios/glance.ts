import { fromFreshInstall, fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const GLANCE_SCENARIOS: Scenarios = {
  glance: fromLivedIn({ name: 'quickGlance' }),
  'glance-empty': fromFreshInstall({ name: 'quickGlance' }),
};
