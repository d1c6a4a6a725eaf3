import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { AppEntry } from '../../features/apps/appEntry';
import { openAppInfo, requestUninstall } from '../../features/apps/appsThunks';
import { selectFolder } from '../../features/folders/foldersSelectors';
import { routeReplaced } from '../../features/navigation/navigationSlice';
import { requestHideApp } from '../../features/vault/vaultThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';
import type { AsyncThunk } from '../../store/types';

export function AppActions({ app }: { app: AppEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const folder = useAppSelector((state) => selectFolder(state, app.folderId ?? ''));

  const openSheet = (name: 'folderChooser' | 'renameApp' | 'launchDelay') =>
    dispatch(routeReplaced({ name, appId: app.id }));

  const closeAndDispatch = (thunk: AsyncThunk<unknown>) => {
    close();
    void dispatch(thunk);
  };

  return (
    <>
      <ListRow
        isFlush
        icon={FolderPlus}
        title={folder ? t('itemActions.changeFolder') : t('itemActions.addToFolder')}
        value={folder?.name}
        onPress={() => openSheet('folderChooser')}
      />
      <ListRow
        isFlush
        icon={Pencil}
        title={t('common.rename')}
        onPress={() => openSheet('renameApp')}
      />
      <ListRow
        isFlush
        icon={Hourglass}
        title={t('launchDelay.title')}
        value={
          app.launchDelaySec > 0
            ? t('launchDelay.seconds', { seconds: app.launchDelaySec })
            : undefined
        }
        onPress={() => openSheet('launchDelay')}
      />
      <ListRow
        isFlush
        icon={EyeOff}
        title={t('itemActions.hide')}
        onPress={() => closeAndDispatch(requestHideApp(app.id))}
      />
      <ListRow
        isFlush
        icon={Info}
        title={t('itemActions.appInfo')}
        onPress={() => closeAndDispatch(openAppInfo(app))}
      />
      {!app.isSystemApp && (
        <ListRow
          isFlush
          icon={Trash2}
          color="danger"
          title={t('itemActions.uninstall')}
          onPress={() => closeAndDispatch(requestUninstall(app))}
        />
      )}
    </>
  );
}
