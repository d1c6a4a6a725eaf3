import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { isRunning } from '../../features/pomodoro/pomodoroMachine';
import { selectSession } from '../../features/pomodoro/pomodoroSlice';
import { TimerButton } from '../../features/pomodoro/TimerButton';
import { selectNowMs, selectTimeFormat } from '../../features/system/systemSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/scales';
import { formatTime } from '../../utils/dateTime';
import { AlertWarning } from './AlertWarning';
import { RoundProgress } from './RoundProgress';
import { MAX_DIAL_SIZE, TimerDial } from './TimerDial';

const DIAL_MARGIN = 28;
const WALL_TIME_HEIGHT_RATIO = 0.15;
const MAX_WALL_TIME_SIZE = 96;

function TimerControls() {
  const session = useAppSelector(selectSession);
  const isIdle = session.phase === 'idle';
  return (
    <View style={styles.controls}>
      <TimerButton control="reset" size={60} isDisabled={isIdle} />
      <TimerButton control={isRunning(session) ? 'pause' : 'start'} size={80} />
      <TimerButton control="skip" size={60} isDisabled={isIdle} />
    </View>
  );
}

function PortraitLayout() {
  const { contentWidth, isCompact } = useWindowLayout();
  const maxDialSize = Math.min(contentWidth - 2 * DIAL_MARGIN, MAX_DIAL_SIZE);
  return (
    <View style={[styles.portrait, !isCompact && styles.spacious]}>
      <View style={[styles.centered, { gap: isCompact ? SPACING.sm : SPACING.xl }]}>
        <View style={[styles.portraitDial, { maxHeight: maxDialSize }]}>
          <TimerDial />
        </View>
        <RoundProgress />
      </View>
      <View style={[styles.warningSlot, isCompact && styles.collapsedWarningSlot]}>
        <AlertWarning />
      </View>
      <TimerControls />
    </View>
  );
}

function LandscapeLayout({ wallTime }: { wallTime: string }) {
  const { height } = useWindowLayout();
  return (
    <View style={styles.landscape}>
      <TimerDial />
      <View style={styles.centered}>
        <AppText
          variant="hero"
          size={Math.min(height * WALL_TIME_HEIGHT_RATIO, MAX_WALL_TIME_SIZE)}
          weight="Regular"
          maxScale={1}
          align="center"
          style={styles.wallTime}
        >
          {wallTime}
        </AppText>
        <RoundProgress />
        <View style={styles.warningSlot}>
          <AlertWarning />
        </View>
        <TimerControls />
      </View>
    </View>
  );
}

export function PomodoroScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { isLandscape } = useWindowLayout();
  const wallTime = formatTime(useAppSelector(selectNowMs), useAppSelector(selectTimeFormat));

  return (
    <Screen
      isFullWidth={isLandscape}
      closeIcon={ChevronDown}
      headerCenter={
        !isLandscape && (
          <AppText size={16} color="secondaryText" maxScale={1.4}>
            {wallTime}
          </AppText>
        )
      }
      headerAction={
        <IconButton
          icon={SlidersHorizontal}
          label={t('pomodoro.settings.title')}
          onPress={() => openRoute({ name: 'pomodoroSettings' })}
        />
      }
    >
      {isLandscape ? <LandscapeLayout wallTime={wallTime} /> : <PortraitLayout />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: { flex: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  spacious: { paddingBottom: SPACING.lg + SPACING.xl },
  portraitDial: { flex: 1 },
  // The header has only its two corner buttons, so the dial can use that height too.
  landscape: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.lg,
    marginTop: -MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.lg + MIN_TOUCH_SIZE,
    paddingBottom: SPACING.sm,
  },
  centered: { flex: 1, justifyContent: 'center' },
  wallTime: { marginBottom: SPACING.lg },
  // The warning appears at the first start, and must not move the dial or the controls.
  warningSlot: { minHeight: 56, justifyContent: 'center' },
  collapsedWarningSlot: { minHeight: SPACING.lg },
  controls: {
    width: '100%',
    maxWidth: 256,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
