import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import { groupBy } from '../../utils/collections';
import { getAppName } from '../apps/appEntry';
import { selectVisibleApps } from '../apps/appsSelectors';
import type { LibraryItem } from '../library/libraryItem';
import { sortByLabel } from '../library/sortByLabel';

export const selectFolders = (state: RootState) => state.folders;

export const selectFolder = (state: RootState, folderId: string) =>
  selectFolders(state).find(({ id }) => id === folderId);

const selectVisibleAppsByFolder = createAppSelector([selectVisibleApps], (apps) =>
  groupBy(apps, (app) => app.folderId ?? ''),
);

export const selectFolderItems = createAppSelector(
  [selectFolders, selectVisibleAppsByFolder],
  (folders, appsByFolder) =>
    folders.map((folder): LibraryItem => ({
      kind: 'folder',
      id: folder.id,
      label: folder.name,
      folder,
      appCount: appsByFolder.get(folder.id)?.length ?? 0,
    })),
);

/** The visible apps of one folder, in alphabetical order. */
export const selectFolderApps = createAppSelector(
  [selectVisibleAppsByFolder, (_state, folderId: string) => folderId],
  (appsByFolder, folderId) => sortByLabel(appsByFolder.get(folderId) ?? [], getAppName),
);
