export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  input: 12,
  button: 16,
  card: 20,
  sheet: 24,
  keypad: 26,
  full: 999,
} as const;

export const ICON_RADIUS_RATIO = 0.3;
export const MIN_TOUCH_SIZE = 48;
/** Content is centred in a column of this width on a tablet. */
export const MAX_CONTENT_WIDTH = 560;
/** Below this window height, spacing and keys are smaller. */
export const COMPACT_WINDOW_HEIGHT = 680;
export const DISABLED_OPACITY = 0.4;
