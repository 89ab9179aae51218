/** Up to `count` items, spread evenly over `items`. */
export function selectEvenly<Item>(items: Item[], count: number): Item[] {
  const indices = new Set(
    Array.from({ length: count }, (_, index) => Math.floor(((index + 0.5) * items.length) / count)),
  );
  return items.filter((_, index) => indices.has(index));
}
