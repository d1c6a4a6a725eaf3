import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/scales';
import { formatDigits } from '../../utils/formatDigits';
import type { ItemHandlers } from '../library/useItemHandlers';
import { ResultList } from './ResultList';
import type { LibraryResult } from './searchSelectors';
import { TypedDigits } from './TypedDigits';

interface SearchResultsProps {
  digits: string;
  results: readonly LibraryResult[];
  handlers?: ItemHandlers;
  /** Shown below "No app for …". */
  noMatchHint: string;
  /** Shown below the hint. */
  noMatchAction?: ReactNode;
}

function NoMatch({ digits, hint, action }: { digits: string; hint: string; action: ReactNode }) {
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
      {action}
    </View>
  );
}

/** The results and the typed digits, aligned to the bottom so that they sit on the keypad. */
export function SearchResults({
  digits,
  results,
  handlers,
  noMatchHint,
  noMatchAction,
}: SearchResultsProps) {
  return (
    <View style={styles.container}>
      <ResultList digits={digits} results={results} handlers={handlers} />
      {digits !== '' && results.length === 0 && (
        <NoMatch digits={digits} hint={noMatchHint} action={noMatchAction} />
      )}
      <TypedDigits digits={digits} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  noMatch: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
