import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/ThemeContext';

/** A soft accent light behind the top of a screen. */
export function Glow() {
  const { colors, isMonochrome } = useTheme();
  const gradientId = useId();
  return (
    <View style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="22%" r="75%">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={isMonochrome ? 0.1 : 0.16} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '62%', pointerEvents: 'none' },
});
