/**
 * What each step in flow.js does. An action makes one outside call, which is safe to repeat. It
 * returns the outcome with any columns to store, or null while there is no outcome yet.
 * @typedef {(booking: object, ports: import('./advance.js').Ports) => Promise<Result | null>} Action
 * @typedef {{ outcome: string } & Record<string, string>} Result
 */

const sellerOf = (booking, ports) => ports.createRateSource(booking.source);

const isOrphan = (booking) => booking.user_id === null;
const isGivenUp = (booking) => booking.sheet_closed || booking.quote_expired || isOrphan(booking);
const isForTheCharge = (intent, booking) =>
  intent.amount === booking.amount && intent.currency === booking.currency;

const reserved = (answer) => ({ outcome: 'reserved', confirmation_code: answer.confirmationCode });

async function createIntent(booking, { gateway }) {
  // Nobody was shown the sheet of an intent that was never stored, so none can hold money.
  if (isGivenUp(booking)) return { outcome: 'abandoned' };
  const intent = await gateway.createIntent({
    idempotencyKey: `${booking.id}:create`,
    amount: booking.amount,
    currency: booking.currency,
    description: booking.hotel.name,
    returnUrl: booking.return_url,
  });
  return {
    outcome: isForTheCharge(intent, booking) ? 'created' : 'wrong_amount',
    payment_intent_id: intent.id,
    sheet_url: intent.sheetUrl,
  };
}

async function awaitCard(booking, { gateway }) {
  if (isOrphan(booking)) return { outcome: 'abandoned' };
  const intent = await gateway.lookup({ intentId: booking.payment_intent_id });
  switch (intent.status) {
    case 'open':
      return isGivenUp(booking) ? { outcome: 'abandoned' } : null;
    case 'processing':
      return booking.quote_expired ? { outcome: 'held_too_late' } : null;
    case 'held':
      if (!isForTheCharge(intent, booking)) return { outcome: 'wrong_amount' };
      return { outcome: booking.quote_expired ? 'held_too_late' : 'held' };
    case 'declined':
      return { outcome: 'declined' };
    default:
      return { outcome: 'unusable' };
  }
}

async function reserve(booking, ports) {
  // The guest's details have gone, but an interrupted worker may have sent them already.
  if (isOrphan(booking)) return { outcome: 'unknown' };
  try {
    const answer = await sellerOf(booking, ports).book({
      ...booking.seller_rate,
      bookingId: booking.id,
      total: booking.offer.total,
      currency: booking.currency,
      guest: {
        firstName: booking.guest_first_name,
        lastName: booking.guest_last_name,
        email: booking.guest_email,
        phone: booking.guest_phone,
      },
      specialRequest: booking.special_request,
      membership: booking.membership,
    });
    return answer.status === 'confirmed' ? reserved(answer) : { outcome: answer.reason };
  } catch (error) {
    ports.onSilence(booking, error);
    return { outcome: 'unknown' };
  }
}

async function verify(booking, ports) {
  const answer = await sellerOf(booking, ports).verify(booking.id);
  if (answer.status === 'confirmed') return reserved(answer);
  if (answer.status === 'cancelled') return { outcome: 'cancelled' };
  // A seller's look-up can lag behind its reservations.
  return booking.minutes_in_step >= ports.verifyCutoffMinutes ? { outcome: 'never_made' } : null;
}

async function cancelReservation(booking, ports) {
  const { status } = await sellerOf(booking, ports).cancel(booking.id);
  return { outcome: status === 'cancelled' ? 'done' : 'refused' };
}

const changePayment =
  (method, wantedStatuses) =>
  async ({ id, payment_intent_id: intentId }, { gateway }) => {
    if (intentId === null) return { outcome: 'done' };
    const { status } = await gateway[method]({ intentId, idempotencyKey: `${id}:${method}` });
    if (status === 'processing') return null;
    return { outcome: wantedStatuses.includes(status) ? 'done' : 'refused' };
  };

/** @type {Record<string, Action>} By step. */
export const ACTIONS = {
  create_intent: createIntent,
  await_card: awaitCard,
  reserve,
  verify,
  capture: changePayment('confirm', ['captured']),
  undo_reservation: cancelReservation,
  release_hold: changePayment('void', ['voided', 'declined']),
  cancel_reservation: cancelReservation,
  refund: changePayment('refund', ['refunded']),
};
