import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { roomRequestFor } from '../../stores/tips';
import HotelPage from './HotelPage';

jest.mock('../map/MapCanvas', () => 'MapCanvas');

const STAY = { checkIn: '2027-03-12', checkOut: '2027-03-15', rooms: 1, guests: 2 };
const HOTEL = {
  id: '7',
  name: 'Maison Verlaine',
  lat: 48.85,
  lon: 2.36,
  timeZone: 'Europe/Paris',
  amenities: ['wifi'],
  photoUrls: ['https://example.com/1.jpg', 'https://example.com/2.jpg'],
  tips: [
    { id: '1', kind: 'request', roomLabel: 'rooms 501–504', reason: 'Balconies.' },
    { id: '2', kind: 'avoid', roomLabel: 'rooms ending in 09', reason: 'Beside the lift.' },
  ],
};

const offerFrom = (name, total) => {
  const price = { total, dueAtHotel: 0, currency: 'EUR' };
  const shown = { ...price, approximate: false };
  return { ...price, shown, source: { id: name, name }, room: 'King', meal: 'none' };
};

const useOffers = create(() => ({ offers: [] }));
const noServer = new QueryClient({ defaultOptions: { queries: { enabled: false } } });

function Page() {
  const { offers } = useOffers();
  const search = {
    offers,
    round: 'first',
    isAsking: true,
    isWaitingFor: () => false,
    progress: {},
  };
  return (
    <QueryClientProvider client={noServer}>
      <HotelPage hotel={HOTEL} details={{}} stay={STAY} search={search} />
    </QueryClientProvider>
  );
}

async function openPage(...offers) {
  useOffers.setState({ offers });
  renderRouter({ index: Page });
  await act(() => Promise.resolve());
}

const sellers = () =>
  screen
    .getAllByRole('button', { name: /^Book Standard/ })
    .map(({ props }) => /with (\w+)/.exec(props.accessibilityLabel)[1]);

test('accepted tips become the request, and one can be taken back', async () => {
  await openPage();
  for (const tip of screen.getAllByRole('checkbox')) fireEvent.press(tip);
  expect(roomRequestFor('7')).toBe(
    'If possible, I would like rooms 501–504. Please avoid rooms ending in 09.',
  );
  expect(roomRequestFor('8')).toBe('');

  fireEvent.press(screen.getByRole('checkbox', { name: /501/ }));
  expect(roomRequestFor('7')).toBe('Please avoid rooms ending in 09.');
});

test('with a screen reader, a cheaper offer waits until it is asked for', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  const first = offerFrom('First', 200_00);
  await openPage(first);
  act(() => useOffers.setState({ offers: [first, offerFrom('Later', 150_00)] }));
  expect(sellers()).toEqual(['First']);

  fireEvent.press(screen.getByRole('button', { name: 'See new offers' }));
  expect(sellers()).toEqual(['Later', 'First']);
});

test('the free cancellation filter does not report its surcharge as zero', async () => {
  const refundableOffer = {
    ...offerFrom('Flexible', 240_00),
    refundable: true,
    cancelUntil: '2027-03-10T17:00:00Z',
  };
  await openPage(offerFrom('Prepaid', 200_00), refundableOffer);
  expect(screen.getByText('€40 more')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Free cancellation' }));
  expect(sellers()).toEqual(['Flexible']);
  expect(screen.queryByText('No extra')).toBeNull();
});
