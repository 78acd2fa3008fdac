import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { withDatabase } from '../../../scripts/lib/database.js';
import { operatorCommand } from '../../support/command.js';
import { NEEDS_PUBLIC_DATA, publicFile } from '../../support/publicData.js';
import { runSearch } from '../../support/search.js';
import { call, newClient, sql, stack } from '../../support/stack.js';
import { stayIn } from '../../support/stays.js';

const catalogue = operatorCommand('catalogue');
const HOTELS = publicFile('hotels/paris-osm.geojson');
const PLACES = publicFile('places/paris-attractions-osm.geojson');
const CHANGEABLE = 'name, stars, lat, lon, address, city_id, chain_code, amenities, photo_urls';

// A real hotel or landmark may merge with one of the sample's, so deleting new rows is not enough.
const restoringSample = (work) =>
  withDatabase(async (client) => {
    await client.query(`
      create temp table old_last as select max(id) from hotels;
      create temp table old_hotels as
        select * from hotels where lat between 48.5 and 49.2 and lon between 2 and 2.7;
      create temp table old_hotel_names as
        select * from private.hotel_names where hotel_id in (select id from old_hotels);
      create temp table old_words as table private.hotel_words;
      create temp table old_places as select * from destinations where type = 'place';
      create temp table old_place_names as
        select * from private.destination_names where destination_id in (select id from old_places)`);
    await work().finally(() =>
      client.query(`
        delete from hotels where id > (table old_last);
        update hotels set (${CHANGEABLE}) = (select ${CHANGEABLE} from old_hotels where id = hotels.id)
          where id in (select id from (table old_hotels except table hotels) changed);
        delete from private.hotel_names where hotel_id in (select id from old_hotels);
        insert into private.hotel_names table old_hotel_names;
        delete from private.hotel_words known where not exists (select from old_words where word = known.word);
        delete from destinations where type = 'place';
        insert into destinations table old_places;
        insert into private.destination_names table old_place_names;
        select gin_clean_pending_list('private.hotel_names_words');
        select private.refresh_areas(), setval('hotels_id_seq', (table old_last))`),
    );
  }, stack.databaseUrl);

/** By the spherical law of cosines, which the product does not use. */
function kmBetween(from, to) {
  const [a, b, across] = [from.lat, to.lat, to.lon - from.lon].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  return 6371 * Math.acos(Math.sin(a) * Math.sin(b) + Math.cos(a) * Math.cos(b) * Math.cos(across));
}

test(
  'a search at the real Eiffel Tower streams offers for real hotels, at the right distances',
  NEEDS_PUBLIC_DATA,
  () =>
    restoringSample(async () => {
      assert.match((await catalogue('hotels', HOTELS)).stdout, /1,128 accepted/);
      assert.match((await catalogue('places', PLACES)).stdout, /206 accepted/);

      const client = newClient();
      // The file has replicas in Texas and Bulgaria, and of the tower only the office at its top.
      const [tower] = (await call(client, 'geocode', { body: { q: 'gustave eiffel' } })).body
        .results;
      assert.equal(tower.name, 'Bureau de Gustave Eiffel');
      const towers = (await call(client, 'geocode', { body: { q: 'eiffel tower' } })).body.results;
      assert.equal(towers[0].country, 'FR');
      assert.ok(kmBetween(tower, { lat: 48.8583, lon: 2.2945 }) < 0.05);

      let arrivals = 0;
      const request = { destinationIds: [tower.id], ...stayIn(360), currency: 'EUR' };
      const { hotels, offers } = await runSearch(client, request, {
        onAnswers: () => (arrivals += 1),
      });
      assert.ok(arrivals > 1, 'the answers came in several polls');

      const published = new Set(
        JSON.parse(readFileSync(HOTELS)).features.map(({ geometry }) => `${geometry.coordinates}`),
      );
      const priced = new Set(offers.map(({ hotelId }) => hotelId));
      const stored = await sql('select id::text, lat, lon from hotels where id = any ($1)', [
        [...priced],
      ]);
      const real = stored.filter(({ lat, lon }) => published.has(`${lon},${lat}`));
      assert.ok(real.length > 500, `${real.length} real hotels have offers`);
      for (const place of real) {
        const { name, distanceKm } = hotels.find(({ id }) => id === place.id);
        assert.ok(Math.abs(distanceKm - kmBetween(tower, place)) < 0.01, name);
      }
    }),
);
