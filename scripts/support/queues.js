import { minorDigits, toMajor } from '@roomwren/rules/money';
import { CommandError } from '../lib/command.js';

const PROBLEMS = {
  reservation_not_undone: 'The card could not be charged, and the seller keeps the reservation.',
  hold_not_released: 'The gateway would not void the payment of a failed booking.',
  cancellation_refused: 'The traveller cancelled in time, and the seller refused.',
  refund_refused: 'The booking is cancelled, and the gateway would not refund it.',
  stalled: 'The seller or the gateway has not answered for two hours. Is settle running?',
};

const instant = (date) => `${date.toISOString().slice(0, 16).replace('T', ' ')} UTC`;

/** Feedback, newest first, from the day `since` if one is given. */
export async function readFeedback(client, { since = '-infinity' }) {
  const { rows } = await client.query(
    `select feedback.created_at as sent, category, reply_email as "reply to", users.email as account,
       message
     from public.feedback left join public.users on users.id = user_id
     where feedback.created_at at time zone 'UTC' >= $1 order by sent desc`,
    [since],
  );
  // Trimmed, so that no space hides a formula from the export's guard.
  return rows.map((row) => ({ ...row, sent: instant(row.sent), message: row.message.trim() }));
}

/** The bookings that cannot settle by themselves, oldest first. */
export async function readStuckBookings(client) {
  const { rows } = await client.query(
    `select id, coalesce(needs_support, 'stalled') as flag, status, step, step_since, stay, amount,
       currency, hotel ->> 'name' as hotel, source_id, confirmation_code, payment_intent_id,
       guest_name, guest_email, guest_phone
     from public.bookings
     where needs_support is not null or (due_at is not null and step_since < now() - interval '2 hours')
     order by step_since`,
  );
  return rows.map((row) => ({
    booking: row.id,
    problem: PROBLEMS[row.flag],
    status: `${row.status} (${row.step})`,
    since: instant(row.step_since),
    hotel: row.hotel,
    stay: `${row.stay.checkIn} to ${row.stay.checkOut}`,
    seller: row.source_id,
    code: row.confirmation_code,
    charge: `${row.currency} ${toMajor(row.amount, row.currency).toFixed(minorDigits(row.currency))}`,
    payment: row.payment_intent_id,
    guest: row.guest_name,
    email: row.guest_email,
    phone: row.guest_phone,
  }));
}

/** Takes a booking off that list. */
export async function resolveBooking(client, id) {
  const { rowCount } = await client.query(
    'update public.bookings set needs_support = null where id::text = $1 and needs_support is not null',
    [id.toLowerCase()],
  );
  if (rowCount === 0) throw new CommandError(`No flagged booking has the id ${id}.`);
}

/** Has `settle` ask the seller once more for a cancellation that it refused, and then refund. */
export async function retryCancellation(client, id) {
  const { rowCount } = await client.query(
    `update public.bookings set step = 'cancel_reservation', step_since = now(), due_at = now()
     where id::text = $1 and step = 'booked' and cancel_requested_at is not null`,
    [id.toLowerCase()],
  );
  if (rowCount === 0) throw new CommandError(`No refused cancellation has the id ${id}.`);
}
