import { z } from 'zod';

import { THEME_NAMES } from '../../theme/createTheme';
import { FONT_NAMES } from '../../theme/typography';
import { createTextSchema } from '../../utils/textSchema';
import { LAUNCH_DELAYS_SEC, MAX_ALIAS_LENGTH } from '../apps/appEntry';
import { MAX_FOLDER_NAME_LENGTH } from '../folders/folder';
import { PIN_SLOT_COUNT } from '../library/libraryItem';
import { pomodoroSettingsSchema } from '../pomodoro/pomodoroSchemas';
import { DEFAULT_SETTINGS, settingsSchema } from '../settings/settingsSchema';
import { parseTarget } from '../shortcuts/parseTarget';
import { MAX_SHORTCUT_LABEL_LENGTH, SHORTCUT_TYPES } from '../shortcuts/shortcut';

// docs/backup-format.md describes this format.

export const FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 5 * 1024 * 1024;

// Ids become object keys in the store, so `__proto__` must not be one.
const idSchema = z.string().regex(/^[a-z0-9][\w-]{0,99}$/i);
const packageNameSchema = z.string().regex(/^[\w.]{1,255}$/);

/** Profile ids differ between phones, so the file names only the kind of profile. */
const packageSchema = z.object({
  packageName: packageNameSchema,
  profile: z.enum(['personal', 'work']),
});

export const portableSettingsSchema = settingsSchema
  .pick({ dynamicColor: true, keypadColor: true, labelSize: true, quickOpen: true, learning: true })
  .extend({
    // Another version of the app may offer other fonts and themes.
    theme: z.string().pipe(z.enum(THEME_NAMES).catch(DEFAULT_SETTINGS.theme)),
    font: z.string().pipe(z.enum(FONT_NAMES).catch(DEFAULT_SETTINGS.font)),
    mediaAllowList: z.array(packageNameSchema),
    mutedPackages: z.array(packageNameSchema),
  });

const appSchema = packageSchema.extend({
  id: idSchema,
  activityName: z.string().min(1),
  alias: createTextSchema(MAX_ALIAS_LENGTH).nullable(),
  folderId: idSchema.nullable(),
  launchDelaySec: z.literal(LAUNCH_DELAYS_SEC),
});

const shortcutSchema = z
  .object({
    id: idSchema,
    type: z.enum(SHORTCUT_TYPES),
    label: createTextSchema(MAX_SHORTCUT_LABEL_LENGTH),
    target: z.string(),
    createdAt: z.int().nonnegative(),
  })
  .transform((shortcut, context) => {
    const { target, error } = parseTarget(shortcut.type, shortcut.target);
    if (!error) return { ...shortcut, target };
    context.addIssue({ code: 'custom', path: ['target'], message: error });
    return z.NEVER;
  });

const folderSchema = z.object({ id: idSchema, name: createTextSchema(MAX_FOLDER_NAME_LENGTH) });

const pinSchema = z.object({
  slot: z
    .int()
    .min(0)
    .max(PIN_SLOT_COUNT - 1),
  itemId: idSchema,
});

export const backupSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  appVersion: z.string(),
  exportedAt: z.iso.datetime({ offset: true }),
  settings: portableSettingsSchema,
  apps: z.array(appSchema),
  shortcuts: z.array(shortcutSchema),
  folders: z.array(folderSchema),
  pins: z.array(pinSchema),
  hiddenPackages: z.array(packageSchema),
  pomodoroSettings: pomodoroSettingsSchema,
  vaultConfig: z.object({ biometricsAllowed: z.boolean() }),
});

export type Backup = z.output<typeof backupSchema>;
export type BackupPackage = z.output<typeof packageSchema>;
