import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { loadAreas, loadDestinations, loadHotels } from '../../../scripts/catalogue/load.js';
import { readFileAs } from '../../support/catalogueFiles.js';
import { emptyCatalogue } from '../../support/emptyCatalogue.js';
import { NEEDS_PUBLIC_DATA, publicFile } from '../../support/publicData.js';

const { client, sql } = await emptyCatalogue();
await loadDestinations(client, { keep: ({ population }) => population > 1_000_000 });
beforeEach(() => sql("truncate hotels cascade; delete from destinations where type = 'area'"));

const square = (lon, lat, half) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([east, north]) => [lon + east * half, lat + north * half]);
const area = (name, ...parts) => ({ name, geometry: { type: 'MultiPolygon', coordinates: parts } });
const recordsOf = async (file) => (await readFileAs(file.split('/')[0], publicFile(file))).records;
const areasOf = async (cityId) =>
  (await sql('select city_areas($1) as city', [cityId]))[0].city.areas;
const hotelsIn = (name) =>
  sql(
    `select hotel.* from destinations area, private.hotels_in_area(area.id) hotel
    where area.type = 'area' and area.name = $1 order by hotel.id`,
    [name],
  );
const namesIn = async (name) => (await hotelsIn(name)).map((hotel) => hotel.name);

/** Holds the database's answer for each area in a file against Turf's, on the file as published. */
async function checkAgainstTurf(file, cityId) {
  const hotels = await sql('select * from hotels order by id');
  const { features } = JSON.parse(readFileSync(publicFile(file)));
  const listed = await areasOf(cityId);
  assert.equal(listed.length, features.length);
  assert.ok(listed[0].hotelCount > 20);
  for (const { properties, geometry } of features) {
    const inside = hotels.filter(({ lat, lon }) => booleanPointInPolygon([lon, lat], geometry));
    assert.deepEqual(await hotelsIn(properties.name), inside, properties.name);
    assert.equal(listed.find(({ name }) => name === properties.name).hotelCount, inside.length);
  }
}

test("a hotel inside a hole in an area's polygon is not in that area", async () => {
  const ring = [square(2.35, 48.85, 0.03), square(2.35, 48.85, 0.02)];
  await loadAreas(client, [
    area('Ring', ring, [square(2.35, 48.85, 0.005)], [square(2.42, 48.85, 0.01)]),
    area('Corner', [square(2.375, 48.875, 0.004)]),
  ]);
  const spots = {
    Band: [2.325, 48.85],
    Hole: [2.36, 48.85],
    Island: [2.35, 48.85],
    Annex: [2.42, 48.85],
    Both: [2.375, 48.875],
    Beyond: [2.39, 48.85],
  };
  await loadHotels(
    client,
    Object.entries(spots).map(([name, [lon, lat]]) => ({ name, lat, lon })),
  );
  assert.deepEqual(await namesIn('Ring'), ['Band', 'Island', 'Annex', 'Both']);

  const labels = async () =>
    (
      await sql('select (select name from destinations where id = area_id) from hotels order by id')
    ).map(({ name }) => name);
  assert.deepEqual(await labels(), ['Ring', null, 'Ring', 'Ring', 'Corner', null]);
  await loadAreas(client, [area('Ring', [square(2.36, 48.85, 0.001)])]);
  assert.deepEqual(await labels(), [null, 'Ring', null, null, 'Corner', null]);
});

test('an area may lie on both sides of the date line', async () => {
  await loadHotels(client, [
    { name: 'West', lat: -16.8, lon: 179.99 },
    { name: 'East', lat: -16.8, lon: -179.99 },
  ]);
  await loadAreas(client, [
    area('Taveuni', [square(179.75, -16.8, 0.25)], [square(-179.75, -16.8, 0.25)]),
  ]);
  assert.deepEqual(await namesIn('Taveuni'), ['West', 'East']);
});

test('features with one name in one city are parts of one area, and load once', async () => {
  const parts = () => [
    area('Quays', [square(2.3, 48.85, 0.01)]),
    area('Quays', [square(2.4, 48.85, 0.01)]),
  ];
  assert.deepEqual(await loadAreas(client, parts()), {
    added: 1,
    updated: 0,
    unchanged: 0,
    merged: 1,
  });
  assert.equal((await loadAreas(client, parts())).unchanged, 1);
  assert.equal((await areasOf('city-2988507'))[0].polygon.coordinates.length, 2);
});

test(
  "each real Paris tourist zone's hotels equal an independent count",
  NEEDS_PUBLIC_DATA,
  async () => {
    await loadHotels(client, await recordsOf('hotels/paris-osm.geojson'));
    await loadAreas(client, await recordsOf('areas/paris-tourist-zones.geojson'));
    await checkAgainstTurf('areas/paris-tourist-zones.geojson', 'city-2988507');
  },
);

test(
  "London's boroughs are simplified for drawing, but tested exactly",
  NEEDS_PUBLIC_DATA,
  async () => {
    await loadAreas(client, await recordsOf('areas/london-boroughs.geojson'));
    const grid = Array.from({ length: 900 }, (_, n) => ({
      name: `Hotel ${n}`,
      lat: 51.3 + (n % 30) * 0.013,
      lon: -0.5 + Math.floor(n / 30) * 0.027,
    }));
    await loadHotels(client, grid);
    await checkAgainstTurf('areas/london-boroughs.geojson', 'city-2643743');
    for (const { name, polygon } of await areasOf('city-2643743')) {
      assert.ok(polygon.coordinates.flat(2).length <= 300, name);
    }
  },
);
