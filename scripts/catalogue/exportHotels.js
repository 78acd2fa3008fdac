import { writeCsv } from '../lib/csv.js';

const PAGE_ROWS = 10_000;
const COLUMNS = [
  'roomwren_id',
  'name',
  'address',
  'city',
  'country',
  'latitude',
  'longitude',
  'stars',
  'chain',
  'publisher_ids',
];

async function* allHotels(client) {
  for (let lastId = 0; lastId !== undefined;) {
    const { rows } = await client.query(
      `select hotel.id as roomwren_id, hotel.name, address, city.name as city, hotel.country,
        hotel.lat as latitude, hotel.lon as longitude, stars, chain_code as chain,
        (select array_to_string(refs, '|') from private.hotel_names where hotel_id = hotel.id)
          as publisher_ids
      from public.hotels hotel left join public.destinations city on city.id = hotel.city_id
      where hotel.id > $1 order by hotel.id limit $2`,
      [lastId, PAGE_ROWS],
    );
    yield* rows;
    lastId = rows.at(-1)?.roomwren_id;
  }
}

/** Writes every hotel with our id, and enough for a partner to match it to their own. */
export const exportHotels = (client, path) => writeCsv(allHotels(client), COLUMNS, path);
