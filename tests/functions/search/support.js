import { after } from 'node:test';
import { clearSteering, sellerCalls, steer } from '../../support/sellers.js';
import { sql } from '../../support/stack.js';
import { stayIn } from '../../support/stays.js';

const KM_PER_DEGREE = 111.195;

const added = { hotels: [], destinations: [], days: [] };

after(async () => {
  await Promise.all(added.days.map((checkIn) => clearSteering({ checkIn })));
  await sql('delete from hotels where id = any($1)', [added.hotels]);
  await sql('delete from destinations where id = any($1)', [added.destinations]);
});

/** The point that lies `km` to the north of another. */
export const northOf = ({ lat, lon }, km) => ({ lat: lat + km / KM_PER_DEGREE, lon });

/** Points that wind outwards from `centre`. Thousands in one line would make a very slow index. */
export const spiral = (centre, { count, fromKm, stepKm }) =>
  Array.from({ length: count }, (_, turn) => {
    const degrees = (fromKm + turn * stepKm) / KM_PER_DEGREE;
    const eastward = Math.sin(turn) / Math.cos((centre.lat * Math.PI) / 180);
    return { lat: centre.lat + degrees * Math.cos(turn), lon: centre.lon + degrees * eastward };
  });

/** Adds a hotel at each point until the file's tests end, and returns their ids in order. */
export async function addHotels(points, timeZone = 'UTC') {
  const rows = await sql(
    `insert into hotels (name, stars, lat, lon, country, time_zone)
     select 'Raft ' || place, 3, lat, lon, 'AQ', $3
     from unnest($1::float8[], $2::float8[]) with ordinality points (lat, lon, place)
     returning id::text`,
    [points.map(({ lat }) => lat), points.map(({ lon }) => lon), timeZone],
  );
  const ids = rows.map(({ id }) => id);
  added.hotels.push(...ids);
  return ids;
}

/** Adds a destination until the file's tests end, and returns its id. */
export async function addDestination({
  type,
  name,
  lat,
  lon,
  timeZone = 'UTC',
  radiusKm,
  cityId,
  rings,
}) {
  const id = `${type}-test-${name}`;
  const polygon = rings && { type: 'MultiPolygon', coordinates: [rings] };
  await sql(
    `insert into destinations (id, type, name, country, lat, lon, time_zone, radius_km, city_id, polygon)
     values ($1, $2, $3, 'AQ', $4, $5, $6, $7, $8, $9)`,
    [id, type, name, lat, lon, timeZone, radiusKm, cityId, polygon],
  );
  added.destinations.push(id);
  return id;
}

/** A town of three hotels, far out in the Pacific, so that each seller is asked in one batch. */
export async function addHamlet() {
  const centre = { lat: -45, lon: -130 };
  const hotelIds = await addHotels([1, 2, 3].map((km) => northOf(centre, km)));
  const id = await addDestination({ ...centre, type: 'city', name: 'Hamlet', radiusKm: 5 });
  return { hotelIds, where: { destinationIds: [id] } };
}

/** A request for a day on which every seller answers at once, until it is steered otherwise. */
export async function quickRequest(daysAhead, where) {
  const stay = stayIn(daysAhead);
  added.days.push(stay.checkIn);
  await steer('*', { checkIn: stay.checkIn, delayMs: 0 });
  return { ...where, ...stay, currency: 'EUR' };
}

/** The seller of each call made for a request's day, in alphabetical order. */
export const sellersCalled = async ({ checkIn }) =>
  (await sellerCalls({ checkIn })).map(({ sellerId }) => sellerId).sort();

/** The ids of a search's sources, in alphabetical order. */
export const sourceIds = ({ sources }) => sources.map(({ id }) => id).sort();

/** Why each unavailable source of a search failed. */
export const failures = ({ answers }) =>
  Object.fromEntries(
    answers
      .filter(({ status }) => status !== 'ok')
      .map(({ sourceId, reason }) => [sourceId, reason]),
  );

/** Makes a search and its answers older by a Postgres interval, in place of waiting. */
export const age = ({ searchId }, interval) =>
  sql(
    `with search as (
       update search_queries set purge_at = purge_at - $2::interval where id = $1 returning answer_ids
     )
     update rates set asked_at = asked_at - $2::interval, deadline = deadline - $2::interval,
       purge_at = purge_at - $2::interval
     from search where id = any (answer_ids)`,
    [searchId, interval],
  );
