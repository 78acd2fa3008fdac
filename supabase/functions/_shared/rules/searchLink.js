import * as v from 'valibot';
import { staySchema } from './stay.js';

/**
 * Where to look: chosen destinations, or a point. A search request is this, a Stay and a currency.
 * @typedef {{ destinationIds: string[] } | { near: import('./geo.js').Point }} Where
 */

/** A stay as the parameters of a link. */
export const stayParams = ({ checkIn, checkOut, rooms, guests }) => ({
  checkIn,
  checkOut,
  rooms: String(rooms),
  guests: String(guests),
});

/** A {@link Where} as the parameters of a link. */
export const whereParams = ({ destinationIds, near }) =>
  near ? { near: `${near.lat},${near.lon}` } : { to: destinationIds.join(',') };

/** @returns {import('./stay.js').Stay | null} The stay in a link, unless it is missing or broken. */
export function stayFromParams({ checkIn, checkOut, rooms = 1, guests = 2 }) {
  const stay = { checkIn, checkOut, rooms: Number(rooms), guests: Number(guests) };
  return v.is(staySchema, stay) ? stay : null;
}

/** @returns {Where | null} The place in a link, unless it is missing or broken. */
export function whereFromParams({ to, near }) {
  if (to) return { destinationIds: String(to).split(',') };
  const [lat, lon] = String(near).split(',').map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { near: { lat, lon } } : null;
}
