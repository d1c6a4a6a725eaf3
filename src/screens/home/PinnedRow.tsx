import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ItemTile } from '../../features/library/ItemTile';
import { selectPinnedItems, selectUsageById } from '../../features/library/librarySelectors';
import { useAppSelector } from '../../hooks/useAppStore';

function FirstUseHint() {
  const { t } = useTranslation();
  const usageById = useAppSelector(selectUsageById);
  if (Object.keys(usageById).length > 0) return null;
  return (
    <AppText align="center" size={14} maxScale={1.2}>
      {t('home.firstUseHint')}
    </AppText>
  );
}

export function PinnedRow() {
  const pinnedItems = useAppSelector(selectPinnedItems);
  if (pinnedItems.every((item) => item === null)) return <FirstUseHint />;

  return (
    <View style={styles.row}>
      {pinnedItems.map((item, slot) =>
        item ? <ItemTile key={slot} item={item} /> : <View key={slot} style={styles.emptySlot} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  emptySlot: { width: '25%' },
});
