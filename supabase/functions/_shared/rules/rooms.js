import { readRoom } from './roomFacts.js';
import { roomLabel } from './roomLabel.js';
import { BUILDINGS, KINDS, LOOSE_BEDS, LOUNGE_CLASSES, WATERS } from './roomVocabulary.js';
import { KNOWN_WORDS } from './roomWords.js';

// What one seller may state and another leave vague, the weightiest first.
const DETAILS = ['view', 'beds', 'ownName', 'sofa', 'equipment'];

/** The words of a name that tell its room from others, in a form that sellers agree on. */
function tellingWords({ words, views }) {
  const has = (some) => words.some((word) => some.includes(word));
  const isRedundant = (word, at) =>
    // "Kona Tower" is also sold as "Kona", and "City Room, City View" as "Room, City View".
    (BUILDINGS.includes(word) && at > 0 && !KNOWN_WORDS.has(words[at - 1])) ||
    (views.includes(word) && !has(BUILDINGS) && !has(KINDS)) ||
    (word === 'lounge-access' && has(LOUNGE_CLASSES));
  return words
    .filter((word, at) => !isRedundant(word, at))
    .map((word) => (word === 'lounge-access' ? 'club' : word));
}

const keyOf = (words) =>
  words
    .map((word) => word.replace('ocean', 'sea'))
    .sort()
    .join();

function comparable(room, wordings) {
  // Where a hotel has the same name with and without a bracket, the bracket is the difference.
  const optional = [room.viewName, !wordings.has(room.unbracketed) && room.aside];
  const telling = tellingWords(room);
  const own = telling.filter((word) => !KNOWN_WORDS.has(word));
  const known = telling.filter((word) => KNOWN_WORDS.has(word));
  return {
    ...room,
    // Silence about any of these means "no", so they must be equal.
    essence: [keyOf(known), room.views.length > 0, Math.max(room.bedrooms, 1)].join('/'),
    view: keyOf(room.views),
    ownName: keyOf(own),
    shortName: keyOf(own.filter((word) => !optional.includes(word))),
    equipment: keyOf(room.aids.filter((aid) => aid !== 'mobility' || room.aids.length === 1)),
  };
}

function bedsFit({ beds }, group) {
  const theirs = group[0].beds;
  if (!beds) return !theirs.includes('bunk');
  if (beds === theirs || theirs.includes('|')) return beds === theirs;
  return LOOSE_BEDS[beds]?.includes(theirs) || group.some(({ soldAs }) => soldAs.includes(beds));
}

const agree = (a, b, vague = ['']) => a === b || vague.includes(a) || vague.includes(b);

const isOnWater = (a, b) => a.view === 'water' && WATERS.includes(b.view);

const detailsFit = (a, b) =>
  a.essence === b.essence &&
  (a.ownName === b.ownName || a.shortName === b.ownName || a.ownName === b.shortName) &&
  (agree(a.view, b.view, ['any']) || isOnWater(a, b) || isOnWater(b, a)) &&
  agree(a.sofa, b.sofa, ['', 'any']) &&
  agree(a.equipment, b.equipment);

const fits = (room, group) =>
  bedsFit(room, group) && group.every((member) => detailsFit(room, member));

// To name no bed is to leave the choice open, and a plain "Twin" most likely has two singles.
const saysTheSame = (fact, ours, theirs) =>
  ours === theirs ||
  (fact === 'beds' &&
    (ours ? theirs === LOOSE_BEDS[ours]?.[0] : theirs === 'double' || theirs.includes('|')));

/** The one group that a room can belong to; none where it could as well belong to another. */
function homeFor(room, groups, rooms) {
  let homes = groups.filter((group) => fits(room, group));
  for (const fact of DETAILS) {
    if (homes.some(([first]) => first[fact] !== homes[0][0][fact])) {
      homes = homes.filter(([first]) => saysTheSame(fact, room[fact], first[fact]));
    }
  }
  const isRival = (other) => !detailsFit(other, room) && fits(other, homes[0]);
  return homes.length === 1 && !rooms.some(isRival) ? homes[0] : null;
}

const bedDetail = ({ beds }) => (beds in LOOSE_BEDS ? 1 : beds && 2);
const viewDetail = ({ view }) => Number(!['any', 'water'].includes(view));
const sofaDetail = ({ sofa }) => (sofa === 'any' ? 1 : sofa && 2);

const fullestFirst = (a, b) =>
  bedDetail(b) - bedDetail(a) ||
  viewDetail(b) - viewDetail(a) ||
  b.shortName.length - a.shortName.length ||
  b.ownName.length - a.ownName.length ||
  sofaDetail(b) - sofaDetail(a) ||
  b.aids.length - a.aids.length ||
  b.words.length - a.words.length ||
  b.bedrooms - a.bedrooms;

/**
 * Gathers sellers' names for one hotel's rooms into categories. The fullest names found the
 * groups; a vaguer one joins only where just one group fits it, since a wrong merge is worse
 * than a missed one. The result does not depend on the order of `names`.
 * @param {string[]} names
 * @returns {{ label: string, names: string[] }[]} Each distinct name is in exactly one.
 */
export function groupRooms(names) {
  const read = [...new Set(names)].sort().map(readRoom);
  const wordings = new Set(read.map((room) => room.wording));
  const rooms = read.map((room) => comparable(room, wordings)).sort(fullestFirst);
  const groups = [];
  const homes = new Map();
  for (const room of rooms) {
    const facts = [room.essence, ...DETAILS.map((fact) => room[fact])].join('/');
    const home = homes.get(facts) ?? homeFor(room, groups, rooms) ?? [];
    if (home.length === 0) groups.push(home);
    home.push(room);
    homes.set(facts, home);
  }
  return groups.map((group) => ({
    label: roomLabel(group[0]),
    names: group.map((room) => room.name),
  }));
}
