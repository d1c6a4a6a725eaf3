import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { getAppName } from '../../features/apps/appEntry';
import { ItemIcon } from '../../features/library/ItemIcon';
import { createAppLibraryItem } from '../../features/library/libraryItem';
import { selectMediaAllowList, selectMediaApps } from '../../features/media/mediaSelectors';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { NotificationAccessCard } from '../../features/notifications/NotificationAccessCard';
import { selectHasNotificationAccess } from '../../features/permissions/permissionsSlice';
import { mediaAppToggled } from '../../features/settings/settingsSlice';
import { useScrollToEndOnKeyboard } from '../../features/system/useScrollToEndOnKeyboard';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { LyricsServerForm } from './LyricsServerForm';

export function MediaFilterScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const hasAccess = useAppSelector(selectHasNotificationAccess);
  const apps = useAppSelector(selectMediaApps);
  const allowList = useAppSelector(selectMediaAllowList);
  const { isCompact } = useWindowLayout();
  // A compact window fits only the field above the keyboard, and not the form's messages and button.
  const scrollViewRef = useScrollToEndOnKeyboard(!isCompact);

  return (
    <Screen>
      <ScreenScrollView
        ref={scrollViewRef}
        title={t('media.filter.title')}
        subtitle={t('media.filter.subtitle')}
      >
        {!hasAccess && <NotificationAccessCard />}
        <SectionHeader title={t('media.filter.apps')} />
        <Card>
          {apps.map((app) => (
            <SwitchRow
              key={app.id}
              title={getAppName(app)}
              maxLines={1}
              leading={<ItemIcon item={createAppLibraryItem(app)} />}
              isOn={allowList.includes(app.packageName)}
              onChange={(isAllowed) =>
                dispatch(mediaAppToggled({ packageName: app.packageName, isAllowed }))
              }
            />
          ))}
          {apps.length === 0 && <ListRow color="secondaryText" title={t('media.filter.empty')} />}
          <ListRow
            icon={Plus}
            color="accent"
            title={t('media.filter.addApps')}
            onPress={() => openRoute({ name: 'mediaAppPicker' })}
          />
        </Card>
        <LyricsServerForm />
      </ScreenScrollView>
    </Screen>
  );
}
