import assert from 'node:assert/strict';
import { test } from 'node:test';
import { packOffers, readOfferId, sourceOfferAt, unpackOffers } from './wire.js';

const NOW = Date.parse('2027-03-10T09:30:00Z');
const ANSWER_ID = '75d5bf48-1692-43f5-8ba1-12886c683b39';
const SOURCE = { id: 'ryokan', name: 'Ryokan', direct: true };
const SEARCH = {
  depth: 'full',
  currency: 'HKD',
  exchangeRates: { JPY: { perEuro: 160 }, HKD: { perEuro: 8 } },
  sources: [SOURCE],
};
const IN_YEN = {
  hotelId: '42',
  room: '和室',
  currency: 'JPY',
  total: 10_000,
  dueAtHotel: 600,
  taxes: 900,
  fees: null,
  cancelUntil: '2027-03-10T09:33:00.000Z',
  meal: 'half_board',
  earnsPoints: true,
  bookableInApp: true,
  deepLink: 'https://ryokan.example.com/42',
};
const IN_DINARS = { ...IN_YEN, currency: 'KWD', total: 9000, cancelUntil: null };

function received(offers, clock) {
  const packed = JSON.parse(JSON.stringify(packOffers(offers, 'full')));
  const answer = { id: ANSWER_ID, sourceId: SOURCE.id, fetchedAt: NOW, offers: packed };
  return unpackOffers(answer, SEARCH, { now: NOW, deviceAheadMs: 0, ...clock });
}

test('a yen offer arrives whole, shown in Hong Kong dollars and marked approximate', () => {
  assert.deepEqual(received([{ ...IN_YEN, token: 'secret' }]), [
    {
      ...IN_YEN,
      id: `${ANSWER_ID}.0`,
      source: SOURCE,
      depth: 'full',
      shown: { total: 50_000, dueAtHotel: 3000, currency: 'HKD', approximate: true },
      refundable: true,
      fetchedAt: NOW,
      expiresAt: NOW + 15 * 60_000,
    },
  ]);
});

test('an offer with no exchange rate has no shown price', () => {
  assert.equal(received([IN_DINARS])[0].shown, null);
});

test("an offer is non-refundable from its deadline on, by the server's clock", () => {
  const deadline = Date.parse(IN_YEN.cancelUntil);
  const deviceAheadMs = 86_400_000;
  assert.equal(received([IN_YEN], { now: deadline - 1, deviceAheadMs })[0].refundable, true);
  const [late] = received([IN_YEN], { now: deadline, deviceAheadMs: -deviceAheadMs });
  assert.deepEqual([late.refundable, late.cancelUntil], [false, null]);
});

test("an offer's id leads back to the offer that the source gave, and no other text does", () => {
  const offers = [IN_YEN, IN_DINARS];
  const { answerId, at } = readOfferId(received(offers)[1].id);
  assert.equal(answerId, ANSWER_ID);
  assert.deepEqual(sourceOfferAt(packOffers(offers, 'full'), at), IN_DINARS);
  for (const junk of ['', ANSWER_ID, `${ANSWER_ID}.-1`, 'x.0'])
    assert.equal(readOfferId(junk), null);
});
