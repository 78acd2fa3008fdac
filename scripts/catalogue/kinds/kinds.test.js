import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAs } from '../../../tests/support/catalogueFiles.js';

async function hotelWith(facts) {
  const { records } = await readAs(
    'hotels',
    JSON.stringify([{ name: 'Inn', lat: 1, lon: 1, ...facts }]),
  );
  return records[0];
}
const reasons = ({ rejections }) => rejections.map(({ reason }) => reason);
const quotes = async (text, options) =>
  (await readAs('rates', text, options)).records.map(
    (rate) => `${rate.asOf} ${rate.currency} ${rate.perEuro}`,
  );

test('stars are read however they are written, and unknown when they make no sense', async () => {
  for (const stars of [
    4,
    '4.0',
    '4 stars',
    '****',
    '★★★★☆',
    '4S',
    '4*',
    '4 étoiles',
    'Four Star',
    '2ª - 4 Estrellas',
  ]) {
    assert.equal((await hotelWith({ stars })).stars, 4, stars);
  }
  assert.equal((await hotelWith({ stars: '3,5' })).stars, 3.5);
  for (const stars of [0, 7, 'unrated', 'Hotel', '3 llaves', '1ª categoría'])
    assert.equal((await hotelWith({ stars })).stars, null);
});

test('review scores are out of ten', async () => {
  for (const [given, score] of [
    ['8,7', 8.7],
    ['4.5/5', 9],
    ['87%', 8.7],
    ['8.1 (250 reviews)', 8.1],
    [0, null],
    [87, null],
  ]) {
    assert.equal((await hotelWith({ review_score: given })).reviewScore, score, given);
  }
});

test("amenities come from lists, yes-or-no columns and OpenStreetMap's tags", async () => {
  const listed = await hotelWith({
    amenities: 'Free Wi-Fi; Outdoor pool; No pets; Mini bar; Spacious',
  });
  assert.deepEqual(listed.amenities, ['wifi', 'pool']);
  const tagged = await hotelWith({
    internet_access: 'wlan',
    wheelchair: 'limited',
    has_gym: true,
    bar: 'no',
  });
  assert.deepEqual(tagged.amenities, ['wifi', 'gym']);
});

test('an address is put together from its parts, and only safe photos are kept', async () => {
  const hotel = await hotelWith({
    'addr:housenumber': 85,
    'addr:street': 'Rue Saint-Honoré',
    'addr:postcode': '75001',
    'addr:city': 'Paris',
    photos: 'https://example.com/a,b.jpg, http://example.com/c.jpg|https://example.com/wiki/File:d',
  });
  assert.equal(hotel.address, '85 Rue Saint-Honoré, 75001 Paris');
  assert.deepEqual(hotel.photoUrls, ['https://example.com/a,b.jpg']);
});

test('an area needs a polygon in degrees', async () => {
  const file = await readAs(
    'areas',
    `ward_name;wkt\nOld Town;POLYGON((0 0,1 0,1 1,0 0))\nSpot;POINT(1 1)\nGrid;POLYGON((0 0,5000 0,5000 5000,0 0))\nFlat;POLYGON((0 0,1 1))`,
  );
  assert.deepEqual(
    file.records.map(({ name }) => name),
    ['Old Town'],
  );
  assert.deepEqual(reasons(file), [
    'not a polygon',
    'coordinates are not WGS 84 degrees',
    'unreadable geometry',
  ]);
});

test('a place takes its kind and its other names from its tags', async () => {
  const places = [
    {
      name: 'Tour Eiffel',
      'name:en': 'Eiffel Tower',
      alt_name: 'A;B',
      'name:etymology': 'Gustave',
    },
    { name: 'Gare du Nord', type: 'node', railway: 'station' },
  ].map((tags) => ({ ...tags, lat: 1, lon: 1 }));
  const { records } = await readAs('places', JSON.stringify(places));
  assert.deepEqual(
    records.map(({ kind, otherNames }) => [kind, ...otherNames]),
    [['landmark', 'Eiffel Tower', 'A', 'B'], ['station']],
  );
});

test("a tip's label reads on from its kind", async () => {
  const file = await readAs(
    'tips',
    `Hotel ID,Kind,Room,Reason,Updated
    12.0,Request,501 - 504,Quiet,23.11.2026
    node/7,AVOID,12a,By the lift,46349
    12,request,Rooms at the back,Quiet,
    12,maybe,1,Why,
    12,avoid,1,,`,
  );
  assert.deepEqual(
    file.records.map((tip) =>
      [tip.hotelId, tip.hotelRef, tip.kind, tip.roomLabel, tip.updatedAt].join(),
    ),
    [
      '12,,request,rooms 501–504,2026-11-23',
      ',node/7,avoid,room 12a,2026-11-23',
      '12,,request,rooms at the back,',
    ],
  );
  assert.deepEqual(reasons(file), ['kind is neither "request" nor "avoid"', 'no reason']);
});

test("a partner's id keeps its leading zeros, and is refused once rounded", async () => {
  const file = await readAs('hotel-ids', 'roomwren_id,partner_id\n1,007\n2,="0042"\n3,1.2E+14');
  assert.deepEqual(
    file.records.map(({ partnerId }) => partnerId),
    ['007', '0042'],
  );
  assert.deepEqual(reasons(file), ['id was rounded by a spreadsheet']);
});

test("rates come from the ECB's daily and historical files", async () => {
  assert.deepEqual(await quotes('Date, USD, JPY, \n07 January 2027, 1.0812, 163.9, \n'), [
    '2027-01-07 USD 1.0812',
    '2027-01-07 JPY 163.9',
  ]);
  assert.deepEqual(await quotes('Date,USD,CYP,ISK,\n2007-01-05,1.308,0.578,N/A,\n'), [
    '2007-01-05 USD 1.308',
  ]);
});

test('rates come from a long table, and must be per euro', async () => {
  const text =
    'Currency;Rate;Date\nusd;1,0812;14/01/2027\nKRW;1.450,25;1/14/27\nCHF;1,234;Jan 14, 2027';
  assert.deepEqual(await quotes(text), [
    '2027-01-14 USD 1.0812',
    '2027-01-14 KRW 1450.25',
    '2027-01-14 CHF 1.234',
  ]);
  const bad =
    'base,currency,rate,date\nUSD,GBP,1,2027-01-04\nEUR,ZZZ,1,2027-01-04\nEUR,GBP,0,2027-01-04\nEUR,GBP,1,2027-02-30';
  assert.deepEqual(reasons(await readAs('rates', bad)), [
    'rate is not per euro',
    'not an ISO 4217 currency',
    'not a positive rate',
    'not a date',
  ]);
});

test('a table that gives the euro a rate is not per euro, and is refused', () =>
  assert.rejects(quotes('Date,GBP,EUR\n2027-01-04,0.79,0.92'), /EUR has the rate 0.92/));

test('a number or a date that reads two ways stops the import until an option settles it', async () => {
  const table = (...rows) => ['currency;rate;date', ...rows].join('\n');
  const grouped = table('IDR;17,500;2027-01-04');
  await assert.rejects(quotes(grouped), /Row 2: "17,500".*--decimal/);
  assert.deepEqual(await quotes(grouped, { decimal: '.' }), ['2027-01-04 IDR 17500']);
  await assert.rejects(quotes(table('IDR;17.500;2027-01-04', 'USD;1,08;2027-01-04')), /"17.500"/);

  const dated = table('USD;1.1;01/02/2027');
  await assert.rejects(quotes(dated), /Row 2: "01\/02\/2027".*--date-order/);
  assert.deepEqual(await quotes(dated, { dateOrder: 'mdy' }), ['2027-01-02 USD 1.1']);
});
