import { StyleSheet, View } from 'react-native';

import { selectHasInput } from '../../features/search/searchSelectors';
import { useAppSelector } from '../../hooks/useAppStore';
import { setAlpha } from '../../theme/colorMath';
import { useTheme } from '../../theme/ThemeContext';

/** Keeps text readable on any wallpaper. Results have weaker colours than the clock, so need more. */
export function HomeScrim() {
  const { colors, scrimOpacity } = useTheme();
  const hasInput = useAppSelector(selectHasInput);
  const backgroundColor = setAlpha(colors.background, scrimOpacity[hasInput ? 'typing' : 'idle']);
  return <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
}
