import { TZDate } from '@date-fns/tz';
import { knownZone } from '@roomwren/rules/stay';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getDeviceTimeZone } from '../constants/device';

// Stays can be up to 500 days ahead, so a date beyond this limit is ambiguous without its year.
const MAX_DAYS_WITHOUT_YEAR = 330;

const requiresYear = (day) =>
  differenceInCalendarDays(parseISO(day), Date.now()) > MAX_DAYS_WITHOUT_YEAR;

/**
 * Formats a calendar day, independent of any time zone.
 * @param {string} day `YYYY-MM-DD`.
 * @param {string} [pattern] A date-fns pattern. The default gives "Fri 12 Mar", or "12 Mar 2028"
 *   beyond `MAX_DAYS_WITHOUT_YEAR`.
 */
export const formatDay = (day, pattern = requiresYear(day) ? 'd MMM y' : 'EEE d MMM') =>
  format(parseISO(day), pattern);

/**
 * Formats a stay's date range as "12–15 Mar" or "30 Mar – 2 Apr".
 * @param {{ checkIn: string, checkOut: string }} stay
 * @param {object} [options]
 * @param {boolean} [options.weekdays] Gives "Fri 12 – Mon 15 Mar".
 * @param {boolean} [options.year] Appends the year. Defaults to true beyond `MAX_DAYS_WITHOUT_YEAR`.
 */
export function formatDates({ checkIn, checkOut }, options = {}) {
  const { weekdays = false, year = requiresYear(checkOut) } = options;
  const day = weekdays ? 'EEE d' : 'd';
  const sameMonth = checkIn.slice(0, 7) === checkOut.slice(0, 7);
  const first = formatDay(checkIn, sameMonth ? day : `${day} MMM`);
  const last = formatDay(checkOut, year ? `${day} MMM y` : `${day} MMM`);
  return [first, last].join(sameMonth && !weekdays ? '–' : ' – ');
}

/** An instant on the clocks of `timeZone`, as "10 Mar, 18:00" or in another date-fns pattern. */
export const formatInstant = (instant, timeZone, pattern = 'd MMM, HH:mm') =>
  format(new TZDate(new Date(instant).getTime(), knownZone(timeZone)), pattern);

/**
 * A deadline in the hotel's time and, where the phone's clock differs, in the phone's too.
 * @returns {{ hotel: string, device: string | null }}
 */
export function formatDeadline(instant, hotelZone, deviceZone = getDeviceTimeZone()) {
  const [atHotel, onDevice] = [hotelZone, deviceZone].map((zone) => formatInstant(instant, zone));
  return {
    hotel: `${atHotel} hotel time`,
    device: onDevice === atHotel ? null : `${onDevice} your time`,
  };
}
