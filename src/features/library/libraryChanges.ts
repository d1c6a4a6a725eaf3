import { itemsDeleted } from '../../store/events';
import { commitChange, type Change } from '../storage/commitChange';
import { pinsChanged, usageReset } from './librarySlice';
import { DELETE_ALL_USAGE, deleteItems, replacePins } from './librarySql';

export function createDeletionChange(itemIds: string[]): Change {
  return { statements: deleteItems(itemIds), action: itemsDeleted(itemIds) };
}

/** Deletes a shortcut or a folder. A folder's apps are kept. */
export const deleteItem = (itemId: string) => commitChange(() => createDeletionChange([itemId]));

/** Moves the item to `slot`, replacing what is there. A null `slot` unpins it. */
export const pinItem = (itemId: string, slot: number | null) =>
  commitChange((state) => {
    const pins = state.library.pins.map((pinnedId, index) => {
      if (index === slot) return itemId;
      return pinnedId === itemId ? null : pinnedId;
    });
    return { statements: replacePins(pins), action: pinsChanged(pins) };
  });

export const resetUsage = () =>
  commitChange(() => ({ statements: [DELETE_ALL_USAGE], action: usageReset() }));
