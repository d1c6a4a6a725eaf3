import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { getTextStyle } from './AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input in the theme's font and colours. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const theme = useTheme();
  const { color, fontFamily, fontSize } = getTextStyle(theme, { size: 16, maxScale: 1.6 });
  return (
    <TextInput
      allowFontScaling={false}
      cursorColor={theme.colors.accent}
      selectionHandleColor={theme.colors.accent}
      selectionColor={theme.colors.outline}
      placeholderTextColor={theme.colors.secondaryText}
      {...inputProps}
      style={[styles.input, { color, fontFamily, fontSize }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
