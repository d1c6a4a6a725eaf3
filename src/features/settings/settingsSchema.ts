import { z } from 'zod';

import { DEFAULT_THEME_OPTIONS, THEME_NAMES } from '../../theme/createTheme';
import { FONT_NAMES, LABEL_SIZES } from '../../theme/typography';

export const settingsSchema = z.object({
  theme: z.enum(THEME_NAMES),
  dynamicColor: z.boolean(),
  font: z.enum(FONT_NAMES),
  keypadColor: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .nullable(),
  labelSize: z.enum(LABEL_SIZES),
  quickOpen: z.boolean(),
  learning: z.boolean(),
  /** Package names. */
  mediaAllowList: z.array(z.string()),
  /** Package names that have had their one offer on Home, or were added by hand. */
  knownMediaPackages: z.array(z.string()),
  mutedPackages: z.array(z.string()),
  /** Empty when there is no server. */
  lyricsServerUrl: z.union([z.literal(''), z.string().startsWith('https://')]),
  hasSeenVaultNotice: z.boolean(),
  hasRequestedTimerPermissions: z.boolean(),
  /** The last restore whose settings were applied. See `finishPendingRestore`. */
  appliedRestoreId: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_THEME_OPTIONS,
  quickOpen: false,
  learning: true,
  mediaAllowList: [],
  knownMediaPackages: [],
  mutedPackages: [],
  lyricsServerUrl: '',
  hasSeenVaultNotice: false,
  hasRequestedTimerPermissions: false,
  appliedRestoreId: null,
};
