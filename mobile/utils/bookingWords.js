import { chargeOf, isCancellable } from '@roomwren/rules/booking';
import { formatMoney } from './money';

const SHORT_PAY_CHARS = 12;
const NOT_CHARGED = 'You have not been charged.';
const POSSIBLY_HELD = 'An amount may still be held on your card. Our team has been told.';

/**
 * Why a try at booking ended, by a booking's `failure` or an error's code. An error brings its
 * own message. `next` is where to go if this offer cannot simply be tried again.
 */
const PROBLEM_NOTICES = {
  declined: { title: 'Your card was declined', message: `${NOT_CHARGED} Try another card.` },
  payment_failed: { title: "The payment didn't go through", message: NOT_CHARGED },
  abandoned: { title: 'Payment not finished', message: NOT_CHARGED, tone: 'link' },
  expired: { title: 'The price ran out before you paid', message: NOT_CHARGED },
  price_changed: { title: "The seller couldn't keep this price", message: NOT_CHARGED },
  no_answer: { title: 'The seller never confirmed', message: NOT_CHARGED },
  refused: { title: 'The seller turned this booking down', message: NOT_CHARGED },
  sold_out: { title: 'This room has just sold out', message: NOT_CHARGED, next: 'offers' },
  not_accepted: {
    title: 'This offer has changed',
    message: 'You will see the new one again before you pay.',
    tone: 'caution',
  },
  rate_gone: { title: 'This offer has expired', next: 'offers' },
  not_bookable: { title: 'This offer has been withdrawn', next: 'offers' },
  check_in_past: { title: 'Too late for this date', next: 'offers' },
  booking_in_progress: { title: 'Already under way', next: 'trips' },
  sign_in_required: { title: 'Your sign-in has ended', next: 'signIn' },
};

/** Returns whether the gateway refused to void the payment of a failed booking. */
export const hasUnreleasedHold = ({ needsSupport }) => needsSupport === 'hold_not_released';

/** @returns {{ title: string, message: string, tone: string, next?: 'offers' | 'trips' | 'signIn' }} */
export const getProblemNotice = ({ code, message, needsSupport }) => ({
  title: "That didn't work",
  message,
  tone: 'bad',
  ...PROBLEM_NOTICES[code],
  ...(hasUnreleasedHold({ needsSupport }) && { message: POSSIBLY_HELD }),
});

/** The last button before the card: the amount, and a warning where it cannot be had back. */
export function payWords(offer, now, verb = 'Pay') {
  const words = `${verb} ${formatMoney(chargeOf(offer), offer.currency)}`;
  if (isCancellable(offer, now)) return words;
  // Left to wrap by itself, the warning would break at its hyphen.
  return [words, 'non-refundable'].join(words.length > SHORT_PAY_CHARS ? '\n' : ' · ');
}

function refundWords({ settled, needsSupport, amount, currency }) {
  const sum = formatMoney(amount, currency);
  if (needsSupport) return `Your refund of ${sum} is held up. Our team has been told.`;
  return settled ? `We have refunded ${sum} to your card.` : `Your refund of ${sum} is on its way.`;
}

function formatFailureMessage(booking) {
  const { title } = getProblemNotice({ code: booking.failure });
  return `${title}. ${hasUnreleasedHold(booking) ? POSSIBLY_HELD : NOT_CHARGED}`;
}

const STANDINGS = {
  pending: ({ seller }) => ({
    label: 'Confirming',
    tone: 'caution',
    icon: 'time-outline',
    message: `We are still confirming with ${seller.name}. You pay only if the room is yours.`,
  }),
  confirmed: ({ seller, needsSupport }) => ({
    label: 'Confirmed',
    tone: 'good',
    icon: 'checkmark-circle',
    message:
      needsSupport &&
      `${seller.name} refused to cancel, so this still stands. Our team has been told.`,
  }),
  cancelling: ({ seller }) => ({
    label: 'Cancelling',
    tone: 'caution',
    icon: 'time-outline',
    message: `You asked in time. Your refund follows as soon as ${seller.name} confirms.`,
  }),
  cancelled: (booking) => ({
    label: 'Cancelled',
    tone: 'link',
    icon: 'arrow-undo',
    message: refundWords(booking),
  }),
  failed: (booking) => ({
    label: 'Failed',
    tone: 'bad',
    icon: 'alert-circle',
    message: formatFailureMessage(booking),
  }),
};

/** @returns {{ label: string, tone: string, icon: string, message: string | null }} */
export const standingOf = (booking) =>
  STANDINGS[booking.step === 'cancel_reservation' ? 'cancelling' : booking.status](booking);
