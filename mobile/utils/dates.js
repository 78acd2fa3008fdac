import { TZDate } from '@date-fns/tz';
import { knownZone } from '@roomwren/rules/stay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getDeviceTimeZone } from '../constants/device';

/** A calendar day as "Fri 12 Mar", or in another date-fns pattern. No zone can move it. */
export const formatDay = (day, pattern = 'EEE d MMM') => format(parseISO(day), pattern);

/** "12–15 Mar" or "30 Mar – 2 Apr"; with `weekdays`, "Fri 12 – Mon 15 Mar". */
export function formatDates({ checkIn, checkOut }, { weekdays = false } = {}) {
  const day = weekdays ? 'EEE d' : 'd';
  const sameMonth = checkIn.slice(0, 7) === checkOut.slice(0, 7);
  const first = formatDay(checkIn, sameMonth ? day : `${day} MMM`);
  return [first, formatDay(checkOut, `${day} MMM`)].join(sameMonth && !weekdays ? '–' : ' – ');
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
