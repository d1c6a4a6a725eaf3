import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemHandlers } from '../library/useItemHandlers';
import { ResultList } from './ResultList';
import type { LibraryResult } from './searchSelectors';
import { TypedDigits } from './TypedDigits';

interface SearchResultsProps {
  digits: string;
  results: readonly LibraryResult[];
  handlers?: ItemHandlers;
  /** Rendered when `digits` has no result. */
  noMatch: ReactNode;
}

/** The results and the typed digits, aligned to the bottom so that they sit on the keypad. */
export function SearchResults({ digits, results, handlers, noMatch }: SearchResultsProps) {
  return (
    <View style={styles.container}>
      <ResultList digits={digits} results={results} handlers={handlers} />
      {digits !== '' && results.length === 0 && noMatch}
      <TypedDigits digits={digits} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
});
