import { StyleSheet, View } from 'react-native';

import { InertView } from '../../components/InertView';
import { Keypad } from '../../components/keypad/Keypad';
import { ResultRow } from '../../features/search/ResultRow';
import {
  searchLibrary,
  selectSearchIndex,
  selectSearchOptions,
} from '../../features/search/searchSelectors';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

const SAMPLE_DIGITS = '2';

function ignoreKey(): void {}

interface HomePreviewProps {
  hasResults: boolean;
  hasKeypad: boolean;
}

/** Parts of Home in the enclosing theme, with the user's own apps. */
export function HomePreview({ hasResults, hasKeypad }: HomePreviewProps) {
  const { colors } = useTheme();
  const index = useAppSelector(selectSearchIndex);
  const options = useAppSelector(selectSearchOptions);
  // A short window must keep the option's controls in view, below the preview.
  const resultCount = useWindowLayout().isCompact ? 2 : 3;
  const results = hasResults
    ? searchLibrary(index, SAMPLE_DIGITS, options).slice(0, resultCount)
    : [];

  return (
    <InertView
      isInert
      testID="home-preview"
      style={
        hasResults && [
          styles.frame,
          { backgroundColor: colors.background, borderColor: colors.border },
        ]
      }
    >
      <View>
        {results.map(({ item, getLabelSegments }, resultIndex) => (
          <ResultRow
            key={item.id}
            item={item}
            segments={getLabelSegments()}
            isPinned={false}
            isFirst={resultIndex === 0}
          />
        ))}
      </View>
      {hasKeypad && <Keypad actionKey="ok" hasInput onKeyPress={ignoreKey} onClear={ignoreKey} />}
    </InertView>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm, padding: SPACING.sm, borderWidth: 1, borderRadius: RADIUS.sheet },
});
