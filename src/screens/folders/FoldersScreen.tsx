import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';

import { selectFolderItems } from '../../features/folders/foldersSelectors';
import { ItemListScreen } from '../../features/library/ItemListScreen';
import { useAppSelector } from '../../hooks/useAppStore';

export function FoldersScreen() {
  const { t } = useTranslation();
  return (
    <ItemListScreen
      title={t('menu.folders')}
      items={useAppSelector(selectFolderItems)}
      emptyIcon={Folder}
      emptyMessage={t('folders.empty')}
      addLabel={t('folders.new')}
      addRoute={{ name: 'newFolder', appId: null }}
    />
  );
}
