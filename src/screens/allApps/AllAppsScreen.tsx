import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { SectionHeader } from '../../components/SectionHeader';
import type { AppEntry } from '../../features/apps/appEntry';
import { selectScanStatus, selectSortedVisibleApps } from '../../features/apps/appsSelectors';
import { scanApps } from '../../features/apps/catalogThunks';
import { ItemRow } from '../../features/library/ItemRow';
import { createAppLibraryItem } from '../../features/library/libraryItem';
import { useItemHandlers } from '../../features/library/useItemHandlers';
import { getSortKey } from '../../features/search/t9';
import { selectIsHiddenSetLost } from '../../features/vault/vaultSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { groupBy } from '../../utils/collections';

function getInitial(label: string): string {
  return /^[a-z]/.exec(getSortKey(label))?.[0].toUpperCase() ?? '#';
}

function createRows(apps: readonly AppEntry[]) {
  const itemsByInitial = groupBy(apps.map(createAppLibraryItem), ({ label }) => getInitial(label));
  return [...itemsByInitial].flatMap(([initial, items]) =>
    items.map((item, index) => ({ initial, item, index, count: items.length })),
  );
}

function NoApps() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scanStatus = useAppSelector(selectScanStatus);
  const isHiddenSetLost = useAppSelector(selectIsHiddenSetLost);

  if (isHiddenSetLost)
    return <EmptyState icon={LayoutGrid} message={t('vault.lostSet.searchHint')} />;
  if (scanStatus === 'pending') return <LoadingState message={t('home.scanning')} />;
  return (
    <EmptyState icon={LayoutGrid} message={t('allApps.empty')}>
      <Button variant="link" label={t('common.retry')} onPress={() => void dispatch(scanApps())} />
    </EmptyState>
  );
}

export function AllAppsScreen() {
  const { t } = useTranslation();
  const apps = useAppSelector(selectSortedVisibleApps);
  const rows = useMemo(() => createRows(apps), [apps]);
  const handlers = useItemHandlers();

  return (
    <Screen>
      <ScreenList
        title={t('menu.allApps')}
        subtitle={apps.length > 0 ? t('allApps.hint') : undefined}
        data={rows}
        keyExtractor={({ item }) => item.id}
        ListEmptyComponent={NoApps}
        renderItem={({ item: { initial, ...rowProps } }) => (
          <>
            {rowProps.index === 0 && <SectionHeader title={initial} />}
            <ItemRow {...rowProps} {...handlers} />
          </>
        )}
      />
    </Screen>
  );
}
