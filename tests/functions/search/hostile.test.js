import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSearch } from '../../support/search.js';
import { steer } from '../../support/sellers.js';
import { newClient } from '../../support/stack.js';
import { addHamlet, failures, quickRequest } from './support.js';

const client = newClient();
const { hotelIds, where } = await addHamlet();

async function steerEach({ checkIn }, rules) {
  await steer('*', { checkIn, offers: [] });
  for (const [sellerId, rule] of Object.entries(rules)) {
    await steer(sellerId, { checkIn, offers: [{ total: 9900 }], ...rule });
  }
}

const sellersOf = ({ offers }) => [...new Set(offers.map(({ source }) => source.id))].sort();

test('sources that drip, flood, redirect or talk rubbish neither hold up nor pollute the rest', async () => {
  const request = await quickRequest(110, where);
  await steerEach(request, {
    wayfarely: {},
    pillowpath: { mode: 'drip' },
    nestquill: { mode: 'huge' },
    dozeway: { mode: 'bomb' },
    lodgelume: { mode: 'redirect' },
    tuckabed: { mode: 'rubbish' },
    slumberkite: { mode: 'drop' },
    quiltrove: { mode: 'other_hotels' },
  });
  const polls = [];

  const found = await runSearch(client, request, { onAnswers: (answers) => polls.push(answers) });

  assert.deepEqual(failures(found), {
    pillowpath: 'timeout',
    nestquill: 'too_large',
    dozeway: 'too_large',
    lodgelume: 'refused',
    tuckabed: 'malformed',
    slumberkite: 'unreachable',
  });
  assert.deepEqual(
    polls.at(-1).map(({ sourceId }) => sourceId),
    ['pillowpath'],
  );
  assert.deepEqual([sellersOf(found), found.offers.length], [['wayfarely'], hotelIds.length]);
});

test("unsafe links and prices never reach a hotel's page, and odd text stays text", async () => {
  const request = await quickRequest(111, { hotelId: hotelIds[0] });
  const markup = `"}]'); <b>\\u0000</b>`;
  await steerEach(request, {
    wayfarely: { offers: [{ total: 9900, room: `${markup}\0\ud800` }] },
    pillowpath: { mode: 'unsafe_link' },
    nestquill: { offers: [{ total: 0 }, { total: -5 }, { total: 1e300 }] },
    dozeway: { offers: [{ total: 1, currency: 'constructor' }] },
  });

  const { offers } = await runSearch(client, request);

  assert.deepEqual(
    offers.map(({ source, room }) => [source.id, room]),
    [['wayfarely', markup]],
  );
});
