import { getAppName, type AppEntry } from '../apps/appEntry';
import type { Folder } from '../folders/folder';
import type { Shortcut } from '../shortcuts/shortcut';

export const PIN_SLOT_COUNT = 4;

/** An item id, or null, for each slot. */
export type Pins = (string | null)[];

export interface Usage {
  launchCount: number;
  lastLaunchedAt: number;
}

export type UsageById = Record<string, Usage>;

/** Anything that the keypad can find, pin and open. */
export type LibraryItem = { id: string; label: string } & (
  | { kind: 'app'; app: AppEntry }
  | { kind: 'shortcut'; shortcut: Shortcut; photoUri: string | null }
  | { kind: 'folder'; folder: Folder; appCount: number }
);

export function createAppLibraryItem(app: AppEntry): LibraryItem {
  return { kind: 'app', id: app.id, label: getAppName(app), app };
}

export function createPins(getItemId: (slot: number) => string | undefined): Pins {
  return Array.from({ length: PIN_SLOT_COUNT }, (_, slot) => getItemId(slot) ?? null);
}
