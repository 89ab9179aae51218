/** Up to `count` items, spread evenly over `items`. */
export function selectEvenly<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  return Array.from({ length: count }).flatMap(
    (_, index) => items[Math.floor(((index + 0.5) * items.length) / count)] ?? [],
  );
}
