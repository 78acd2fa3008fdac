import { tzOffset } from '@date-fns/tz';
import * as v from 'valibot';
import { LIMITS } from './limits.js';

/**
 * @typedef {object} Stay
 * @property {string} checkIn A calendar day at the hotel, `YYYY-MM-DD`; never an instant.
 * @property {string} checkOut
 * @property {number} rooms
 * @property {number} guests In each room.
 */

const DAY_MS = 86_400_000;

export const STAY_MESSAGES = {
  invalid_date: 'Dates must be real calendar days, written as YYYY-MM-DD.',
  check_in_past: 'Check-in has already passed at the destination. Choose new dates.',
  check_out_not_after_check_in: 'Check-out must be after check-in.',
  stay_too_long: `A stay can be at most ${LIMITS.nights} nights.`,
  too_far_ahead: `Check-in can be at most ${LIMITS.daysAhead} days ahead.`,
};

// Days are counted on the UTC calendar, where no clock change or device zone can move them.
const dayAt = (utcMs) => new Date(utcMs).toISOString().slice(0, 10);

/** Whether `text` is a real calendar day, written `YYYY-MM-DD`. */
export function isDay(text) {
  const utcMs = Date.parse(text);
  return !Number.isNaN(utcMs) && dayAt(utcMs) === text;
}

/** The day that comes `count` days after `day`. */
export const shiftDay = (day, count) => dayAt(Date.parse(day) + count * DAY_MS);

// Hermes refuses a zone that its phone does not list. iPhones list India by its old name, and
// older phones lack the zones that were named since 2016. Each has an elder with the same clocks.
const ELDER_ZONES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Argentina/Buenos_Aires',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Buenos_Aires',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtau',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** An IANA zone, by a name or an offset that this device knows. */
export function knownZone(timeZone) {
  // iPhones list none of the zones at sea, whose names give their offsets with the sign turned.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(timeZone) ?? [];
  if (sign) return `${sign === '+' ? '-' : '+'}${hours.padStart(2, '0')}:00`;
  const elder = ELDER_ZONES[timeZone];
  return elder && Number.isNaN(tzOffset(timeZone, new Date(0))) ? elder : timeZone;
}

/** The day on the calendar in `timeZone` at the instant `now`. */
export const todayIn = (timeZone, now) =>
  dayAt(now.getTime() + tzOffset(knownZone(timeZone), now) * 60_000);

/** The number of nights between two days. */
export const nightsOf = ({ checkIn, checkOut }) =>
  (Date.parse(checkOut) - Date.parse(checkIn)) / DAY_MS;

/** The first and last day on which a stay in `timeZone` can begin. */
export function checkInRange(timeZone, now) {
  const first = todayIn(timeZone, now);
  return { first, last: shiftDay(first, LIMITS.daysAhead) };
}

/** The first and last day on which a stay that begins on `checkIn` can end. */
export const checkOutRange = (checkIn) => ({
  first: shiftDay(checkIn, 1),
  last: shiftDay(checkIn, LIMITS.nights),
});

/**
 * @param {{ checkIn: string, checkOut: string }} dates
 * @param {string} timeZone The destination's IANA zone.
 * @param {Date} now
 * @returns {keyof typeof STAY_MESSAGES | null} What is wrong with the dates, if anything.
 */
export function stayProblem({ checkIn, checkOut }, timeZone, now) {
  if (!isDay(checkIn) || !isDay(checkOut)) return 'invalid_date';
  const arrival = checkInRange(timeZone, now);
  if (checkIn < arrival.first) return 'check_in_past';
  if (checkIn > arrival.last) return 'too_far_ahead';
  const departure = checkOutRange(checkIn);
  if (checkOut < departure.first) return 'check_out_not_after_check_in';
  return checkOut > departure.last ? 'stay_too_long' : null;
}

const day = v.pipe(
  v.string(STAY_MESSAGES.invalid_date),
  v.check(isDay, STAY_MESSAGES.invalid_date),
);
const countUpTo = (most, message) =>
  v.message(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(most)), message);

/** The shape of a {@link Stay}. Rules that need a clock and a zone are in {@link stayProblem}. */
export const staySchema = v.object({
  checkIn: day,
  checkOut: day,
  rooms: countUpTo(LIMITS.rooms, `Choose 1 to ${LIMITS.rooms} rooms.`),
  guests: countUpTo(LIMITS.guestsPerRoom, `Choose 1 to ${LIMITS.guestsPerRoom} guests a room.`),
});
