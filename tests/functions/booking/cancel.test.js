import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newAccount } from '../../support/accounts.js';
import { bookingCalls, removeAccounts, searchedOffer, settleAfter } from '../../support/booking.js';
import { BOOKED_ONCE, recordsOf, REFUNDED_ONCE } from '../../support/sales.js';

const account = await newAccount();
const me = bookingCalls(account.client);
after(() => removeAccounts(account));

test('cancelling, however often, refunds once', async () => {
  const booking = await me.checkOut(await searchedOffer(155));
  await Promise.all([me.cancel(booking), me.cancel(booking)]);
  assert.equal((await me.cancel(booking)).step, 'refunded');
  assert.deepEqual(await recordsOf(booking), REFUNDED_ONCE);
});

test('the refund waits for the seller, and settle finishes it', async () => {
  const sale = await searchedOffer(156);
  const booking = await me.checkOut(sale);
  await sale.steerSeller({ call: 'cancel', mode: 'fail', times: 1 });
  await sale.steerGateway({ call: 'refund', mode: 'fail' });

  assert.equal((await me.cancel(booking)).step, 'cancel_reservation');
  assert.deepEqual(await recordsOf(booking), BOOKED_ONCE);
  await settleAfter(1, booking);
  assert.deepEqual(await recordsOf(booking), { ...REFUNDED_ONCE, ledger: BOOKED_ONCE.ledger });
  await sale.steerGateway();
  await settleAfter(1, booking);
  assert.deepEqual(await recordsOf(booking), REFUNDED_ONCE);
});

test('a cancellation or a refund that is refused for good is flagged for support', async () => {
  const sale = await searchedOffer(157);
  const booking = await me.checkOut(sale);
  await sale.steerSeller({ call: 'cancel', mode: 'refuse', times: 1 });
  assert.equal((await me.cancel(booking)).needsSupport, 'cancellation_refused');
  assert.deepEqual(await recordsOf(booking), BOOKED_ONCE);

  await sale.steerGateway({ call: 'refund', mode: 'refuse' });
  const { status, needsSupport } = await me.cancel(booking);
  assert.deepEqual([status, needsSupport], ['cancelled', 'refund_refused']);
});

test('a booking that is pending or non-refundable cannot be cancelled', async () => {
  const booking = await me.giveCard(await searchedOffer(158, { cancelUntil: null }));
  await assert.rejects(me.cancel(booking), { status: 409, code: 'not_confirmed' });
  await me.resume(booking);
  await assert.rejects(me.cancel(booking), { status: 409, code: 'non_refundable' });
  assert.deepEqual(await recordsOf(booking), BOOKED_ONCE);
});
