import { View, type ViewStyle } from 'react-native';

import type { GradientViewProps } from '../../../src/services/NativeViews';

/** Drawn with CSS. Only the direction from `start` to `end` is used, not their distance. */
export function GradientView({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  children,
}: GradientViewProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const gradient = { backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})` };
  return <View style={[style, gradient as ViewStyle]}>{children}</View>;
}
