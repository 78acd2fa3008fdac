import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { shiftDay, todayIn } from '@roomwren/rules/stay';
import { loadDestinations } from '../../../scripts/catalogue/load.js';
import { fileOf } from '../../support/catalogueFiles.js';
import { operatorCommand } from '../../support/command.js';
import { emptyCatalogue } from '../../support/emptyCatalogue.js';

const { url, client, sql } = await emptyCatalogue();
const catalogue = operatorCommand('catalogue', { SUPABASE_DB_URL: url });
const counts = async (...words) => JSON.parse((await catalogue(...words, '--json')).stdout);

const HOTELS = fileOf(`Code;Haus;Latitude;Longitude;Stars
a1;Hôtel du Nord;48,8739;2,3645;***
a2;=HYPERLINK("https://example.com");-33,8679;151,2073;4 stars
a3;;48,1;2,1;3`);

test('a dry run needs no database, and with --json prints nothing else', async () => {
  const unconnected = operatorCommand('catalogue', { SUPABASE_DB_URL: `${url}_absent` });
  const { status, stdout } = await unconnected(
    'hotels',
    HOTELS,
    '--name',
    'haus',
    '--dry-run',
    '--json',
  );
  assert.equal(status, 0);
  assert.deepEqual(JSON.parse(stdout), {
    read: 3,
    accepted: 2,
    rejected: 1,
    rejections: [{ row: 4, reason: 'no name' }],
  });
});

test('hotels before destinations say what to run first', async () => {
  const { status, stderr } = await catalogue('hotels', HOTELS, '--name', 'haus');
  assert.equal(status, 1);
  assert.match(stderr, /Run `npm run catalogue -- destinations` first/);
});

test('an import places each hotel, and lists the rejected rows', async () => {
  await loadDestinations(client, { keep: ({ population }) => population > 1_000_000 });
  const refused = await catalogue('hotels', HOTELS);
  assert.equal(refused.status, 1);
  assert.match(refused.stderr, /^Cannot read .* No column is known for: name\..*--name COLUMN/);

  const rejects = fileOf('');
  const { stdout } = await catalogue('hotels', HOTELS, '--name', 'haus', '--rejects', rejects);
  assert.match(stdout, /2 accepted, 1 rejected.\n {2}1 × no name: row 4\n2 added/);
  assert.equal(readFileSync(rejects, 'utf8'), '\ufeffrow,reason,value\n4,no name,\n');
  assert.deepEqual(
    await sql('select id, stars, country, time_zone, city_id from hotels order by id'),
    [
      { id: 1, stars: 3, country: 'FR', time_zone: 'Europe/Paris', city_id: 'city-2988507' },
      { id: 2, stars: 4, country: 'AU', time_zone: 'Australia/Sydney', city_id: 'city-2147714' },
    ],
  );
});

test('an export has our ids, keeps text as text, and imports back unchanged', async () => {
  const path = fileOf('');
  await catalogue('export', path);
  assert.deepEqual(readFileSync(path, 'utf8').split('\n').slice(1), [
    '1,Hôtel du Nord,,Paris,FR,48.8739,2.3645,3,,a1',
    `2,"'=HYPERLINK(""https://example.com"")",,Sydney,AU,-33.8679,151.2073,4,,a2`,
    '',
  ]);
  assert.equal((await counts('hotels', path)).unchanged, 2);
});

test("tips find their hotel by our id or the publisher's", async () => {
  const tips = fileOf(
    'hotel_id,kind,room,reason\n1,avoid,12,Noisy\na1,request,501-504,Quiet\n99,avoid,1,Dark',
  );
  const { added, rejections } = await counts('tips', tips);
  assert.deepEqual(
    [added, rejections],
    [2, [{ row: 4, reason: 'no hotel has this id', value: '99' }]],
  );
  assert.deepEqual(await sql('select id from hotels where has_tips'), [{ id: 1 }]);
  assert.equal((await counts('tips', tips)).unchanged, 2);
});

test("a source's hotel ids need that source", async () => {
  const words = ['hotel-ids', fileOf('roomwren_id,partner_id\n2,007'), '--source', 'acme'];
  assert.match((await catalogue(...words)).stderr, /no source "acme"/);
  await sql("insert into sources (id, name, url) values ('acme', 'Acme', 'https://example.com')");
  await catalogue(...words);
  assert.deepEqual(await sql('select hotel_id, partner_hotel_id from source_hotels'), [
    { hotel_id: 2, partner_hotel_id: '007' },
  ]);
});

const importHotelIds = (rows) =>
  counts('hotel-ids', fileOf(`roomwren_id,partner_id\n${rows}`), '--source', 'acme');

test('rows that map two hotels to one partner id are rejected', async () => {
  const { rejections } = await importHotelIds('1,008\n2,008');
  assert.deepEqual(rejections, [
    { row: 2, reason: 'partner id maps to more than one hotel', value: '008' },
    { row: 3, reason: 'partner id maps to more than one hotel', value: '008' },
  ]);
});

test("a row that reuses another hotel's stored partner id is rejected", async () => {
  await importHotelIds('2,007');
  const { rejections } = await importHotelIds('1,007');
  assert.deepEqual(rejections, [
    { row: 2, reason: 'partner id maps to more than one hotel', value: '007' },
  ]);
});

test('two hotels can swap partner ids in one import', async () => {
  await importHotelIds('1,A\n2,B');
  assert.equal((await importHotelIds('1,B\n2,A')).updated, 2);
});

const getPastDay = (dayCount) => shiftDay(todayIn('UTC', new Date()), -dayCount);
const fetchCurrentRates = async () =>
  (await sql('select current_exchange_rates() as rates'))[0].rates;

test("each currency's newest imported rate is the current one", async () => {
  const [newerDay, olderDay] = [getPastDay(1), getPastDay(4)];
  await catalogue('rates', fileOf(`Date,USD,JPY,\n${newerDay},1.1,N/A,\n${olderDay},1.2,160,\n`));
  assert.deepEqual(await fetchCurrentRates(), {
    USD: { perEuro: 1.1, asOf: newerDay },
    JPY: { perEuro: 160, asOf: olderDay },
  });
});

test('a rate older than 45 days is not current', async () => {
  const rows = `${getPastDay(44)},CHF,0.93\n${getPastDay(47)},GBP,0.86`;
  await catalogue('rates', fileOf(`date,currency,rate\n${rows}`));
  const rates = await fetchCurrentRates();
  assert.equal(rates.CHF.perEuro, 0.93);
  assert.equal(rates.GBP, undefined);
});

test('a rates file without data rows exits with status 1', async () => {
  assert.equal((await catalogue('rates', fileOf('Date,USD\n'))).status, 1);
});
