// With no network a search only waits, which leaves what happens on the device to be tested.
import { NO_FILTERS } from '@roomwren/rules/filters';
import { onlineManager } from '@tanstack/react-query';
import { aHotel, anOffer, listingsOf, rowsOf, SOURCES, STAY } from '../../tests/support/listings';
import { deviceStorage } from '../lib/storage';
import { changeFilters, chooseSort, useFilterStore } from './filters';
import { keepResults } from './lastResults';
import { startSearch, useSearchStore } from './search';

const requestFor = (id, changes) => ({
  destinationIds: [id],
  ...STAY,
  currency: 'EUR',
  ...changes,
});

function keep(request, hotels, offers) {
  const listings = listingsOf(hotels, offers);
  keepResults({ request, sources: SOURCES, listings }, rowsOf(listings));
}

beforeAll(() => onlineManager.setOnline(false));

test('the same request joins the running search, and another currency starts a new one', () => {
  startSearch(requestFor('paris'));
  const running = useSearchStore.getState();
  startSearch(requestFor('paris'));
  expect(useSearchStore.getState()).toBe(running);
  startSearch(requestFor('paris', { currency: 'JPY' }));
  expect(useSearchStore.getState().request.currency).toBe('JPY');
});

test('a new stay keeps all choices but the price range, and a new place keeps none', () => {
  startSearch(requestFor('rome'));
  chooseSort('price');
  changeFilters({ stars: [4], price: { min: null, max: 100 } });

  startSearch(requestFor('rome', { rooms: 2 }));
  expect(useFilterStore.getState()).toEqual({
    sort: 'price',
    filters: { ...NO_FILTERS, stars: [4] },
  });
  startSearch(requestFor('oslo'));
  expect(useFilterStore.getState()).toEqual({ sort: 'best', filters: NO_FILTERS });
});

test('saved results come back with their own expiry, and only for their own search', () => {
  const offer = anOffer(7, 300, { dueAtHotel: 20, meal: 'breakfast' });
  keep(requestFor('lima'), [aHotel(12), aHotel(7)], [anOffer(12, 200), offer]);

  startSearch(requestFor('lima'));
  expect(rowsOf(useSearchStore.getState().results.listings)[1].offer).toMatchObject(offer);
  startSearch(requestFor('lima', { guests: 1 }));
  expect(useSearchStore.getState().results).toBeNull();
});

test('however wordy the sellers, what is saved stays well under 2 MB', () => {
  const hotels = Array.from({ length: 300 }, (_, at) => aHotel(at + 1));
  const offers = hotels.flatMap(({ id }) =>
    Array.from({ length: 24 }, (_, at) =>
      anOffer(id, 100 + at, { room: `${'部屋'.repeat(99)}${id} ${at}` }),
    ),
  );
  keep(requestFor('tokyo'), hotels, offers);
  const saved = deviceStorage.getItem('lastResults');
  expect(Buffer.byteLength(saved)).toBeLessThan(1_250_000);
  expect(JSON.parse(saved).state.saved.hotels[0].id).toBe('1');
});
