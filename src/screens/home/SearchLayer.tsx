import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectScanStatus } from '../../features/apps/appsSelectors';
import { useItemHandlers } from '../../features/library/useItemHandlers';
import { SearchResults } from '../../features/search/SearchResults';
import { selectDigits, selectResults } from '../../features/search/searchSelectors';
import { selectIsHiddenSetLost } from '../../features/vault/vaultSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootState } from '../../store/types';
import { SPACING } from '../../theme/scales';
import { CompactClock } from './CompactClock';

function selectNoMatchHintKey(state: RootState) {
  if (selectIsHiddenSetLost(state)) return 'vault.lostSet.searchHint';
  return selectScanStatus(state) === 'pending' ? 'home.scanning' : 'home.noMatchHint';
}

/** Home while the input has digits. */
export function SearchLayer() {
  const { t } = useTranslation();
  const digits = useAppSelector(selectDigits);
  const results = useAppSelector(selectResults);
  const noMatchHintKey = useAppSelector(selectNoMatchHintKey);
  const handlers = useItemHandlers();
  if (digits === '') return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <CompactClock />
      <SearchResults
        digits={digits}
        results={results}
        handlers={handlers}
        noMatchHint={t(noMatchHintKey)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { paddingHorizontal: SPACING.md },
});
