import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { InlineMessage } from './InlineMessage';

interface TextFieldProps extends Omit<AppTextInputProps, 'onBlur'> {
  label: string;
  errorMessage?: string;
  trailing?: ReactNode;
  onBlur?: () => void;
}

export function TextField({
  label,
  errorMessage,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View>
      <AppText variant="section" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.control,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
        ]}
      >
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
        />
        {trailing}
      </View>
      {errorMessage ? <InlineMessage tone="error" text={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
});
