import { stayParams, whereParams } from '@roomwren/rules/searchLink';
import { clearSteering, steer } from '../../support/sellers.js';
import { sql } from '../../support/stack.js';
import { stayIn } from '../../support/stays.js';
import { expect } from './test.js';

export const PARIS = { destinationIds: ['city-2988507'] };
export const ZERMATT = { destinationIds: ['city-2657928'] };

/** Forty hotels near a city's centre, the nearest first. */
export const hotelsIn = ({ destinationIds }) =>
  sql(
    `select hotel.id::text, hotel.name from hotels hotel join destinations city on city.id = hotel.city_id
     where city.id = $1 order by point(hotel.lat, hotel.lon) <-> point(city.lat, city.lon) limit 40`,
    destinationIds,
  );

/** A stay `daysAhead` for which every seller answers at once, steered by `rule` and nothing else. */
export async function quickStay(daysAhead, rule) {
  const stay = stayIn(daysAhead);
  await clearSteering({ checkIn: stay.checkIn });
  await steer('*', { checkIn: stay.checkIn, delayMs: 0, ...rule });
  return stay;
}

/** The address of the results for a place and a stay. */
export const resultsPath = (where, stay) =>
  `/results?${new URLSearchParams({ ...whereParams(where), ...stayParams(stay) })}`;

/** Opens Results by link. */
export const openResults = (page, where, stay) => page.goto(resultsPath(where, stay));

/** The line above the list: "214 hotels so far", "9 of 12 sources". It opens the sources sheet. */
export const progressLine = (page) => page.getByTestId('search-progress');

/** Waits until every source has answered or been given up on. */
export const searchComplete = (page) =>
  progressLine(page)
    .filter({ hasNotText: /so far|Looking|saved/ })
    .waitFor();

export const cardOf = (page, hotelId) => page.getByTestId(`hotel-card-${hotelId}`);

/**
 * The cards that are drawn, top first, which is not their order in the document.
 * @returns {Promise<{ id: string, name: string, total: string, seller: string,
 *   whereabouts: string, text: string, top: number, height: number }[]>}
 */
export const readCards = (page) =>
  page.getByTestId(/^hotel-card-/).evaluateAll((cards) =>
    cards
      .map((card) => {
        const part = (name) => card.querySelector(`[data-testid="card-${name}"]`).textContent;
        const { top, height } = card.getBoundingClientRect();
        return {
          id: card.dataset.testid.replace('hotel-card-', ''),
          name: part('name'),
          total: part('total'),
          seller: part('seller'),
          whereabouts: part('whereabouts'),
          text: card.innerText,
          top,
          height,
        };
      })
      .sort((a, b) => a.top - b.top),
  );

/** Waits until the list begins with cards that have these fields of {@link readCards}. */
export const expectCards = (page, cards) =>
  expect.poll(async () => (await readCards(page)).slice(0, cards.length)).toMatchObject(cards);
