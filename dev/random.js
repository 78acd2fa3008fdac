import { createHash } from 'node:crypto';
import { xoroshiro128plus } from 'pure-rand';

/** @typedef {ReturnType<typeof seededRandom>} Random */

/**
 * Dice that always roll the same for the same seed.
 * @param {string} seed
 */
export function seededRandom(seed) {
  const generator = xoroshiro128plus(createHash('sha1').update(seed).digest().readInt32LE());
  // The first rolls after seeding resemble each other.
  generator.unsafeJump();

  const between = (low, high) => low + ((generator.unsafeNext() >>> 0) / 2 ** 32) * (high - low);
  const integer = (low, high) => Math.floor(between(low, high + 1));

  return {
    between,
    integer,
    chance: (probability) => between(0, 1) < probability,
    pick: (items) => items[integer(0, items.length - 1)],
    /** Bell-shaped, and never more than `reach` from the middle. */
    around: (middle, reach) => middle + (between(-reach, reach) + between(-reach, reach)) / 2,
    /** The index of one of the weights, in proportion to it. */
    weighted(weights) {
      let rest = between(0, 1) * weights.reduce((sum, weight) => sum + weight);
      return weights.findIndex((weight) => (rest -= weight) < 0);
    },
    shuffle: (items) =>
      items
        .map((item) => ({ item, order: between(0, 1) }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  };
}
