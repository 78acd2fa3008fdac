import { BUILDINGS, FEATURES, KINDS, SIGHTS, VIEW_EXTENTS } from './roomVocabulary.js';
import { KNOWN_WORDS } from './roomWords.js';
import { foldText } from './text.js';

// Beds that read well inside a title. Any others are spelt out after it.
const BED_TITLES = {
  '1 king': 'king',
  '1 queen': 'queen',
  '1 double': 'double',
  '2 single': 'twin',
  double: 'double',
  twin: 'twin',
};
const PARTY_SIZES = ['single', 'triple', 'quadruple'];
const COMMON_VIEW_WORDS = ['or', ...SIGHTS, ...VIEW_EXTENTS];

const spaced = (word) => word.replace(/-(?!in\b)/g, ' ');
const capitalised = (word) => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
const isFeature = (word) => FEATURES.includes(word) || word.startsWith('no-');

/** The words that place a room in the hotel, such as "kona tower" or "19 25 floor". */
function placeWords(words, nouns) {
  const end = words.findIndex((word) => nouns.includes(word));
  let start = end;
  while (start > 0 && !KNOWN_WORDS.has(words[start - 1])) start -= 1;
  return start < end ? words.slice(start, end + 1) : [];
}

const floorWords = (words) =>
  words
    .join(' ')
    .replace(/^(\d+) (\d+) floor$/, 'floors $1–$2')
    .replace(/^(\d+) floor$/, 'floor $1');

function viewWords({ views, viewName }, titled) {
  if (views.length === 0) return null;
  if (views[0] === 'any') return 'with a view';
  const words = `${viewName} ${views.join(' or ')}`.trim().split(' ');
  return `${words.map((word) => (COMMON_VIEW_WORDS.includes(word) ? word : titled(word))).join(' ')} view`;
}

/** What a title ends with, and the beds where that does not say them. */
function nounAndBeds({ beds, bedrooms }, kinds) {
  const sizes = beds.includes('|') ? beds.split('|') : BED_TITLES[beds] && [BED_TITLES[beds]];
  if (sizes && kinds.length === 0 && !bedrooms) return [sizes.map(capitalised).join(' or ')];

  const isRoom = kinds.every((kind) => PARTY_SIZES.includes(kind));
  const noun = [bedrooms > 0 && `${bedrooms}-Bedroom`, ...kinds.map(capitalised), isRoom && 'Room'];
  const listed = sizes ? [sizes.join(' or ')] : beds.split('+').filter(Boolean);
  return [
    noun.filter(Boolean).join(' '),
    beds !== '1 single' &&
      listed.map((bed) => `${bed} ${/^[2-9]|twin$/.test(bed) ? 'beds' : 'bed'}`).join(' and '),
  ];
}

/**
 * A clean name for a room, such as "Deluxe King, courtyard view".
 * @param {import('./roomFacts.js').RoomFacts} room
 */
export function roomLabel(room) {
  const { name, words, aside, viewName, sofa, aids } = room;
  // A proper name gets back the accents that its seller gave it.
  const written = name.split(/[\s,.:;*()/-]+/, 60).filter(foldText);
  const titled = (word) =>
    capitalised(written.find((text) => foldText(text) === word) ?? spaced(word));

  const building = placeWords(words, BUILDINGS);
  const floor = placeWords(words, ['floor']);
  const kinds = KINDS.filter((kind) => words.includes(kind));
  const elsewhere = [...building, ...floor, ...kinds, aside, viewName];
  const own = words.filter((word) => !elsewhere.includes(word) && !isFeature(word));
  const [noun, beds] = nounAndBeds(room, kinds);

  return [
    [...(own.length || kinds.length ? own.map(titled) : ['Standard']), noun].join(' '),
    titled(aside),
    building.map(titled).join(' '),
    beds,
    sofa && (sofa === 'any' ? 'sofa bed' : `${sofa} sofa bed`),
    viewWords(room, titled),
    floorWords(floor),
    ...[...words.filter(isFeature), ...aids].map(spaced),
  ]
    .filter(Boolean)
    .join(', ');
}
