import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { DigitKey } from '../../services/LauncherWindow';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { KeypadButton } from './KeypadButton';

const LETTERS: Partial<Record<DigitKey, string>> = {
  // A blank line keeps the digit 1 level with the rest of its row.
  1: '\u00a0',
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
};

interface DigitButtonProps {
  digit: DigitKey;
  hasLetters: boolean;
  isDisabled: boolean;
  onPress: (digit: DigitKey) => void;
}

export const DigitButton = memo(function DigitButton({
  digit,
  hasLetters,
  isDisabled,
  onPress,
}: DigitButtonProps) {
  const { keyColors } = useTheme();
  const { GradientView } = useServices().views;
  const handlePress = useCallback(() => onPress(digit), [digit, onPress]);
  const maxScale = useWindowLayout().isCompact ? 1 : 1.1;
  const letters = hasLetters ? LETTERS[digit] : undefined;

  return (
    <KeypadButton label={digit} isDisabled={isDisabled} onPress={handlePress}>
      <GradientView colors={keyColors.gradient} style={StyleSheet.absoluteFill} />
      <AppText
        variant="heading"
        weight="Medium"
        maxScale={maxScale}
        style={[styles.digit, { color: keyColors.text }]}
      >
        {digit}
      </AppText>
      {letters ? (
        <AppText
          variant="section"
          size={11}
          weight="Medium"
          maxScale={maxScale}
          style={[styles.letters, { color: keyColors.secondaryText }]}
        >
          {letters}
        </AppText>
      ) : null}
    </KeypadButton>
  );
});

const styles = StyleSheet.create({
  digit: { lineHeight: 26 },
  letters: { letterSpacing: 1.4 },
});
