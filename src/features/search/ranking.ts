import { DAY_MS } from '../../constants/time';
import type { Match } from './prefixTable';

export interface RankedItem {
  launchCount: number;
  lastLaunchedAt: number | null;
  pinnedSlot: number | null;
}

export interface SearchOptions {
  nowMs: number;
  isLearningEnabled: boolean;
}

export interface SearchResult<Item> {
  item: Item;
  score: number;
}

const FIRST_WORD_BONUS = 1000;
const HALF_LIFE_MS = 14 * DAY_MS;
/** Above any usage score, so that pinned items come first, in slot order. */
const PINNED_SCORE = Number.MAX_SAFE_INTEGER;

function computeScore(item: RankedItem, isFirstWordMatch: boolean, options: SearchOptions): number {
  if (item.pinnedSlot !== null) return PINNED_SCORE - item.pinnedSlot;
  if (!options.isLearningEnabled) return 0;

  const bonus = isFirstWordMatch ? FIRST_WORD_BONUS : 0;
  if (item.launchCount === 0) return bonus;
  // lastLaunchedAt is in the future after the system clock is set back.
  const elapsedMs = Math.max(0, options.nowMs - (item.lastLaunchedAt ?? options.nowMs));
  return bonus + item.launchCount * 0.5 ** (elapsedMs / HALF_LIFE_MS);
}

/** Returns all of `matches` by descending score. Equal scores keep their order in `matches`. */
export function rankAllMatches<Item extends RankedItem>(
  items: readonly Item[],
  matches: readonly Match[],
  options: SearchOptions,
): SearchResult<Item>[] {
  return matches
    .map(({ itemIndex, isFirstWordMatch }) => {
      const item = items[itemIndex]!;
      return { item, score: computeScore(item, isFirstWordMatch, options) };
    })
    .sort((a, b) => b.score - a.score);
}

/** Returns the first `limit` results of `rankAllMatches` without sorting or allocating the rest. */
export function rankTopMatches<Item extends RankedItem>(
  items: readonly Item[],
  matches: readonly Match[],
  options: SearchOptions,
  limit: number,
): SearchResult<Item>[] {
  const results: SearchResult<Item>[] = [];
  let cutoffScore = -Infinity;
  for (let matchIndex = 0; matchIndex < matches.length; matchIndex++) {
    const match = matches[matchIndex]!;
    const item = items[match.itemIndex]!;
    // Decay only lowers a score, so this bound rejects most matches without computing it.
    const maxScore = item.launchCount + (match.isFirstWordMatch ? FIRST_WORD_BONUS : 0);
    if (maxScore <= cutoffScore && item.pinnedSlot === null) continue;
    const score = computeScore(item, match.isFirstWordMatch, options);
    if (score <= cutoffScore) continue;

    // Insertion sort. Once `results` is full, its last entry is overwritten.
    let resultIndex = Math.min(results.length, limit - 1);
    for (; resultIndex > 0 && results[resultIndex - 1]!.score < score; resultIndex--) {
      results[resultIndex] = results[resultIndex - 1]!;
    }
    results[resultIndex] = { item, score };
    if (results.length === limit) cutoffScore = results[limit - 1]!.score;
  }
  return results;
}
