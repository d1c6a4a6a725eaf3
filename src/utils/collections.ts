export function groupBy<Item>(items: Iterable<Item>, getKey: (item: Item) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Returns a copy of `items` that does or does not contain `item`. */
export function setMembership<Item>(items: readonly Item[], item: Item, isMember: boolean): Item[] {
  return isMember ? removeDuplicates([...items, item]) : items.filter((other) => other !== item);
}

/** Returns a copy of `items` in which `item` replaces the one with its id, or is appended. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];
}
