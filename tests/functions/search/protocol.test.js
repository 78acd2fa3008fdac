import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convert } from '@roomwren/rules/money';
import { lowestOffer } from '@roomwren/rules/offers';
import { fetchAnswer } from '../../../supabase/functions/_shared/search/answer.js';
import { runSearch } from '../../support/search.js';
import { release, sellerCalls, steer } from '../../support/sellers.js';
import { call, newClient, sql, stack } from '../../support/stack.js';
import { addHamlet, failures, quickRequest } from './support.js';

const client = newClient();
const { hotelIds, where } = await addHamlet();
const [hotelId] = hotelIds;

/** Posts a search and polls it by GET, as any client may. Returns every reply. */
async function converse(request, onReply) {
  const replies = [(await call(client, 'search', { body: request })).body];
  for (;;) {
    const path = `search/${replies[0].searchId}?after=${replies.at(-1).cursor}`;
    const { body } = await call(client, path, { method: 'GET' });
    replies.push(body);
    if (body.error || body.progress.done === body.progress.asked) return replies;
    await onReply?.(body);
  }
}

test('answers stream in by cursor, each once, while a slow source is still awaited', async () => {
  const request = await quickRequest(60, where);
  const { checkIn } = request;
  await steer('pillowpath', { checkIn, mode: 'hold' });
  await steer('dozeway', { checkIn, mode: 'fail' });

  const [start, ...polls] = await converse(request, async ({ progress }) => {
    if (progress.done === progress.asked - 1) await release('pillowpath', { checkIn });
  });

  const heard = polls.flatMap(({ answers }) => answers.map(({ sourceId }) => sourceId));
  const asked = start.sources.length;
  assert.equal(heard.at(-1), 'pillowpath');
  assert.deepEqual(heard.sort(), start.sources.map(({ id }) => id).sort());
  assert.deepEqual(polls.at(-1).progress, { asked, done: asked, unavailable: 1 });

  const path = `search/${start.searchId}?after=${polls.at(-1).cursor}`;
  const { body: finished } = await call(client, path, { method: 'GET' });
  assert.deepEqual([finished.answers, finished.progress], [[], polls.at(-1).progress]);
});

test('a search fails only when every source does', async () => {
  const request = await quickRequest(61, where);
  await steer('*', { checkIn: request.checkIn, mode: 'fail' });
  assert.equal((await converse(request)).at(-1).error.code, 'all_sources_failed');
});

test('no rooms anywhere is a success', async () => {
  const request = await quickRequest(62, where);
  await steer('*', { checkIn: request.checkIn, mode: 'sold_out' });
  const search = await runSearch(client, request);
  assert.deepEqual([search.offers, failures(search)], [[], {}]);
});

test("totals are all-in, and compared in the traveller's currency", async () => {
  const request = { ...(await quickRequest(63, where)), currency: 'hkd' };
  const { checkIn } = request;
  const [{ rates }] = await sql('select current_exchange_rates() rates');
  const inHkd = (yen) => convert(yen, 'JPY', 'HKD', rates);
  const offer = (sellerId, terms) => steer(sellerId, { checkIn, offers: [{ hotelId, ...terms }] });
  await steer('*', { checkIn, offers: [] });
  await offer('wayfarely', { total: inHkd(26_000), dueAtHotel: inHkd(6000) });
  await offer('pillowpath', { total: 24_000, dueAtHotel: 600, currency: 'JPY' });
  await offer('dozeway', { total: 1, currency: 'XTS' });

  const { offers } = await runSearch(client, request);

  const { currency, total, shown } = lowestOffer(offers);
  assert.deepEqual([currency, total], ['JPY', 24_000]);
  assert.deepEqual(shown, {
    total: inHkd(24_000),
    dueAtHotel: inHkd(600),
    currency: 'HKD',
    approximate: true,
  });
  assert.equal(offers.find((each) => each.currency === 'XTS').shown, null);
  assert.ok((await sellerCalls({ checkIn })).every((each) => each.currency === 'HKD'));
});

test("a list holds fewer offers than the hotel's page, and agrees with it on the lowest", async () => {
  const list = await runSearch(client, await quickRequest(64, where));
  const page = await runSearch(client, await quickRequest(64, { hotelId }));
  const listed = list.offers.filter((offer) => offer.hotelId === hotelId);

  assert.ok(listed.length < page.offers.length);
  for (const terms of [{}, { inApp: true }, { refundable: true, breakfast: true }]) {
    const [card, row] = [listed, page.offers].map((offers) => lowestOffer(offers, terms));
    assert.deepEqual([card.source, card.room, card.shown], [row.source, row.room, row.shown]);
  }
});

test("a seller's token and address never reach a client", async () => {
  const request = await quickRequest(65, { hotelId });
  const offers = [
    { total: 9900, token: 'sellers-secret', deepLink: 'https://seller.example.com/' },
  ];
  await steer('*', { checkIn: request.checkIn, offers });

  const said = JSON.stringify(await converse(request));

  assert.ok(said.includes('seller.example.com'));
  assert.doesNotMatch(said, /sellers-secret|\/sellers\//);
  for (const table of ['rates', 'search_queries']) {
    assert.equal((await client.from(table).select()).error.code, '42501');
  }
});

test('no offer is bookable in the app until a gateway is set', async () => {
  const [source] = await sql("select * from sources where id = 'wayfarely'");
  const query = { ...(await quickRequest(66)), hotelIds, depth: 'list' };
  async function anyBookable(GATEWAY_URL) {
    Object.assign(process.env, stack.secrets, { GATEWAY_URL });
    const { offers } = await fetchAnswer(source, query);
    return JSON.parse(offers).plans.some((plan) => plan.bookableInApp);
  }
  assert.equal(await anyBookable(stack.secrets.GATEWAY_URL), true);
  assert.equal(await anyBookable(''), false);
});
