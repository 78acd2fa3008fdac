import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { call, newClient, sql } from '../support/stack.js';

const client = newClient();
const geocode = (q) => call(client, 'geocode', { body: { q } });
const results = async (q) => (await geocode(q)).body.results;

const FIRST_ANSWERS = {
  'Munich, DE': ['munchen', 'MÜNCHEN', 'muenchen'],
  'Tokyo, JP': ['東京', 'japan'],
  'New York City, US': ['NYC', 'new york', 'new yrok', 'New York, NY, USA'],
  'London, GB': ['lodnon', 'lon', 'london uk', 'lodnon england'],
  'Paris, FR': [
    'paris',
    'paris, france',
    'prais',
    '  "Paris"  ',
    'paris%',
    '_paris',
    'hotels in paris',
  ],
  'Saint Petersburg, RU': ['st petersburg', 'St. Petersburg'],
  'St. Petersburg, US': ['saint petersburg florida', 'st petersburg, fl'],
  'Köln, DE': ['cologne', 'köln', 'koln'],
  'Moscow, RU': ['москва'],
  'Barcelona, ES': ['barselonna', 'barcle'],
  'Los Angeles, US': ['LA'],
  'Las Vegas, US': ['vegas'],
  'Genève, CH': ['geneva'],
  'Palma, ES': ['majorca'],
  'John F Kennedy International Airport, US': ['JFK', 'jfk', 'jfk airport', 'new york jfk'],
  'London Heathrow Airport, GB': ['LHR', 'heathrow'],
  'Los Angeles International Airport, US': ['lax'],
  'San Diego International Airport, US': ['SAN'],
  'Eiffel Tower, FR': ['eiffel', 'eifel tower'],
  'Le Marais, FR': ['marais paris', 'paris marais'],
};

for (const [expected, queries] of Object.entries(FIRST_ANSWERS)) {
  test(`${expected} comes first for ${queries.join(' | ')}`, async () => {
    for (const q of queries) {
      const [first] = await results(q);
      assert.equal(`${first?.name}, ${first?.country}`, expected, q);
    }
  });
}

const smallTowns = await sql("select from destinations where id = 'city-4717560'");
test(
  'a region picks out a small namesake',
  { skip: smallTowns.length === 0 && 'needs the full sample' },
  async () => {
    for (const q of ['paris texas', 'Paris, TX']) {
      const [first] = await results(q);
      assert.deepEqual(
        [first.name, first.region, first.countryName],
        ['Paris', 'Texas', 'United States'],
      );
    }
  },
);

test('a result says what and where it is', async () => {
  assert.deepEqual((await results('paris'))[0], {
    id: 'city-2988507',
    type: 'city',
    kind: null,
    name: 'Paris',
    region: 'Île-de-France',
    country: 'FR',
    countryName: 'France',
    lat: 48.85341,
    lon: 2.3488,
    timeZone: 'Europe/Paris',
    cityId: null,
    cityName: null,
    hasAreas: true,
    hotelId: null,
  });
  const [area] = await results('le marais');
  assert.deepEqual([area.type, area.cityName, area.hasAreas], ['area', 'Paris', false]);
  const [airport] = await results('JFK');
  assert.deepEqual(
    [airport.id, airport.type, airport.kind, airport.timeZone],
    ['airport-JFK', 'place', 'airport', 'America/New_York'],
  );
});

test('a city in first position is followed by its 3 areas with the most hotels', async () => {
  const expectedAreas = await sql(`
    select id from destinations where city_id = 'city-2988507' and type = 'area'
    order by hotel_count desc, name limit 3`);
  const actualAreas = (await results('paris')).filter(({ type }) => type === 'area');

  const getSortedIds = (areas) => areas.map(({ id }) => id).sort();
  assert.equal(actualAreas.length, 3);
  assert.deepEqual(getSortedIds(actualAreas), getSortedIds(expectedAreas));
});

test("a hotel's whole name puts it first", async () => {
  const hotels = await sql(`
    select id::text, name from hotels join private.hotel_names named on hotel_id = id
    where id % 97 = 0 and folded like '% % %'
      and (select count(*) from private.hotel_names where key = named.key) = 1
    order by hotels.id limit 20`);
  assert.equal(hotels.length, 20);
  for (const { id, name } of hotels) {
    const [first] = await results(name);
    assert.deepEqual(
      [first.id, first.type, first.kind, first.hotelId],
      [`hotel-${id}`, 'place', 'hotel', id],
      name,
    );
  }
});

test('a brand and a city find that brand there, in any order, language or spelling', async () => {
  for (const q of ['hilton paris', 'paris hilton hotel', 'hilton parigi', 'hiltn paris']) {
    const [first] = await results(q);
    assert.match(`${first.kind} ${first.name}, ${first.cityName}`, /^hotel .*Hilton.*, Paris$/, q);
  }
});

test('the word "city" does not match the city id stored with each hotel', async () => {
  const hotels = (await results('hilton city')).filter(({ kind }) => kind === 'hotel');
  assert.ok(hotels.length > 0);
  for (const { name, cityName } of hotels) assert.match(`${name} ${cityName}`, /city/i);
});

test('hotels do not crowd out destinations', async () => {
  for (const q of ['london', 'park', 'grand']) {
    const found = await results(q);
    assert.equal(found.length, 10);
    assert.notEqual(found[0].kind, 'hotel', q);
  }
});

test('wildcards, nonsense and blanks find nothing', async () => {
  for (const q of ['', '   ', '%', '_', "'", '\\', ':* & !', 'zzzzqqqxx'])
    assert.deepEqual(await results(q), [], q);
});

test('100 characters are taken, and 101 refused by name', async () => {
  assert.equal((await geocode('a '.repeat(49) + 'aa')).status, 200);
  const { status, body } = await geocode('a'.repeat(101));
  assert.deepEqual(
    [status, body.error.message],
    [400, 'A destination can be at most 100 characters.'],
  );
  for (const q of [undefined, 7, ['paris'], 'a\0']) assert.equal((await geocode(q)).status, 400);
});

test('any text gets an answer', async () => {
  const texts = fc.oneof(
    fc.string({ size: 'medium', maxLength: 100 }),
    fc.string({ unit: 'grapheme' }),
  );
  for (const q of [
    ...fc.sample(texts, { seed: 20270107, numRuns: 40 }),
    'ﷺ'.repeat(100),
    '㌀'.repeat(100),
  ]) {
    assert.equal((await geocode(q)).status, 200, q);
  }
});
