import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LargeDigits } from '../../components/LargeDigits';
import { SpringPressable } from '../../components/SpringPressable';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { selectNowMs, selectTimeFormat } from '../../features/system/systemSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme/scales';
import { TEXT_VARIANTS } from '../../theme/typography';
import { clamp } from '../../utils/clamp';
import { formatClockParts, formatDate, formatTime } from '../../utils/dateTime';
import { useGestureActions } from './useGestureActions';

const MIN_CLOCK_SIZE = 32;
/** As a share of the window's height, so that the clock stays put when the player appears. */
const TOP_MARGIN_RATIO = 0.04;
/** The date and the chip below the digits. */
const RESERVED_HEIGHT = 86;
const DAY_PERIOD_WIDTH = 44;

interface LargeClockProps {
  /** The height for the clock and the chip together. Null before the first layout. */
  availableHeight: number | null;
}

export const LargeClock = memo(function LargeClock({ availableHeight }: LargeClockProps) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const gestureActions = useGestureActions();
  const { contentWidth, height } = useWindowLayout();
  const nowMs = useAppSelector(selectNowMs);
  const format = useAppSelector(selectTimeFormat);
  const { digits, dayPeriod } = formatClockParts(nowMs, format);
  const date = formatDate(nowMs, format, 'long');

  // On a short window the margin goes first, and then the clock's size.
  const { size: fullSize, leading } = TEXT_VARIANTS.clock;
  const freeHeight = (availableHeight ?? Infinity) - RESERVED_HEIGHT;
  const size = clamp(freeHeight / leading, MIN_CLOCK_SIZE, fullSize);
  const marginTop = clamp(freeHeight - size * leading, 0, height * TOP_MARGIN_RATIO);

  return (
    <SpringPressable
      aria-label={`${formatTime(nowMs, format)}, ${date}`}
      accessibilityHint={t('home.clockHint')}
      {...gestureActions}
      onPress={() => openRoute({ name: 'pomodoro' })}
      style={[styles.clock, { marginTop }]}
    >
      <View style={styles.time}>
        <LargeDigits
          text={digits}
          maxSize={size}
          maxWidth={contentWidth - 2 * SPACING.xl - (dayPeriod ? DAY_PERIOD_WIDTH : 0)}
        />
        {dayPeriod ? (
          <AppText variant="heading" weight="Medium" maxScale={1}>
            {dayPeriod}
          </AppText>
        ) : null}
      </View>
      <AppText variant="large" size={17} maxScale={1.2} align="center" numberOfLines={1}>
        {date}
      </AppText>
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  clock: { alignItems: 'center', marginBottom: SPACING.sm },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
