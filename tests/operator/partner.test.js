import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { operatorCommand } from '../support/command.js';
import { servePartner, statedOffer } from '../support/partner.js';
import { runSearch } from '../support/search.js';
import { clearSteering, reservations, sellerCalls, steer } from '../support/sellers.js';
import { newClient, sql } from '../support/stack.js';
import { stayIn } from '../support/stays.js';

const partner = operatorCommand('partner');
const stay = stayIn(40);
const { checkIn } = stay;
await steer('*', { checkIn, delayMs: 0 });
after(async () => {
  await clearSteering({ checkIn });
  await sql("delete from sources where id = 'newcomer'");
});

const listed = async () =>
  JSON.parse((await partner('list', '--json')).stdout).sources.find(({ id }) => id === 'newcomer');

test('a source is added, asked, measured, changed and disabled', async (t) => {
  const [{ hotelId }] = await sql('select id::text "hotelId" from hotels limit 1');
  const { url } = await servePartner(t, () => ({ offers: [statedOffer({ hotelId })] }));
  const search = async () =>
    (await runSearch(newClient(), { hotelId, ...stay, currency: 'EUR' })).offers.filter(
      ({ source }) => source.id === 'newcomer',
    );

  const added = await partner(
    'add',
    'newcomer',
    '--name',
    "O'Neill Rooms",
    '--url',
    `${url}/`,
    '--books',
  );
  assert.match(added.stdout, /SOURCE_KEY_NEWCOMER/);
  const [{ source, total, bookableInApp }] = await search();
  assert.deepEqual([source.name, total, bookableInApp], ["O'Neill Rooms", 20000, true]);
  assert.match((await partner('list')).stdout, /newcomer +O'Neill Rooms +enabled .* 1 +0\.0% +\d+/);

  await partner('disable', 'newcomer');
  assert.deepEqual(await search(), []);

  await partner('add', 'newcomer', '--chains', 'Hilton, accor');
  const { chainCodes, books, enabled } = await listed();
  assert.deepEqual([chainCodes, books, enabled], [['hilton', 'accor'], true, false]);
});

test('wrong settings are named, and store nothing', async () => {
  const named = ['add', 'wrong', '--name', 'Wrong'];
  const whole = [...named, '--url', 'https://api.example.com'];
  const cases = [
    [named, /needs --url/],
    [[...named, '--url', 'http://api.example.com'], /must be https/],
    [[...whole, '--batch-size', 'many'], /--batch-size takes/],
    [[...whole, '--chains', 'hliton'], /"hliton".*hilton/],
    [[...whole, '--protocol', 'opentravel', '--books'], /only hands off[^]*--link-template/],
    [[...whole, '--link-template', 'https://example.com/{id}'], /knows only \{hotel\}/],
    [['disable', 'wrong'], /No source is called/],
  ];
  await Promise.all(
    cases.map(async ([words, message]) => {
      const { status, stderr } = await partner(...words);
      assert.equal(status, 1);
      assert.match(stderr, message);
    }),
  );
  assert.deepEqual(await sql("select from sources where id = 'wrong'"), []);
});

test('check passes sound sources in both protocols, and books only when told to', async () => {
  const check = (...words) => partner('check', ...words, '--check-in', checkIn);
  const bookCalls = async () => (await sellerCalls({ checkIn, call: 'book' })).length;
  const before = await bookCalls();
  for (const { status, stdout } of await Promise.all(
    ['bedlark', 'innlatch-direct'].map((id) => check(id)),
  )) {
    assert.equal(status, 0, stdout);
  }
  assert.equal(await bookCalls(), before);

  assert.match((await check('hotel-direct', '--book')).stdout, /ok +A room is booked[^]*passed/);
  const made = await reservations({ checkIn });
  assert.deepEqual([...new Set(made.map(({ status }) => status))], ['cancelled']);
});

test('check names every way in which a reply breaks the schema', async (t) => {
  const offers = [statedOffer({ amount: '200', meal: 'brunch' }), statedOffer({ room: undefined })];
  const { url } = await servePartner(t, () => ({ offers }));
  const { status, stdout } = await partner('check', url, '--hotel', '1');
  assert.equal(status, 1);
  for (const fault of [
    /offers\[\]\.amount: .*number/,
    /offers\[\]\.meal: .*brunch/,
    /offers\[\]\.room is missing/,
  ]) {
    assert.match(stdout, fault);
  }
});

test('check names the faults of a partner that is well-formed but careless', async (t) => {
  let bookings = 0;
  const offer = statedOffer({ amount: 200, cancelUntil: '2099-01-01T00:00Z' });
  const replies = {
    search: () => ({ offers: [offer, statedOffer({ deepLink: 'javascript:void(0)' })] }),
    recheck: () => ({ offer: { ...offer, amount: 220 } }),
    book: () => ({ status: 'confirmed', confirmationCode: `C${(bookings += 1)}` }),
    verify: () => ({ status: 'confirmed', confirmationCode: 'C0' }),
    cancel: () => ({ status: 'refused' }),
  };
  const { url } = await servePartner(t, ({ name }) => replies[name]());
  const { stdout } = await partner('check', url, '--hotel', '1', '--book');
  for (const fault of [
    /whole units/,
    /not asked about/,
    /link is missing or unsafe/,
    /One more room costs no more/,
    /One more night costs no more/,
    /moved from 200 EUR to 220 EUR/,
    /verify says confirmed, where not_found/,
    /wrong total is not refused/,
    /repeated book gives C3/,
    /was not cancelled/,
  ]) {
    assert.match(stdout, fault);
  }
});
