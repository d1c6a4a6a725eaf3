import type { SqlStatement } from '../../services/Database';
import type { LibraryData } from '../../store/events';
import { upsertApp } from '../apps/appsSql';
import { upsertFolder } from '../folders/foldersSql';
import { replacePins } from '../library/librarySql';
import { upsertShortcut } from '../shortcuts/shortcutsSql';

/** Replaces the shortcuts, folders and pins, and overwrites the rows of `apps`. */
export function replaceLibrary({ apps, shortcuts, folders, pins }: LibraryData): SqlStatement[] {
  return [
    { sql: 'DELETE FROM shortcuts' },
    { sql: 'DELETE FROM folders' },
    ...apps.map(upsertApp),
    ...shortcuts.map(upsertShortcut),
    ...folders.map(upsertFolder),
    ...replacePins(pins),
  ];
}
