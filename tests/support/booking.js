import { randomUUID } from 'node:crypto';
import { ledgerOf, presentCard, steerGateway } from './gateway.js';
import { callThrough, runSearch } from './search.js';
import { clearSteering, reservations, steer } from './sellers.js';
import { newClient, sql, stack } from './stack.js';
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

/** As {@link offerOnly}, with the offer's `rateId` from a search. */
export async function searchedOffer(day, fields, sellerId) {
  const sale = await offerOnly(day, fields, sellerId);
  const request = { hotelId: sale.hotel.id, ...sale.stay, currency: 'EUR', fresh: true };
  const { offers } = await runSearch(newClient(), request);
  return { ...sale, rateId: offers[0].id };
}

/** A body for `book`, with a key of its own. */
export const bookRequest = ({ quoteId }, changes) => ({
  quoteId,
  idempotencyKey: randomUUID(),
  returnUrl: 'roomwren://payment-return',
  guest: GUEST,
  ...changes,
});

/** The booking functions as one traveller calls them. A refusal rejects with an ApiError. */
export function bookingCalls(client) {
  const post = (name, body) => callThrough(client)(name, { body });
  const calls = {
    recheck: (rateId) => post('recheck', { rateId }),
    book: (request) => post('book', request),
    resume: async ({ id }, more) => (await post('book', { bookingId: id, ...more })).booking,
    cancel: async ({ id }) => (await post('cancel', { bookingId: id })).booking,
    handOff: (rateId, id = randomUUID()) => post('handoff', { id, rateId }),

    /** Goes as far as submitting a card, of which the server has yet to learn. */
    async giveCard({ rateId }, { card, ...changes } = {}) {
      const { booking, sheetUrl } = await calls.book(
        bookRequest(await calls.recheck(rateId), changes),
      );
      await presentCard(sheetUrl, card);
      return booking;
    },

    /** A whole checkout. Returns the booking as it then stands. */
    checkOut: async (sale, options) => calls.resume(await calls.giveCard(sale, options)),
  };
  return calls;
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

/** Lets time pass for some bookings, by moving their stored instants back. */
export const passMinutes = (minutes, bookings) =>
  sql(
    `update bookings set step_since = step_since - $2::interval, due_at = due_at - $2::interval,
       pay_by = pay_by - $2::interval, lease_until = lease_until - $2::interval
     where id = any ($1)`,
    [bookings.map(({ id }) => id), `${minutes} minutes`],
  );

/** Calls `settle` as the schedule would, some minutes later in a booking's life. */
export async function settleAfter(minutes, ...bookings) {
  await passMinutes(minutes, bookings);
  const headers = { 'x-settle-secret': stack.secrets.SETTLE_SECRET };
  return callThrough(newClient())('settle', { headers });
}

/** Removes accounts with all that they booked. */
export async function removeAccounts(...accounts) {
  const ids = [accounts.map(({ userId }) => userId)];
  await sql('delete from bookings where user_id = any ($1)', ids);
  await sql('delete from handoffs where user_id = any ($1)', ids);
  await sql(
    'delete from auth.users where id in (select auth_uid from users where id = any ($1))',
    ids,
  );
}
