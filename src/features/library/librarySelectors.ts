import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import { selectVisibleApps } from '../apps/appsSelectors';
import { selectFolderItems } from '../folders/foldersSelectors';
import { selectShortcutItems } from '../shortcuts/shortcutsSelectors';
import { createAppLibraryItem, type LibraryItem, type Usage } from './libraryItem';

export const selectPins = (state: RootState) => state.library.pins;
export const selectUsageById = (state: RootState) => state.library.usageById;

export const selectUsage = (state: RootState, itemId: string): Usage | undefined =>
  selectUsageById(state)[itemId];

const selectAppLibraryItems = createAppSelector([selectVisibleApps], (apps) =>
  apps.map(createAppLibraryItem),
);

/** Every item that may appear outside the vault. */
export const selectVisibleItems = createAppSelector(
  [selectAppLibraryItems, selectShortcutItems, selectFolderItems],
  (apps, shortcuts, folders): LibraryItem[] => [...apps, ...shortcuts, ...folders],
);

const selectVisibleItemsById = createAppSelector(
  [selectVisibleItems],
  (items) => new Map(items.map((item) => [item.id, item])),
);

export const selectVisibleItem = (state: RootState, itemId: string) =>
  selectVisibleItemsById(state).get(itemId);

export function selectVisibleApp(state: RootState, appId: string) {
  const item = selectVisibleItem(state, appId);
  return item?.kind === 'app' ? item.app : undefined;
}

/** One element for each slot. A slot whose item is hidden or absent is null. */
export const selectPinnedItems = createAppSelector(
  [selectPins, selectVisibleItemsById],
  (pins, itemsById) => pins.map((id) => (id === null ? null : (itemsById.get(id) ?? null))),
);
