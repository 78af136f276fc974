export type Some<Item> = [Item, ...Item[]];

/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => string,
): Map<string, Some<Item>> {
  const groups = new Map<string, Some<Item>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
