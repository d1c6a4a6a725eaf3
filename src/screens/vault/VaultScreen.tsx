import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { getAppName } from '../../features/apps/appEntry';
import { RemovableAppRow } from '../../features/apps/RemovableAppRow';
import { openItem } from '../../features/library/launchThunks';
import { createAppLibraryItem } from '../../features/library/libraryItem';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { unhidePackage } from '../../features/vault/hiddenKeysThunks';
import { selectHiddenApps } from '../../features/vault/vaultSelectors';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { VaultNotice } from './VaultNotice';
import { VaultSecurity } from './VaultSecurity';

export function VaultScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const apps = useAppSelector(selectHiddenApps);

  return (
    <Screen
      footer={
        <AddButton
          label={t('vault.hideApps')}
          onPress={() => openRoute({ name: 'vaultAppPicker' })}
        />
      }
    >
      <ScreenList
        title={t('vault.title')}
        subtitle={t('vault.subtitle')}
        header={<VaultNotice />}
        data={apps}
        ListEmptyComponent={<EmptyState icon={EyeOff} message={t('vault.empty')} />}
        ListFooterComponent={VaultSecurity}
        renderItem={({ item: app, index }) => (
          <RemovableAppRow
            app={app}
            index={index}
            count={apps.length}
            removeIcon={Eye}
            removeLabel={t('vault.unhide', { name: getAppName(app) })}
            onPress={() => void dispatch(openItem(createAppLibraryItem(app)))}
            onRemove={() => void dispatch(unhidePackage(app))}
          />
        )}
      />
    </Screen>
  );
}
