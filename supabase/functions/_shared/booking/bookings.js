// What the `book`, `cancel` and `settle` functions do. Each takes the Ports in advance.js first.
import { ApiError } from '../rules/errors.js';
import { advance } from './advance.js';

// Sized so that one run fits a hosted function's limits on processor and wall time.
const SETTLE = { most: 120, atOnce: 20, startWithinMs: 45_000 };

async function advanceAndRead(ports, caller, bookingId) {
  await advance(ports, bookingId);
  return ports.rpc('read_booking', { caller, booking_id: bookingId });
}

/** Books a quote. A repeat of the request carries on with the booking that it made before. */
export async function startBooking(ports, caller, request) {
  const { id, blockedBy } = await ports.rpc('open_booking', { caller, request });
  if (id) return advanceAndRead(ports, caller, id);

  // An earlier attempt gives way only once it is known to have made no reservation.
  const { booking: earlier } = await advanceAndRead(ports, caller, blockedBy);
  if (earlier.status === 'failed') return startBooking(ports, caller, request);
  throw new ApiError(
    409,
    'booking_in_progress',
    'You have already asked to book this hotel for these nights. Trips shows how that stands.',
  );
}

/** Finds out how one of the caller's bookings stands, and moves it on if it can. */
export async function resumeBooking(ports, caller, { bookingId, sheetClosed }) {
  await ports.rpc('attend_booking', { caller, booking_id: bookingId, close_sheet: sheetClosed });
  return advanceAndRead(ports, caller, bookingId);
}

/** Cancels at the seller, then refunds. */
export async function cancelBooking(ports, caller, { bookingId }) {
  await ports.rpc('request_cancellation', { caller, booking_id: bookingId });
  return advanceAndRead(ports, caller, bookingId);
}

/** Moves on the bookings that nobody is waiting for, longest due first. */
export async function settleBookings(ports) {
  const due = await ports.rpc('due_bookings', { most: SETTLE.most });
  const lastStart = Date.now() + SETTLE.startWithinMs;
  let attempted = 0;
  const work = async () => {
    while (attempted < due.length && Date.now() < lastStart) {
      const id = due[attempted++];
      // One booking that cannot be stored must not hold up the rest.
      await advance(ports, id).catch((error) => ports.onSilence({ id, step: 'settle' }, error));
    }
  };
  await Promise.all(Array.from({ length: SETTLE.atOnce }, work));
  return { attempted };
}
