import { stayParams, whereParams } from '@roomwren/rules/searchLink';
import { plural } from './words';

/** How each order is offered. `riser` names a hotel that is waiting to move up in it. */
export const SORT_LOOKS = {
  best: {
    label: 'Best match',
    icon: 'sparkles-outline',
    riser: ['better match', 'better matches'],
  },
  price: { label: 'Price', icon: 'pricetag-outline', riser: ['lower price'] },
  distance: { label: 'Distance', icon: 'navigate-outline', riser: ['nearer hotel'] },
  rating: { label: 'Rating', icon: 'star-outline', riser: ['better-rated hotel'] },
};

export const FILTER_LABELS = {
  matches: 'Matches you',
  programmes: 'My programmes',
  refundable: 'Free cancellation',
  breakfast: 'Breakfast included',
  inApp: 'Bookable in app',
  price: 'Total price',
  stars: 'Stars',
  amenities: 'Amenities',
  name: 'Hotel name',
};

/** The parameters of the link that opens a search's results. */
export const searchParams = (request) => ({ ...whereParams(request), ...stayParams(request) });

/** "Paris", "Paris · Le Marais", "Paris · 2 areas" or, for a point with no name, "Near me". */
export function destinationWords({ name, areas }) {
  if (areas.length === 0) return name ?? 'Near me';
  return `${name} · ${areas.length === 1 ? areas[0].name : plural(areas.length, 'area')}`;
}

/** How many sources were asked, how many are done with, and how many of those gave no prices. */
export const progressOf = (sources = []) => ({
  asked: sources.length,
  done: sources.filter(({ status }) => status).length,
  unavailable: sources.filter(({ status }) => status === 'unavailable').length,
});

/** "1 source unavailable" */
export const unavailableWords = (count) => `${plural(count, 'source')} unavailable`;
