function mix(state, value) {
  const spread = Math.imul(state ^ value, 0x9e3779b1);
  const folded = Math.imul(spread ^ (spread >>> 15), 0x85ebca6b);
  return folded ^ (folded >>> 13);
}

/**
 * A number from 0 up to 1 that looks random, and is always the same for the same integers. It
 * keeps no state, so a price does not depend on which other hotels were asked about.
 */
export const chance = (first, second, third = 0) =>
  (mix(mix(mix(1, first), second), third) >>> 0) / 2 ** 32;
