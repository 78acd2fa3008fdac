import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { lowestOffer } from '@roomwren/rules/offers';
import { groupRooms } from '@roomwren/rules/rooms';
import { createRateSource } from '../../supabase/functions/_shared/sources/index.js';
import { runSearch } from '../support/search.js';
import { clearSteering, reservations, steer } from '../support/sellers.js';
import { newClient, sql, stack } from '../support/stack.js';
import { stayIn } from '../support/stays.js';

Object.assign(process.env, stack.secrets);
const sourceCalled = async (id) =>
  createRateSource((await sql('select * from sources where id = $1', [id]))[0]);
const search = (where, stay) => runSearch(newClient(), { ...where, ...stay, currency: 'EUR' });

// One with a city tax, which the OpenTravel seller has too.
const [{ hotelId }] = await sql(
  `select id::text "hotelId" from hotels join source_hotels on hotel_id = id
   where source_id = 'innlatch-direct' and country = 'JP' limit 1`,
);
const inFull = (source, stay, id = hotelId) =>
  source.search({ ...stay, hotelIds: [id], depth: 'full', currency: 'EUR' });

async function quickStay(t, day, party) {
  const stay = stayIn(day, party);
  await steer('*', { checkIn: stay.checkIn, delayMs: 0 });
  t.after(() => clearSteering({ checkIn: stay.checkIn }));
  return stay;
}

test('twelve sellers price a city, and differ as real ones do', async (t) => {
  const { offers, answers, hotels } = await search(
    { destinationIds: ['city-1850147'] },
    await quickStay(t, 30),
  );
  const kinds = (pick) => new Set(offers.map(pick));
  const cheapestAt = ({ id }) =>
    lowestOffer(offers.filter((offer) => offer.hotelId === id)).source.id;

  assert.equal(
    kinds(({ source }) => source.id).size,
    12,
    answers.map(({ reason }) => reason).join(),
  );
  assert.deepEqual(
    kinds(({ currency }) => currency),
    new Set(['EUR', 'JPY', 'USD']),
  );
  assert.equal(kinds((offer) => [offer.refundable, offer.dueAtHotel > 0].join()).size, 4);
  assert.ok(offers.filter((offer) => offer.bookableInApp).length > 0.6 * offers.length);
  assert.ok(offers.every((offer) => offer.earnsPoints === (offer.source.id === 'hotel-direct')));
  assert.ok(new Set(hotels.slice(0, 100).map(cheapestAt)).size >= 5);
});

test("a hotel's few rooms come under many names, and each seller's page shows its total", async (t) => {
  const { offers, answers } = await search({ hotelId }, await quickStay(t, 31, { rooms: 2 }));
  const names = [...new Set(offers.map(({ room }) => room))];
  const rooms = groupRooms(names).length;
  assert.ok(rooms <= 6 && names.length > rooms, names.join('\n'));

  for (const { deepLink, total, currency } of answers.flatMap((answer) =>
    answer.offers.slice(-1),
  )) {
    const [, shown] = /<dt>Total<\/dt>\s*<dd>(.*?)</.exec(await (await fetch(deepLink)).text());
    assert.equal(Number(shown.replace(/\D/g, '')), total, `${currency} at ${deepLink}`);
  }
});

test('fees at the hotel and prices for each room are compared all-in', async (t) => {
  const fee = { kind: 'fee', amount: 3000, per: 'night', paid: 'at_hotel' };
  for (const [rooms, a, b, expected] of [
    [1, { amount: 20000, charges: [fee] }, 24000, [26000, 6000]],
    [2, { amount: 30000, per: 'room' }, 55000, [60000, 0]],
  ]) {
    const stay = await quickStay(t, 31 + rooms, { rooms });
    const { checkIn } = stay;
    await steer('*', { checkIn, offers: [{ amount: null }, { total: 0 }, { total: -100 }] });
    await steer('wayfarely', { checkIn, offers: [a] });
    await steer('pillowpath', { checkIn, offers: [{ total: b }] });

    const { offers } = await search({ hotelId }, stay);
    const { total, dueAtHotel } = offers.find(({ source }) => source.id === 'wayfarely');
    assert.deepEqual([offers.length, lowestOffer(offers).total], [2, b]);
    assert.deepEqual([total, dueAtHotel], expected);
  }
});

test('a hotel added while the sellers run is priced, repeatably, and its name stays text', async (t) => {
  const stay = await quickStay(t, 34);
  const [{ id }] = await sql(
    `insert into hotels (name, lat, lon, country, time_zone)
     values ('<b>Ger & Camp</b>', 47.9, 106.9, 'MN', 'Asia/Ulaanbaatar') returning id::text`,
  );
  t.after(() => sql('delete from hotels where id = $1', [id]));
  const source = await sourceCalled('wayfarely');

  const offers = await inFull(source, stay, id);
  assert.deepEqual(await inFull(source, stay, id), offers);
  assert.match(offers[1].cancelUntil, /T10:00/, '18:00 at the hotel');
  assert.match(await (await fetch(offers[0].deepLink)).text(), /<h1>&lt;b&gt;Ger &amp; Camp/);
});

test('a seller books once for each id, at the exact total, even if its reply is lost', async (t) => {
  const stay = await quickStay(t, 35);
  const { checkIn } = stay;
  const source = await sourceCalled('wayfarely');
  const [{ token, total, currency }] = await inFull(source, stay);
  const guest = { firstName: 'A', lastName: 'B', email: 'a@example.com', phone: '+442079460000' };
  const order = { token, hotelId, stay, total, currency, guest, bookingId: randomUUID() };

  assert.equal(
    (await source.book({ ...order, bookingId: randomUUID(), total: total - 1 })).reason,
    'price_changed',
  );
  await steer('wayfarely', { checkIn, call: 'book', mode: 'drop_reply', times: 1 });
  await steer('wayfarely', { checkIn, call: 'verify', mode: 'lag', times: 1 });
  await assert.rejects(source.book(order), { code: 'unreachable' });
  assert.equal((await source.verify(order.bookingId)).status, 'not_found');
  assert.deepEqual(await source.verify(order.bookingId), await source.book(order));

  await source.cancel(order.bookingId);
  assert.equal((await source.book(order)).status, 'refused');
  const made = (await reservations({ checkIn })).filter(
    ({ bookingId }) => bookingId === order.bookingId,
  );
  assert.deepEqual(
    made.map(({ status }) => status),
    ['cancelled'],
  );
});

test('a person steers a seller from the control page', async (t) => {
  const sellerId = 'pillowpath';
  t.after(() => clearSteering({ sellerId }));
  const source = await sourceCalled(sellerId);
  const apply = (fields) =>
    fetch(`${stack.fakesUrl}/sellers`, {
      method: 'POST',
      body: new URLSearchParams({ sellerId, delayMs: 0, ...fields }),
    }).then((response) => response.text());
  const total = async () => (await inFull(source, stayIn(36)))[0].total;

  assert.match(await apply({ mode: 'fail' }), /value="fail" selected/);
  await assert.rejects(total(), { code: 'refused' });
  await apply({ mode: '', priceFactor: '' });
  const usual = await total();
  await apply({ priceFactor: 2 });
  assert.equal(await total(), 2 * usual);
});
