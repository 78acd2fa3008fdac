export const hasAny = (words, candidates) => words.some((word) => candidates.includes(word));

/** Maps each key that `getKeys` returns for an item to all the `items` with that key. */
export function indexBy(items, getKeys) {
  const index = new Map();
  for (const item of items) {
    for (const key of getKeys(item)) {
      if (!index.has(key)) index.set(key, []);
      index.get(key).push(item);
    }
  }
  return index;
}
