import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { CheckCircle } from '../../components/CheckCircle';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { TextField } from '../../components/TextField';
import { useLayer } from '../../hooks/useLayer';
import { SPACING } from '../../theme/scales';
import { getSortKey } from '../search/t9';
import { getAppName, type AppEntry } from './appEntry';
import { AppRow } from './AppRow';

interface AppPickerProps {
  title: string;
  apps: readonly AppEntry[];
  isChecked: (app: AppEntry) => boolean;
  getSubtitle?: (app: AppEntry) => string | undefined;
  /** Each change applies at once. */
  onChange: (app: AppEntry, isChecked: boolean) => void;
}

/** The apps whose name contains `query`, those that start with it first. */
function useMatchingApps(apps: readonly AppEntry[], query: string): readonly AppEntry[] {
  const queryKey = getSortKey(query);
  const isFiltered = queryKey !== '';
  const sortKeys = useMemo(
    () => (isFiltered ? apps.map((app) => getSortKey(getAppName(app))) : []),
    [apps, isFiltered],
  );
  if (!isFiltered) return apps;
  const matchIndexes = sortKeys.map((sortKey) => sortKey.indexOf(queryKey));
  return [
    ...apps.filter((_app, index) => matchIndexes[index] === 0),
    ...apps.filter((_app, index) => (matchIndexes[index] ?? -1) > 0),
  ];
}

/** A screen of apps with checkboxes and a name filter. */
export function AppPicker({ title, apps, isChecked, getSubtitle, onChange }: AppPickerProps) {
  const { t } = useTranslation();
  const { close } = useLayer();
  const [query, setQuery] = useState('');
  const matchingApps = useMatchingApps(apps, query);

  return (
    <Screen footer={<Button label={t('common.done')} onPress={close} />}>
      <ScreenList
        title={title}
        header={
          <View style={styles.filter}>
            <TextField
              label={t('appPicker.filter')}
              value={query}
              autoCorrect={false}
              trailing={<Icon icon={Search} size={20} color="secondaryText" />}
              onChangeText={setQuery}
            />
          </View>
        }
        data={matchingApps}
        ListEmptyComponent={<EmptyState icon={SearchX} message={t('appPicker.empty')} />}
        renderItem={({ item: app, index }) => (
          <CardSegment index={index} count={matchingApps.length}>
            <AppRow
              app={app}
              role="checkbox"
              aria-checked={isChecked(app)}
              subtitle={getSubtitle?.(app)}
              trailing={<CheckCircle isChecked={isChecked(app)} />}
              onPress={() => onChange(app, !isChecked(app))}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { marginBottom: SPACING.lg },
});
