import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { InertView } from '../../components/InertView';
import { useItemHandlers } from '../../features/library/useItemHandlers';
import { SearchResults } from '../../features/search/SearchResults';
import { selectDigits, selectHasInput, selectResults } from '../../features/search/searchSelectors';
import { useAppSelector } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/scales';
import { CompactClock } from './CompactClock';
import { HomeNoMatch } from './HomeNoMatch';
import { useDeferredHasInput } from './useDeferredHasInput';

const HomeResults = memo(function HomeResults() {
  const digits = useAppSelector(selectDigits);
  const results = useAppSelector(selectResults);
  const handlers = useItemHandlers();
  return (
    <SearchResults
      digits={digits}
      results={results}
      handlers={handlers}
      noMatch={<HomeNoMatch digits={digits} />}
    />
  );
});

/** Home while the input has digits. It stays mounted without them, so the first key creates only rows. */
export function SearchLayer() {
  const hasInput = useAppSelector(selectHasInput);
  const isActive = useDeferredHasInput();
  return (
    <InertView
      isInert={!isActive}
      style={[StyleSheet.absoluteFill, styles.layer, !hasInput && styles.hidden]}
    >
      <CompactClock isVisible={isActive} />
      <HomeResults />
    </InertView>
  );
}

const styles = StyleSheet.create({
  layer: { paddingHorizontal: SPACING.md },
  hidden: { opacity: 0 },
});
