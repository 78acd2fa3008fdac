import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../../../dev/runner/processes.js';
import { runSearch } from '../../support/search.js';
import { steer } from '../../support/sellers.js';
import { newClient, sql } from '../../support/stack.js';
import { addHamlet, age, quickRequest } from './support.js';

const client = newClient();
const { hotelIds, where } = await addHamlet();

const answerIdsOf = async ({ searchId }) =>
  (await sql('select answer_ids from search_queries where id = $1', [searchId]))[0].answer_ids;
const countOf = async (table, ids) =>
  (await sql(`select from ${table} where id = any($1)`, [ids])).length;
const healthOf = async (id) =>
  (await sql('select * from private.source_health where source_id = $1', [id]))[0];

test('new searches clear old ones away, with no scheduled job', async () => {
  const request = await quickRequest(120, where);
  const old = await runSearch(client, request);
  const answerIds = await answerIdsOf(old);
  await age(old, '16 minutes');

  const recent = await runSearch(client, request);

  await waitUntil(async () => (await countOf('rates', answerIds)) === 0, 'Nothing was purged.');
  assert.equal(await countOf('search_queries', [old.searchId]), 0);
  assert.equal(await countOf('rates', await answerIdsOf(recent)), recent.sources.length);
});

test("a hotel page's rates can be found for two hours after they expire, and a list's never", async () => {
  const list = await runSearch(client, await quickRequest(121, where));
  const page = await runSearch(client, await quickRequest(121, { hotelId: hotelIds[0] }));
  const [[listAnswer], [pageAnswer]] = await Promise.all([list, page].map(answerIdsOf));
  const isFound = async (id) => (await sql('select find_answer($1)', [id]))[0].find_answer !== null;

  assert.equal(await isFound(listAnswer), false);
  await age(page, '134 minutes');
  assert.equal(await isFound(pageAnswer), true);
  await age(page, '1 minute');
  assert.equal(await isFound(pageAnswer), false);
});

test("a source's health counts each call once, however many searches share it", async () => {
  const request = await quickRequest(122, where);
  await steer('dozeway', { checkIn: request.checkIn, mode: 'rubbish', times: 1 });
  const before = await healthOf('dozeway');

  for (let count = 0; count < 3; count += 1) await runSearch(client, request);

  const after = await healthOf('dozeway');
  assert.deepEqual([after.calls - before.calls, after.failures - before.failures], [2, 1]);
});
