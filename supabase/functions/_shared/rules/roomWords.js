import {
  AUDIENCES,
  FILLERS,
  PERK_OPENERS,
  PLAN_WORDS,
  PROSE_MARKERS,
  RATE_NOUNS,
  RATE_TERMS,
  RESTRICTION_WORDS,
} from './roomNoise.js';
import { normalizeNotation } from './roomNotation.js';
import {
  ACCESS_AIDS,
  BED_SIZES,
  BUILDINGS,
  CLASSES,
  FEATURES,
  KINDS,
  SIGHTS,
  SPELLINGS,
  VIEW_EXTENTS,
} from './roomVocabulary.js';
import { foldText } from './text.js';

const LONGEST_PHRASE = 4;
const LONGEST_OWN_NAME = 2;
const MIN_ADVERTISING_WORDS = 4;
const SQUARE_FEET_IN_A_METRE = 10.764;
// Shorter words that differ by a letter are too often different words.
const MENDABLE = /^[a-z]{7,13}$/;
const RATE_TERM = '<term>';
const RATE_NOUN = '<noun>';
const PERKS = '<perks>';

const FLOOR_AREA = /\d[\d.,\s–-]{0,12}(?:sq\.? ?(?:m|ft)\b|m2\b|(?:m|ft)²|square (?:me|f)\w+)/gi;
const FURNISHING = /\b(?:wi-?fi|hdtvs?|refrigerator|fridge|microwave|coffee[ -](?:tea|maker))\b/;
const FURNISHINGS_START = new RegExp(`${FLOOR_AREA.source}|${FURNISHING.source}`, 'i');
const SEASON = /\b(room|bedroom|suite|villa) (?:20)?[23]\d\/(?:20)?[23]\d\s*$/i;
const PARTY =
  /\b(?:(?:up to |max |\d (?:or|to) )?\d+ (?:adults?|child|children|guests?|people|persons?|pax)|(?:sleeps|capacity) \d+)\b/g;

/** The words that we know to describe a room. Any other is taken as part of its own name. */
export const KNOWN_WORDS = new Set([
  ...['room', 'bed', 'beds', 'bedroom', 'sofa', 'large-bed', 'view', 'floor', 'standard'],
  ...[CLASSES, KINDS, BED_SIZES, FEATURES, ACCESS_AIDS, VIEW_EXTENTS, BUILDINGS].flat(),
]);

export const hasAny = (words, some) => words.some((word) => some.includes(word));

const EXTENT = `(?:(?:${VIEW_EXTENTS.join('|')}) )?`;
const NAMED_PLACE = `${EXTENT}(?:\\S+ (?:or|and) )?\\S+ (?:side view|view|floor|${BUILDINGS.join('|')})`;
const FACT = [...KNOWN_WORDS].filter((word) => !VIEW_EXTENTS.includes(word)).join('|');
const KNOWN_PHRASE = `(?:(?:or|and|with|no|without|\\d) )*(?:${FACT})`;
const GIST = new RegExp(
  ` (?:${EXTENT}view of \\S+|${NAMED_PLACE}(?! of )|${KNOWN_PHRASE})(?= )`,
  'g',
);
const PLAN = new RegExp(` (?:\\d+ nights?|${PLAN_WORDS.join('|')}) `);
const LOOSE_END = /(?:^| )(?:with|and|or)$/;

// Looked up without spaces, so that "sofabed", "de luxe" and "doub le" need no entries.
const MEANINGS = new Map(
  [
    ...[...KNOWN_WORDS].map((word) => [word, [word]]),
    ...SIGHTS.map((sight) => [`${sight} view`, [`${sight} view`]]),
    ...Object.entries(SPELLINGS).map(([meaning, others]) => [meaning, [meaning, ...others]]),
    [RATE_TERM, RATE_TERMS],
    [RATE_NOUN, RATE_NOUNS],
    [PERKS, PERK_OPENERS],
    ['', FILLERS],
  ].flatMap(([meaning, phrases]) => phrases.map((text) => [text.replace(/[\s-]/g, ''), meaning])),
);

const withOneLetterLess = (word) =>
  [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1));

// Two words are one slip apart if dropping at most a letter from each makes them equal.
// "Healing" and "soaking" are that close to two words that change what a room is.
const SLIPS = new Map(
  [...KNOWN_WORDS, 'breakfast', 'refundable', 'cancellation']
    .filter((word) => MENDABLE.test(word) && word !== 'hearing' && word !== 'smoking')
    .flatMap((word) => [word, ...withOneLetterLess(word)].map((slip) => [slip, word])),
);

function mended(word) {
  if (MEANINGS.has(word) || !MENDABLE.test(word)) return word;
  const meant = SLIPS.get([word, ...withOneLetterLess(word)].find((slip) => SLIPS.has(slip)));
  // Few slips are in the first letter, and a "Residential Suite" is not the presidential one.
  return meant?.[0] === word[0] ? meant : word;
}

function translate(words) {
  const meanings = [];
  for (let at = 0; at < words.length;) {
    const phrase = words.slice(at, at + LONGEST_PHRASE);
    while (phrase.length > 1 && !MEANINGS.has(phrase.join(''))) phrase.pop();
    meanings.push(MEANINGS.get(phrase.join('')) ?? words[at]);
    at += phrase.length;
  }
  return meanings.filter(Boolean).join(' ').replace(PARTY, '').split(' ').filter(Boolean);
}

const isRate = (word) => word === RATE_TERM || word === RATE_NOUN || word === PERKS;
const hasPlanWord = (words) => PLAN.test(` ${words.join(' ')} `);
const isKnown = (word) => KNOWN_WORDS.has(word);

// Prose about perks and furnishings counts only where it says something that we know.
const gist = (words) => (` ${words.join(' ')} `.match(GIST) ?? []).join('').split(' ').slice(1);

function withoutRate(clause) {
  const perks = clause.indexOf(PERKS);
  const words = perks < 0 ? clause : [...clause.slice(0, perks), ...gist(clause.slice(perks))];
  const roomEnd = words.map(isKnown).lastIndexOf(true) + 1;
  const rateStart = words.findIndex((word, at) => at >= roomEnd && isRate(word));
  return (rateStart < 0 ? words : words.slice(0, rateStart)).filter((word) => !isRate(word));
}

// In "Suite - Picasso half board" the unknown word is the room's name. It is the rate's only
// where it names an offer, or where a clause about the rate came between it and the room.
function isAllRate(words, at, clauses) {
  const isAudience = (word, next) =>
    AUDIENCES.includes(word) && (next === RATE_NOUN || PLAN_WORDS.includes(next));
  const isAboutRoom = (word, index) =>
    isKnown(word) && (at === 0 || (word !== 'room' && !isAudience(word, words[index + 1])));
  if (words.some(isAboutRoom)) return false;

  const rateStart = words.findIndex(isRate);
  const namesOffer = words[rateStart] === RATE_NOUN && !words.slice(1, rateStart).includes('with');
  const isPlan = namesOffer || hasPlanWord(words);
  if (at === 0) return isPlan && clauses.flat().some(isKnown);
  const followsRate = at > 1 && clauses[at - 1].some(isRate);
  return isPlan || (rateStart >= 0 && followsRate);
}

const aboutTheRoom = (clauses) =>
  clauses.filter((words, at) => !isAllRate(words, at, clauses)).map(withoutRate);

const wordsOf = (clause) =>
  foldText(clause)
    .replace(/(\d+)(?:(?:st|nd|rd|th)\b)?/g, ' $1 ')
    .split(' ')
    .filter(Boolean)
    .map(mended);

const clausesOf = (text) =>
  normalizeNotation(text)
    .replace(FLOOR_AREA, ' ')
    .replace(/<\/?[a-z]+ ?\/?>|&nbsp;|[™®]/gi, ' ')
    .replace(SEASON, '$1')
    .replace(/\(s\)|&#0?39;|&apos;/gi, '')
    .replace(/\bw\/o\b/gi, ' without ')
    .replace(/\bw[/\\]/gi, ' with ')
    .replace(/\//g, ' or ')
    .replace(/&amp;|[&+]/g, ' and ')
    .split(/[,;:|·•()[\]\n]|\s[-–—]|[-–—]\s/)
    .map((clause) => translate(wordsOf(clause)))
    .filter((words) => words.length > 0);

// "Just steps from the old market": too long for a proper name, and with no fact about the room.
function isAdvertising(text) {
  const words = clausesOf(text).flatMap(withoutRate);
  if (words.some(isKnown) || hasAny(words, RESTRICTION_WORDS)) return false;
  return words.length >= MIN_ADVERTISING_WORDS && hasAny(words, PROSE_MARKERS);
}

function removeAdvertising(name) {
  const [title, ...suffixes] = name.split(/ [-–—] /);
  if (suffixes.length === 0 || !clausesOf(title).flat().some(isKnown)) return name;
  return [title, ...suffixes.filter((suffix) => !isAdvertising(suffix))].join(' - ');
}

// Reservation systems give a room's name, then perhaps its floor area, then its furnishings.
function withoutFurnishings(name) {
  const clauses = aboutTheRoom(clausesOf(name));
  const listIndex = name.search(FURNISHINGS_START);
  if (listIndex < 0) return clauses;
  const title = aboutTheRoom(clausesOf(name.slice(0, listIndex)));
  const rest = aboutTheRoom(clausesOf(name.slice(listIndex)));
  const kept = rest.map(gist);
  const isProse = rest.flat().length - kept.flat().length > LONGEST_OWN_NAME;
  return isProse && title.flat().some(isKnown) ? [...title, ...kept] : clauses;
}

/**
 * A seller's name for a room in our own vocabulary, without what it says about the rate.
 * "DLX Two Queens, Seaview - BB" gives "deluxe 2 queen , sea view".
 */
export const plainWording = (name) =>
  withoutFurnishings(removeAdvertising(name))
    .map((words) => words.join(' ').replace(LOOSE_END, ''))
    .filter(Boolean)
    .join(' , ');

export const mentionsRate = (text) =>
  clausesOf(text).some((words) => words.some(isRate) || hasPlanWord(words));

/** The floor area in square metres and the size of party that a name states; '' where it does not. */
export function statedSize(name) {
  const [area] = name.match(FLOOR_AREA) ?? [];
  const amount = parseFloat(area?.replace(/,(?=\d{3})/, ''));
  const counts = (foldText(name).match(PARTY) ?? []).map((text) => text.match(/\d+/g).pop());
  return {
    area: Math.round(/f/i.test(area) ? amount / SQUARE_FEET_IN_A_METRE : amount) || '',
    sleeps: counts.reduce((sum, count) => sum + Number(count), 0) || '',
  };
}
