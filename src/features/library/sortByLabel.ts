import { compareEncodedLabels, encodeLabel } from '../search/t9';

/** Returns a copy in the alphabetical order that search uses. Each label is encoded once. */
export function sortByLabel<Item>(
  items: readonly Item[],
  getLabel: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, encodedLabel: encodeLabel(getLabel(item)) }))
    .sort((first, second) => compareEncodedLabels(first.encodedLabel, second.encodedLabel))
    .map(({ item }) => item);
}
