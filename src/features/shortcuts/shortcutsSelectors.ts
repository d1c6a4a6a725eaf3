import { shallowEqual } from 'react-redux';

import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import { selectAppEntries } from '../apps/appsSelectors';
import type { LibraryItem } from '../library/libraryItem';
import { sortByLabel } from '../library/sortByLabel';
import { selectHasHiddenPackages, selectIsPackageHidden } from '../vault/vaultSlice';
import { getLinkRouting } from './linkHandlers';

/** Every shortcut, including those that open a hidden app. */
export const selectShortcuts = (state: RootState) => state.shortcuts.shortcuts;

export const selectShortcut = (state: RootState, shortcutId: string | null) =>
  selectShortcuts(state).find(({ id }) => id === shortcutId);

/** Android reports no link handler for an app that is disabled or unmounted. */
const selectHasAbsentHiddenApp = createAppSelector(
  [selectAppEntries, selectIsPackageHidden],
  (apps, isPackageHidden) => apps.some((app) => !app.isAvailable && isPackageHidden(app)),
);

const selectVisibleShortcuts = createAppSelector(
  [
    selectShortcuts,
    (state) => state.shortcuts.handlersByLink,
    selectHasHiddenPackages,
    selectHasAbsentHiddenApp,
    selectIsPackageHidden,
  ],
  (shortcuts, handlersByLink, hasHiddenPackages, hasAbsentHiddenApp, isPackageHidden) =>
    shortcuts.filter(({ type, target }) => {
      if (type !== 'chat' || !hasHiddenPackages) return true;
      const handlers = handlersByLink[target];
      // An unresolved link might open a hidden app.
      if (!handlers) return false;
      const routing = getLinkRouting(type, handlers, isPackageHidden);
      if (routing.candidatePackages.length > 0) return true;
      return !routing.hasHiddenCandidate && !hasAbsentHiddenApp;
    }),
  // A new array would rebuild the search index after each look-up.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectShortcutItems = createAppSelector(
  [selectVisibleShortcuts, (state) => state.shortcuts.photoUrisByPhoneNumber],
  (shortcuts, photoUris) =>
    shortcuts.map((shortcut): Extract<LibraryItem, { kind: 'shortcut' }> => ({
      kind: 'shortcut',
      id: shortcut.id,
      label: shortcut.label,
      shortcut,
      photoUri: photoUris[shortcut.target] ?? null,
    })),
);

export const selectSortedShortcutItems = createAppSelector([selectShortcutItems], (items) =>
  sortByLabel(items, ({ label }) => label),
);
