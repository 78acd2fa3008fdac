import { indexBy } from './roomCollections.js';
import { FURNISHINGS } from './roomNoise.js';
import { DWELLINGS, KNOWN_WORDS, list, SIGHTS } from './roomVocabulary.js';

// Shorter words that differ by a letter are too often different words.
const CORRECTABLE = /^[a-z]{7,13}$/;
const MIN_SKELETON_LENGTH = 4;
const MIN_TRUNCATED_LENGTH = 6;
const MIN_PART_LENGTH = 3;

const ROOM_WORDS = new Set([...KNOWN_WORDS, ...SIGHTS]);
const RATE_WORDS = list('breakfast, refundable, cancellation, complimentary');
// Words that the vocabulary has only as a phrase, or in one.
const PHRASE_WORDS = list('sofabed, nonsmoking, ground');

const listDeletions = (word) =>
  [...word].map((_, index) => word.slice(0, index) + word.slice(index + 1));

/** The first letter of `word` and its other consonants, without doubled letters. */
const getSkeleton = (word) =>
  word[0] +
  word
    .replace(/([a-z])\1/g, '$1')
    .slice(1)
    .replace(/[aeiou]/g, '');

// Two words are one typo apart if deleting at most a letter from each makes them equal.
// "Healing" and "soaking" are that close to two words that change what a room is.
const WORDS_BY_TYPO = new Map(
  [...KNOWN_WORDS, ...RATE_WORDS]
    .filter((word) => /^[a-z]{6,}$/.test(word) && word !== 'hearing' && word !== 'smoking')
    .flatMap((word) => [word, ...listDeletions(word)].map((typo) => [typo, word])),
);

const WORDS_BY_SKELETON_PREFIX = indexBy(
  [...ROOM_WORDS, ...RATE_WORDS, ...FURNISHINGS, ...PHRASE_WORDS].filter((word) =>
    /^[a-z]+$/.test(word),
  ),
  (word) => [getSkeleton(word).slice(0, MIN_SKELETON_LENGTH)],
);

const getAnagramKey = (word) => word[0] + [...word].sort().join('') + word[word.length - 1];
const WORDS_BY_ANAGRAM = new Map([...ROOM_WORDS].map((word) => [getAnagramKey(word), word]));

function isSubsequence(letters, word) {
  let matchCount = 0;
  for (const letter of word) if (letter === letters[matchCount]) matchCount += 1;
  return matchCount === letters.length;
}

function correctTypo(word) {
  const transposed = WORDS_BY_ANAGRAM.get(getAnagramKey(word));
  if (transposed) return [transposed];
  if (!CORRECTABLE.test(word)) return null;
  const typo = [word, ...listDeletions(word)].find((variant) => WORDS_BY_TYPO.has(variant));
  const correction = WORDS_BY_TYPO.get(typo);
  // Few typos are in the first letter, and a "Residential Suite" is not the presidential one.
  return correction?.[0] === word[0] ? [correction] : null;
}

// Reservation systems shorten a word by dropping its vowels or its end: "MICROWV", "REFRIG".
function expandAbbreviation(word) {
  const skeleton = getSkeleton(word);
  if (skeleton.length < MIN_SKELETON_LENGTH) return null;
  const candidates = WORDS_BY_SKELETON_PREFIX.get(skeleton.slice(0, MIN_SKELETON_LENGTH)) ?? [];
  const matchesSkeleton = (other) =>
    word.length < MIN_TRUNCATED_LENGTH ? other === skeleton : other.startsWith(skeleton);
  const matches = candidates.filter(
    (candidate) => matchesSkeleton(getSkeleton(candidate)) && isSubsequence(word, candidate),
  );
  return matches.length === 1 ? matches : null;
}

// "Lakeview", and fields that a seller concatenated: "with BalconyCity View".
function splitCompound(word) {
  // "Riverside" is one word, and "side" alone would be read as the extent of a view.
  if (word.endsWith('side')) return null;
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index += 1) {
    const prefix = word.slice(0, index);
    if (!ROOM_WORDS.has(prefix)) continue;
    const suffix = word.slice(index);
    // Two sights, as in "Parkland", form a proper name.
    if ((KNOWN_WORDS.has(prefix) ? ROOM_WORDS : KNOWN_WORDS).has(suffix)) return [prefix, suffix];
  }
  return null;
}

/** The vocabulary words that `word` misspells, abbreviates or concatenates; otherwise `[word]`. */
export function correctSpelling(word) {
  if (word.length < MIN_SKELETON_LENGTH) return [word];
  if (ROOM_WORDS.has(word) || DWELLINGS.includes(word)) return [word];
  return correctTypo(word) ?? expandAbbreviation(word) ?? splitCompound(word) ?? [word];
}

/**
 * A comparison key for a proper name. It equates "Favorite" with "Favourite" and "Maharajah" with
 * "Maharaja", but keeps the ending that distinguishes "Maharana" from "Maharani".
 */
export function normalizeProperName(word) {
  if (!CORRECTABLE.test(word)) return word;
  const stem = word.replace(/[hs]$/, '');
  return getSkeleton(stem) + stem.slice(-1);
}
