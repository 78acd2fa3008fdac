import { TEST_CARDS } from '../../dev/gateway/cards.js';
import { stack } from './stack.js';

const CONTROL = `${stack.fakesUrl}/gateway/control`;

/** Submits one of the test cards on a payment's sheet, as a traveller would. */
export async function presentCard(sheetUrl, kind = 'approved') {
  const body = new URLSearchParams({ number: TEST_CARDS[kind].number });
  await fetch(sheetUrl, { method: 'POST', body, redirect: 'manual' });
}

/**
 * Makes the fake gateway misbehave for payments of one amount. The amount alone ends that.
 * @param {import('../../dev/gateway/app.js').Fault} fault
 */
export async function steerGateway(fault) {
  await fetch(`${CONTROL}/faults`, { method: 'POST', body: JSON.stringify(fault) });
}

/** @returns {Promise<{ amount: number, currency: string, entries: string[] }[]>} One a payment. */
export async function ledgerOf(bookingId) {
  const payments = await (await fetch(`${CONTROL}/ledger`)).json();
  return payments
    .filter(({ idempotencyKey }) => idempotencyKey.startsWith(bookingId))
    .map(({ amount, currency, entries }) => ({ amount, currency, entries }));
}
