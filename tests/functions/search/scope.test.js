import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSearch } from '../../support/search.js';
import { steer } from '../../support/sellers.js';
import { newClient, sql } from '../../support/stack.js';
import { addDestination, addHotels, northOf, quickRequest, sourceIds, spiral } from './support.js';

const client = newClient();
const request = await quickRequest(80);
await steer('*', { checkIn: request.checkIn, offers: [] });
await steer('wayfarely', { checkIn: request.checkIn, offers: [{ total: 9900 }] });

const search = (where) => runSearch(client, { ...request, ...where });
const searchIn = (...destinationIds) => search({ destinationIds });
const idsOf = ({ hotels }) => hotels.map(({ id }) => id);
const distancesOf = ({ hotels }) => hotels.map(({ distanceKm }) => Number(distanceKm.toFixed(1)));
const threeFrom = (point) => [0, 1, 2].map((km) => northOf(point, km));

const square = ({ lat, lon }, degrees) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([east, north]) => [lon + east * degrees, lat + north * degrees]);

test("a city's hotels are those within its radius, nearest first, with what a card shows", async () => {
  const centre = { lat: -45, lon: -100 };
  const ids = await addHotels([7.9, 8.1, 2].map((km) => northOf(centre, km)));
  const cityId = await addDestination({ ...centre, type: 'city', name: 'Round', radiusKm: 8 });
  const areaId = await addDestination({
    ...centre,
    type: 'area',
    name: 'Quay',
    cityId,
    rings: [square(centre, 0.03)],
  });
  await sql(
    `update hotels set area_id = $2, chain_code = 'accor', amenities = '{wifi,pool}', stars = 4.5,
       photo_urls = '{https://example.com/1.jpg,https://example.com/2.jpg}', review_score = 8.7, has_tips = true
     where id = $1`,
    [ids[2], areaId],
  );

  const found = await searchIn(cityId);

  assert.deepEqual(
    [idsOf(found), distancesOf(found)],
    [
      [ids[2], ids[0]],
      [2, 7.9],
    ],
  );
  assert.deepEqual(found.destination, {
    type: 'city',
    name: 'Round',
    areas: [],
    cityId,
    hasAreas: true,
    hotelId: null,
    timeZone: 'UTC',
    centres: [centre],
    radiusKm: 8,
    widened: false,
  });
  const [{ id, lat, lon, distanceKm, ...card }, bare] = found.hotels;
  assert.deepEqual(card, {
    name: 'Raft 3',
    stars: 4.5,
    area: 'Quay',
    chainCode: 'accor',
    amenities: ['wifi', 'pool'],
    photoUrl: 'https://example.com/1.jpg',
    reviewScore: 8.7,
    hasTips: true,
  });
  assert.deepEqual(
    [bare.area, bare.amenities, bare.photoUrl, bare.reviewScore],
    [null, [], null, null],
  );
});

test('an area leaves out its holes, and the nearest 2,000 are chosen after that', async () => {
  const centre = { lat: -45, lon: -105 };
  const rings = [square(centre, 0.1), square(centre, 0.005)];
  await addHotels(spiral(centre, { count: 30, fromKm: 0, stepKm: 0.01 }));
  const inside = await addHotels(spiral(centre, { count: 2030, fromKm: 1, stepKm: 0.003 }));
  await addHotels([northOf(centre, 12)]);

  const found = await searchIn(
    await addDestination({ ...centre, type: 'area', name: 'Ring', rings }),
  );

  assert.equal(found.hotelsInRange, 2030);
  assert.deepEqual(idsOf(found), inside.slice(0, 2000));
  assert.deepEqual(
    found.offers.map(({ hotelId }) => hotelId),
    inside.slice(0, 2000),
  );
});

test('several areas give each hotel once, at its distance from the nearest centre', async () => {
  const south = { lat: -45, lon: -110 };
  const north = northOf(south, 8);
  const ids = await addHotels([1, 4.5, 10, 20].map((km) => northOf(south, km)));
  const cityId = await addDestination({ ...south, type: 'city', name: 'Twin', radiusKm: 25 });
  const addArea = (name, centre) =>
    addDestination({ ...centre, type: 'area', name, cityId, rings: [square(centre, 0.05)] });
  const areaIds = [await addArea('South', south), await addArea('North', north)];

  const found = await searchIn(...areaIds, areaIds[0]);

  assert.deepEqual(
    [idsOf(found), distancesOf(found)],
    [
      [ids[0], ids[2], ids[1]],
      [1, 2, 3.5],
    ],
  );
  const { type, name, areas } = found.destination;
  assert.deepEqual(
    [type, name, areas.map((area) => area.name)],
    ['areas', 'Twin', ['South', 'North']],
  );
});

test('a place looks within 10 km, or within 50 km where that holds fewer than 20 hotels', async () => {
  const centre = { lat: -45, lon: -115 };
  await addHotels([
    ...spiral(centre, { count: 19, fromKm: 0, stepKm: 0.5 }),
    ...[10.1, 49.9, 50.1].map((km) => northOf(centre, km)),
  ]);
  const placeId = await addDestination({ ...centre, type: 'place', name: 'Buoy' });
  async function reach() {
    const { hotels, destination } = await searchIn(placeId);
    return [hotels.length, destination.radiusKm, destination.widened];
  }

  assert.deepEqual(await reach(), [21, 50, true]);
  await addHotels([northOf(centre, 9.9)]);
  assert.deepEqual(await reach(), [20, 10, false]);
});

test('hotels on both sides of the date line are found, 2.1 km apart', async () => {
  const points = [179.99, -179.99].map((lon) => ({ lat: -16.8, lon }));
  const ids = await addHotels(points, 'Pacific/Fiji');

  const { hotels, destination } = await search({ near: points[0] });

  assert.deepEqual(distancesOf({ hotels: hotels.filter(({ id }) => ids.includes(id)) }), [0, 2.1]);
  assert.deepEqual([destination.type, destination.timeZone], ['near', 'Pacific/Fiji']);
});

test("a traveller's position is kept only to about 100 m, and an empty search is no error", async () => {
  const found = await search({ near: { lat: -55.123456, lon: -120.987654 } });

  assert.deepEqual([found.hotels, found.progress], [[], { asked: 0, done: 0, unavailable: 0 }]);
  const [{ row }] = await sql(
    'select search::text as row from search_queries search where id = $1',
    [found.searchId],
  );
  assert.match(row, /,-55\.123,-120\.988,/);
});

test('a hotel found by name comes first among its neighbours, and alone on its page', async () => {
  const ids = await addHotels(threeFrom({ lat: -45, lon: -120 }));

  const named = await searchIn(`hotel-${ids[2]}`);
  const page = await search({ hotelId: Number(ids[2]) });

  assert.deepEqual([idsOf(named), idsOf(page)], [ids.toReversed(), [ids[2]]]);
  const { type, name, hotelId } = named.destination;
  assert.deepEqual([type, name, hotelId], ['place', 'Raft 3', ids[2]]);
  assert.deepEqual([named.offers[0].depth, page.offers[0].depth], ['list', 'full']);
});

test('a source is asked only about its chains, or the hotels that it has ids for', async () => {
  const [plain, inChain, mapped] = await addHotels(threeFrom({ lat: -45, lon: -125 }));
  await sql("update hotels set chain_code = 'accor' where id = $1", [inChain]);
  await sql("insert into source_hotels values ('bedlark', $1, $2)", [mapped, `BL${mapped}`]);
  const everywhere = await quickRequest(81, { destinationIds: [`hotel-${plain}`] });
  await steer('*', { checkIn: everywhere.checkIn, offers: [{ total: 9900 }] });

  const { offers } = await runSearch(client, everywhere);

  const soldBy = (id) =>
    offers.filter(({ source }) => source.id === id).map(({ hotelId }) => hotelId);
  assert.deepEqual([soldBy('hotel-direct'), soldBy('bedlark')], [[inChain], [mapped]]);
  const askedAboutPlain = sourceIds(await search({ hotelId: plain }));
  assert.ok(!askedAboutPlain.includes('hotel-direct') && !askedAboutPlain.includes('bedlark'));
});
