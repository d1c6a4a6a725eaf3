import Delete from 'lucide-react-native/icons/delete';
import Menu from 'lucide-react-native/icons/menu';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { DigitKey, KeypadKey } from '../../services/LauncherWindow';
import { DISABLED_OPACITY, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { FloatingSurface } from '../FloatingSurface';
import { Icon } from '../Icon';
import { DigitButton } from './DigitButton';
import { KEY_GAP, KeypadButton } from './KeypadButton';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
] as const;

/** The outer height of the keypad, and of the card that replaces it during a focus phase. */
export function useKeypadHeight(): number {
  const keyHeight = useWindowLayout().isCompact ? 46 : 54;
  return 4 * (keyHeight + KEY_GAP) + 2 * SPACING.sm;
}

interface KeypadProps {
  /** The appearance of the bottom-right key, which always reports `ok`. */
  actionKey: 'ok' | 'inactiveOk' | 'menu';
  hasInput: boolean;
  hasLetters?: boolean;
  isDisabled?: boolean;
  onKeyPress: (key: KeypadKey) => void;
  onClear: () => void;
}

export const Keypad = memo(function Keypad({
  actionKey,
  hasInput,
  hasLetters = true,
  isDisabled = false,
  onKeyPress,
  onClear,
}: KeypadProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = useKeypadHeight();
  const handleBackspace = useCallback(() => onKeyPress('backspace'), [onKeyPress]);
  const handleAction = useCallback(() => onKeyPress('ok'), [onKeyPress]);
  const clearAction = useMemo(
    () => ({ label: t('keypad.clear'), onLongPress: onClear }),
    [onClear, t],
  );

  const renderDigit = (digit: DigitKey) => (
    <DigitButton
      key={digit}
      digit={digit}
      hasLetters={hasLetters}
      isDisabled={isDisabled}
      onPress={onKeyPress}
    />
  );

  return (
    <FloatingSurface
      testID="keypad"
      style={[styles.keypad, { height }, isDisabled && styles.disabled]}
    >
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <KeypadButton
          label={t('keypad.delete')}
          isDisabled={isDisabled}
          onPress={handleBackspace}
          longPress={clearAction}
        >
          <Icon icon={Delete} color={hasInput ? 'text' : 'outline'} />
        </KeypadButton>
        {renderDigit('0')}
        <KeypadButton
          label={actionKey === 'menu' ? t('keypad.menu') : t('keypad.ok')}
          isDisabled={isDisabled}
          onPress={handleAction}
        >
          {actionKey === 'ok' && (
            <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent }]} />
          )}
          {actionKey === 'menu' ? (
            <Icon icon={Menu} />
          ) : (
            <AppText
              variant="button"
              size={17}
              maxScale={1.2}
              color={actionKey === 'ok' ? 'onAccent' : 'secondaryText'}
            >
              {t('keypad.ok')}
            </AppText>
          )}
        </KeypadButton>
      </View>
    </FloatingSurface>
  );
});

const styles = StyleSheet.create({
  // The padding and the 1 dp edge add up to SPACING.sm.
  keypad: { padding: SPACING.sm - 1 },
  row: { flex: 1, flexDirection: 'row' },
  disabled: { opacity: DISABLED_OPACITY },
});
