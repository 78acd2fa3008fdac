import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { newAccount } from '../../support/accounts.js';
import { bookingCalls, bookRequest, removeAccounts, searchedOffer } from '../../support/booking.js';
import { GUEST } from '../../support/sales.js';
import { call, sql } from '../../support/stack.js';

const account = await newAccount();
const me = bookingCalls(account.client);
const sale = await searchedOffer(164);
const booking = await me.checkOut(sale);
const quote = await me.recheck(sale.rateId);
after(() => removeAccounts(account));

async function attemptAndGiveUp(changes) {
  const started = await me.book(bookRequest(quote, changes));
  return me.resume(started.booking, { sheetClosed: true });
}

const setUses = (action, used) =>
  sql(
    `update private.rate_counts set used = $3, resets_at = now() + interval '10 minutes'
     where action = $2 and who_digest = (
       select sha256(convert_to('user:' || auth_uid, 'UTF8')) from users where id = $1)`,
    [account.userId, action, used],
  );

for (const [action, most, words, act] of [
  ['recheck', 60, 'price checks per minute', () => me.recheck(sale.rateId)],
  ['handoff', 60, 'visits to sellers per minute', () => me.handOff(sale.rateId)],
  ['booking', 20, 'booking attempts per hour', attemptAndGiveUp],
  ['booking_update', 60, 'booking updates per minute', () => me.resume(booking)],
]) {
  test(`the limit is ${most} ${words}`, async () => {
    await act();
    await setUses(action, most - 1);
    await act();
    await assert.rejects(act(), { status: 429, message: new RegExp(`${most} ${words}`) });
    await setUses(action, 0);
  });
}

test('a special request has at most 500 characters, and a body 64 KB', async () => {
  const longest = '🙂'.repeat(500);
  assert.equal((await attemptAndGiveUp({ specialRequest: longest })).specialRequest, longest);
  await assert.rejects(attemptAndGiveUp({ specialRequest: `${longest}!` }), {
    status: 400,
    message: /at most 500 characters/,
  });
  await assert.rejects(attemptAndGiveUp({ specialRequest: 'x'.repeat(70_000) }), { status: 413 });
});

test('any value in any field gets an answer or a clear refusal', async () => {
  const sound = [
    ['recheck', { rateId: 'gone' }],
    ['handoff', { id: randomUUID(), rateId: 'gone' }],
    ['cancel', { bookingId: randomUUID() }],
    ['book', { bookingId: randomUUID(), sheetClosed: true }],
    ['book', bookRequest({ quoteId: randomUUID() }, { specialRequest: '', memberNumber: '' })],
  ];
  const value = fc.oneof(
    fc.jsonValue({ stringUnit: 'binary' }),
    fc.string({ unit: 'binary' }),
    fc.bigInt({ min: 1n }).map((place) => `${sale.rateId}${place}`),
    fc
      .dictionary(fc.constantFrom(...Object.keys(GUEST)), fc.jsonValue())
      .map((odd) => ({ ...GUEST, ...odd })),
  );
  const refuses = async ([name, body], at, odd) => {
    const field = Object.keys(body)[at];
    const text = JSON.stringify(field ? { ...body, [field]: odd } : odd);
    const reply = await call(account.client, name, { body: text });
    assert.ok([400, 404, 410].includes(reply.status), JSON.stringify(reply));
    assert.match(reply.body.error.message, /^[^\n]{10,120}\.$/);
  };
  await fc.assert(fc.asyncProperty(fc.constantFrom(...sound), fc.nat(5), value, refuses), {
    seed: 6,
    numRuns: 250,
  });
});
