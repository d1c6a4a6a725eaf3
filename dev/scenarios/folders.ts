import { createFolder } from '../../src/features/folders/foldersThunks';
import { getItemId } from './baseStates';
import { fromFreshInstall, fromSampleData } from './defineScenario';
import type { ScenarioContext, Scenarios } from './ScenarioContext';

type FolderRouteName = 'folderContent' | 'folderEditor' | 'folderAppPicker' | 'renameFolder';

function openFolder(name: FolderRouteName, folderName = 'Basics') {
  return (context: ScenarioContext) =>
    context.openRoute({ name, folderId: getItemId(context, folderName) });
}

function createEmptyFolder({ dispatch }: ScenarioContext) {
  return dispatch(createFolder('Games'));
}

function openFolderChooser({ openRoute, getAppEntry }: ScenarioContext): void {
  openRoute({ name: 'folderChooser', appId: getAppEntry('Taxi').id });
}

export const FOLDER_SCENARIOS: Scenarios = {
  folders: fromSampleData({ name: 'folders' }),
  'folders-empty': fromFreshInstall({ name: 'folders' }),
  'folders-content': fromSampleData(openFolder('folderContent')),
  'folders-content-empty': fromFreshInstall(
    createEmptyFolder,
    openFolder('folderContent', 'Games'),
  ),
  'folders-editor': fromSampleData(openFolder('folderEditor')),
  'folders-editor-empty': fromFreshInstall(createEmptyFolder, openFolder('folderEditor', 'Games')),
  'folders-picker': fromSampleData(openFolder('folderAppPicker', 'Travel')),
  'folders-picker-no-match': fromSampleData(openFolder('folderAppPicker'), ({ fillInput }) =>
    fillInput('Find an app', 'zzz'),
  ),
  'folders-chooser': fromSampleData(openFolderChooser),
  'folders-chooser-empty': fromFreshInstall(openFolderChooser),
  'folders-new-error': fromFreshInstall(
    { name: 'folders' },
    { name: 'newFolder', appId: null },
    async ({ fillInput, pressControl }) => {
      await fillInput('Name', 'Everything that I need on a long trip');
      await pressControl('Create folder');
    },
  ),
  'folders-rename': fromSampleData(openFolder('folderEditor'), openFolder('renameFolder')),
  'folders-delete': fromSampleData(openFolder('folderEditor'), ({ pressControl }) =>
    pressControl('Delete folder'),
  ),
};
