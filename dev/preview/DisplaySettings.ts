import type { DISPLAY_SIZES } from '../phone/display';
import type { WallpaperName } from './queryOptions';

export interface DisplaySettings {
  sizeName: keyof typeof DISPLAY_SIZES;
  isRotated: boolean;
  wallpaper: WallpaperName;
  /** Whether a focused text input opens the simulated soft keyboard. */
  hasSoftKeyboard: boolean;
}
