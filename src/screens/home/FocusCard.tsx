import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FloatingSurface } from '../../components/FloatingSurface';
import { IconButton } from '../../components/IconButton';
import { useKeypadHeight } from '../../components/keypad/Keypad';
import { LargeDigits } from '../../components/LargeDigits';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { TimerButton } from '../../features/pomodoro/TimerButton';
import { useTimerDisplay } from '../../features/pomodoro/useTimerDisplay';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme/scales';
import { formatCountdown } from '../../utils/dateTime';

const BUTTON_SIZE = 60;

function FocusCountdown() {
  const { t } = useTranslation();
  const { contentWidth } = useWindowLayout();
  const { round, roundCount, remainingSec } = useTimerDisplay();
  return (
    <View role="timer">
      <AppText variant="overline" color="accent" align="center" maxScale={1} numberOfLines={1}>
        {`${t('pomodoro.phases.focus')} · ${t('pomodoro.round', { round, roundCount })}`}
      </AppText>
      <LargeDigits
        text={formatCountdown(remainingSec, 2)}
        weight="Medium"
        maxSize={80}
        maxWidth={contentWidth - 2 * SPACING.xxl}
      />
    </View>
  );
}

/** Replaces the keypad while a focus phase runs. */
export function FocusCard() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const height = useKeypadHeight();

  return (
    <FloatingSurface style={[styles.card, { height }]}>
      <FocusCountdown />
      <View style={styles.controls}>
        <IconButton
          icon={Maximize2}
          label={t('pomodoro.expand')}
          size={BUTTON_SIZE}
          onPress={() => openRoute({ name: 'pomodoro' })}
        />
        <TimerButton control="pause" size={BUTTON_SIZE} />
        <TimerButton control="skip" size={BUTTON_SIZE} />
      </View>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: SPACING.lg },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: 20 },
});
