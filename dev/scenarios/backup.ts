import { fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const BACKUP_SCENARIOS: Scenarios = {
  backup: fromLivedIn({ name: 'settings' }, { name: 'backup' }),
};
