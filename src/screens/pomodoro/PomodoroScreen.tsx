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
import { SPACING } from '../../theme/scales';
import { formatTime } from '../../utils/dateTime';
import { AlertWarning } from './AlertWarning';
import { RoundProgress } from './RoundProgress';
import { TimerDial } from './TimerDial';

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

export function PomodoroScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { height, isLandscape, isCompact } = useWindowLayout();
  const time = formatTime(useAppSelector(selectNowMs), useAppSelector(selectTimeFormat));

  return (
    <Screen
      isFullWidth={isLandscape}
      closeIcon={ChevronDown}
      headerCenter={
        !isLandscape && (
          <AppText size={16} color="secondaryText" maxScale={1.4}>
            {time}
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
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <TimerDial />
        <View
          style={[
            styles.panel,
            isLandscape ? styles.landscapePanel : !isCompact && styles.spaciousPanel,
          ]}
        >
          {isLandscape && (
            <AppText
              variant="hero"
              size={Math.min(height * WALL_TIME_HEIGHT_RATIO, MAX_WALL_TIME_SIZE)}
              weight="Regular"
              maxScale={1}
              align="center"
              style={styles.wallTime}
            >
              {time}
            </AppText>
          )}
          <RoundProgress />
          <View
            style={[styles.warningSlot, (isLandscape || !isCompact) && styles.reservedWarningSlot]}
          >
            <AlertWarning />
          </View>
          <TimerControls />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: 28, paddingBottom: SPACING.lg, pointerEvents: 'box-none' },
  // The header has only its two corner buttons, so the dial can use that height too.
  landscapeBody: {
    flexDirection: 'row',
    gap: SPACING.lg,
    marginTop: -48,
    marginHorizontal: 64,
    paddingHorizontal: 0,
    paddingBottom: SPACING.sm,
  },
  panel: { paddingTop: SPACING.sm },
  spaciousPanel: { paddingBottom: SPACING.xl },
  landscapePanel: { flex: 1, justifyContent: 'center' },
  wallTime: { marginBottom: SPACING.lg },
  warningSlot: { minHeight: SPACING.lg, justifyContent: 'center' },
  // The warning appears at the first start, and must not move the controls under the finger.
  reservedWarningSlot: { minHeight: 56 },
  controls: {
    width: '100%',
    maxWidth: 256,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
