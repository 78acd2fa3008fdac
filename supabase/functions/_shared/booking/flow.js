const fail = (failure, more) => ({ step: 'release_hold', failure, ...more });

/**
 * Every step of a booking: the status that it has there, and where each outcome of the step's
 * action leads. A step with no outcomes is at rest. `request_cancellation` in the database makes
 * the one move that is not listed here, from `booked` to `cancel_reservation`.
 */
export const FLOW = {
  create_intent: {
    status: 'pending',
    on: {
      created: { step: 'await_card' },
      abandoned: fail('abandoned'),
      wrong_amount: fail('payment_failed'),
    },
  },
  await_card: {
    status: 'pending',
    on: {
      held: { step: 'reserve' },
      declined: fail('declined'),
      abandoned: fail('abandoned'),
      held_too_late: fail('expired'),
      wrong_amount: fail('payment_failed'),
      unusable: fail('payment_failed'),
    },
  },
  reserve: {
    status: 'pending',
    on: {
      reserved: { step: 'capture' },
      unknown: { step: 'verify' },
      sold_out: fail('sold_out'),
      price_changed: fail('price_changed'),
      other: fail('refused'),
    },
  },
  verify: {
    status: 'pending',
    on: {
      reserved: { step: 'capture' },
      cancelled: fail('refused'),
      never_made: fail('no_answer'),
    },
  },
  capture: {
    status: 'pending',
    on: { done: { step: 'booked' }, refused: { step: 'undo_reservation' } },
  },
  undo_reservation: {
    status: 'pending',
    on: {
      done: fail('payment_failed'),
      refused: fail('payment_failed', { needs_support: 'reservation_not_undone' }),
    },
  },

  release_hold: {
    status: 'failed',
    on: {
      done: { step: 'released' },
      refused: { step: 'released', needs_support: 'hold_not_released' },
    },
  },
  released: { status: 'failed' },

  booked: { status: 'confirmed' },
  cancel_reservation: {
    status: 'confirmed',
    on: {
      done: { step: 'refund', needs_support: null },
      refused: { step: 'booked', needs_support: 'cancellation_refused' },
    },
  },

  refund: {
    status: 'cancelled',
    on: {
      done: { step: 'refunded' },
      refused: { step: 'refunded', needs_support: 'refund_refused' },
    },
  },
  refunded: { status: 'cancelled' },
};
