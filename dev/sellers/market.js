// What all the fake sellers know about hotels and money, read from the database as it is needed.
import countryToCurrency from 'country-to-currency';
import pg from 'pg';
import { chance } from './chance.js';
import { roomsOf } from './rooms.js';

const byCountry = (groups) =>
  new Map(groups.flatMap(([value, codes]) => codes.split(' ').map((code) => [code, value])));

// Euros for a night in a three-star hotel in a small town.
const USUAL_NIGHT = 52;
const NIGHT = byCountry([
  [125, 'CH IS MC NO LU MV BS'],
  [102, 'US GB IE DK NL SG IL'],
  [88, 'FR IT AT BE DE SE FI CA AU NZ HK AE QA'],
  [72, 'ES PT GR JP KR HR MT CY SA CZ TW'],
  [34, 'IN ID VN TH PH MY KH LA NP LK PK BD EG BO'],
]);
const STAR_FACTORS = [0.5, 0.6, 0.72, 0.85, 1, 1.2, 1.48, 1.95, 2.8];

// Euros a guest a night, for each star.
const CITY_TAX = byCountry([
  [1.3, 'FR IT NL'],
  [0.7, 'ES PT AT DE BE CH GR CZ HR JP'],
]);
const RESORT_FEE = byCountry([[30, 'US MX BS']]);

const RATES_FRESH_MS = 10_000;

function localCharge({ id, country }, stars) {
  if (CITY_TAX.has(country)) {
    return { kind: 'tax', per: 'guest_night', euros: CITY_TAX.get(country) * stars };
  }
  const isResort = RESORT_FEE.has(country) && stars >= 4 && chance(id, -2) < 0.4;
  return isResort ? { kind: 'fee', per: 'room_night', euros: RESORT_FEE.get(country) } : null;
}

function describe(row) {
  const stars = row.stars ?? 3;
  const citySize = 1 + 0.27 * Math.max(0, Math.log10((row.population || 1) / 50_000));
  const reputation = 1 + 0.07 * ((row.review_score ?? 8) - 8);
  const character = 0.82 + 0.4 * chance(row.id, -3);
  const threeStars = (NIGHT.get(row.country) ?? USUAL_NIGHT) * citySize;
  const nightEuros = threeStars * STAR_FACTORS[Math.round(2 * stars) - 2] * reputation * character;
  return {
    id: String(row.id),
    number: row.id,
    timeZone: row.time_zone,
    currency: countryToCurrency[row.country],
    inChain: row.chain_code !== null,
    southern: row.lat < 0,
    nightEuros,
    breakfastEuros: 3 + 0.05 * nightEuros,
    localCharge: localCharge(row, stars),
    rooms: roomsOf(row.id, stars),
  };
}

const isHotelId = (id) => /^\d{1,10}$/.test(id);

export function createMarket(databaseUrl) {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 3, idleTimeoutMillis: 0 });
  pool.on('error', (error) => console.warn(`The fake sellers lost the database: ${error.message}`));
  const known = new Map();
  const loading = new Map();
  let rates = { readAt: 0 };

  async function load(ids) {
    try {
      const { rows } = await pool.query(
        `select h.id, h.stars, h.lat, h.country, h.time_zone, h.chain_code, h.review_score,
           (select population from destinations where id = h.city_id)
         from hotels h where h.id = any($1::bigint[])`,
        [ids.filter(isHotelId)],
      );
      for (const hotel of rows.map(describe)) known.set(hotel.id, hotel);
    } finally {
      for (const id of ids) loading.delete(id);
    }
  }

  return {
    /** The hotels that exist among `ids`. Each is read once, however many sellers ask at once. */
    async hotels(ids) {
      const unknown = ids.filter((id) => !known.has(id));
      const unasked = unknown.filter((id) => !loading.has(id));
      if (unasked.length > 0) {
        const loaded = load(unasked);
        for (const id of unasked) loading.set(id, loaded);
      }
      await Promise.all(new Set(unknown.map((id) => loading.get(id))));
      return ids.map((id) => known.get(id)).filter(Boolean);
    },

    async exchangeRates() {
      if (Date.now() - rates.readAt > RATES_FRESH_MS) {
        rates = { readAt: Date.now(), read: pool.query('select current_exchange_rates() rates') };
      }
      return (await rates.read).rows[0].rates;
    },

    /** What a seller's own page shows of a hotel. */
    async brochure(id) {
      const columns = 'name, stars, address, amenities, photo_urls, review_score, time_zone';
      return (await pool.query(`select ${columns} from hotels where id = $1`, [id])).rows[0];
    },
  };
}
