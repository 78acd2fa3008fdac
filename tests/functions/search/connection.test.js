import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiError } from '@roomwren/rules/errors';
import { callThrough, runSearch } from '../../support/search.js';
import { release, steer } from '../../support/sellers.js';
import { newClient } from '../../support/stack.js';
import { addHamlet, quickRequest, sellersCalled, sourceIds } from './support.js';

const client = newClient();
const direct = callThrough(client);
const { where } = await addHamlet();

const lost = () => new ApiError(0, 'unreachable', 'The connection dropped.');
const heardFrom = ({ answers }) => answers.map(({ sourceId }) => sourceId).sort();

test('with every other reply lost, nothing is missed, doubled or asked twice', async () => {
  const request = await quickRequest(100, where);
  const { checkIn } = request;
  const held = ['pillowpath', 'dozeway'];
  for (const sellerId of held) await steer(sellerId, { checkIn, mode: 'hold' });
  let calls = 0;

  const found = await runSearch(client, request, {
    async call(...args) {
      const reply = await direct(...args);
      if ((calls += 1) % 2 === 1) throw lost();
      return reply;
    },
    onAnswers: () => held.length > 0 && release(held.pop(), { checkIn }),
  });

  assert.ok(calls >= 8);
  assert.deepEqual(heardFrom(found), sourceIds(found));
  assert.deepEqual(await sellersCalled(request), sourceIds(found));
  assert.equal(found.offers.length, (await runSearch(client, request)).offers.length);
});

test('a poll that arrives late or twice gets what followed its cursor, and disturbs nothing', async () => {
  const request = await quickRequest(101, where);
  const { checkIn } = request;
  await steer('pillowpath', { checkIn, mode: 'hold' });
  const sent = [];

  const found = await runSearch(client, request, {
    call(path, { body }) {
      sent.push([path, { body }]);
      return direct(path, { body });
    },
    onAnswers: (_, { asked, done }) => done === asked - 1 && release('pillowpath', { checkIn }),
  });

  assert.deepEqual(heardFrom(await direct(...sent.at(-1))), ['pillowpath']);
  assert.deepEqual(heardFrom(await direct(...sent[1])), sourceIds(found));
  assert.deepEqual(heardFrom(await direct(...sent.at(-1))), ['pillowpath']);
});

test('a dead connection is tried four times, and a refusal once', async () => {
  const request = await quickRequest(102, where);
  for (const [error, tries] of [
    [lost(), 4],
    [new ApiError(429, 'rate_limited', 'Too many.'), 1],
  ]) {
    let polls = 0;
    const call = (path, options) => {
      if (path === 'search') return direct(path, options);
      polls += 1;
      throw error;
    };
    await assert.rejects(runSearch(client, request, { call }), error);
    assert.equal(polls, tries);
  }
});

test('after an abort, a reply on its way is never shown and no call follows', async () => {
  const request = await quickRequest(103, where);
  for (const lastCall of [1, 2]) {
    const leaving = new AbortController();
    let calls = 0;

    const found = await runSearch(client, request, {
      signal: leaving.signal,
      async call(...args) {
        const reply = await direct(...args);
        if ((calls += 1) === lastCall) leaving.abort();
        return reply;
      },
    });

    assert.deepEqual([calls, 'hotels' in found, found.answers], [lastCall, lastCall > 1, []]);
  }
});

test('no poll is sent while the app is in the background, and the search then catches up', async () => {
  const request = await quickRequest(104, where);
  const events = [];

  const found = await runSearch(client, request, {
    call(path, options) {
      events.push(path);
      return direct(path, options);
    },
    async whenActive() {
      // The app is away for as long as the sources take.
      await runSearch(client, request);
      events.push('back');
    },
  });

  assert.deepEqual(events, ['search', 'back', 'search/poll']);
  assert.deepEqual(heardFrom(found), sourceIds(found));
});

test('a price lives 15 minutes on a device whose clock is a day out', async (t) => {
  const request = await quickRequest(105, where);
  const trueNow = Date.now;
  const clock = t.mock.method(Date, 'now');
  for (const errorMs of [-86_400_000, 86_400_000]) {
    clock.mock.mockImplementation(() => trueNow() + errorMs);
    const { offers } = await runSearch(client, request);
    assert.equal(Math.ceil((offers[0].expiresAt - Date.now()) / 60_000), 15);
  }
});
