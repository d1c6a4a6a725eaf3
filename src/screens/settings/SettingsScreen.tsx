import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Folder from 'lucide-react-native/icons/folder';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { settingsChanged } from '../../features/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { AppearanceSection } from './AppearanceSection';
import { PermissionsSection } from './PermissionsSection';
import { PremiumBanner } from './PremiumBanner';
import { SettingsWarnings } from './SettingsWarnings';

function SearchSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const settings = useAppSelector(selectSettings);

  return (
    <>
      <SectionHeader title={t('settings.search')} />
      <Card>
        <SwitchRow
          title={t('settings.quickOpen')}
          subtitle={t('settings.quickOpenHint')}
          isOn={settings.quickOpen}
          onChange={(quickOpen) => dispatch(settingsChanged({ quickOpen }))}
        />
        <SwitchRow
          title={t('settings.learning')}
          subtitle={t('settings.learningHint')}
          isOn={settings.learning}
          onChange={(learning) => dispatch(settingsChanged({ learning }))}
        />
        <ListRow
          title={t('settings.resetUsage.action')}
          onPress={() => openRoute({ name: 'resetUsage' })}
        />
      </Card>
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();

  return (
    <Screen>
      <ScreenScrollView title={t('menu.settings')}>
        <SettingsWarnings />
        <PremiumBanner />
        <AppearanceSection />
        <SearchSection />
        <SectionHeader title={t('settings.home')} />
        <Card>
          <ListRow
            icon={Zap}
            title={t('menu.shortcuts')}
            hasChevron
            onPress={() => openRoute({ name: 'shortcuts' })}
          />
          <ListRow
            icon={Folder}
            title={t('menu.folders')}
            hasChevron
            onPress={() => openRoute({ name: 'folders' })}
          />
          <ListRow
            icon={Lock}
            title={t('vault.title')}
            hasChevron
            onPress={() => openRoute({ name: 'passkey', intent: { type: 'openVault' } })}
          />
          <ListRow
            icon={Music}
            title={t('media.filter.title')}
            hasChevron
            onPress={() => openRoute({ name: 'mediaFilter' })}
          />
        </Card>
        <PermissionsSection />
        <SectionHeader title={t('common.appName')} />
        <Card>
          <ListRow
            icon={DatabaseBackup}
            title={t('backup.title')}
            hasChevron
            onPress={() => openRoute({ name: 'backup' })}
          />
          <ListRow
            icon={Info}
            title={t('about.title')}
            hasChevron
            onPress={() => openRoute({ name: 'about' })}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
