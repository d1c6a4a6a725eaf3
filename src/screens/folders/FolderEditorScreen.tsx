import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { SelfClosingLayer } from '../../components/SelfClosingLayer';
import { getAppName } from '../../features/apps/appEntry';
import { updateAppPreferences } from '../../features/apps/appsThunks';
import { RemovableAppRow } from '../../features/apps/RemovableAppRow';
import { selectFolder, selectFolderApps } from '../../features/folders/foldersSelectors';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { getT9Code } from '../../features/search/t9';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/scales';
import { formatCodePreview } from '../../utils/formatDigits';

export function FolderEditorScreen({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const folder = useAppSelector((state) => selectFolder(state, folderId));
  const apps = useAppSelector((state) => selectFolderApps(state, folderId));
  if (!folder) return <SelfClosingLayer />;

  return (
    <Screen
      headerAction={
        <View style={styles.actions}>
          <IconButton
            icon={Pencil}
            label={t('folders.rename')}
            onPress={() => openRoute({ name: 'renameFolder', folderId })}
          />
          <IconButton
            icon={Trash2}
            label={t('folders.delete')}
            onPress={() => openRoute({ name: 'deleteItem', itemId: folderId })}
          />
        </View>
      }
      footer={
        <AddButton
          label={t('folders.addApps')}
          onPress={() => openRoute({ name: 'folderAppPicker', folderId })}
        />
      }
    >
      <ScreenList
        title={folder.name}
        subtitle={t('itemActions.typeToFind', {
          digits: formatCodePreview(getT9Code(folder.name)),
        })}
        data={apps}
        ListEmptyComponent={<EmptyState icon={FolderOpen} message={t('folders.noApps')} />}
        renderItem={({ item: app, index }) => (
          <RemovableAppRow
            app={app}
            index={index}
            count={apps.length}
            removeIcon={X}
            removeLabel={t('folders.removeApp', { name: getAppName(app) })}
            onRemove={() => void dispatch(updateAppPreferences(app.id, { folderId: null }))}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
