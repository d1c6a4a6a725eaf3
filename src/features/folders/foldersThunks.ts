import { i18n } from '../../i18n/i18n';
import type { AsyncThunk } from '../../store/types';
import { updateAppPreferences } from '../apps/appsThunks';
import { commitChange, type Change } from '../storage/commitChange';
import { toastShown } from '../toast/toastSlice';
import type { Folder } from './folder';
import { selectFolder, selectFolders } from './foldersSelectors';
import { folderSaved } from './foldersSlice';
import { upsertFolder } from './foldersSql';

function createFolderChange(folder: Folder): Change {
  return { statements: [upsertFolder(folder)], action: folderSaved(folder) };
}

/** Resolves the new folder's id, or null if saving failed. */
export const createFolder =
  (name: string): AsyncThunk<string | null> =>
  async (dispatch, _getState, { security }) => {
    const id = security.createUuid();
    const isSaved = await dispatch(
      commitChange((state) => {
        const order = (selectFolders(state).at(-1)?.order ?? -1) + 1;
        return createFolderChange({ id, name, order });
      }),
    );
    return isSaved ? id : null;
  };

export const renameFolder = (folderId: string, name: string) =>
  commitChange((state) => {
    const folder = selectFolder(state, folderId);
    return folder ? createFolderChange({ ...folder, name }) : null;
  });

/** For Item Actions, where no list shows the result. A null `folderId` takes the app out. */
export const moveAppToFolder =
  (appId: string, folderId: string | null): AsyncThunk<boolean> =>
  async (dispatch, getState) => {
    if (!(await dispatch(updateAppPreferences(appId, { folderId })))) return false;
    const name = selectFolder(getState(), folderId ?? '')?.name;
    const message = name ? i18n.t('folders.appAdded', { name }) : i18n.t('folders.appRemoved');
    dispatch(toastShown({ message }));
    return true;
  };
