import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { statedOffer } from '../../../../tests/support/partner.js';
import { forAll } from '../../../../tests/support/property.js';
import { stayIn } from '../../../../tests/support/stays.js';
import { offerGate } from './admit.js';

/** The admitted offer, or the reason why it was skipped. */
function admit(fields, { depth = 'full', ...columns } = {}) {
  let skipped;
  const source = { url: 'https://api.example.com', books: true, ...columns };
  const gate = offerGate(
    source,
    { ...stayIn(20), hotelIds: ['1'], depth },
    (reason) => (skipped = reason),
  );
  return gate([statedOffer(fields)])[0] ?? skipped;
}

test('an offer that cannot be shown is skipped, with the reason', () => {
  assert.match(admit({ hotelId: '2' }), /not asked about/);
  assert.match(admit({ hotelId: '__proto__' }), /not asked about/);
  assert.match(admit({ currency: 'EURO' }), /currency/);
  assert.match(admit({ amount: 0 }), /total/);
  assert.match(admit({ amount: 1e300 }), /total/);
  assert.match(admit({ room: ' \0\n' }), /no name/);
});

test('only https links with no login in them pass', () => {
  for (const deepLink of [
    undefined,
    '/rooms/1',
    'javascript:alert(1)',
    ' JaVa\nScript:alert(1)',
    'data:text/html,hello',
    'file:///rooms',
    'intent://rooms#Intent;end',
    'roomwren://booking',
    'http://seller.example.com/',
    'https://bank.example.com@seller.example.com/',
    'https://:secret@seller.example.com/',
    `https://seller.example.com/${'a'.repeat(2000)}`,
  ]) {
    assert.match(admit({ deepLink }), /link/, deepLink);
  }
  assert.equal(
    admit({ deepLink: 'HTTPS://Example.com/a b\0"' }).deepLink,
    'https://example.com/a%20b%00%22',
  );
});

test('a source that is itself on plain http may link to plain http', () => {
  const deepLink = 'http://localhost/rooms/1';
  assert.equal(admit({ deepLink }, { url: 'http://localhost' }).deepLink, deepLink);
});

test("a room's name is one short line that Postgres can store, whatever was sent", () => {
  assert.equal(admit({ room: ' Suite\r\n\t«Mer» \u202e和室 🛏' }).room, 'Suite «Mer» 和室 🛏');
  const unit = fc.constantFrom('a', 'é', '\0', '\n', '\ud83d', '\udecf', '🛏');
  forAll(fc.string({ unit, maxLength: 400, size: 'max' }), (text) => {
    const { room } = admit({ room: `A${text}` });
    assert.ok(room.isWellFormed() && room.length <= 200 && !/[\0\n]/.test(room));
  });
});

test('a deadline comes in UTC, and one that has passed or is no date means no refund', () => {
  assert.equal(
    admit({ cancelUntil: '2099-10-26T00:00+09:00' }).cancelUntil,
    '2099-10-25T15:00:00.000Z',
  );
  assert.equal(admit({ cancelUntil: '2020-10-26T00:00Z' }).cancelUntil, null);
  assert.equal(admit({ cancelUntil: '2099-13-26T00:00Z' }).cancelUntil, null);
});

test('an offer is bookable in the app only with a token, from a source that books', () => {
  assert.equal(admit({}).bookableInApp, true);
  assert.equal(admit({ token: null }).bookableInApp, false);
  assert.equal(admit({}, { books: false }).bookableInApp, false);
});

test('a list keeps no token or link', () => {
  const { token, deepLink, bookableInApp } = admit({}, { depth: 'list' });
  assert.deepEqual([token, deepLink, bookableInApp], [null, null, true]);
});
