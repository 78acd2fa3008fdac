// Steers the fake sellers. A scope is `{ sellerId?, checkIn?, call?, depth? }`.
import { stack } from './stack.js';

async function control(name, { sellerId, ...rest } = {}) {
  const response = await fetch(`${stack.fakesUrl}/sellers/control/${name}`, {
    method: 'POST',
    body: JSON.stringify({ ...rest, sellerId: sellerId === '*' ? undefined : sellerId }),
  });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}

/**
 * @param {string} sellerId Or `*` for every seller.
 * @param {Omit<import('../../dev/sellers/steering.js').Rule, 'sellerId'>} rule
 */
export const steer = (sellerId, rule) => control('steer', { ...rule, sellerId });

/** Lets a seller in `hold` mode answer, now and from now on. */
export const release = (sellerId, scope) => control('release', { ...scope, sellerId });

/** Removes the rules within a scope, and releases the calls that they held. */
export const clearSteering = (scope) => control('clear', scope);

/**
 * The calls that the sellers got, oldest first; each batch of a search is one.
 * @returns {Promise<{ sellerId: string, call: string, checkIn: string, depth?: string,
 *   currency?: string, hotelCount?: number, bookingId?: string, arrivedAt: number,
 *   answeredAt: number | null }[]>}
 */
export const sellerCalls = (scope) => control('calls', scope);

/** Each reservation's `book` request, with `sellerId`, `room`, `status` and `confirmationCode`. */
export const reservations = (scope) => control('reservations', scope);
