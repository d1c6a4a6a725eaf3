import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import type { LibraryItem } from '../library/libraryItem';
import { selectPins, selectUsageById, selectVisibleItems } from '../library/librarySelectors';
import { selectSettings } from '../settings/settingsSelectors';
import { selectNowMs } from '../system/systemSlice';
import { splitLabelByMatch } from './highlight';
import {
  createSearchIndex,
  searchItems,
  type SearchIndex,
  type SearchItem,
  type SearchOptions,
} from './searchIndex';
import { findShortestDigits } from './shortestDigits';

export const VAULT_CODE = '0000';
const QUICK_OPEN_MIN_DIGITS = 2;

interface IndexedItem extends SearchItem {
  libraryItem: LibraryItem;
}

type LibraryIndex = SearchIndex<IndexedItem>;

export const selectDigits = (state: RootState) => state.search.digits;
export const selectHasInput = (state: RootState) => selectDigits(state) !== '';

const selectIndexedItems = createAppSelector(
  [selectVisibleItems, selectUsageById, selectPins],
  (items, usageById, pins) =>
    items.map((item): IndexedItem => {
      const usage = usageById[item.id];
      const slot = pins.indexOf(item.id);
      return {
        id: item.id,
        label: item.label,
        alternateLabel: item.kind === 'app' && item.app.alias ? item.app.label : undefined,
        launchCount: usage?.launchCount ?? 0,
        lastLaunchedAt: usage?.lastLaunchedAt ?? null,
        pinnedSlot: slot >= 0 ? slot : null,
        libraryItem: item,
      };
    }),
);

// Passed to the next build, which reuses its encoded labels.
let previousIndex: LibraryIndex | undefined;

export const selectSearchIndex = createAppSelector([selectIndexedItems], (items) => {
  previousIndex = createSearchIndex(items, previousIndex);
  return previousIndex;
});

export const selectSearchOptions = createAppSelector(
  [selectNowMs, (state) => selectSettings(state).learning],
  (nowMs, isLearningEnabled): SearchOptions => ({ nowMs, isLearningEnabled }),
);

export function searchLibrary(index: LibraryIndex, digits: string, options: SearchOptions) {
  return searchItems(index, digits, options).map(({ item }) => ({
    item: item.libraryItem,
    isPinned: item.pinnedSlot !== null,
    /** A function, so that only rendered rows of a long list are split. */
    getLabelSegments: () => splitLabelByMatch(index, item.label, digits),
  }));
}

export type LibraryResult = ReturnType<typeof searchLibrary>[number];

const NO_RESULTS: LibraryResult[] = [];

const selectResultsForInput = createAppSelector(
  [selectSearchIndex, selectDigits, selectSearchOptions],
  searchLibrary,
);

/** Does not touch the index while the input is empty, so the first frame does not wait for it. */
export const selectResults = (state: RootState) =>
  selectHasInput(state) ? selectResultsForInput(state) : NO_RESULTS;

export const selectShortestDigits = createAppSelector(
  [selectSearchIndex, (_state, itemId: string) => itemId, selectSearchOptions],
  findShortestDigits,
);

/** The item that Quick Open is about to launch, if any. */
export function selectQuickOpenItem(state: RootState): LibraryItem | null {
  const { digits, isQuickOpenArmed } = state.search;
  if (!isQuickOpenArmed || !selectSettings(state).quickOpen) return null;
  if (digits.length < QUICK_OPEN_MIN_DIGITS || /^0+$/.test(digits)) return null;

  const [first, second] = selectResults(state);
  if (!first || second) return null;
  const isCall = first.item.kind === 'shortcut' && first.item.shortcut.type === 'call';
  return isCall ? null : first.item;
}
