import { createPrefixTable, findMatches, getItemCodes, type PrefixTable } from './prefixTable';
import {
  rankAllMatches,
  rankTopMatches,
  type RankedItem,
  type SearchOptions,
  type SearchResult,
} from './ranking';
import { compareEncodedLabels, compareStrings, encodeLabel, type EncodedLabel } from './t9';

export type { SearchOptions, SearchResult };

export interface SearchItem extends RankedItem {
  id: string;
  label: string;
  /** A second name that also matches, such as the original name of a renamed app. */
  alternateLabel?: string;
}

export interface SearchIndex<Item extends SearchItem = SearchItem> {
  readonly items: readonly Item[];
  /** Holds the labels of `items` and no others. */
  readonly encodedLabels: ReadonlyMap<string, EncodedLabel>;
  /** Independent of usage and pins. Matches are in alphabetical order, which breaks score ties. */
  readonly prefixTable: PrefixTable;
}

export const SHORT_INPUT_MAX_LENGTH = 3;
export const SHORT_INPUT_RESULT_LIMIT = 8;

function hasSameLabels(items: readonly SearchItem[], otherItems: readonly SearchItem[]): boolean {
  return (
    items.length === otherItems.length &&
    items.every((item, itemIndex) => {
      const otherItem = otherItems[itemIndex]!;
      return (
        item.id === otherItem.id &&
        item.label === otherItem.label &&
        item.alternateLabel === otherItem.alternateLabel
      );
    })
  );
}

export function listItemLabels({ label, alternateLabel }: SearchItem): string[] {
  return alternateLabel === undefined ? [label] : [label, alternateLabel];
}

/** Encodes `label` only if `index` does not hold it. */
export function getEncodedLabel(index: SearchIndex | undefined, label: string): EncodedLabel {
  return index?.encodedLabels.get(label) ?? encodeLabel(label);
}

/**
 * Reuses the encodings of `previousIndex`. If `items` has the same ids and labels in the same
 * order, as after a launch or a pin, the prefix table is reused too.
 */
export function createSearchIndex<Item extends SearchItem>(
  items: readonly Item[],
  previousIndex?: SearchIndex<Item>,
): SearchIndex<Item> {
  if (previousIndex && hasSameLabels(items, previousIndex.items))
    return { ...previousIndex, items };

  const encodedLabels = new Map<string, EncodedLabel>();
  const entries = items.map((item, itemIndex) => {
    const encodings = listItemLabels(item).map((label) => getEncodedLabel(previousIndex, label));
    for (const encoding of encodings) encodedLabels.set(encoding.label, encoding);
    return { id: item.id, encoding: encodings[0]!, codes: getItemCodes(itemIndex, encodings) };
  });
  entries.sort(
    (a, b) => compareEncodedLabels(a.encoding, b.encoding) || compareStrings(a.id, b.id),
  );
  return {
    items,
    encodedLabels,
    prefixTable: createPrefixTable(entries.map(({ codes }) => codes)),
  };
}

export function searchItems<Item extends SearchItem>(
  index: SearchIndex<Item>,
  digits: string,
  options: SearchOptions,
): SearchResult<Item>[] {
  const matches = findMatches(index.prefixTable, digits);
  return digits.length <= SHORT_INPUT_MAX_LENGTH
    ? rankTopMatches(index.items, matches, options, SHORT_INPUT_RESULT_LIMIT)
    : rankAllMatches(index.items, matches, options);
}
