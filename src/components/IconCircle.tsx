import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';

const TONES = {
  neutral: { background: 'control', icon: 'text' },
  accent: { background: 'accentSurface', icon: 'accent' },
  danger: { background: 'dangerSurface', icon: 'danger' },
} as const;

export type IconTone = keyof typeof TONES;

interface IconCircleProps {
  icon: LucideIcon;
  tone?: IconTone;
  size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = 80 }: IconCircleProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[TONES[tone].background] },
      ]}
    >
      <Icon icon={icon} size={size * 0.42} color={TONES[tone].icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
