import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { selectNowMs, selectTimeFormat } from '../../features/system/systemSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { LAYER_SPRING } from '../../theme/motion';
import { SPACING } from '../../theme/scales';
import { formatDate, formatTime } from '../../utils/dateTime';

const ClockRow = memo(function ClockRow({ progress }: { progress: SharedValue<number> }) {
  const { isCompact } = useWindowLayout();
  const nowMs = useAppSelector(selectNowMs);
  const format = useAppSelector(selectTimeFormat);
  const shrinkStyle = useAnimatedStyle(() => {
    const remainder = 1 - progress.get();
    return {
      transform: [
        { translateX: remainder * 120 },
        { translateY: remainder * 40 },
        { scale: 1 + remainder * 1.6 },
      ],
    };
  });

  return (
    <View style={[styles.row, !isCompact && styles.spacious]}>
      <Animated.View style={shrinkStyle}>
        <AppText variant="title" size={isCompact ? 22 : 28} maxScale={1}>
          {formatTime(nowMs, format)}
        </AppText>
      </Animated.View>
      <AppText variant="detail" color="secondaryText" maxScale={1.3}>
        {formatDate(nowMs, format, 'short')}
      </AppText>
    </View>
  );
});

/** The clock while typing. It shrinks into its corner from the large clock's position. */
export function CompactClock({ isVisible }: { isVisible: boolean }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(isVisible ? withSpring(1, LAYER_SPRING) : 0);
  }, [isVisible, progress]);
  return <ClockRow progress={progress} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  spacious: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
