import { currencySchema } from '@roomwren/rules/money';
import { listHotels, offersFrom, withListAnswer } from '@roomwren/rules/results';
import { staySchema } from '@roomwren/rules/stay';
import { packOffers, unpackOffers } from '@roomwren/rules/wire';
import * as v from 'valibot';
import { useReferenceStore } from './reference';
import { createSavedStore } from './savedStore';

const MOST_HOTELS = 200;
// Android cannot read back an entry of 2 MB, and a character can take three bytes.
const MOST_CHARACTERS = 400_000;

const numbers = v.array(v.number());
const point = { lat: v.number(), lon: v.number() };

const savedSchema = v.object({
  request: v.intersect([
    v.object({ ...staySchema.entries, currency: currencySchema }),
    v.union([
      v.object({ destinationIds: v.array(v.string()) }),
      v.object({ near: v.object(point) }),
    ]),
  ]),
  destination: v.object({
    areas: v.array(v.object({ name: v.string() })),
    centres: v.array(v.object(point)),
  }),
  sources: v.array(v.object({ id: v.string(), name: v.string() })),
  hotels: v.array(
    v.object({
      ...point,
      id: v.string(),
      name: v.string(),
      distanceKm: v.number(),
      reviewScore: v.nullable(v.number()),
      amenities: v.array(v.string()),
    }),
  ),
  answers: v.array(
    v.object({
      sourceId: v.string(),
      fetchedAt: v.number(),
      offers: v.object({
        rooms: v.array(v.string()),
        plans: v.array(v.object({ currency: currencySchema })),
        ...v.entriesFromList(['hotelStep', 'room', 'plan', 'total', 'dueAtHotel'], numbers),
      }),
    }),
  ),
});

const useLastResultsStore = createSavedStore('lastResults', {
  initial: { saved: null },
  schema: { saved: savedSchema },
});

/** @returns {{ request: object, destination: object } | null} The search that can be read offline. */
export const lastSearch = () => useLastResultsStore.getState().saved;

export const useLastSearch = () => useLastResultsStore((state) => state.saved);

export const clearLastResults = () => useLastResultsStore.setState({ saved: null });

/** Results with these of their listings, the offers packed as they are for the wire. */
function pack({ listings: _, ...search }, listings) {
  const answers = search.sources.flatMap(({ id }) => {
    const offers = listings.flatMap((listing) => offersFrom(listing, id) ?? []);
    if (offers.length === 0) return [];
    const fetchedAt = Math.min(...offers.map((offer) => offer.fetchedAt));
    return { id, sourceId: id, fetchedAt, offers: packOffers(offers, 'list') };
  });
  const packed = { ...search, hotels: listings.map(({ hotel }) => hotel), answers };
  const fits = JSON.stringify(packed).length <= MOST_CHARACTERS;
  return fits ? packed : pack(search, listings.slice(0, listings.length / 2));
}

/**
 * Keeps the first of `rows` on the device, for reading offline.
 * @param {import('./search').Results} results
 * @param {import('@roomwren/rules/results').Row[]} rows Most wanted first; repeats do no harm.
 */
export function keepResults(results, rows) {
  const ids = [...new Set(rows.map(({ hotel }) => hotel.id))];
  const kept = ids.slice(0, MOST_HOTELS).map((id) => results.listings.get(id));
  useLastResultsStore.setState({ saved: pack({ ...results, savedOutOf: ids.length }, kept) });
}

/** @returns {import('./search').Results} Those of the search that {@link lastSearch} gave. */
export function restoreResults({ hotels, answers, ...search }) {
  const { request, sources } = search;
  const { exchangeRates } = useReferenceStore.getState();
  const asked = { sources, depth: 'list', currency: request.currency, exchangeRates };
  const now = Date.now();
  const take = (listings, answer) => {
    const offers = unpackOffers(answer, asked, { now, deviceAheadMs: 0 });
    return withListAnswer(listings, { ...answer, offers }, now);
  };
  return { ...search, listings: answers.reduce(take, listHotels({ hotels, sources })) };
}
