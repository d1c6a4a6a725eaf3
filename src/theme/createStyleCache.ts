import { StyleSheet, type ImageStyle, type TextStyle } from 'react-native';

import type { Theme } from './createTheme';

/**
 * Memoises a style by theme and by `key`, which must identify everything else that the style depends
 * on. A stable style lets the renderer skip comparing it, which matters in rows that each key press renders.
 */
export function createStyleCache<Style extends TextStyle | ImageStyle>() {
  const stylesByTheme = new WeakMap<Theme, Map<string | number, Style>>();

  return (theme: Theme, key: string | number, createStyle: () => Style): Style => {
    const styles = stylesByTheme.get(theme) ?? new Map<string | number, Style>();
    const style = styles.get(key) ?? StyleSheet.create({ style: createStyle() }).style;
    stylesByTheme.set(theme, styles.set(key, style));
    return style;
  };
}
