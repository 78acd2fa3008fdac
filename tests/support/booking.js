// Books through the functions.
import { randomUUID } from 'node:crypto';
import { presentCard } from './gateway.js';
import { GUEST, offerOnly } from './sales.js';
import { callThrough, runSearch } from './search.js';
import { newClient, sql, stack } from './stack.js';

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

/** Lets time pass for some bookings and their owners' quotes, by moving stored instants back. */
export const passMinutes = (minutes, bookings) =>
  sql(
    `with moved as (
       update bookings set step_since = step_since - $2::interval, due_at = due_at - $2::interval,
         pay_by = pay_by - $2::interval, lease_until = lease_until - $2::interval
       where id = any ($1) returning user_id)
     update quotes set created_at = created_at - $2::interval where user_id in (table moved)`,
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
