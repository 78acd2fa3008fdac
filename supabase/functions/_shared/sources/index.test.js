import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { servePartner, statedOffer } from '../../../../tests/support/partner.js';
import { LIMITS } from '../rules/limits.js';
import { createRateSource } from './index.js';

const stay = { checkIn: '2030-05-01', checkOut: '2030-05-03', rooms: 1, guests: 2 };
const query = { ...stay, hotelIds: ['1'], depth: 'full', currency: 'EUR' };
const rate = { token: 'rate-1', hotelId: '1', stay };
const hotels = (count) => Array.from({ length: count }, (_, index) => String(index + 1));
const paddedTo = (bytes) => '{"offers":[]}'.padStart(bytes);

const sourceThat = async (t, answer, columns) =>
  createRateSource(await servePartner(t, answer, columns));

test('a source is asked in batches, with its key and its own ids, and answers with ours', async (t) => {
  process.env.SOURCE_KEY_OWN_PARTNER = 'secret';
  const calls = [];
  const answer = (call) => {
    calls.push(call);
    return { offers: call.body.hotelIds.map((hotelId) => statedOffer({ hotelId })) };
  };
  const source = await sourceThat(t, answer, { batch_size: 2 });
  const hotelIds = hotels(101);
  const offers = await source.search({
    ...query,
    hotelIds,
    partnerIds: hotelIds.map((id) => `P${id}`),
    near: { lat: 1, lon: 2 },
  });

  assert.deepEqual(
    offers.map(({ hotelId }) => hotelId),
    hotelIds,
  );
  assert.equal(calls.length, 51);
  const { name, body, headers } = calls.find((call) => call.body.hotelIds.includes('P1'));
  assert.deepEqual([name, headers.authorization], ['search', 'Bearer secret']);
  assert.deepEqual(body, { ...query, hotelIds: ['P1', 'P2'] });
});

test('when one batch fails they all do, and those still open are hung up on', async (t) => {
  const open = [];
  const answer = (_, response) => {
    if (open.push(once(response, 'close')) === 3) response.writeHead(500).end();
  };
  const source = await sourceThat(t, answer, { batch_size: 1 });
  await assert.rejects(source.search({ ...query, hotelIds: hotels(3) }), { code: 'refused' });
  await Promise.all(open);
});

for (const [name, answer] of Object.entries({
  'never answers': () => undefined,
  'drips bytes': (_, response) => {
    const drip = setInterval(() => response.write(' '), 10);
    response.on('close', () => clearInterval(drip));
  },
})) {
  test(`a source that ${name} is cut off at the deadline`, async (t) => {
    const source = await sourceThat(t, answer);
    await assert.rejects(source.search(query, { timeoutMs: 150 }), { code: 'timeout' });
  });
}

const offering = (fields) => () => ({ offers: [statedOffer(), statedOffer(fields)] });
const tooMuch = paddedTo(LIMITS.partnerReplyBytes + 1);

for (const [name, code, answer] of [
  ['sends a byte over 5 MB', 'too_large', () => tooMuch],
  [
    'sends a gzip bomb',
    'too_large',
    (_, response) => void response.setHeader('content-encoding', 'gzip').end(gzipSync(tooMuch)),
  ],
  ['floods one hotel', 'too_large', () => ({ offers: Array(501).fill(statedOffer()) })],
  ['hangs up', 'unreachable', (_, response) => void response.destroy()],
  ['sends a web page', 'malformed', () => '<h1>Back soon</h1>'],
  ['sends nothing', 'malformed', () => ''],
  ['sends null', 'malformed', () => null],
  ['nests without end', 'too_large', () => `{"offers":${'['.repeat(1e5)}${']'.repeat(1e5)}}`],
  ['gives an amount as text', 'malformed', offering({ amount: '200' })],
  ['gives an amount with decimals', 'malformed', offering({ amount: 199.5 })],
  ['gives a deadline with no offset', 'malformed', offering({ cancelUntil: '2030-04-29T18:00' })],
  ['puts a NUL in a token', 'malformed', offering({ token: 'a\0' })],
]) {
  test(`a source that ${name} fails as ${code}`, async (t) => {
    await assert.rejects((await sourceThat(t, answer)).search(query), {
      name: 'SourceError',
      code,
    });
  });
}

test('one reply may be 5 MB, but many batches cannot each be', async (t) => {
  const source = await sourceThat(t, () => paddedTo(LIMITS.partnerReplyBytes), { batch_size: 1 });
  assert.deepEqual(await source.search(query), []);
  await assert.rejects(source.search({ ...query, hotelIds: hotels(3) }), { code: 'too_large' });
});

test('a redirect is not followed', async (t) => {
  const elsewhere = t.mock.fn(() => ({ offers: [] }));
  const { url } = await servePartner(t, elsewhere);
  const source = await sourceThat(
    t,
    (_, response) => void response.writeHead(307, { location: url }).end(),
  );
  await assert.rejects(source.search(query), { code: 'refused', message: /307/ });
  assert.equal(elsewhere.mock.callCount(), 0);
});

test('a recheck gives the offer or sold out, and never mistakes rubbish for either', async (t) => {
  const replies = [
    statedOffer({ hotelId: 'P1', amount: 21000, token: undefined }),
    null,
    statedOffer({ hotelId: '2' }),
  ];
  const source = await sourceThat(t, () => ({ offer: replies.shift() }));

  const { hotelId, total, token } = await source.recheck({ ...rate, partnerId: 'P1' });
  assert.deepEqual([hotelId, total, token], ['1', 21000, 'rate-1']);
  assert.equal(await source.recheck(rate), null);
  await assert.rejects(source.recheck(rate), { code: 'malformed', message: /not asked about/ });
});

test('a confirmation without a code that can be stored leaves the booking unknown', async (t) => {
  const source = await sourceThat(t, () => ({ status: 'confirmed', confirmationCode: 'A\0' }));
  await assert.rejects(source.book({ ...rate, bookingId: 'b' }), { code: 'malformed' });
  await assert.rejects(source.verify('b'), { code: 'malformed' });
});
