import { createAction } from '@reduxjs/toolkit';

import type { AppEntry } from '../features/apps/appEntry';
import type { Folder } from '../features/folders/folder';
import type { Pins, UsageById } from '../features/library/libraryItem';
import type { PomodoroSettings } from '../features/pomodoro/pomodoroSchemas';
import type { Settings } from '../features/settings/settingsSchema';
import type { Shortcut } from '../features/shortcuts/shortcut';
import type { Todo } from '../features/todos/todo';
import type { WidgetStack } from '../features/widgets/widgetLayout';
import type { TimeFormat } from '../services/SystemClock';

// Actions that several slices handle.

export interface LibraryData {
  apps: AppEntry[];
  shortcuts: Shortcut[];
  folders: Folder[];
  pins: Pins;
}

export interface DatabaseContent extends LibraryData {
  usageById: UsageById;
  todos: Todo[];
  widgetStacks: WidgetStack[];
}

export interface RestoredSettings {
  restoreId: string;
  settings: Partial<Settings>;
  pomodoroSettings: PomodoroSettings;
}

export const homePressed = createAction('system/homePressed');
export const foregroundChanged = createAction<boolean>('system/foregroundChanged');
export const clockUpdated = createAction<{ nowMs: number; timeFormat: TimeFormat }>(
  'system/clockUpdated',
);

export const databaseLoaded = createAction<DatabaseContent>('storage/databaseLoaded');
/** The payload is the ids of apps, shortcuts or folders. */
export const itemsDeleted = createAction<string[]>('library/itemsDeleted');
export const itemLaunched = createAction('library/itemLaunched');

export const libraryRestored = createAction<LibraryData & { hiddenKeys: string[] }>(
  'backup/libraryRestored',
);
export const settingsRestored = createAction<RestoredSettings>('backup/settingsRestored');
