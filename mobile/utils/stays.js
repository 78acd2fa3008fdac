import { checkInRange, nightsOf, shiftDay } from '@roomwren/rules/stay';

/** @typedef {{ checkIn: string, checkOut: string }} Dates */

const FRIDAY = 5;
const WEEKEND_NIGHTS = 2;

/** @returns {Dates} The coming weekend in `timeZone`, for a form whose dates are not yet chosen. */
export function suggestedDates(timeZone, now) {
  const tomorrow = shiftDay(checkInRange(timeZone, now).first, 1);
  const checkIn = shiftDay(tomorrow, (FRIDAY - new Date(tomorrow).getUTCDay() + 7) % 7);
  return { checkIn, checkOut: shiftDay(checkIn, WEEKEND_NIGHTS) };
}

/**
 * Moves one end of a stay. A new check-in takes the check-out along, so the stay is always whole.
 * @param {Dates} dates
 * @param {keyof Dates} end
 * @param {string} day
 * @returns {Dates}
 */
export const moveEnd = (dates, end, day) =>
  end === 'checkIn'
    ? { checkIn: day, checkOut: shiftDay(day, nightsOf(dates)) }
    : { checkIn: dates.checkIn, checkOut: day };
