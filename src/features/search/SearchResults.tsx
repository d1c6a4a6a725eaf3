import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/scales';
import { formatDigits } from '../../utils/formatDigits';
import type { ItemHandlers } from '../library/useItemHandlers';
import { ResultRow } from './ResultRow';
import { SHORT_INPUT_RESULT_LIMIT } from './searchIndex';
import type { LibraryResult } from './searchSelectors';
import { TypedDigits } from './TypedDigits';

interface SearchResultsProps {
  digits: string;
  results: readonly LibraryResult[];
  handlers?: ItemHandlers;
  /** Shown below "No app for …". */
  noMatchHint: string;
}

function NoMatch({ digits, hint }: { digits: string; hint: string }) {
  const { t } = useTranslation();
  const message = t('home.noMatch', { digits: formatDigits(digits) });
  useAnnouncement(message);
  return (
    <View style={styles.noMatch}>
      <Icon icon={SearchX} size={28} color="secondaryText" />
      <AppText variant="large" weight="Medium" align="center" maxScale={1.4} numberOfLines={2}>
        {message}
      </AppText>
      <AppText color="secondaryText" align="center" maxScale={1.4}>
        {hint}
      </AppText>
    </View>
  );
}

function ResultList({ results, handlers }: Pick<SearchResultsProps, 'results' | 'handlers'>) {
  const renderResult = ({ item, isPinned, getLabelSegments }: LibraryResult, index: number) => (
    // Keyed by position, so that a key press updates mounted rows and creates none.
    <ResultRow
      key={index}
      item={item}
      segments={getLabelSegments()}
      isPinned={isPinned}
      isFirst={index === 0}
      handlers={handlers}
    />
  );

  // A virtualised list renders again after it has measured its rows, which a short list can skip.
  if (results.length <= SHORT_INPUT_RESULT_LIMIT) {
    return <ScrollView style={styles.list}>{results.map(renderResult)}</ScrollView>;
  }
  return (
    <FlatList
      data={results}
      windowSize={5}
      keyExtractor={(_result, index) => String(index)}
      renderItem={({ item, index }) => renderResult(item, index)}
      style={styles.list}
    />
  );
}

/** The results and the typed digits, aligned to the bottom so that they sit on the keypad. */
export function SearchResults({ digits, results, handlers, noMatchHint }: SearchResultsProps) {
  return (
    <View style={styles.container}>
      {results.length > 0 ? (
        <ResultList results={results} handlers={handlers} />
      ) : (
        <NoMatch digits={digits} hint={noMatchHint} />
      )}
      <TypedDigits digits={digits} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  list: { flexGrow: 0 },
  noMatch: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg },
});
