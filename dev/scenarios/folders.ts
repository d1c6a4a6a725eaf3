import { getItemId } from './baseStates';
import { fromFreshInstall, fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const FOLDER_SCENARIOS: Scenarios = {
  folders: fromLivedIn({ name: 'folders' }),
  'folders-empty': fromFreshInstall({ name: 'folders' }),
  'folders-content': fromLivedIn((context) =>
    context.openRoute({ name: 'folderContent', folderId: getItemId(context, 'Basics') }),
  ),
};
