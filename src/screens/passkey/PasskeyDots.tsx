import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { MIN_PASSKEY_LENGTH } from '../../features/vault/vaultConfig';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

/** The digits come from the launcher's own keypad, so the field needs no text input. */
function NoTextInput() {
  return null;
}

/** Receives only the count, so that the passkey is never in a native view. */
export function PasskeyDots({ digitCount }: { digitCount: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filledStyle = { backgroundColor: colors.accent, borderColor: colors.accent };

  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('vault.digitCount', { count: digitCount })}
    >
      <CodeField
        value={'•'.repeat(digitCount)}
        cellCount={Math.max(MIN_PASSKEY_LENGTH, digitCount)}
        InputComponent={NoTextInput}
        rootStyle={styles.dots}
        renderCell={({ index, symbol }) => (
          <View
            key={index}
            style={[styles.dot, symbol ? filledStyle : { borderColor: colors.outline }]}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: 'center', gap: 18, paddingVertical: SPACING.lg },
  dot: { width: 16, height: 16, borderWidth: 1.5, borderRadius: RADIUS.full },
});
