import { Presets, SingleBar } from 'cli-progress';
import {
  loadAreas,
  loadDestinations,
  loadExchangeRates,
  loadHotels,
  loadPlaces,
  loadTips,
} from '../../scripts/catalogue/load.js';
import { withDatabase } from '../../scripts/lib/database.js';
import { isInSmallSample, planCities } from './cities.js';
import { readData } from './data.js';
import { generateHotels } from './hotels.js';
import { markLoaded, movePictures, readState } from './state.js';

// The full sample is the small one and then the rest, so that they agree even on hotels' ids.
const FIRST_CITIES = {
  name: 'first cities',
  keep: (city) => city.population >= 100_000 || isInSmallSample(city),
  builds: isInSmallSample,
};
const WORLD = { name: 'the world', keep: () => true, builds: (city) => !isInSmallSample(city) };
const PARTS = { small: [FIRST_CITIES], full: [FIRST_CITIES, WORLD] };

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

// A week old, so that any real rates that are loaded come first.
const exchangeRates = () =>
  Object.entries(readData('exchange-rates')).map(([currency, perEuro]) => ({
    currency,
    perEuro,
    asOf: daysAgo(7),
  }));

async function readCities(client) {
  const { rows } = await client.query(`
    select id, name, country, lat, lon, time_zone as "timeZone", population, radius_km as "radiusKm"
    from public.destinations where type = 'city' order by population desc, id`);
  return rows;
}

/** Each step is a transaction that can be repeated, so an interrupted part just starts again. */
async function loadPart(client, { keep, builds }, picturesUrl, report) {
  report(0, 'destinations');
  await loadDestinations(client, { keep });
  const cities = planCities(await readCities(client)).filter(builds);
  const ofCities = (list) =>
    cities.flatMap((city) => city[list].map((record) => ({ ...record, cityId: city.id })));

  report(30, 'areas and landmarks');
  await loadAreas(client, ofCities('areas'));
  await loadPlaces(client, ofCities('places'));

  const planned = cities.reduce((sum, city) => sum + city.hotelCount, 0);
  const tips = [];
  function* hotels() {
    let built = 0;
    for (const city of cities) {
      for (const hotel of generateHotels(city, picturesUrl)) {
        for (const tip of hotel.tips) {
          tips.push({ ...tip, hotelRef: hotel.ref, updatedAt: daysAgo(tip.daysOld) });
        }
        yield hotel;
      }
      built += city.hotelCount;
      report(35 + (25 * built) / planned, 'hotels');
    }
    report(60, 'indexing hotels');
  }
  await loadHotels(client, hotels());

  report(90, 'room tips');
  await loadTips(client, tips);
  report(100, 'done');
}

/**
 * Loads whatever is missing of the generated catalogue. It deletes nothing.
 * @param {{ picturesUrl: string, size: 'small' | 'full' }} options
 */
export const loadSample = ({ picturesUrl, size }) =>
  withDatabase(async (client) => {
    const state = await readState(client, picturesUrl);
    if (state.picturesUrl !== picturesUrl) {
      await movePictures(client, state.picturesUrl, picturesUrl);
    }

    // Loaded on every start, because `current_exchange_rates` omits expired rates.
    await loadExchangeRates(client, exchangeRates());

    for (const part of PARTS[size].filter(({ name }) => !state.parts.includes(name))) {
      const format = `Sample catalogue, ${part.name} {bar} {percentage}% {duration}s {step}`;
      const options = { format, barsize: 24, noTTYOutput: true, notTTYSchedule: 15_000 };
      const bar = new SingleBar(options, Presets.shades_classic);
      bar.start(100, 0, { step: '' });
      await loadPart(client, part, picturesUrl, (percent, step) =>
        bar.update(percent, { step }),
      ).finally(() => bar.stop());
      await markLoaded(client, part.name);
    }
  });
