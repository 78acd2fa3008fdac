import { LIMITS } from './limits.js';
import { matchScore } from './match.js';
import { lowestOffer, nightlyOf } from './offers.js';
import { hasAnswers } from './profile.js';

/** @typedef {import('./offers.js').Offer} Offer */

/**
 * A hotel in a search, with what the sources have offered for it so far.
 * @typedef {object} Listing
 * @property {object} hotel
 * @property {Offer[][]} bySource The offers of each source that has any.
 * @property {Offer | null} lowest On any terms. Kept, so that ranking need not read every offer.
 * @property {Record<string, number>} fullAt When each source last gave a full answer for it.
 */

/** @typedef {Map<string, Listing>} Listings By hotel id. Never changed in place. */

/**
 * What a card or a pin shows of a hotel.
 * @typedef {object} Row
 * @property {object} hotel
 * @property {Offer | null} offer The lowest on the terms asked for. A ranked row always has one.
 * @property {number | null} nightly In the traveller's currency; null where it cannot be converted.
 * @property {number} sourceCount The sources with an offer on those terms.
 * @property {boolean} hasRooms Whether there is an offer on any terms.
 * @property {import('./match.js').Match | null} match
 * @property {{ id: string, name: string } | null} programme Only ever one of the traveller's.
 */

const sourceOf = (offers) => offers[0].source.id;
const lowestOfEach = (bySource, terms) => bySource.map((offers) => lowestOffer(offers, terms));

/**
 * The hotels of a search that has just begun. Where it repeats an `earlier` one, each source's
 * old offers stand until that source answers again.
 * @param {{ hotels: object[], sources: { id: string }[] }} search
 * @param {Listings} [earlier]
 * @returns {Listings}
 */
export function listHotels({ hotels, sources }, earlier) {
  const asked = new Set(sources.map(({ id }) => id));
  return new Map(
    hotels.map((hotel) => {
      const { bySource = [], fullAt = {} } = earlier?.get(hotel.id) ?? {};
      const standing = bySource.filter((offers) => asked.has(sourceOf(offers)));
      return [
        hotel.id,
        { hotel, bySource: standing, lowest: lowestOffer(lowestOfEach(standing)), fullAt },
      ];
    }),
  );
}

/** @returns {Offer[] | undefined} What one source offers for a hotel, if anything. */
export const offersFrom = ({ bySource }, sourceId) =>
  bySource.find((offers) => sourceOf(offers) === sourceId);

function withOffers(listing, sourceId, offers) {
  const earlier = offersFrom(listing, sourceId);
  if (!earlier && !offers?.length) return listing;
  const bySource = listing.bySource.filter((others) => others !== earlier);
  if (offers?.length) bySource.push(offers);
  const onlyAdds = !earlier && listing.lowest;
  const lowest = onlyAdds
    ? lowestOffer([listing.lowest, lowestOffer(offers)])
    : lowestOffer(lowestOfEach(bySource));
  return { hotel: listing.hotel, bySource, lowest, fullAt: listing.fullAt };
}

/**
 * Takes one source's answer for the whole list. Hotels that it leaves alone keep their identity.
 * @param {Listings} listings
 * @param {{ sourceId: string, offers: Offer[] }} answer
 * @param {number} now
 * @returns {Listings}
 */
export function withListAnswer(listings, { sourceId, offers }, now) {
  const byHotel = new Map();
  for (const offer of offers) {
    if (byHotel.has(offer.hotelId)) byHotel.get(offer.hotelId).push(offer);
    else byHotel.set(offer.hotelId, [offer]);
  }

  // A slow or reused answer must not undo what a hotel's page has learnt since it was asked for.
  const askedAt = (offers[0]?.fetchedAt ?? now) - LIMITS.sourceTimeoutMs;
  const merged = new Map();
  listings.forEach((listing, id) => {
    const isOutdated = listing.fullAt[sourceId] >= askedAt;
    merged.set(id, isOutdated ? listing : withOffers(listing, sourceId, byHotel.get(id)));
  });
  return merged;
}

/**
 * Takes one source's full answer for one hotel in place of its list offers, rises and sell-outs
 * included.
 * @param {Listings} listings
 * @param {{ hotelId: string, sourceId: string, offers: Offer[] }} answer
 * @param {number} now
 * @returns {Listings}
 */
export function withFullAnswer(listings, { hotelId, sourceId, offers }, now) {
  const listing = listings.get(hotelId);
  if (!listing) return listings;
  return new Map(listings).set(hotelId, {
    ...withOffers(listing, sourceId, offers),
    fullAt: { ...listing.fullAt, [sourceId]: now },
  });
}

/**
 * How a hotel suits the traveller. There is no match without answers, or without a nightly price
 * in their currency.
 * @param {{ amenities: string[], chainCode: string | null, distanceKm: number }} hotel
 * @param {number | null} nightly
 * @param {import('./profile.js').Profile} profile
 * @param {{ id: string, name: string, chains: { code: string }[] }[]} programmes All that exist.
 * @returns {Pick<Row, 'match' | 'programme'>}
 */
export function matchHotel({ amenities, chainCode, distanceKm }, nightly, profile, programmes) {
  const earnsHere = ({ id, chains }) =>
    profile.loyaltyProgramIds.includes(id) && chains.some(({ code }) => code === chainCode);
  const programme = (chainCode && programmes.find(earnsHere)) || null;
  if (nightly === null || !hasAnswers(profile)) return { match: null, programme };
  const inProgramme = programme !== null;
  return { match: matchScore({ nightly, amenities, inProgramme, distanceKm }, profile), programme };
}

/**
 * Makes rows for one stay, one set of terms and one profile. A hotel gets the same row object for
 * as long as nothing in it changes, so only changed cards are drawn again.
 * @returns {(listing: Listing) => Row}
 */
export function rowMaker({ stay, terms, profile, programmes }) {
  const hasTerms = Object.values(terms).some(Boolean);
  const made = new Map();

  function rowOf({ hotel, bySource, lowest }, last) {
    const onTerms = hasTerms && lowestOfEach(bySource, terms).filter(Boolean);
    const offer = hasTerms ? lowestOffer(onTerms) : lowest;
    const sourceCount = (hasTerms ? onTerms : bySource).length;
    const hasRooms = lowest !== null;
    if (last?.hotel === hotel && last.offer === offer && last.hasRooms === hasRooms) {
      return last.sourceCount === sourceCount ? last : { ...last, sourceCount };
    }
    const nightly = offer?.shown ? nightlyOf(offer.shown.total, stay) : null;
    const { match, programme } = matchHotel(hotel, nightly, profile, programmes);
    return { hotel, offer, nightly, sourceCount, hasRooms, match, programme };
  }

  return (listing) => {
    const last = made.get(listing.hotel.id);
    if (last?.listing === listing) return last.row;
    const row = rowOf(listing, last?.row);
    made.set(listing.hotel.id, { listing, row });
    return row;
  };
}
