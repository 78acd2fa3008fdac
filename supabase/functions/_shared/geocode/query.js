import * as v from 'valibot';
import { LIMITS } from '../rules/limits.js';
import { foldName, hotelKey, tellingWords } from '../rules/names.js';

// No more words than this say where a name is, as in "paris, ile de france, france".
const MOST_QUALIFIERS = 5;
const LEAD_IN = /^hotels? (?:in|near) |^hotels | hotels$/;
// "Hotel" is not among a hotel's words, so its beginnings would match nothing.
const UNFINISHED_HOTEL = / h(?:o|ot|ote)?$/;

export const geocodeRequestSchema = v.object({
  q: v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (q) => [...q].length <= LIMITS.destinationChars,
      `A destination can be at most ${LIMITS.destinationChars} characters.`,
    ),
  ),
});

/**
 * @typedef {object} Reading One way to take a query.
 * @property {string} name The words that name a destination.
 * @property {boolean} unfinished Whether more letters of the name may be on their way.
 * @property {string[]} rest The other words: where the destination is, or a hotel there.
 */

/** @returns {Reading[]} The whole as a name, then each split with the name before or after. */
function readingsOf(words) {
  const reading = (name, rest, unfinished) => ({ name: name.join(' '), rest, unfinished });
  const readings = [reading(words, [], true)];
  for (let count = 1; count < words.length && count <= MOST_QUALIFIERS; count += 1) {
    readings.push(
      reading(words.slice(0, -count), words.slice(-count), false),
      reading(words.slice(count), words.slice(0, count), words.at(-1).length >= 3),
    );
  }
  return readings;
}

/** What a traveller typed, as the arguments of SQL `geocode`; null with no letter or digit. */
export function readQuery(q) {
  // Folding can make one character into a whole phrase.
  const folded = [...foldName(q)].slice(0, LIMITS.destinationChars).join('').trim();
  const typed = folded.replace(LEAD_IN, '');
  if (!typed) return null;
  const hotelName = typed.replace(UNFINISHED_HOTEL, '');
  return {
    typed,
    readings: readingsOf(typed.split(' ')),
    // "SAN" is an airport, where "san" is more likely the start of a city.
    airport_code: /^[A-Z]{3}$/.test(q) ? q : null,
    hotel_key: hotelKey(hotelName),
    hotel_words: tellingWords(hotelName),
  };
}
