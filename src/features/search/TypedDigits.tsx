import { StyleSheet, View } from 'react-native';

import { AccentSpan, AppText } from '../../components/AppText';
import { SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

/** Of a longer input, only the last digits are shown. */
const VISIBLE_DIGIT_COUNT = 9;

export function TypedDigits({ digits }: { digits: string }) {
  const { colors } = useTheme();
  const visibleDigits = [...digits.slice(-VISIBLE_DIGIT_COUNT)];
  return (
    <View style={styles.container}>
      <AppText
        testID="typed-digits"
        variant="heading"
        weight="Regular"
        color="secondaryText"
        maxScale={1.1}
        numberOfLines={1}
        style={styles.digits}
      >
        {digits.length > VISIBLE_DIGIT_COUNT && '…'}
        {visibleDigits.flatMap((digit, index) => [
          index > 0 && '-',
          <AccentSpan key={index}>{digit}</AccentSpan>,
        ])}
      </AppText>
      <View style={[styles.caret, { backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  digits: { flexShrink: 1, letterSpacing: 2.5 },
  caret: { width: 2, height: 22, borderRadius: 1 },
});
