import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '../theme/createTheme';
import { useTheme } from '../theme/ThemeContext';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
  /** Read by TalkBack, which otherwise skips the spinner. */
  label?: string;
}

export function Spinner({ color = 'accent', size, label }: SpinnerProps) {
  const { colors } = useTheme();
  // On Android, `ActivityIndicator` ignores `aria-` props, so views carry them.
  const indicator = (
    <View aria-hidden>
      <ActivityIndicator size={size} color={colors[color]} />
    </View>
  );
  if (!label) return indicator;
  return (
    <View accessible role="progressbar" aria-label={label}>
      {indicator}
    </View>
  );
}
