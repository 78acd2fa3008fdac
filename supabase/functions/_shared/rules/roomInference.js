import { hasAny, indexBy } from './roomCollections.js';
import {
  BUILDINGS,
  CLASSES,
  isProperName,
  KINDS,
  LOUNGE_CLASSES,
  PARTY_SIZES,
  SIGHTS,
} from './roomVocabulary.js';

// Each function takes all of one hotel's rooms, and fills in a fact that a name leaves implicit.

const UNIT_KINDS = ['suite', 'apartment', 'villa'];
const NAMES_A_ROOM = /\broom\b|^(double|twin)\b/;
// Matches "deluxe king", but not "deluxe , king", "deluxe 1 king" or "deluxe king bed".
const SIZE_IN_TITLE = /(^|[a-z] )(king|queen)\b(?! bed)/;
const BEDS_FOR_THREE = /^(3 single|1 (double|queen|king)\+1 single)$/;
const BEDS_FOR_FOUR = ['2 double', '2 queen'];
const KING_OR_QUEEN = ['1 king', '1 queen'];
const MIN_PREFIX_SHARE = 0.8;
const MIN_PREFIXED_CLASSES = 3;

const addWord = (room, word) => ({ ...room, words: [...room.words, word] });
const removeWord = (room, word) => ({ ...room, words: room.words.filter((own) => own !== word) });
const getWordKey = ({ words }) => [...words].sort().join();

// A hotel's name comes first wherever it occurs, never names a building, and precedes several
// classes that other sellers list without it. A tower or a product line rarely does all three.
function isHotelName(word, namedRooms, wordKeys) {
  const prefixed = namedRooms.filter((room) => room.wording.startsWith(`${word} `));
  if (prefixed.length < namedRooms.length * MIN_PREFIX_SHARE) return false;
  if (namedRooms.some(({ words }) => hasAny(words, ['floor', ...BUILDINGS]))) return false;
  const classes = prefixed
    .filter((room) => wordKeys.has(getWordKey(removeWord(room, word))))
    .map(({ words }) => CLASSES.find((roomClass) => words.includes(roomClass)));
  return new Set(classes.filter(Boolean)).size >= MIN_PREFIXED_CLASSES;
}

function removeHotelName(rooms) {
  const wordKeys = new Set(rooms.map(getWordKey));
  const roomsByProperName = indexBy(rooms, ({ words }) =>
    words.filter((word) => isProperName(word) && /^\D/.test(word)),
  );
  const names = [...roomsByProperName.keys()].filter((word) =>
    isHotelName(word, roomsByProperName.get(word), wordKeys),
  );
  if (names.length !== 1) return rooms;
  // Without a class, the name is the class: "Ritz Suite" is not "Suite".
  return rooms.map((room) => (hasAny(room.words, CLASSES) ? removeWord(room, names[0]) : room));
}

// "Two Bedroom, Sea View" is an apartment, if all units with a bedroom count are apartments.
function inferUnitKinds(rooms) {
  const units = rooms.filter((room) => room.bedrooms > 0);
  const kinds = UNIT_KINDS.filter((kind) => units.some((room) => room.words.includes(kind)));
  if (kinds.length !== 1) return rooms;
  const lacksKind = ({ bedrooms, words, wording }) =>
    bedrooms > 0 && !hasAny(words, KINDS) && !NAMES_A_ROOM.test(wording);
  return rooms.map((room) => (lacksKind(room) ? addWord(room, kinds[0]) : room));
}

// "Executive lounge access, Guest room" is the executive room, if the hotel has that class.
function inferLoungeClasses(rooms) {
  const classes = LOUNGE_CLASSES.filter((word) => rooms.some((room) => room.words.includes(word)));
  return rooms.map((room) => {
    if (!room.words.includes('lounge-access') || hasAny(room.words, CLASSES)) return room;
    const loungeClass = classes.find((word) => room.name.toLowerCase().includes(word));
    return loungeClass ? addWord(room, loungeClass) : room;
  });
}

// Three single beds are the hotel's triple, and "Quadruple, 2 Queen Beds" is its "2 Queen Beds".
function inferPartySizes(rooms) {
  const getBedKey = (room) => `${getWordKey(room)}/${room.beds}`;
  const wordKeys = new Set(rooms.map(getWordKey));
  const bedKeys = new Set(rooms.map(getBedKey));
  return rooms.map((room) => {
    if (BEDS_FOR_THREE.test(room.beds) || room.beds === '4 single') {
      const sized = addWord(room, room.beds === '4 single' ? 'quadruple' : 'triple');
      return wordKeys.has(getWordKey(sized)) ? sized : room;
    }
    const partySize = room.words.find((word) => PARTY_SIZES.includes(word));
    if (!partySize || !BEDS_FOR_FOUR.includes(room.beds)) return room;
    const withoutSize = removeWord(room, partySize);
    return bedKeys.has(getBedKey(withoutSize)) ? withoutSize : room;
  });
}

// "Seine View" is a river view, if another name says "Seine River View".
function inferViewSights(rooms) {
  const sightsByName = new Map(
    rooms
      .filter(({ viewName, views }) => viewName && !SIGHTS.includes(viewName) && views.length === 1)
      .map(({ viewName, views }) => [viewName, views[0]]),
  );
  return rooms.map((room) => {
    const viewName = room.views.join();
    if (!sightsByName.has(viewName)) return room;
    return { ...addWord(room, viewName), viewName, views: [sightsByName.get(viewName)] };
  });
}

// "Balcony or Terrace" is whichever of the two the hotel's other names give that room.
function inferOutdoorSpaces(rooms) {
  const wordKeys = new Set(rooms.map(getWordKey));
  return rooms.map((room) => {
    if (!/balcony or terrace|terrace or balcony/.test(room.wording)) return room;
    const matches = [removeWord(room, 'terrace'), removeWord(room, 'balcony')].filter((option) =>
      wordKeys.has(getWordKey(option)),
    );
    return matches.length === 1 ? matches[0] : room;
  });
}

const getTitle = ({ wording }) => wording.replace(/\b(room|standard|guest)\b| /g, '');

// One seller's "Deluxe, Double Bed" and "Deluxe, King Bed" are two rooms.
const hasSizedCounterpart = (room, titles) =>
  ['king', 'queen'].some((size) => titles.has(getTitle(room).replace('double', size)));

// An uncounted "double bed" gives no size, if that class's king or queen is also sold as a double.
function inferUnsizedDoubles(rooms) {
  const titles = new Set(rooms.map(getTitle));
  const isSizedDouble = ({ beds, soldAs }) =>
    KING_OR_QUEEN.includes(beds) && soldAs.includes('double');
  const wordKeys = new Set(rooms.filter(isSizedDouble).map(getWordKey));
  const isUnsized = (room) =>
    room.beds === '1 double' &&
    !room.wording.includes('1 double') &&
    wordKeys.has(getWordKey(room)) &&
    !hasSizedCounterpart(room, titles);
  return rooms.map((room) => (isUnsized(room) ? { ...room, beds: 'large-bed' } : room));
}

// A plain "Deluxe Double" may have a king or queen bed. It does not if the hotel also has a
// "Deluxe King", or has rooms with two double beds, which "Double" may then mean.
function inferLargeBedOptions(rooms) {
  const hasTwoDoubles = rooms.some((room) => room.beds === '2 double');
  const titles = new Set(rooms.map(getTitle));
  const distinguishesSizes = (room) =>
    SIZE_IN_TITLE.test(room.wording) ||
    (room.beds === 'double' && hasSizedCounterpart(room, titles));
  const excludedKeys = new Set(rooms.filter(distinguishesSizes).map(getWordKey));
  return rooms.map((room) => {
    const isAnySize =
      room.beds === 'double' && !hasTwoDoubles && !excludedKeys.has(getWordKey(room));
    return { ...room, largeBedOptions: isAnySize ? KING_OR_QUEEN : [] };
  });
}

const INFERENCES = [
  removeHotelName,
  inferUnitKinds,
  inferLoungeClasses,
  inferPartySizes,
  inferViewSights,
  inferOutdoorSpaces,
  inferUnsizedDoubles,
  inferLargeBedOptions,
];

/**
 * @param {import('./roomFacts.js').RoomFacts[]} rooms All of one hotel's rooms.
 * @returns The rooms with implicit facts filled in. `largeBedOptions` lists the king and queen
 *   beds that a plain "Double" may have.
 */
export const inferFacts = (rooms) => INFERENCES.reduce((result, infer) => infer(result), rooms);
