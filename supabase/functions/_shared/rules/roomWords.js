import {
  ACCESS_AIDS,
  BED_SIZES,
  BUILDINGS,
  CLASSES,
  FEATURES,
  FILLERS,
  KINDS,
  RATE_NOUNS,
  RATE_TERMS,
  SPELLINGS,
  VIEW_EXTENTS,
} from './roomVocabulary.js';
import { foldText } from './text.js';

const LONGEST_PHRASE = 4;
// Shorter words that differ by a letter are too often different words.
const MENDABLE = /^[a-z]{7,13}$/;
const RATE_TERM = '<term>';
const RATE_NOUN = '<noun>';

const FLOOR_AREA = /\d[\d.,\s–-]{0,12}(?:sq\.? ?(?:m|ft)\b|m2\b|(?:m|ft)²|square \w+)/gi;
const PARTY =
  /\b(?:(?:up to |max )?\d+ (?:adults?|child|children|guests?|people|persons?|pax)|(?:sleeps|capacity) \d+)\b/g;

/** The words that we know to describe a room. Any other is taken as part of its own name. */
export const KNOWN_WORDS = new Set([
  ...['room', 'bed', 'beds', 'bedroom', 'sofa', 'view', 'floor', 'standard'],
  ...[CLASSES, KINDS, BED_SIZES, FEATURES, ACCESS_AIDS, VIEW_EXTENTS, BUILDINGS].flat(),
]);

// Looked up without spaces, so that "sofabed", "de luxe" and "doub le" need no entries.
const MEANINGS = new Map(
  [
    ...[...KNOWN_WORDS].map((word) => [word, [word]]),
    ...Object.entries(SPELLINGS).map(([meaning, others]) => [meaning, [meaning, ...others]]),
    [RATE_TERM, RATE_TERMS],
    [RATE_NOUN, RATE_NOUNS],
    ['', FILLERS],
  ].flatMap(([meaning, phrases]) => phrases.map((text) => [text.replace(/[\s-]/g, ''), meaning])),
);

const withOneLetterLess = (word) =>
  [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1));

// Two words are one slip apart if dropping at most a letter from each makes them equal.
const SLIPS = new Map(
  [...KNOWN_WORDS, 'breakfast', 'refundable', 'cancellation']
    .filter((word) => MENDABLE.test(word))
    .flatMap((word) => [word, ...withOneLetterLess(word)].map((slip) => [slip, word])),
);

function mended(word) {
  if (MEANINGS.has(word) || !MENDABLE.test(word)) return word;
  return SLIPS.get([word, ...withOneLetterLess(word)].find((slip) => SLIPS.has(slip))) ?? word;
}

function translate(words) {
  const meanings = [];
  for (let at = 0; at < words.length;) {
    const phrase = words.slice(at, at + LONGEST_PHRASE);
    while (phrase.length > 1 && !MEANINGS.has(phrase.join(''))) phrase.pop();
    meanings.push(MEANINGS.get(phrase.join('')) ?? words[at]);
    at += phrase.length;
  }
  return meanings.filter(Boolean).join(' ').replace(PARTY, '').split(' ');
}

const isRate = (word) => word === RATE_TERM || word === RATE_NOUN;

function withoutRate(words, isFirstClause) {
  const roomEnd = words.map((word) => KNOWN_WORDS.has(word)).lastIndexOf(true) + 1;
  const rateStart = words.findIndex((word, at) => at >= roomEnd && isRate(word));
  if (words[rateStart] === RATE_NOUN && roomEnd === 0 && !isFirstClause) return [];
  return (rateStart < 0 ? words : words.slice(0, rateStart)).filter((word) => !isRate(word));
}

const wordsOf = (clause) =>
  foldText(clause)
    .replace(/(\d+)(?:(?:st|nd|rd|th)\b)?/g, ' $1 ')
    .split(' ')
    .filter(Boolean)
    .map(mended);

/**
 * A seller's name for a room in our own vocabulary, without what it says about the rate.
 * "DLX Two Queens, Seaview - BB" gives "deluxe 2 queen , sea view".
 */
export const plainWording = (name) =>
  name
    .replace(FLOOR_AREA, ' ')
    .replace(/\bw\/o\b/gi, ' without ')
    .replace(/\bw\//gi, ' with ')
    .replace(/\//g, ' or ')
    .replace(/&amp;|[&+]/g, ' and ')
    .split(/[,;:|·•()[\]\n]|\s[-–—]|[-–—]\s/)
    .map((clause, index) => withoutRate(translate(wordsOf(clause)), index === 0))
    .map((words) => words.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(' , ');
