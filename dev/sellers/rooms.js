import { chance } from './chance.js';

const BEDS = {
  Double: { counted: '1 Double Bed', short: 'DBL' },
  Queen: { counted: '1 Queen Bed', short: 'QN' },
  King: { counted: '1 King Bed', short: 'KNG' },
  Twin: { counted: '2 Twin Beds', short: 'TWN' },
};

const SHORT_GRADES = {
  Standard: 'STD',
  Classic: 'CLASSIC',
  Superior: 'SUP',
  Deluxe: 'DLX',
  Executive: 'EXEC',
  'Junior Suite': 'JR STE',
  Suite: 'STE',
};

const phrase = (separator, ...parts) => parts.filter(Boolean).join(separator);

// Each kind of seller's way of naming the same room.
function namesOf(grade, bed, view) {
  const noun = grade.endsWith('Suite') ? null : 'Room';
  return {
    agency: phrase(', ', phrase(' ', grade, noun), BEDS[bed].counted, view),
    portal: phrase(' with ', noun ? `${grade} ${bed} ${noun}` : `${bed} ${grade}`, view),
    hotel: phrase(' - ', `${grade} ${bed}`, view),
    wholesale: phrase(' ', bed, grade, view).toUpperCase(),
    terse: phrase(' ', SHORT_GRADES[grade], BEDS[bed].short, view?.toUpperCase()),
  };
}

const room = (factor, grade, bed, view) => ({ factor, names: namesOf(grade, bed, view) });

// Each range runs from its cheapest room up.
const SIMPLE = [
  room(1, 'Standard', 'Double'),
  room(1.05, 'Standard', 'Twin'),
  room(1.18, 'Superior', 'Double'),
  room(1.22, 'Superior', 'Twin'),
];
const COMFORTABLE = [
  room(1, 'Standard', 'Queen'),
  room(1.04, 'Standard', 'Twin'),
  room(1.17, 'Superior', 'Queen'),
  room(1.28, 'Superior', 'King', 'Garden View'),
  room(1.42, 'Deluxe', 'King', 'City View'),
  room(1.85, 'Junior Suite', 'King'),
];
const GRAND = [
  room(1, 'Classic', 'King'),
  room(1.12, 'Superior', 'Twin'),
  room(1.25, 'Deluxe', 'King'),
  room(1.4, 'Deluxe', 'King', 'City View'),
  room(1.6, 'Executive', 'King'),
  room(2.5, 'Suite', 'King', 'City View'),
];

/** A hotel's three to six room types, cheapest first. */
export function roomsOf(hotelNumber, stars) {
  const range = stars < 3 ? SIMPLE : stars < 4.5 ? COMFORTABLE : GRAND;
  return range.filter((_, index) => index < 3 || chance(hotelNumber, -1, index) < 0.55);
}
