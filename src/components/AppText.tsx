import { Text, type TextProps, type TextStyle } from 'react-native';

import { createStyleCache } from '../theme/createStyleCache';
import type { ColorName, Theme } from '../theme/createTheme';
import { useTheme } from '../theme/ThemeContext';
import {
  getFontFamily,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';

interface TextOptions {
  variant?: TextVariant;
  color?: ColorName;
  size?: number;
  weight?: FontWeight;
  /** Lowers the variant's limit on the system's font scale, for text in a box of fixed size. */
  maxScale?: number;
}

interface AppTextProps extends TextProps, TextOptions {
  align?: 'left' | 'center' | 'right';
}

export function getTextStyle(theme: Theme, options: TextOptions): TextStyle {
  const variant = TEXT_VARIANTS[options.variant ?? 'body'];
  const scale = Math.min(theme.fontScale, options.maxScale ?? variant.maxScale);
  const fontSize = (options.size ?? variant.size) * scale;
  return {
    color: theme.colors[options.color ?? 'text'],
    fontFamily: getFontFamily(theme.font, options.weight ?? variant.weight),
    fontSize,
    lineHeight: Math.round(fontSize * variant.leading),
    letterSpacing: fontSize * variant.tracking,
    textTransform: options.variant === 'overline' ? 'uppercase' : 'none',
  };
}

const getCachedStyle = createStyleCache<TextStyle>();

/** All text of the app. It applies the chosen font and the system's font scale. */
export function AppText({
  variant,
  color,
  size,
  weight,
  maxScale,
  align = 'left',
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  const key = [variant, color, size, weight, maxScale, align].join();
  const textStyle = getCachedStyle(theme, key, () => ({
    ...getTextStyle(theme, { variant, color, size, weight, maxScale }),
    textAlign: align,
    includeFontPadding: false,
  }));
  return <Text allowFontScaling={false} {...textProps} style={[textStyle, style]} />;
}

/** An emphasised run inside an `AppText`. */
export function AccentSpan({ children }: { children: string }) {
  const theme = useTheme();
  const style = getCachedStyle(theme, 'accentSpan', () => ({
    color: theme.colors.accent,
    fontFamily: getFontFamily(theme.font, 'SemiBold'),
  }));
  return <Text style={style}>{children}</Text>;
}
