import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getPosition, getRoundCount } from '../../features/pomodoro/pomodoroMachine';
import { selectPomodoroSettings, selectSession } from '../../features/pomodoro/pomodoroSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

export function RoundProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const settings = useAppSelector(selectPomodoroSettings);
  const position = getPosition(useAppSelector(selectSession), settings);
  const roundCount = getRoundCount(position, settings);

  return (
    <View style={styles.container}>
      <View style={styles.bars}>
        {Array.from({ length: roundCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { backgroundColor: index < position.round ? colors.accent : colors.track },
            ]}
          />
        ))}
      </View>
      <AppText size={14} color="secondaryText" align="center" maxScale={1.4}>
        {t('pomodoro.round', { round: position.round, roundCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  bars: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  bar: { width: 24, height: 6, flexShrink: 1, borderRadius: RADIUS.full },
});
