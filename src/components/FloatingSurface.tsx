import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';

/** The translucent card that floats over the wallpaper: the keypad, the player and the chips. */
export function FloatingSurface({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.surface,
        { backgroundColor: colors.floating, borderColor: colors.floatingEdge },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  surface: { borderWidth: 1, borderRadius: RADIUS.keypad },
});
