import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Atlas, cityRadiusKm } from './atlas.js';

const town = (id, country, timeZone, lat, lon, population) => ({
  id,
  country,
  timeZone,
  lat,
  lon,
  population,
  radiusKm: cityRadiusKm(population),
});

const atlas = new Atlas([
  town('Paris', 'FR', 'Europe/Paris', 48.853, 2.349, 2_138_551),
  town('Vanves', 'FR', 'Europe/Paris', 48.823, 2.29, 26_068),
  town('Strasbourg', 'FR', 'Europe/Paris', 48.584, 7.746, 274_845),
  town('Kehl', 'DE', 'Europe/Berlin', 48.573, 7.815, 3000),
]);
const whereIs = (lat, lon) => {
  const { city, country, timeZone } = atlas.locate({ lat, lon });
  return [city?.id, country, timeZone];
};

test("a city's radius grows from 5 to 25 km", () => {
  assert.deepEqual([0, 100_000, 2_000_000, 25_000_000].map(cityRadiusKm), [5, 8, 18, 25]);
});

test('the edge of a city is still the city, though a suburb is nearer', () => {
  assert.deepEqual(whereIs(48.834, 2.29), ['Paris', 'FR', 'Europe/Paris']);
  assert.deepEqual(whereIs(48.822, 2.29), ['Vanves', 'FR', 'Europe/Paris']);
  assert.equal(atlas.locateInGreatCity({ lat: 48.822, lon: 2.29 }).city.id, 'Paris');
});

test('a larger city does not reach across a border', () => {
  assert.deepEqual(whereIs(48.59, 7.82), ['Kehl', 'DE', 'Europe/Berlin']);
});

test('far from any town there is a country and a zone, but no city', () => {
  assert.deepEqual(whereIs(47, 2), [undefined, 'FR', 'Europe/Paris']);
});
