import { AMENITY_LOOKS } from '../constants/amenities';
import { formatTotal, priceOf } from './money';
import { formatShare, MEAL_WORDS } from './offers';
import { formatDistance, plural } from './words';

const OUTSIDE_FILTERS = 'Outside your filters';
const ORIGINS = { city: ' from the centre', areas: '', near: ' away' };

function whereaboutsWords({ area, distanceKm }, { type, name }) {
  const distance = formatDistance(distanceKm) + (ORIGINS[type] ?? ` from ${name}`);
  return area ? `${area} · ${distance}` : distance;
}

function factTags({ hotel, programme }, mustHaves) {
  const lacks = mustHaves
    .filter((amenity) => !hotel.amenities.includes(amenity))
    .map((amenity) => ({ label: `No ${AMENITY_LOOKS[amenity].word}`, tone: 'bad', icon: 'close' }));
  return programme ? [{ label: programme.name, tone: 'caution', icon: 'ribbon' }, ...lacks] : lacks;
}

const absence = (label, seller, sources) => ({
  state: { label, tone: 'caution' },
  price: { seller, sources },
});

function absenceWords({ hasRooms }, awaited) {
  if (hasRooms)
    return absence(OUTSIDE_FILTERS, 'No offer on your terms', 'Other rooms are on sale');
  if (awaited) return absence('Checking prices', 'No offer so far', 'More sources are to answer');
  return absence('Sold out', 'No room on your dates', 'Other dates may have one');
}

function stateTag(offer, outsideFilters) {
  if (outsideFilters) return { label: OUTSIDE_FILTERS, tone: 'caution' };
  if (offer.refundable) return { label: 'Free cancellation', tone: 'good' };
  return { label: 'Non-refundable', tone: 'soft' };
}

function offerWords({ offer, nightly, sourceCount }, outsideFilters) {
  const { dueAtHotel } = priceOf(offer);
  const isLowest = offer.shown && sourceCount > 1;
  const counted = plural(sourceCount, 'source');
  const price = {
    total: formatTotal(offer),
    nightly: `total · ${offer.shown ? `${formatShare(nightly, offer)} a night` : 'not converted'}`,
    due: `incl. ${dueAtHotel ? `${formatShare(dueAtHotel, offer)} at the hotel` : 'taxes and fees'}`,
    seller: offer.source.name,
    sources: `${isLowest ? 'Lowest of' : 'From'} ${counted}`,
    sourceCount: counted,
    meal: MEAL_WORDS[offer.meal],
  };
  return { state: stateTag(offer, outsideFilters), price };
}

/**
 * What a card says: where the hotel is, its tags, its price line by line (or why it has none), and
 * all of that as one `spoken` name for a screen reader.
 * @param {import('@roomwren/rules/results').Row} row
 * @param {object} setting
 * @param {object} setting.destination
 * @param {string[]} setting.mustHaves Named when missing, even where the hotel has no score.
 * @param {boolean} [setting.awaited] The hotel has no offer, but one may yet come.
 * @param {boolean} [setting.outsideFilters] It is listed only because the list is holding still.
 */
export function cardWords(row, { destination, mustHaves, awaited, outsideFilters }) {
  const { hotel, offer, match } = row;
  const isNamed = hotel.id === destination.hotelId;
  const whereabouts = isNamed ? 'The hotel you searched for' : whereaboutsWords(hotel, destination);
  const facts = factTags(row, mustHaves);
  const { state, price } = offer ? offerWords(row, outsideFilters) : absenceWords(row, awaited);
  const spoken = [
    hotel.name,
    match && `match score ${match.score}${match.matches ? ', matches you' : ''}`,
    ...['total', 'nightly', 'due', 'seller', 'sources', 'meal'].map((line) => price[line]),
    ...[state, ...facts].map(({ label }) => label),
    hotel.stars && `${hotel.stars}-star hotel`,
    hotel.reviewScore && `guests rate it ${hotel.reviewScore.toFixed(1)}`,
    whereabouts,
  ];
  return { whereabouts, facts, state, price, spoken: spoken.filter(Boolean).join(', ') };
}
