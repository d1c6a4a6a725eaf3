import { useTranslation } from 'react-i18next';

import type { AppEntry } from '../../features/apps/appEntry';
import { AppPicker } from '../../features/apps/AppPicker';
import { selectSortedVisibleApps } from '../../features/apps/appsSelectors';
import { updateAppPreferences } from '../../features/apps/appsThunks';
import { selectFolders } from '../../features/folders/foldersSelectors';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';

export function FolderAppPickerScreen({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const apps = useAppSelector(selectSortedVisibleApps);
  const folders = useAppSelector(selectFolders);

  // An app is in one folder at most, so ticking it moves it.
  const getOtherFolderText = (app: AppEntry) => {
    const otherFolder = folders.find(({ id }) => id === app.folderId && id !== folderId);
    return otherFolder && t('folders.inFolder', { name: otherFolder.name });
  };

  return (
    <AppPicker
      title={t('folders.addApps')}
      apps={apps}
      isChecked={(app) => app.folderId === folderId}
      getSubtitle={getOtherFolderText}
      onChange={(app, isChecked) =>
        void dispatch(updateAppPreferences(app.id, { folderId: isChecked ? folderId : null }))
      }
    />
  );
}
