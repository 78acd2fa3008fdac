import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '@roomwren/rules/stay';
import { runSearch } from '../../support/search.js';
import { release, steer } from '../../support/sellers.js';
import { call, newClient } from '../../support/stack.js';
import {
  addHamlet,
  addHotels,
  age,
  failures,
  quickRequest,
  sellersCalled,
  sourceIds,
} from './support.js';

const { hotelIds, where } = await addHamlet();
const search = (request, options) => runSearch(newClient(), request, options);

/** Runs the same search many times over, and lets no seller answer until all have started. */
async function searchTogether(count, request) {
  const { checkIn } = request;
  await steer('*', { checkIn, mode: 'hold' });
  let started = 0;
  const onStart = () => (started += 1) === count && release('*', { checkIn });
  return Promise.all(Array.from({ length: count }, () => search(request, { onStart })));
}

test('50 identical searches at once ask each source once, and so does one that follows', async () => {
  const request = await quickRequest(90, where);

  const searches = [...(await searchTogether(50, request)), await search(request)];

  assert.deepEqual(await sellersCalled(request), sourceIds(searches[0]));
  assert.equal(new Set(searches.map(({ searchId }) => searchId)).size, 51);
  const offerIds = searches.map(({ offers }) => offers.map(({ id }) => id).sort());
  assert.ok(offerIds[0].length > 0);
  for (const ids of offerIds) assert.deepEqual(ids, offerIds[0]);
});

test('Retry asks only the sources that failed', async () => {
  const request = await quickRequest(91, where);
  await steer('dozeway', { checkIn: request.checkIn, mode: 'fail', times: 1 });

  const first = await search(request);
  const retry = await search(request);

  assert.deepEqual([failures(first), failures(retry)], [{ dozeway: 'refused' }, {}]);
  assert.deepEqual(await sellersCalled(request), [...sourceIds(first), 'dozeway'].sort());
});

test('answers are not shared across dates, party, currency, depth or hotels', async () => {
  const [hotelId] = await addHotels([{ lat: -55, lon: -130 }]);
  const request = await quickRequest(92, { destinationIds: [`hotel-${hotelId}`] });
  const variations = [
    {},
    { checkIn: (await quickRequest(93)).checkIn },
    { checkOut: shiftDay(request.checkOut, 1) },
    { rooms: 2 },
    { guests: 1 },
    { currency: 'USD' },
    { destinationIds: undefined, hotelId },
    where,
  ];

  const ids = [];
  for (const changes of variations) {
    const { offers } = await search({ ...request, ...changes });
    ids.push(offers.find(({ source }) => source.id === 'wayfarely').id);
  }

  assert.equal(new Set(ids).size, variations.length);
});

test('a shared answer keeps its expiry, and is shared for five minutes only', async () => {
  const request = await quickRequest(94, where);
  const minutesLeft = ({ offers }) => Math.ceil((offers[0].expiresAt - Date.now()) / 60_000);
  const first = await search(request);

  await age(first, '4 minutes');
  assert.equal(minutesLeft(await search(request)), 11);
  assert.equal((await sellersCalled(request)).length, first.sources.length);

  await age(first, '1 minute');
  assert.equal(minutesLeft(await search(request)), 15);
  assert.equal((await sellersCalled(request)).length, 2 * first.sources.length);
});

test('a fresh search of a hotel asks again, once for all who ask together, and its answers stand', async () => {
  const request = await quickRequest(95, { hotelId: hotelIds[0] });
  const before = await search(request);
  await steer('*', { checkIn: request.checkIn, offers: [] });

  const shared = await search(request);
  const fresh = await searchTogether(5, { ...request, fresh: true });
  const after = await search(request);

  assert.equal(shared.offers.length, before.offers.length);
  assert.deepEqual(
    [...fresh, after].flatMap(({ offers }) => offers),
    [],
  );
  assert.equal((await sellersCalled(request)).length, 2 * before.sources.length);
});

test('a search whose worker is silent ends at its deadline, and the silence is not shared', async () => {
  const request = await quickRequest(96, where);
  await steer('pillowpath', { checkIn: request.checkIn, mode: 'hold', times: 1 });
  let started;

  const orphan = await search(request, {
    onStart: (start) => (started = start),
    onAnswers: (_, { asked, done }) => done === asked - 1 && age(started, '10 seconds'),
  });
  const next = await search(request);

  // A worker that gave up on the source would have said how long it waited.
  assert.deepEqual(orphan.answers.at(-1), {
    sourceId: 'pillowpath',
    status: 'unavailable',
    reason: 'timeout',
    tookMs: null,
    offers: [],
  });
  assert.deepEqual(failures(next), {});
});

test('a search can no longer be polled after ten minutes', async () => {
  const old = await search(await quickRequest(97, where));
  await age(old, '10 minutes');
  const { body } = await call(newClient(), `search/${old.searchId}?after=0`, { method: 'GET' });
  assert.equal(body.error.code, 'search_expired');
});
