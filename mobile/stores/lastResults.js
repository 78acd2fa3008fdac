import { currencySchema } from '@roomwren/rules/money';
import { MEALS } from '@roomwren/rules/offers';
import { staySchema } from '@roomwren/rules/stay';
import * as v from 'valibot';
import { createSavedStore } from './savedStore';

// Android cannot read back an entry of 2 MB, and a character can take three bytes.
const MOST_CHARACTERS = 500_000;
const QUIET_MS = 400;

const sourceSchema = v.object({ id: v.string(), name: v.string() });
const priceFields = { total: v.number(), dueAtHotel: v.number(), currency: currencySchema };

const listingSchema = v.object({
  hotel: v.object({
    id: v.string(),
    name: v.string(),
    lat: v.number(),
    lon: v.number(),
    distanceKm: v.number(),
    stars: v.nullish(v.number()),
    reviewScore: v.nullish(v.number()),
    amenities: v.array(v.string()),
  }),
  offers: v.array(
    v.object({
      ...priceFields,
      shown: v.nullable(v.object(priceFields)),
      source: sourceSchema,
      room: v.string(),
      meal: v.picklist(MEALS),
      fetchedAt: v.number(),
      expiresAt: v.number(),
    }),
  ),
  fullAt: v.record(v.string(), v.number()),
});

const savedSchema = v.object({
  request: v.object({ ...staySchema.entries, currency: currencySchema }),
  destination: v.object({ type: v.string(), areas: v.array(v.any()), centres: v.array(v.any()) }),
  sources: v.array(sourceSchema),
  listings: v.array(listingSchema),
});

const useLastResultsStore = createSavedStore('lastResults', {
  initial: { saved: null },
  schema: { saved: savedSchema },
});

/** @returns {{ request: object, destination: object } | null} The search that can be read offline. */
export const useLastSearch = () => useLastResultsStore((state) => state.saved);

/** @returns {import('./search').Results | null} */
export function lastResults() {
  const { saved } = useLastResultsStore.getState();
  return saved && { ...saved, listings: new Map(saved.listings.map((one) => [one.hotel.id, one])) };
}

function save(results, rows) {
  const ids = new Set(rows.map(({ hotel }) => hotel.id));
  const listings = [];
  let room = MOST_CHARACTERS;
  for (const id of ids) {
    const listing = results.listings.get(id);
    room -= JSON.stringify(listing).length;
    if (room < 0) break;
    listings.push(listing);
  }
  useLastResultsStore.setState({ saved: { ...results, listings, savedOutOf: ids.size } });
}

let waiting;

/**
 * Keeps as many of `rows` as fit, from the first, for reading offline. It waits for the results to
 * stop changing, so that saving never competes with drawing them.
 * @param {import('./search').Results} results
 * @param {import('@roomwren/rules/results').Row[]} rows
 */
export function keepResults(results, rows) {
  clearTimeout(waiting);
  waiting = setTimeout(() => save(results, rows), QUIET_MS);
}
