import { createFolder } from '../../src/features/folders/foldersThunks';
import { getItemId } from './baseStates';
import { fromFreshInstall, fromLivedIn } from './defineScenario';
import type { ScenarioContext, Scenarios } from './ScenarioContext';

type FolderRouteName = 'folderContent' | 'folderEditor' | 'folderAppPicker' | 'renameFolder';

function openFolder(name: FolderRouteName, folderName = 'Basics') {
  return (context: ScenarioContext) =>
    context.openRoute({ name, folderId: getItemId(context, folderName) });
}

function createEmptyFolder({ dispatch }: ScenarioContext) {
  return dispatch(createFolder('Games'));
}

function openChooser({ openRoute, getAppEntry }: ScenarioContext): void {
  openRoute({ name: 'folderChooser', appId: getAppEntry('Taxi').id });
}

export const FOLDER_SCENARIOS: Scenarios = {
  folders: fromLivedIn({ name: 'folders' }),
  'folders-empty': fromFreshInstall({ name: 'folders' }),
  'folders-content': fromLivedIn(openFolder('folderContent')),
  'folders-content-empty': fromFreshInstall(
    createEmptyFolder,
    openFolder('folderContent', 'Games'),
  ),
  'folders-editor': fromLivedIn(openFolder('folderEditor')),
  'folders-editor-empty': fromFreshInstall(createEmptyFolder, openFolder('folderEditor', 'Games')),
  'folders-picker': fromLivedIn(openFolder('folderAppPicker', 'Travel')),
  'folders-picker-no-match': fromLivedIn(openFolder('folderAppPicker'), ({ fillInput }) =>
    fillInput('Find an app', 'zzz'),
  ),
  'folders-chooser': fromLivedIn(openChooser),
  'folders-chooser-empty': fromFreshInstall(openChooser),
  'folders-new-error': fromFreshInstall(
    { name: 'folders' },
    { name: 'newFolder', appId: null },
    async ({ fillInput, pressControl }) => {
      await fillInput('Name', 'Everything that I need on a long trip');
      await pressControl('Create folder');
    },
  ),
  'folders-rename': fromLivedIn(openFolder('folderEditor'), openFolder('renameFolder')),
  'folders-delete': fromLivedIn(openFolder('folderEditor'), ({ pressControl }) =>
    pressControl('Delete folder'),
  ),
};
