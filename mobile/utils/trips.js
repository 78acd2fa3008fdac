import { groupRooms } from '@roomwren/rules/rooms';
import { stayParams } from '@roomwren/rules/searchLink';
import { nightsOf, todayIn } from '@roomwren/rules/stay';
import { formatDates } from './dates';
import { formatParty, plural } from './words';

const hotelToday = ({ hotel }, now) => todayIn(hotel.timeZone, new Date(now));
const isOver = (trip, now) => trip.stay.checkOut < hotelToday(trip, now);
const byCheckIn = (a, b) => a.stay.checkIn.localeCompare(b.stay.checkIn);

/** Whether a booking is confirmed or may yet be, and its check-out day has not passed. */
export const isUpcoming = (booking, now) =>
  ['pending', 'confirmed'].includes(booking.status) && !isOver(booking, now);

/** Whether two trips share a night at one hotel. */
export const overlap = (a, b) =>
  a.hotel.id === b.hotel.id && a.stay.checkIn < b.stay.checkOut && b.stay.checkIn < a.stay.checkOut;

/** The Trips tab's lists. Retries and repeated visits appear once, as their latest. */
export function arrangeTrips({ bookings, handoffs, visits }, now) {
  const isRetried = (booking) =>
    bookings.some((later) => overlap(later, booking) && later.createdAt > booking.createdAt);
  const opened = [...visits, ...handoffs]
    .filter((handoff) => !isOver(handoff, now))
    .sort((a, b) => Date.parse(b.openedAt) - Date.parse(a.openedAt));
  const isLatest = (handoff) =>
    handoff === opened.find((it) => overlap(it, handoff) && it.seller.id === handoff.seller.id);

  return {
    upcoming: bookings.filter((booking) => isUpcoming(booking, now)).sort(byCheckIn),
    failed: bookings.filter((booking) => booking.status === 'failed' && !isRetried(booking)),
    handoffs: opened.filter(isLatest),
    past: bookings
      .filter((booking) => booking.status !== 'failed' && !isUpcoming(booking, now))
      .sort((a, b) => byCheckIn(b, a)),
  };
}

/** "Tomorrow" or "In 12 days", on the hotel's calendar. */
export function countdownWords(trip, now) {
  const days = nightsOf({ checkIn: hotelToday(trip, now), checkOut: trip.stay.checkIn });
  if (days < 0) return 'Staying now';
  return ['Today', 'Tomorrow'][days] ?? `In ${plural(days, 'day')}`;
}

/** A seller's wording for a room, tidied. */
export const roomLabel = ({ room }) => groupRooms([room])[0].label;

/** "12–15 Mar 2027" */
export const formatDatesWithYear = (stay, options) => formatDates(stay, { ...options, year: true });

/** The route of a trip's hotel, which asks the sellers afresh for the same stay. */
export const offersRoute = ({ hotel, stay }) => ({
  pathname: '/hotel/[id]',
  params: { id: hotel.id, ...stayParams(stay), refresh: Date.now() },
});

/** A booking as a message to a fellow traveller. */
export const bookingMessage = ({ hotel, stay, offer, seller, confirmationCode }) =>
  [
    hotel.name,
    hotel.address,
    formatDatesWithYear(stay, { weekdays: true }),
    `${roomLabel(offer)} · ${formatParty(stay)}`,
    `Confirmation code ${confirmationCode} (${seller.name})`,
  ]
    .filter(Boolean)
    .join('\n');
