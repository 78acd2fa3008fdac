import { randomUUID } from 'node:crypto';
import { createRateSource } from '../../supabase/functions/_shared/sources/index.js';

const GUEST = {
  firstName: 'Protocol',
  lastName: 'Check',
  email: 'check@example.com',
  phone: '+442079460000',
};

const rateOf = ({ token, hotelId }, stay) => ({ token, hotelId, stay });

function expectStatus(fault, call, reply, status) {
  if (reply.status !== status) fault(`${call} says ${reply.status}, where ${status} is right.`);
}

// Whatever happens, a booking that the check may have made is cancelled.
async function withBookingId(seller, fault, work) {
  const bookingId = randomUUID();
  try {
    await work(bookingId);
  } finally {
    const [{ value }] = await Promise.allSettled([seller.cancel(bookingId)]);
    if (value?.status !== 'cancelled')
      fault(`Booking ${bookingId} was not cancelled. Ask the partner whether it stands.`);
  }
}

/**
 * Checks `recheck` and `verify`, which change nothing.
 * @param {import('./check.js').Step} step
 */
export async function checkLookups(step, source, offers, stay) {
  const seller = createRateSource(source);
  await step('An offer is rechecked', async (fault) => {
    const offer = offers.find(({ bookableInApp }) => bookableInApp);
    if (!offer) return fault('No offer at this hotel is bookable in the app. Try --hotel.');
    const again = await seller.recheck(rateOf(offer, stay));
    if (!again) return fault('An offer that was just made is sold out.');
    if (again.total !== offer.total || again.currency !== offer.currency) {
      fault(
        `The total moved from ${offer.total} ${offer.currency} to ${again.total} ${again.currency}.`,
      );
    }
  });
  await step('An unknown booking is not found', async (fault) =>
    expectStatus(fault, 'verify', await seller.verify(randomUUID()), 'not_found'),
  );
}

/**
 * Books a refundable offer, and cancels it.
 * @param {import('./check.js').Step} step
 */
export function checkBooking(step, source, offers, stay) {
  const seller = createRateSource(source);
  return step('A room is booked once, at the agreed total, and cancelled', async (fault) => {
    const offer = offers.find(({ bookableInApp, cancelUntil }) => bookableInApp && cancelUntil);
    if (!offer) return fault('No offer here is free to cancel, so none was booked. Try --hotel.');
    const book = (bookingId, total) =>
      seller.book({
        ...rateOf(offer, stay),
        bookingId,
        total,
        currency: offer.currency,
        guest: GUEST,
      });

    await withBookingId(seller, fault, async (bookingId) => {
      const { reason } = await book(bookingId, offer.total - 1);
      if (reason !== 'price_changed')
        fault('book at a wrong total is not refused as price_changed.');
    });
    await withBookingId(seller, fault, async (bookingId) => {
      const { confirmationCode, reason } = await book(bookingId, offer.total);
      if (reason) return fault(`book is refused: ${reason}.`);
      const repeats = {
        'A repeated book': await book(bookingId, offer.total),
        verify: await seller.verify(bookingId),
      };
      for (const [call, reply] of Object.entries(repeats)) {
        if (reply.confirmationCode !== confirmationCode) {
          fault(
            `${call} gives ${reply.confirmationCode ?? reply.status}, not the code ${confirmationCode}.`,
          );
        }
      }
      expectStatus(fault, 'cancel', await seller.cancel(bookingId), 'cancelled');
      expectStatus(fault, 'verify', await seller.verify(bookingId), 'cancelled');
    });
  });
}
