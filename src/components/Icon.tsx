import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import type { ColorName } from '../theme/createTheme';
import { useTheme } from '../theme/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  strokeWidth = 1.8,
}: IconProps) {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />;
});
