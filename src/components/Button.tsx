import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/createTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'control', text: 'text' },
  danger: { background: 'dangerSurface', text: 'danger' },
  dashed: { background: 'card', text: 'text' },
  link: { background: null, text: 'accent' },
  quiet: { background: null, text: 'secondaryText' },
} satisfies Record<string, { background: ColorName | null; text: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const { colors, isMonochrome } = useTheme();
  const { background, text } = VARIANTS[variant];
  const textColor = isDisabled ? 'secondaryText' : text;

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        background && [
          styles.filled,
          { backgroundColor: colors[isDisabled ? 'control' : background] },
        ],
        variant === 'dashed' && [styles.dashed, { borderColor: colors.accent }],
        // Without red, only an outline tells a destructive button from Cancel.
        variant === 'danger' && isMonochrome && [styles.outlined, { borderColor: colors.danger }],
      ]}
    >
      {isBusy && <Spinner color={textColor} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={textColor} />}
      <AppText
        variant="button"
        weight={background ? 'SemiBold' : 'Medium'}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  filled: { minHeight: 54, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
