import { getItemCodes } from './prefixTable';
import {
  getEncodedLabel,
  listItemLabels,
  searchItems,
  type SearchIndex,
  type SearchOptions,
} from './searchIndex';

interface ShortestDigits {
  digits: string;
  isFirst: boolean;
}

/** Lists every prefix of `codes`, shortest first, and in the order of `codes` within a length. */
function listPrefixes(codes: readonly string[]): Set<string> {
  const prefixes = new Set<string>();
  const maxLength = Math.max(...codes.map((code) => code.length));
  for (let length = 1; length <= maxLength; length++) {
    for (const code of codes) prefixes.add(code.slice(0, length));
  }
  return prefixes;
}

/**
 * Finds the shortest input that ranks the item first or, failing that, highest. If the result limit
 * excludes the item from every input, `digits` is its whole code. If `itemId` is not in `index`,
 * `digits` is empty.
 */
export function findShortestDigits(
  index: SearchIndex,
  itemId: string,
  options: SearchOptions,
): ShortestDigits {
  const itemIndex = index.items.findIndex(({ id }) => id === itemId);
  const item = index.items[itemIndex];
  if (item === undefined) return { digits: '', isFirst: false };

  const encodedLabels = listItemLabels(item).map((label) => getEncodedLabel(index, label));
  const { labelCodes, secondaryCodes } = getItemCodes(itemIndex, encodedLabels);
  let bestDigits = labelCodes[0]!;
  let bestRank = Infinity;
  for (const digits of listPrefixes([...labelCodes, ...secondaryCodes])) {
    const rank = searchItems(index, digits, options).findIndex((result) => result.item === item);
    if (rank === 0) return { digits, isFirst: true };
    if (rank > 0 && rank < bestRank) {
      bestDigits = digits;
      bestRank = rank;
    }
  }
  return { digits: bestDigits, isFirst: false };
}
