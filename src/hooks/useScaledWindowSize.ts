import { useTheme } from '../theme/ThemeContext';
import { useWindowLayout } from './useWindowLayout';

/** The window's size divided by the font scale, to compare with what a layout needs at font scale 1. */
export function useScaledWindowSize() {
  const { contentWidth, height } = useWindowLayout();
  const { fontScale } = useTheme();
  return { contentWidth: contentWidth / fontScale, height: height / fontScale };
}
