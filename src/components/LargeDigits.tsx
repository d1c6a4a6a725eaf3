import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { FONTS, type FontWeight } from '../theme/typography';
import { AppText } from './AppText';

/** The width of a colon, in digits. */
const COLON_WIDTH = 0.5;

interface LargeDigitsProps {
  /** A time such as `09:41`. */
  text: string;
  maxSize: number;
  maxWidth: number;
  weight?: FontWeight;
}

/** A clock or a countdown, as large as its box allows in the current font. */
export function LargeDigits({ text, maxSize, maxWidth, weight }: LargeDigitsProps) {
  const { font } = useTheme();
  const widthInEm = (text.length - 1 + COLON_WIDTH) * FONTS[font].digitWidth;
  return (
    <AppText
      variant="clock"
      size={Math.floor(Math.min(maxSize, maxWidth / widthInEm))}
      weight={weight}
      align="center"
      style={styles.digits}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
