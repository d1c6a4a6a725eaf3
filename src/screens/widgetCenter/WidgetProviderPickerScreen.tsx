import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { getAppName, getPackageKey } from '../../features/apps/appEntry';
import { selectVisibleAppsByPackage } from '../../features/apps/appsSelectors';
import { PackageIcon } from '../../features/apps/PackageIcon';
import { ROW_ICON_SIZE } from '../../features/library/ItemIcon';
import { addWidgetOfProvider } from '../../features/widgets/addWidgetThunks';
import { selectVisibleProviders } from '../../features/widgets/widgetsSelectors';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';
import type { WidgetProvider } from '../../services/WidgetHost';

/** Shown on phones whose system picker does not open, or does not bind the widget. */
export function WidgetProviderPickerScreen({ stackId }: { stackId: string | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const providers = useAppSelector(selectVisibleProviders);
  const appsByPackage = useAppSelector(selectVisibleAppsByPackage);

  const findAppName = (provider: WidgetProvider) => {
    const app = appsByPackage.get(getPackageKey(provider));
    return app && getAppName(app);
  };

  const chooseProvider = (provider: WidgetProvider) => {
    close();
    void dispatch(addWidgetOfProvider(provider, stackId));
  };

  return (
    <Screen>
      <ScreenList
        title={t('widgets.picker.title')}
        subtitle={t('widgets.picker.hint')}
        data={providers}
        keyExtractor={({ profileId, componentName }) => `${profileId}:${componentName}`}
        ListEmptyComponent={<EmptyState icon={LayoutGrid} message={t('widgets.picker.empty')} />}
        renderItem={({ item: provider, index }) => (
          <CardSegment index={index} count={providers.length}>
            <ListRow
              title={provider.label}
              subtitle={findAppName(provider)}
              maxLines={1}
              leading={<PackageIcon packageRef={provider} size={ROW_ICON_SIZE} />}
              hasChevron
              onPress={() => chooseProvider(provider)}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
