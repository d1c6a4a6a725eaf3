import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/ThemeContext';

const DOT_CENTERS = [8, 31, 54];

export function Logo({ size = 62 }: { size?: number }) {
  const { colors } = useTheme();
  const dots = DOT_CENTERS.flatMap((cy) => DOT_CENTERS.map((cx) => ({ cx, cy })));
  return (
    <Svg width={size} height={size} viewBox="0 0 62 62">
      {dots.map((dot, index) => (
        <Circle
          key={index}
          {...dot}
          r={8}
          fill={index === dots.length - 1 ? colors.accent : colors.text}
        />
      ))}
    </Svg>
  );
}
