import { nightsOf } from './stay.js';

/**
 * A price as a seller states it. Amounts are minor units; null is an amount that it does not know.
 * @typedef {object} StatedPrice
 * @property {number | null} amount
 * @property {(typeof PRICE_UNITS)[number]} [per] What one `amount` buys; the whole stay by default.
 * @property {Charge[]} [charges] Mandatory taxes and fees.
 */

/**
 * @typedef {object} Charge
 * @property {'tax' | 'fee'} kind
 * @property {number | null} amount
 * @property {(typeof PRICE_UNITS)[number]} [per]
 * @property {'included' | 'on_top' | 'at_hotel'} paid Within the price, prepaid besides it, or later.
 */

/** @typedef {Pick<import('./offers.js').Offer, 'total' | 'dueAtHotel' | 'taxes' | 'fees'>} AllInPrice */

export const PRICE_UNITS = ['stay', 'night', 'room', 'room_night', 'guest', 'guest_night'];

// Beyond any real stay in any currency, and still exact in sums and conversions.
const LARGEST_TOTAL = 1e13;

/** How many of each price unit a stay holds. */
export function unitsOf(stay) {
  const night = nightsOf(stay);
  const room = stay.rooms;
  const guest = stay.rooms * stay.guests;
  return { stay: 1, night, room, room_night: room * night, guest, guest_night: guest * night };
}

/**
 * Adds up all rooms, nights, taxes and mandatory fees, including those due at the hotel.
 * @param {StatedPrice} price
 * @param {ReturnType<typeof unitsOf>} units
 * @returns {AllInPrice | null} Null where the total is unknown, zero, negative or absurd.
 */
export function allInPrice({ amount, per = 'stay', charges = [] }, units) {
  if (!(amount > 0)) return null;
  const price = { total: amount * units[per], dueAtHotel: 0, taxes: null, fees: null };

  for (const charge of charges) {
    if (charge.amount === null && charge.paid === 'included') continue;
    if (charge.amount === null || charge.amount < 0) return null;
    const sum = charge.amount * units[charge.per ?? 'stay'];
    if (charge.paid !== 'included') price.total += sum;
    if (charge.paid === 'at_hotel') price.dueAtHotel += sum;
    else if (charge.kind === 'tax') price.taxes = (price.taxes ?? 0) + sum;
    else price.fees = (price.fees ?? 0) + sum;
  }

  const forRooms = price.total - price.dueAtHotel - (price.taxes ?? 0) - (price.fees ?? 0);
  return forRooms > 0 && price.total <= LARGEST_TOTAL ? price : null;
}
