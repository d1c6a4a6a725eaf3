import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { LAYER_SPRING } from '../theme/motion';
import { DISABLED_OPACITY, RADIUS } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors, isDark, isMonochrome } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, LAYER_SPRING) }],
  }));
  const thumbColor = isOn && isMonochrome ? colors.onAccent : '#ffffff';
  // The white thumb needs a contrast of 3:1, which the light theme's `track` lacks.
  const offTrackColor = isDark ? colors.track : colors.outline;

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.accent : offTrackColor },
            rowProps.disabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
  },
  disabled: { opacity: DISABLED_OPACITY },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full },
});
