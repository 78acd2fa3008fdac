import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm } from '@roomwren/rules/geo';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { newClient, sql } from '../support/stack.js';

const guest = newClient();
const read = async (name, args) => (await guest.rpc(name, args).throwOnError()).data;
const [paris] = await sql("select * from destinations where id = 'city-2988507'");

test("city_areas counts the city's hotels, and those inside each polygon", async () => {
  const hotels = await sql(
    'select lat, lon from hotels where lat between 48 and 50 and lon between 1 and 4',
  );
  const { hotelCount, areas } = await read('city_areas', { city_id: paris.id });
  assert.equal(
    hotelCount,
    hotels.filter((hotel) => distanceKm(hotel, paris) <= paris.radius_km).length,
  );
  assert.ok(areas.length >= 5);
  for (const area of areas) {
    const inside = hotels.filter(({ lat, lon }) => booleanPointInPolygon([lon, lat], area.polygon));
    assert.equal(area.hotelCount, inside.length, area.name);
  }
  assert.equal(await read('city_areas', { city_id: 'city-0' }), null);
});

test('map_features gives what is near, and a bounded amount however much is asked for', async () => {
  const around = (km) => read('map_features', { lat: paris.lat, lon: paris.lon, radius_km: km });
  const { areas, places } = await around(5);
  assert.ok(areas.some(({ name }) => name === 'Le Marais'));
  assert.ok(places.some(({ name }) => name === 'Eiffel Tower'));
  assert.ok(places.every((place) => distanceKm(place, paris) <= 5));
  assert.ok((await around(0.1)).areas.length < areas.length);

  const everything = await around(20_000);
  assert.ok(everything.places.length <= 40);
  assert.ok(everything.places.every((place) => distanceKm(place, paris) <= 100));
});

test('hotel_details gives a hotel with its city and tips, and null for any other id', async () => {
  const [hotel] = await sql(
    'select * from hotels where has_tips and city_id = $1 order by id limit 1',
    [paris.id],
  );
  const tips = await sql(
    'select reason from room_tips where hotel_id = $1 order by kind desc, id',
    [hotel.id],
  );
  const details = await read('hotel_details', { hotel_id: String(hotel.id) });
  assert.deepEqual(
    [details.id, details.name, details.city.name, details.timeZone],
    [String(hotel.id), hotel.name, 'Paris', 'Europe/Paris'],
  );
  assert.deepEqual(
    details.tips.map(({ reason }) => ({ reason })),
    tips,
  );

  for (const id of ['0', '-1', '1.5', 'abc', '', '9'.repeat(30)]) {
    assert.equal(await read('hotel_details', { hotel_id: id }), null, id);
  }
});
