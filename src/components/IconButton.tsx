import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/createTheme';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  control: { background: 'control', icon: 'text' },
  accent: { background: 'accent', icon: 'onAccent' },
  plain: { background: null, icon: 'text' },
  quiet: { background: null, icon: 'secondaryText' },
  danger: { background: null, icon: 'danger' },
} satisfies Record<string, { background: ColorName | null; icon: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by TalkBack. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'control',
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, icon: iconColor } = VARIANTS[variant];

  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      pressedScale={0.9}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} size={Math.max(20, size * 0.38)} color={iconColor} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  disabled: { opacity: DISABLED_OPACITY },
});
