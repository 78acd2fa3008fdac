import { randomUUID } from 'node:crypto';

// Each kind of ledger entry, the statuses in which it can be made, and the status that it leaves.
const MOVES = {
  hold: { from: ['open'], to: 'held' },
  decline: { from: ['open'], to: 'declined' },
  capture: { from: ['held'], to: 'captured' },
  void: { from: ['open', 'held'], to: 'voided' },
  refund: { from: ['captured'], to: 'refunded' },
};

/**
 * The fake processor's books. `gateway` is a PaymentGateway that works on them directly.
 * @param {object} options
 * @param {string} options.sheetsUrl Under which each payment's sheet is served.
 * @param {object[]} [options.saved] Payments from an earlier run.
 * @param {(payment: object) => void} [options.onChange]
 */
export function createLedger({ sheetsUrl, saved = [], onChange }) {
  const payments = new Map(saved.map((payment) => [payment.id, payment]));

  function intentOf(id) {
    const { status, amount, currency } = payments.get(id);
    return { id, status, amount, currency, sheetUrl: `${sheetsUrl}/${id}` };
  }

  function store(payment) {
    payments.set(payment.id, payment);
    onChange?.(payment);
  }

  function enter(id, kind, details) {
    const payment = payments.get(id);
    const { from, to } = MOVES[kind];
    if (from.includes(payment.status)) {
      store({ ...payment, ...details, status: to, entries: [...payment.entries, kind] });
    }
    return intentOf(id);
  }

  const all = () => [...payments.values()];

  return {
    all,
    find: (id) => payments.get(id),
    /** The traveller presses Pay, with one of the kinds of card in cards.js. */
    presentCard: (id, card) => enter(id, card === 'declined' ? 'decline' : 'hold', { card }),
    gateway: {
      async createIntent(request) {
        const earlier = all().find((payment) => payment.idempotencyKey === request.idempotencyKey);
        const id = earlier?.id ?? `pay_${randomUUID()}`;
        if (!earlier) store({ id, ...request, status: 'open', entries: [] });
        return intentOf(id);
      },
      lookup: async ({ intentId }) => intentOf(intentId),
      confirm: async ({ intentId }) =>
        payments.get(intentId).card === 'uncapturable'
          ? intentOf(intentId)
          : enter(intentId, 'capture'),
      void: async ({ intentId }) => enter(intentId, 'void'),
      refund: async ({ intentId }) => enter(intentId, 'refund'),
    },
  };
}
