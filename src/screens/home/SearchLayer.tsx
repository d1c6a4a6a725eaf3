import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { InertView } from '../../components/InertView';
import { selectScanStatus } from '../../features/apps/appsSelectors';
import { useItemHandlers } from '../../features/library/useItemHandlers';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { SearchResults } from '../../features/search/SearchResults';
import {
  selectDigits,
  selectHasInput,
  selectResults,
  VAULT_CODE,
} from '../../features/search/searchSelectors';
import { selectIsHiddenSetLost } from '../../features/vault/vaultSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootState } from '../../store/types';
import { SPACING } from '../../theme/scales';
import { CompactClock } from './CompactClock';

function selectNoMatchHintKey(state: RootState) {
  if (selectDigits(state) === VAULT_CODE) return 'home.vaultHint';
  if (selectIsHiddenSetLost(state)) return 'vault.lostSet.searchHint';
  return selectScanStatus(state) === 'pending' ? 'home.scanning' : 'home.noMatchHint';
}

/** The Menu key is OK while there is input, so a forgotten name needs another way to the list. */
function AllAppsLink() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <Button
      variant="link"
      label={t('home.showAllApps')}
      onPress={() => openRoute({ name: 'allApps' })}
    />
  );
}

const HomeResults = memo(function HomeResults() {
  const { t } = useTranslation();
  const digits = useAppSelector(selectDigits);
  const results = useAppSelector(selectResults);
  const noMatchHintKey = useAppSelector(selectNoMatchHintKey);
  const handlers = useItemHandlers();
  return (
    <SearchResults
      digits={digits}
      results={results}
      handlers={handlers}
      noMatchHint={t(noMatchHintKey)}
      noMatchAction={noMatchHintKey === 'home.noMatchHint' && <AllAppsLink />}
    />
  );
});

/** Home while the input has digits. It stays mounted without them, so the first key creates only rows. */
export function SearchLayer() {
  const hasInput = useAppSelector(selectHasInput);
  return (
    <InertView
      isInert={!hasInput}
      style={[StyleSheet.absoluteFill, styles.layer, !hasInput && styles.hidden]}
    >
      <CompactClock isVisible={hasInput} />
      <HomeResults />
    </InertView>
  );
}

const styles = StyleSheet.create({
  layer: { paddingHorizontal: SPACING.md },
  hidden: { opacity: 0 },
});
