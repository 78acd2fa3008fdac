import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as v from 'valibot';
import { GATEWAY_CALLS } from '../../../supabase/functions/_shared/payments/protocol.js';

/**
 * Declares the tests that every PaymentGateway must pass.
 * @param {import('../../../supabase/functions/_shared/payments/protocol.js').PaymentGateway} gateway
 * @param {(intent: object, card: 'approved' | 'declined') => Promise<void>} presentCard Does what a
 *   traveller does on the intent's sheet. It must not throw where the sheet no longer takes cards.
 */
export function gatewayContract(gateway, presentCard) {
  const checked = async (method, request) =>
    v.parse(GATEWAY_CALLS[method].reply, await gateway[method](request));
  const create = (fields) =>
    checked('createIntent', {
      idempotencyKey: randomUUID(),
      amount: 12_340,
      currency: 'EUR',
      description: 'Contract test',
      returnUrl: 'roomwren://payment-return',
      ...fields,
    });

  /** Makes the calls in turn, each method with one key, and returns the status after each. */
  async function statusesAfter({ id }, ...methods) {
    const statuses = [];
    for (const method of methods) {
      const key = method === 'lookup' ? {} : { idempotencyKey: `${id}:${method}` };
      statuses.push((await checked(method, { intentId: id, ...key })).status);
    }
    return statuses.join(' ');
  }

  async function withCard(card) {
    const intent = await create();
    await presentCard(intent, card);
    return intent;
  }

  for (const currency of ['EUR', 'JPY', 'KWD', 'HUF']) {
    test(`an intent keeps its amount in ISO 4217 minor units of ${currency}`, async () => {
      const intent = await create({ currency });
      assert.deepEqual([intent.status, intent.amount, intent.currency], ['open', 12_340, currency]);
      assert.deepEqual(await checked('lookup', { intentId: intent.id }), intent);
    });
  }

  test('one idempotency key makes one intent', async () => {
    const idempotencyKey = randomUUID();
    const first = await create({ idempotencyKey });
    assert.equal((await create({ idempotencyKey })).id, first.id);
    assert.notEqual((await create()).id, first.id);
  });

  test('a card only holds the money, and confirm takes it once', async () => {
    const intent = await withCard('approved');
    assert.equal(await statusesAfter(intent, 'lookup', 'refund'), 'held held');
    assert.equal(
      await statusesAfter(intent, 'confirm', 'confirm', 'void'),
      'captured captured captured',
    );
  });

  test('a refund is made once', async () => {
    const intent = await withCard('approved');
    assert.equal(
      await statusesAfter(intent, 'confirm', 'refund', 'refund', 'lookup'),
      'captured refunded refunded refunded',
    );
  });

  test('a voided hold cannot be taken', async () => {
    const intent = await withCard('approved');
    assert.equal(await statusesAfter(intent, 'void', 'void', 'confirm'), 'voided voided voided');
  });

  test('a voided intent takes no card', async () => {
    const intent = await create();
    assert.equal(await statusesAfter(intent, 'confirm', 'void'), 'open voided');
    await presentCard(intent, 'approved');
    assert.equal(await statusesAfter(intent, 'lookup'), 'voided');
  });

  test('a decline is reported, and once voided is final', async () => {
    const intent = await withCard('declined');
    assert.match(await statusesAfter(intent, 'lookup', 'void'), /^declined (declined|voided)$/);
    await presentCard(intent, 'approved');
    assert.match(await statusesAfter(intent, 'confirm'), /^(declined|voided)$/);
  });

  test('an unknown intent is an error, never a status', () =>
    assert.rejects(gateway.lookup({ intentId: 'unknown' })));
}
