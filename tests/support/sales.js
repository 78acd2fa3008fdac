// Sets up a sale at the fakes, and reads what became of it.
import { ledgerOf, steerGateway } from './gateway.js';
import { clearSteering, reservations, steer } from './sellers.js';
import { sql } from './stack.js';
import { stayIn } from './stays.js';

/** The fake seller that takes bookings at every hotel. */
export const SELLER = 'wayfarely';

export const GUEST = {
  firstName: 'Zoë',
  lastName: "O'Brien-Nakamura",
  email: 'zoe@example.com',
  phone: '+33612345678',
};

/** A chain hotel in Paris with rooms to request and to avoid. */
export async function sampleHotel() {
  const [hotel] = await sql(
    `select id::text, name, address, chain_code as "chainCode" from hotels
     where city_id = 'city-2988507' and chain_code is not null
       and (select count(distinct kind) from room_tips where hotel_id = hotels.id) = 2
     order by hotels.id limit 1`,
  );
  return hotel;
}

/**
 * Makes one refundable offer, changed by `fields`, the only one on a day. Unless given, its total
 * is that day's own, because the gateway's faults are set by amount.
 */
export async function offerOnly(day, fields, sellerId = SELLER) {
  const stay = stayIn(day);
  const { checkIn } = stay;
  const offer = { total: day * 100 + 1, cancelUntil: `${checkIn}T00:00:00Z`, ...fields };
  const amount = offer.total - (offer.dueAtHotel ?? 0);
  await clearSteering({ checkIn });
  await steerGateway({ amount });
  await steer('*', { checkIn, offers: [], delayMs: 0 });
  await steer(sellerId, { checkIn, offers: [offer] });
  return {
    stay,
    amount,
    hotel: await sampleHotel(),
    steerSeller: (rule) => steer(sellerId, { checkIn, ...rule }),
    reprice: (total) => steer(sellerId, { checkIn, offers: [{ ...offer, total }] }),
    steerGateway: (fault) => steerGateway({ amount, ...fault }),
  };
}

/** How a booking stands in the database, at the seller and in the gateway's ledger. */
export async function recordsOf({ id }) {
  const [{ status, failure }] = await sql('select * from bookings where id = $1', [id]);
  const made = (await reservations()).filter(({ bookingId }) => bookingId === id);
  return {
    status: failure ? `${status}: ${failure}` : status,
    reservations: made.map((reservation) => reservation.status),
    ledger: (await ledgerOf(id)).flatMap((payment) => payment.entries),
  };
}

/** The records of a booking that went through once. */
export const BOOKED_ONCE = {
  status: 'confirmed',
  reservations: ['confirmed'],
  ledger: ['hold', 'capture'],
};

/** The records of a booking that was then cancelled. */
export const REFUNDED_ONCE = {
  status: 'cancelled',
  reservations: ['cancelled'],
  ledger: ['hold', 'capture', 'refund'],
};

/** The records of a booking that failed after the card was accepted, with nothing reserved. */
export const voidedFor = (failure) => ({
  status: `failed: ${failure}`,
  reservations: [],
  ledger: ['hold', 'void'],
});
