import { useTheme } from '../theme/ThemeContext';

/** The largest font scale at which the default layouts fit a narrow phone. */
const MAX_REGULAR_FONT_SCALE = 1.3;

export function useHasLargeText(): boolean {
  return useTheme().fontScale > MAX_REGULAR_FONT_SCALE;
}
