import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { clamp } from '../../utils/clamp';

interface NumberStepperProps {
  label: string;
  hint: string;
  /** As typed, which may not be a valid number. */
  text: string;
  maximum: number;
  /** Replaces `hint`, because a line below the last row would be out of view in a short window. */
  errorMessage?: string;
  onChange: (text: string) => void;
}

/** A whole number from 1 to `maximum`, typed or stepped. */
export function NumberStepper({
  label,
  hint,
  text,
  maximum,
  errorMessage,
  onChange,
}: NumberStepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const value = Math.round(Number(text)) || 0;
  const stepValue = (step: number) => onChange(String(clamp(value + step, 1, maximum)));
  useAnnouncement(errorMessage ?? null);

  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <AppText variant="row" maxScale={1.4}>
          {label}
        </AppText>
        <AppText variant="detail" color={errorMessage ? 'danger' : 'secondaryText'} maxScale={1.4}>
          {errorMessage ?? hint}
        </AppText>
      </View>
      <IconButton
        icon={Minus}
        label={t('pomodoro.settings.decrease', { label })}
        isDisabled={value <= 1}
        onPress={() => stepValue(-1)}
      />
      <View style={[styles.field, { borderColor: errorMessage ? colors.danger : colors.outline }]}>
        <AppTextInput
          aria-label={label}
          value={text}
          inputMode="numeric"
          maxLength={String(maximum).length}
          selectTextOnFocus
          onChangeText={onChange}
          style={styles.input}
        />
      </View>
      <IconButton
        icon={Plus}
        label={t('pomodoro.settings.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingHorizontal: SPACING.xs },
  field: {
    width: 52,
    flexDirection: 'row',
    marginHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  input: { textAlign: 'center' },
});
