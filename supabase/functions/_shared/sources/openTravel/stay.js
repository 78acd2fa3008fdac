import { LIMITS } from '../../rules/limits.js';
import { isDay, nightsOf, shiftDay } from '../../rules/stay.js';
import { Unreadable } from './unreadable.js';
import { all, attribute, first } from './xml.js';

const dayOf = (node, ...names) =>
  names.map((name) => attribute(node, name)?.slice(0, 10)).find(isDay);

/** The days between which a rate or a time span applies. Either may be missing. */
export const periodOf = (node) => ({
  from: dayOf(node, 'EffectiveDate', 'Start'),
  to: dayOf(node, 'ExpireDate', 'End'),
});

// Some systems put the last night in End, so a duration is trusted first.
function statedDates(span) {
  const { from, to } = periodOf(span);
  const nights = /^P?(?:0+Y0+M)?(\d{1,3})(?:[DN]|$)/.exec(attribute(span, 'Duration'))?.[1];
  const checkOut = from && nights > 0 ? shiftDay(from, Number(nights)) : to;
  return checkOut > from ? { checkIn: from, checkOut } : null;
}

function datesOfRates(rates) {
  const days = rates
    .filter(({ from }) => from)
    .flatMap(({ from, to = from }) => [from, shiftDay(from, 1), to])
    .sort();
  const dates = { checkIn: days[0], checkOut: days.at(-1) };
  // A longer period is a season in which the rate is valid.
  return nightsOf(dates) <= LIMITS.nights ? dates : null;
}

function guestsOf({ roomRates, roomStay }) {
  const counts = all(first([...roomRates, roomStay], 'GuestCounts'), 'GuestCount');
  return counts.reduce((sum, node) => sum + Number(attribute(node, 'Count')), 0) || undefined;
}

/**
 * The stay that an offer prices. A saved reply may leave the dates or the guests unknown.
 * @param {import('./listings.js').Listing} listing
 * @param {Partial<import('../../rules/stay.js').Stay>} asked
 * @param {(note: string) => void} note
 * @returns {{ checkIn?: string, checkOut?: string, guests?: number }}
 */
export function stayOf(listing, asked, note) {
  const stated =
    statedDates(first(listing.roomStay, 'TimeSpan')) ??
    statedDates(first(listing.reply, 'Criteria/Criterion/StayDateRange'));
  const statedGuests = guestsOf(listing);
  if (statedGuests < asked.guests) throw new Unreadable('it is for fewer guests than were asked');
  const guests = asked.guests ?? statedGuests;

  if (asked.checkIn) {
    const { checkIn, checkOut } = asked;
    if (stated && (stated.checkIn !== checkIn || stated.checkOut !== checkOut)) {
      throw new Unreadable('it is for other dates than were asked');
    }
    return { checkIn, checkOut, guests };
  }

  if (stated && nightsOf(stated) > LIMITS.nights) throw new Unreadable('its stay is too long');
  const dates = stated ?? datesOfRates(listing.rates);
  if (dates && !stated)
    note(`the stay is taken from its rates: ${dates.checkIn} to ${dates.checkOut}`);
  return { ...dates, guests };
}
