import { StyleSheet, View } from 'react-native';

import { selectHasInput } from '../../features/search/searchSelectors';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheme } from '../../theme/ThemeContext';

/** Keeps text readable on any wallpaper. Results have weaker colours than the clock, so need more. */
export function HomeScrim() {
  const { colors, scrimOpacity } = useTheme();
  const hasInput = useAppSelector(selectHasInput);
  const opacity = scrimOpacity[hasInput ? 'typing' : 'idle'];
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background, opacity }]} />
  );
}
