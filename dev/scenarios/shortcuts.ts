import { fromFreshInstall, fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const SHORTCUT_SCENARIOS: Scenarios = {
  shortcuts: fromLivedIn({ name: 'shortcuts' }),
  'shortcuts-empty': fromFreshInstall({ name: 'shortcuts' }),
  'shortcuts-form-error': fromFreshInstall(
    { name: 'shortcuts' },
    { name: 'shortcutForm', shortcutId: null },
    async ({ pressControl, fillInput }) => {
      await pressControl('Web');
      await fillInput('Label', 'Recipes');
      await fillInput('Web address', 'example');
      await pressControl('Save shortcut');
    },
  ),
};
