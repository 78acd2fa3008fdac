import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { loadDestinations, loadHotels } from '../../../scripts/catalogue/load.js';
import { readFileAs } from '../../support/catalogueFiles.js';
import { emptyCatalogue } from '../../support/emptyCatalogue.js';
import { NEEDS_PUBLIC_DATA, publicFile } from '../../support/publicData.js';

const { client, sql } = await emptyCatalogue();
await loadDestinations(client, { keep: ({ population }) => population > 1_000_000 });
beforeEach(() => sql('truncate hotels restart identity cascade'));

/** A hotel in Vienna, `metres` north of one spot. */
const hotel = (name, metres = 0, facts = {}) => ({
  name,
  lat: 48.2 + metres / 111_195,
  lon: 16.37,
  ...facts,
});
const load = (...hotels) => loadHotels(client, hotels);
const everything = () =>
  sql('select hotels.xmin, * from hotels join private.hotel_names on hotel_id = id order by id');

test('a chain is found from a brand or a name, but not from an everyday word', async () => {
  const CASES = [
    ['marriott', 'Courtyard by Marriott Prater'],
    ['marriott', 'Renaissance Vienna Schönbrunn'],
    ['marriott', 'Le Meridien'],
    ['marriott', 'Am Ring', 'Ritz-Carlton'],
    ['marriott', 'Element Donau', 'Element'],
    ['hilton', 'Hampton Inn & Suites'],
    ['accor', 'Hôtel IBIS budget'],
    ['accor', 'Am Konzerthaus', 'Accor'],
    ['wyndham', 'Super 8 Fairmont'],
    ['ihg', 'Holiday Inn Hilton Head'],
    ['minor', 'NH Belvedere'],
    ...[
      'Element Boutique Hotel',
      'The Spark',
      'Regent Palace',
      'Hampton Court Lodge',
      'The Courtyard',
      'Hotel Renaissance',
      'Hilton Head Resort',
      'The Wyndham Arms',
      'Budget Inn near Marriott',
      'Astoria (formerly Novotel)',
      'Concord Motel NH',
    ].map((name) => [null, name]),
    [null, 'Rooms', 'Spark Property Ltd'],
  ];
  await load(...CASES.map(([, name, brand], index) => hotel(name, index * 200, { brand })));
  const found = await sql('select chain_code, name from hotels order by id');
  assert.deepEqual(
    found.map(Object.values),
    CASES.map(([code, name]) => [code, name]),
  );
});

test('repeats in one file become one hotel with the facts of all', async () => {
  const outcome = await load(
    hotel('Hotel Sacher', 0, { ref: 'a', amenities: ['wifi'] }),
    hotel('Sacher', 2000),
    hotel('The Sacher', 90, { ref: 'b', stars: 5, amenities: ['spa', 'wifi'] }),
  );
  assert.deepEqual(outcome, { added: 2, updated: 0, unchanged: 0, merged: 1 });
  const [{ name, stars, amenities, refs }] = await everything();
  assert.deepEqual(
    [name, stars, amenities, refs],
    ['Hotel Sacher', 5, ['wifi', 'spa'], ['a', 'b']],
  );
});

for (const [first, second, metres, isSame] of [
  ['Hotel Beethoven', 'Beethoven Wien', 120, true],
  ['Zoku Vienna', 'Zoku Wien', 25, true],
  ['Maximilian', 'Austria Trend Hotel Maximilian', 40, true],
  ['Somerset Schoenbrunn', 'Somerset Schönbrunn', 5, true],
  ['Hotel Post', 'Hotel Post', 200, false],
  ['ibis Messe', 'ibis budget Messe', 10, false],
  ['Astoria', 'Astoria II', 10, false],
  ['Hotel Wien', 'Hilton Wien', 10, false],
  ['Pension Mozart', 'Pension Haydn', 0, false],
]) {
  test(`"${second}", ${metres} m from "${first}", is ${isSame ? 'the same' : 'another'} hotel`, async () => {
    await load(hotel(first));
    assert.equal((await load(hotel(second, metres))).added, isSame ? 0 : 1);
  });
}

test('a newer file corrects a hotel, and leaves what it does not mention', async () => {
  await load(hotel('Post', 0, { ref: '1', stars: 3, address: 'Ring 1', amenities: ['bar'] }));
  await load(hotel('Post', 900, { ref: '1', stars: 4, amenities: ['gym'] }));
  await load(hotel('Imperial', 900, { ref: '1' }));
  await load(hotel("Another publisher's first", 500, { ref: '1' }));
  const [{ id, name, stars, address, amenities }, ...others] = await everything();
  assert.deepEqual(
    [id, name, stars, address, amenities, others.length],
    [1, 'Imperial', 4, 'Ring 1', ['bar', 'gym'], 1],
  );
});

test('an interrupted import leaves the catalogue as it was, and uses up no ids', async () => {
  await load(hotel('Post'));
  const before = await everything();
  function* breakingOff() {
    yield hotel('Post', 0, { stars: 5 });
    throw new Error('The disk went away.');
  }
  await assert.rejects(loadHotels(client, breakingOff()), /The disk went away/);
  // This one fails after its update has been written.
  await assert.rejects(
    load(hotel('Post', 0, { stars: 5 }), hotel('Bad', 500, { stars: 9 })),
    /stars_check/,
  );
  assert.deepEqual(await everything(), before);

  await load(hotel('Next "one"\\', 500, { ref: 'a"b\\,{}' }));
  const { id, name, refs } = (await everything()).at(-1);
  assert.deepEqual([id, name, refs], [2, 'Next "one"\\', ['a"b\\,{}']]);
});

test(
  "Vienna's two real lists merge, and a second run writes nothing",
  NEEDS_PUBLIC_DATA,
  async () => {
    const loadFile = async (name) =>
      loadHotels(client, (await readFileAs('hotels', publicFile(`hotels/${name}`))).records);
    await loadFile('vienna-osm.json');
    const { updated } = await loadFile('vienna-city.csv');
    assert.ok(updated > 280, `${updated} of the city's 394 were matched`);
    assert.equal(
      (await sql("select from hotels where name ~* 'brillantengrund|beethoven'")).length,
      2,
    );

    const before = await everything();
    await loadFile('vienna-city.csv');
    assert.deepEqual(await everything(), before);
  },
);
