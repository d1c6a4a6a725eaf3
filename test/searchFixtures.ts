import { DAY_MS } from '../src/constants/time';
import type { SearchItem, SearchOptions } from '../src/features/search/searchIndex';

export const SEARCH_OPTIONS: SearchOptions = {
  nowMs: Date.UTC(2026, 0, 1),
  isLearningEnabled: true,
};

export function createItem(label: string, fields: Partial<SearchItem> = {}): SearchItem {
  return { id: label, label, launchCount: 0, lastLaunchedAt: null, pinnedSlot: null, ...fields };
}

export function createLaunchedItem(label: string, launchCount: number, daysAgo = 0): SearchItem {
  return createItem(label, {
    launchCount,
    lastLaunchedAt: SEARCH_OPTIONS.nowMs - daysAgo * DAY_MS,
  });
}

/** Creates `prefix` + "a", `prefix` + "b" and so on, in alphabetical order. */
export function createItemSeries(prefix: string, itemCount: number): SearchItem[] {
  const suffixes = [...'abcdefghijklmnopqrstuvwxyz'].slice(0, itemCount);
  return suffixes.map((suffix) => createItem(prefix + suffix));
}
