import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { shiftDay, todayIn } from '@roomwren/rules/stay';
import * as fc from 'fast-check';
import { runSearch } from '../../support/search.js';
import { sellerCalls } from '../../support/sellers.js';
import { call, newClient, sql } from '../../support/stack.js';
import { addDestination, addHamlet, quickRequest } from './support.js';

const { hotelIds, where } = await addHamlet();
const valid = await quickRequest(70, where);

const post = (changes, client = newClient()) =>
  call(client, 'search', { body: { ...valid, ...changes } });
const refusalOf = async (changes) => (await post(changes)).body.error?.code;

const emptyTownIn = async (timeZone) => [
  await addDestination({
    type: 'city',
    name: timeZone,
    lat: -50,
    lon: -130,
    radiusKm: 5,
    timeZone,
  }),
];

test("check-in is judged by the destination's calendar", async () => {
  // These two are 25 hours apart, so today in the first is always past in the second.
  const checkIn = todayIn('Pacific/Pago_Pago', new Date(Date.now() + 60_000));
  const dates = { checkIn, checkOut: shiftDay(checkIn, 1) };
  const refusalIn = async (zone) =>
    refusalOf({ ...dates, destinationIds: await emptyTownIn(zone) });
  assert.equal(await refusalIn('Pacific/Pago_Pago'), undefined);
  assert.equal(await refusalIn('Pacific/Kiritimati'), 'check_in_past');
});

test('a stay may be 30 nights long and 500 days ahead, and no more', async () => {
  // Where it is about noon, so that the day cannot change during the test.
  const timeZone = `Etc/GMT${(new Date().getUTCHours() - 12).toLocaleString('en', { signDisplay: 'always' })}`;
  const destinationIds = await emptyTownIn(timeZone);
  const refusalFor = (daysAhead, nights) => {
    const checkIn = shiftDay(todayIn(timeZone, new Date()), daysAhead);
    return refusalOf({ destinationIds, checkIn, checkOut: shiftDay(checkIn, nights) });
  };
  assert.equal(await refusalFor(71, 30), undefined);
  assert.equal(await refusalFor(71, 31), 'stay_too_long');
  assert.equal(await refusalFor(71, 0), 'check_out_not_after_check_in');
  assert.equal(await refusalFor(500, 30), undefined);
  assert.equal(await refusalFor(501, 1), 'too_far_ahead');
});

test('the days asked for are the days in the database and at the partner', async () => {
  const request = await quickRequest(72, where);
  const { searchId, sources } = await runSearch(newClient(), request);
  const stored = await sql(
    'select check_in::text, check_out::text from search_queries where id = $1',
    [searchId],
  );
  assert.deepEqual(stored, [{ check_in: request.checkIn, check_out: request.checkOut }]);
  assert.equal((await sellerCalls({ checkIn: request.checkIn })).length, sources.length);
});

test('a bad request is refused in words that name its fault', async () => {
  const nowhere = { destinationIds: undefined };
  const many = Array.from({ length: 21 }, (_, index) => `area-${index}`);
  const cases = [
    [{ destinationIds: ['city-0'] }, 'unknown_destination', /destination/],
    [{ destinationIds: ['hotel-99999999999999'] }, 'unknown_hotel', /hotel/],
    [{ ...nowhere, hotelId: '1; drop table hotels' }, 'unknown_hotel', /hotel/],
    [{ destinationIds: [] }, 'invalid_request', /Choose a destination/],
    [{ destinationIds: many }, 'invalid_request', /at most 20 areas/],
    [
      { destinationIds: [...where.destinationIds, 'city-2988507'] },
      'invalid_request',
      /Only areas/,
    ],
    [nowhere, 'invalid_request', /exactly one/],
    [{ hotelId: hotelIds[0] }, 'invalid_request', /exactly one/],
    [{ ...nowhere, near: { lat: 91, lon: 0 } }, 'invalid_request', /near\.lat/],
    [{ checkIn: '2027-02-30' }, 'invalid_request', /real calendar days/],
    [{ rooms: 6 }, 'invalid_request', /1 to 5 rooms/],
    [{ guests: 9 }, 'invalid_request', /1 to 8 guests/],
    [{ currency: 'EURO' }, 'invalid_request', /ISO 4217/],
    [{ fresh: true }, 'invalid_request', /by hotelId/],
    [{ padding: 'x'.repeat(65_536) }, 'body_too_large', /64 KB/],
  ];
  for (const [changes, code, message] of cases) {
    await assert.rejects(runSearch(newClient(), { ...valid, ...changes }), { code, message });
  }
});

test('a poll needs a live search and a cursor', async () => {
  const { searchId } = (await post()).body;
  const refusalAt = async (path) =>
    (await call(newClient(), path, { method: 'GET' })).body.error?.code;
  assert.equal(await refusalAt(`search/${searchId}`), undefined);
  assert.equal(await refusalAt(`search/${randomUUID()}?after=0`), 'search_expired');
  for (const path of [
    'search',
    'search/7',
    `search/${searchId}?after=-1`,
    `search/${searchId}?after=1e30`,
  ]) {
    assert.equal(await refusalAt(path), 'invalid_request');
  }
});

test('no value in any field makes the function fail', async () => {
  const field = fc.constantFrom(...Object.keys(valid), 'near', 'hotelId', 'fresh');
  const text = fc.string({ unit: 'binary' });
  const point = fc.record({ lat: fc.double(), lon: fc.double() });
  const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), text, fc.array(text), point);
  await fc.assert(
    fc.asyncProperty(field, value, async (name, junk) => {
      const instead = ['near', 'hotelId'].includes(name) && { destinationIds: undefined };
      assert.ok((await post({ ...instead, [name]: junk })).status < 500);
    }),
    { seed: 4, numRuns: 150 },
  );
});

test("lists and hotel pages each have an allowance, which is the caller's own", async () => {
  const client = newClient();
  const list = { destinationIds: await emptyTownIn('UTC') };
  const page = { destinationIds: undefined, hotelId: hotelIds[0] };
  for (const [changes, limit, words] of [
    [list, 60, /60 searches per minute/],
    [page, 120, /120 hotel pages per minute/],
  ]) {
    const replies = await Promise.all(
      Array.from({ length: limit + 1 }, () => post(changes, client)),
    );
    const refused = replies.filter(({ status }) => status !== 200);
    assert.deepEqual(
      refused.map(({ status, body }) => [status, body.error.code]),
      [[429, 'rate_limited']],
    );
    assert.match(refused[0].body.error.message, words);
    assert.equal((await post(changes)).status, 200);
  }
});

test('with no source configured, search says so', async (t) => {
  const disabled = await sql('update sources set enabled = false where enabled returning id');
  t.after(() =>
    sql('update sources set enabled = true where id = any($1)', [disabled.map(({ id }) => id)]),
  );
  assert.equal(await refusalOf(), 'no_sources');
});
