import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { COMPACT_WINDOW_HEIGHT, MAX_CONTENT_WIDTH } from '../theme/scales';

export function useWindowLayout() {
  const { width, height } = useSafeAreaFrame();
  return {
    width,
    height,
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH),
    isCompact: height < COMPACT_WINDOW_HEIGHT,
    isLandscape: width > height,
  };
}
