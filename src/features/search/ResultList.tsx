import { useLayoutEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { useKeypadHeight } from '../../components/keypad/Keypad';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useTheme } from '../../theme/ThemeContext';
import type { ItemHandlers } from '../library/useItemHandlers';
import { getResultRowHeight, ResultRow } from './ResultRow';
import { SHORT_INPUT_RESULT_LIMIT } from './searchIndex';
import type { LibraryResult } from './searchSelectors';

/** The least that the status bar, the clock and the typed digits take from the list. */
const RESERVED_HEIGHT = 120;

interface ResultListProps {
  digits: string;
  results: readonly LibraryResult[];
  handlers?: ItemHandlers;
}

/**
 * Renders only the rows near the viewport. It is not a `FlatList`, which commits again after each
 * change of its data. A row of fixed height needs no measuring.
 */
export function ResultList({ digits, results, handlers }: ResultListProps) {
  const rowHeight = getResultRowHeight(useTheme());
  const maxHeight = useWindowLayout().height - useKeypadHeight() - RESERVED_HEIGHT;
  const pageSize = Math.max(SHORT_INPUT_RESULT_LIMIT, Math.ceil(maxHeight / rowHeight));
  const scrollViewRef = useRef<ScrollView>(null);
  // Null while the list for these digits has not been scrolled.
  const [scroll, setScroll] = useState<{ digits: string; topIndex: number } | null>(null);
  if (scroll && scroll.digits !== digits) setScroll(null);
  const topIndex = scroll?.topIndex ?? null;
  const isScrolledRef = useRef(false);

  useLayoutEffect(() => {
    if (isScrolledRef.current) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    isScrolledRef.current = false;
  }, [digits]);

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const offset = nativeEvent.contentOffset.y;
    isScrolledRef.current = offset > 0;
    const index = Math.floor(offset / rowHeight);
    if (offset <= 0) setScroll(null);
    else if (index !== topIndex) setScroll({ digits, topIndex: index });
  };

  const startIndex = topIndex === null ? 0 : Math.max(0, topIndex - pageSize);
  const endIndex = topIndex === null ? pageSize : topIndex + 3 * pageSize;

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      style={styles.list}
      contentContainerStyle={{
        height: results.length * rowHeight,
        paddingTop: startIndex * rowHeight,
      }}
    >
      {results.slice(startIndex, endIndex).map(({ item, isPinned, getLabelSegments }, offset) => (
        // Keyed by item, so that a result that stays keeps its loaded icon.
        <ResultRow
          key={item.id}
          item={item}
          segments={getLabelSegments()}
          isPinned={isPinned}
          isFirst={startIndex + offset === 0}
          handlers={handlers}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
