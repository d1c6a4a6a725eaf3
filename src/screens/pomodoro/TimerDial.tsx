import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { LargeDigits } from '../../components/LargeDigits';
import { useTimerDisplay } from '../../features/pomodoro/useTimerDisplay';
import { selectTimeFormat } from '../../features/system/systemSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { formatCountdown, formatTime } from '../../utils/dateTime';

const TICK_COUNT = 60;
export const MAX_DIAL_SIZE = 460;

/** One path segment for each tick, clockwise from the top, in a box from -100 to 100. */
const TICK_SEGMENTS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = (index / TICK_COUNT) * 2 * Math.PI;
  const formatPoint = (radius: number) =>
    `${(Math.sin(angle) * radius).toFixed(2)} ${(-Math.cos(angle) * radius).toFixed(2)}`;
  return `M${formatPoint(index % 5 === 0 ? 86 : 90)}L${formatPoint(98)}`;
});

const Ticks = memo(function Ticks({ size, activeCount }: { size: number; activeCount: number }) {
  const { colors } = useTheme();
  return (
    <View style={styles.ticks}>
      <Svg
        width={size}
        height={size}
        viewBox="-100 -100 200 200"
        strokeWidth={2.2}
        strokeLinecap="round"
      >
        <Path d={TICK_SEGMENTS.slice(activeCount).join('')} stroke={colors.border} />
        <Path d={TICK_SEGMENTS.slice(0, activeCount).join('')} stroke={colors.accent} />
      </Svg>
    </View>
  );
});

export function TimerDial() {
  const { t } = useTranslation();
  const format = useAppSelector(selectTimeFormat);
  const { phase, durationSec, remainingSec, endsAt, isIdle } = useTimerDisplay();
  const { contentWidth } = useWindowLayout();
  const [area, handleLayout] = useMeasuredSize();
  const size = Math.min(
    (area?.width ?? contentWidth - 2 * SPACING.xxl) - SPACING.sm,
    (area?.height ?? Infinity) - SPACING.sm,
    MAX_DIAL_SIZE,
  );
  const stoppedStatus = isIdle ? t('pomodoro.ready') : t('pomodoro.paused');

  return (
    <View role="timer" onLayout={handleLayout} style={styles.dial}>
      <Ticks size={size} activeCount={Math.ceil((remainingSec / durationSec) * TICK_COUNT)} />
      <AppText variant="overline" size={Math.max(14, size * 0.042)} color="accent" maxScale={1}>
        {t(`pomodoro.phases.${phase}`)}
      </AppText>
      <LargeDigits
        text={formatCountdown(remainingSec, 2)}
        weight="Medium"
        maxSize={size * 0.26}
        maxWidth={size * 0.72}
      />
      <AppText
        variant="detail"
        size={Math.max(13, size * 0.038)}
        color="secondaryText"
        maxScale={1.3}
      >
        {endsAt === null
          ? stoppedStatus
          : t('pomodoro.endsAt', { time: formatTime(endsAt, format) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ticks: { position: 'absolute' },
});
