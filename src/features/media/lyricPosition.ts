import type { LyricLine } from './parseLrc';

/**
 * Returns the index of the last line with `timeMs <= positionMs`, or -1 before the first line.
 * `lines` must be sorted by `timeMs`.
 */
export function findLineIndex(lines: readonly LyricLine[], positionMs: number): number {
  let low = 0;
  let high = lines.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (lines[middle]!.timeMs <= positionMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
