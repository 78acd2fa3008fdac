import { changesToAccept } from '@roomwren/rules/booking';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { isRefusal, recheckRate, sendBooking } from '../lib/bookings';
import { paymentReturnUrl } from '../lib/paymentReturn';
import { overlap } from '../utils/trips';
import { createSavedStore } from './savedStore';
import { roomRequestFor } from './tips';
import { rememberBooking } from './trips';
import { tripSchema } from './tripSchema';

const EDITING = { phase: 'editing', problem: null, change: null, payment: null, bookedId: null };
const NO_CHECKOUT = { guest: null, draft: null, attempt: null, deferredTrip: null, ...EDITING };

/**
 * The one checkout in hand. Three fields are saved: the `guest` as last typed; the `draft`, whose
 * offer is the one that the traveller last saw; and the `attempt`, a request to `book` whose
 * outcome is not yet known. The rest say what the screen shows:
 * - `phase`: `editing`, `starting` (Pay was pressed), `card` (its sheet is open), `confirming`,
 *   `waiting` (no outcome yet) or `unpaid` (the attempt needs a card, and no sheet is open);
 * - `problem`: why the last try ended, as `{ code, message? }`;
 * - `change`: a quote that needs a yes, as `{ quote, details? }`;
 * - `deferredTrip`: an offer selected while `attempt` was unresolved, queued to replace `draft`.
 */
export const useCheckoutStore = createSavedStore('checkout', {
  initial: NO_CHECKOUT,
  schema: {
    guest: v.nullable(v.record(v.string(), v.string())),
    draft: v.nullable(tripSchema({ rateId: v.string(), specialRequest: v.string() })),
    attempt: v.nullable(v.object({ idempotencyKey: v.string() })),
  },
});

const { getState, setState } = useCheckoutStore;
const isAt = (...phases) => phases.includes(getState().phase);
const awaitsCard = () => isAt('card', 'unpaid');

// Only the latest call's answer counts. Another offer, or signing out, makes every call stale.
let latestCall = 0;
function whileLatest(promise, onReply, onError) {
  const call = ++latestCall;
  const ifLatest = (handle) => (answer) => (call === latestCall ? handle(answer) : undefined);
  return promise.then(ifLatest(onReply), ifLatest(onError));
}

function reset(state) {
  latestCall += 1;
  setState({ ...EDITING, attempt: null, ...state });
}

export const forgetCheckout = () => reset(NO_CHECKOUT);

/**
 * Sets `trip` as the checkout's draft, preserving the special request typed for the same hotel.
 * If an attempt for overlapping nights may have been paid, `trip` is deferred until it resolves.
 */
export function beginCheckout(trip) {
  const { draft, attempt } = getState();
  if (attempt && draft && overlap(draft, trip) && !awaitsCard()) {
    setState({ deferredTrip: trip.rateId === draft.rateId ? null : trip });
    return;
  }
  const tips = roomRequestFor(trip.hotel.id);
  const typed =
    draft?.hotel.id === trip.hotel.id ? draft.specialRequest.replace(draft.tips, '') : '';
  const specialRequest = `${tips} ${typed.trim()}`.trim();
  reset({ draft: { ...trip, tips, specialRequest }, deferredTrip: null });
}

/** Keeps the form as it is typed. */
export const keepForm = ({ guest, ...rest }) =>
  setState(({ draft }) => ({ guest, draft: draft && { ...draft, ...rest } }));

function pendingPhase({ booking, sheetUrl }) {
  if (sheetUrl) return isAt('starting', 'card') ? 'card' : 'unpaid';
  return booking.step === 'create_intent' ? 'unpaid' : 'waiting';
}

function follow(payment) {
  const { booking } = payment;
  const { attempt } = getState();
  rememberBooking(booking);
  if (booking.status === 'pending') {
    setState({ phase: pendingPhase(payment), payment });
  } else if (booking.status === 'failed') {
    reset({ problem: { code: booking.failure, needsSupport: booking.needsSupport } });
    if (booking.failure === 'price_changed') recheck(attempt, { afterRefusal: true });
  } else {
    reset({ draft: null, deferredTrip: null, bookedId: booking.id });
  }
}

async function send(request) {
  await whileLatest(sendBooking(request), follow, (error) => {
    // After any other failure a booking may exist, so the attempt is kept.
    const neverBegan = isRefusal(error) || (error.code === 'rate_limited' && isAt('starting'));
    if (neverBegan) reset({ problem: error });
    else setState({ phase: 'waiting' });
  });
  const { deferredTrip } = getState();
  if (deferredTrip) beginCheckout(deferredTrip);
}

/** Takes a quote as the price that the traveller has seen and, given the form's details, pays it. */
export async function acceptQuote({ quote, details }) {
  setState(({ draft }) => ({ draft: { ...draft, offer: quote.offer }, change: null }));
  if (!details) return;
  const attempt = {
    ...details,
    quoteId: quote.quoteId,
    idempotencyKey: randomUUID(),
    returnUrl: paymentReturnUrl(),
  };
  // Resolves once the device has written the key, so that no booking exists without it.
  await setState({ phase: 'starting', attempt });
  await send(attempt);
}

export const declineQuote = () => reset({ problem: { code: 'not_accepted' } });

/** Asks for the present price. Until Pay is pressed, only a change or a refusal is worth showing. */
function recheck(details, { afterRefusal } = {}) {
  const { rateId, offer: seen } = getState().draft;
  const onQuote = (quote) => {
    const needsYes =
      changesToAccept(seen, quote.offer).length > 0 ||
      (afterRefusal && quote.offer.total !== seen.total);
    if (needsYes) reset({ change: { quote, details } });
    else if (!afterRefusal) acceptQuote({ quote, details });
  };
  whileLatest(recheckRate(rateId), onQuote, (problem) => {
    if (isAt('starting') || isRefusal(problem)) reset({ problem });
  });
}

/** Checks the price once more, then opens the card sheet. A second press does nothing. */
export function pay(details) {
  if (!isAt('editing')) return;
  setState({ phase: 'starting', problem: null });
  recheck(details);
}

export const openCardSheet = () => setState({ phase: 'card' });

/** However the sheet ended, only the gateway knows whether it took a card: the server asks it. */
export function closeCardSheet() {
  if (!awaitsCard()) return;
  setState({ phase: 'confirming' });
  send({ bookingId: getState().payment.booking.id, sheetClosed: true });
}

/** Asks what became of an attempt that got no outcome, now or before a restart. */
export async function resumeCheckout() {
  const { attempt } = getState();
  if (!attempt || !isAt('editing', 'waiting', 'unpaid')) return;
  if (isAt('editing')) setState({ phase: 'confirming' });
  await send(attempt);
}

/** As the screen opens: carries on with an attempt, or checks the price while the form is filled. */
export function openCheckout() {
  const { draft, attempt } = getState();
  if (attempt) resumeCheckout();
  else if (draft && isAt('editing')) recheck();
}
