import type { Metrics } from 'react-native-safe-area-context';

export interface DisplaySize {
  width: number;
  height: number;
}

export const DISPLAY_SIZES = {
  phone: { width: 384, height: 832 },
  small: { width: 320, height: 568 },
  tablet: { width: 800, height: 1280 },
} satisfies Record<string, DisplaySize>;

export const STATUS_BAR_HEIGHT = 32;
export const GESTURE_BAR_HEIGHT = 20;

export function getSafeAreaMetrics(size: DisplaySize): Metrics {
  return {
    frame: { x: 0, y: 0, ...size },
    insets: { top: STATUS_BAR_HEIGHT, bottom: GESTURE_BAR_HEIGHT, left: 0, right: 0 },
  };
}
