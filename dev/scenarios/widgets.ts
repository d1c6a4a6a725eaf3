import { fromFreshInstall, fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const WIDGET_SCENARIOS: Scenarios = {
  widgets: fromLivedIn({ name: 'widgetCenter' }),
  'widgets-empty': fromFreshInstall({ name: 'widgetCenter' }),
};
