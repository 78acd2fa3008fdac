import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useMessageStore } from '../../stores/messages';
import { setDestination, useSearchFormStore } from '../../stores/searchForm';
import SearchCard from './SearchCard';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const STAY = { checkIn: '2027-06-01', checkOut: '2027-06-03', rooms: 1, guests: 2 };
const nearMe = () => screen.queryByRole('button', { name: 'Near me' });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const where = () => useSearchFormStore.getState().destination?.where;

jest.useFakeTimers();

async function showForm({ permission, answer = permission }) {
  jest.clearAllMocks();
  setDestination(null);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: permission });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: answer });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 48.858372, longitude: 2.294681 },
  });
  const client = new QueryClient();
  render(
    <QueryClientProvider client={client}>
      <SearchCard form={{ stay: STAY }} />
    </QueryClientProvider>,
  );
  await waitFor(() => expect(client.isFetching()).toBe(0));
}

test('Near me explains itself before the system asks, and keeps only a rough position', async () => {
  await showForm({ permission: 'undetermined', answer: 'granted' });
  await press('Near me');
  expect(screen.getByText(/about 100 metres/)).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Continue');
  await waitFor(() => expect(where()).toEqual({ near: { lat: 48.858, lon: 2.295 } }));
});

test('"Not now" leaves the system unasked and Near me on offer', async () => {
  await showForm({ permission: 'undetermined' });
  await press('Near me');
  await press('Not now');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(nearMe()).toBeOnTheScreen();
});

test('a refusal hides Near me and keeps text entry', async () => {
  await showForm({ permission: 'undetermined', answer: 'denied' });
  await press('Near me');
  await press('Continue');
  await waitFor(() => expect(useMessageStore.getState().toast?.text).toMatch(/Location is off/));
  await waitFor(() => expect(screen.queryByLabelText('Finding you')).toBeNull());
  expect(nearMe()).toBeNull();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: /^Where/ })).toBeOnTheScreen();
});

test('a phone that never gets a fix says so, and Near me can be tried again', async () => {
  await showForm({ permission: 'granted' });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));
  await press('Near me');
  await waitFor(() => expect(useMessageStore.getState().toast?.text).toMatch(/couldn't find/), {
    timeout: 30_000,
    interval: 1000,
  });
  await waitFor(() => expect(nearMe()).toBeOnTheScreen());
  expect(where()).toBeUndefined();
});
