import { withListAnswer } from '@roomwren/rules/results';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  aHotel,
  anOffer,
  answerFrom,
  listingsOf,
  NOW,
  STAY,
} from '../../../tests/support/listings';
import useRows from '../../hooks/useRows';
import { changeFilters, chooseSort, resetChoices } from '../../stores/filters';
import * as words from '../../utils/cardWords';
import HotelList from './HotelList';

const HOTELS = [1, 2, 3, 4].map((id) => aHotel(id));
const card = { destination: { type: 'city' }, mustHaves: [], onOpen: jest.fn() };

jest.useFakeTimers();

function Streamed({ listings, destination }) {
  const rows = useRows(STAY, listings);
  return <HotelList key={rows.choices} results={{ destination }} rows={rows} card={card} />;
}

/** Lists the first three hotels at 100, 200 and 300 euros. Returns a way for a source to answer. */
async function showList(destination = card.destination) {
  let listings = listingsOf(
    HOTELS,
    [1, 2, 3].map((id) => anOffer(id, id * 10_000)),
  );
  const list = () => <Streamed listings={listings} destination={destination} />;
  render(list());
  await act(() => jest.runOnlyPendingTimersAsync());
  return (from, totals) => {
    const offers = Object.entries(totals).map(([id, euros]) => anOffer(id, euros * 100, { from }));
    listings = withListAnswer(listings, answerFrom(from, offers), NOW);
    screen.rerender(list());
  };
}

const cardOf = (id) => screen.getByTestId(`hotel-card-${id}`);
const shown = () =>
  screen.getAllByTestId(/^hotel-card-/).map(({ props }) => Number(props.testID.split('-').pop()));

beforeEach(() => {
  resetChoices();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

test('an untouched list ranks live', async () => {
  const answer = await showList();
  answer('b', { 3: 50, 4: 60 });
  expect(shown()).toEqual([3, 4, 1, 2]);
  expect(screen.queryByTestId('new-order')).toBeNull();
});

test('only the card whose offer changed is drawn again', async () => {
  const answer = await showList();
  const drawn = jest.spyOn(words, 'cardWords');
  answer('b', { 2: 190 });
  expect(drawn.mock.calls.map(([row]) => row.hotel.id)).toEqual(['2']);
});

test.each([
  ['a touch', false],
  ['a screen reader', true],
])('with %s, prices change in place and the pill applies the order', async (_, isReading) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isReading);
  const answer = await showList();
  if (!isReading) fireEvent(cardOf(2), 'touchStart');

  answer('b', { 3: 50, 4: 60 });
  expect(shown()).toEqual([1, 2, 3, 4]);
  expect(cardOf(3)).toHaveAccessibleName(/€50.*Seller b/);
  fireEvent.press(screen.getByRole('button', { name: '2 better matches' }));
  expect(shown()).toEqual([3, 4, 1, 2]);
});

test("a hotel that sells out or leaves the filters stays, until the traveller's own change", async () => {
  changeFilters({ price: { min: null, max: 35_000 } });
  const answer = await showList();
  fireEvent(cardOf(1), 'touchStart');

  answer('a', { 2: 400, 3: 300 });
  expect(shown()).toEqual([1, 2, 3]);
  expect(cardOf(1)).toHaveAccessibleName(/Sold out/);
  expect(cardOf(2)).toHaveAccessibleName(/€400.*Outside your filters/);
  expect(screen.getByTestId('new-order')).toHaveTextContent('Update the list');

  await act(async () => chooseSort('price'));
  expect(shown()).toEqual([3]);
});

test('the hotel that was searched for comes first, even with no room', async () => {
  await showList({ hotelId: '4' });
  expect(shown()).toEqual([4, 1, 2, 3]);
  expect(cardOf(4)).toHaveAccessibleName(/Sold out/);
});
