import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';

export function DragHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.track }]} />;
}

const styles = StyleSheet.create({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADIUS.full,
  },
});
