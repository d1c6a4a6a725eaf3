import { getItemId, revokePermission } from './baseStates';
import { fromFreshInstall, fromSampleData } from './defineScenario';
import type { ScenarioContext, Scenarios } from './ScenarioContext';

const NEW_FORM_ROUTE = { name: 'shortcutForm', shortcutId: null } as const;

function openOfficeChat(context: ScenarioContext): void {
  context.openRoute({ name: 'shortcutForm', shortcutId: getItemId(context, 'Office chat') });
}

export const SHORTCUT_SCENARIOS: Scenarios = {
  shortcuts: fromSampleData({ name: 'shortcuts' }),
  'shortcuts-empty': fromFreshInstall({ name: 'shortcuts' }),
  'shortcuts-form-call': fromFreshInstall(
    (context) => revokePermission(context, 'calls'),
    NEW_FORM_ROUTE,
  ),
  'shortcuts-form-edit': fromSampleData(openOfficeChat),
  'shortcuts-form-error': fromFreshInstall(
    { name: 'shortcuts' },
    NEW_FORM_ROUTE,
    async ({ pressControl, fillInput }) => {
      await pressControl('Web');
      await fillInput('Label', 'Recipes');
      await fillInput('Web address', 'example');
      await pressControl('Save shortcut');
    },
  ),
  'shortcuts-form-no-handler': fromFreshInstall(
    NEW_FORM_ROUTE,
    async ({ pressControl, fillInput, waitForText }) => {
      await pressControl('Chat');
      await pressControl('Link');
      await fillInput('Label', 'Book club');
      await fillInput('Chat link', 'matrix:r/books:example.org');
      await pressControl('Save shortcut');
      await waitForText('No app can open this link');
    },
  ),
  'shortcuts-delete': fromSampleData(openOfficeChat, ({ pressControl }) =>
    pressControl('Delete shortcut'),
  ),
};
