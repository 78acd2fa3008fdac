import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { locationPermission, roughPosition } from './location';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));

const isAndroid = Platform.OS === 'android';
const systemSays = (status, canAskAgain) =>
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

test('a yes for one time can be asked for again, but not a refusal', async () => {
  systemSays('denied', false);
  expect(await locationPermission()).toBe('denied');

  systemSays(isAndroid ? 'denied' : 'undetermined', true);
  expect(await locationPermission()).toBe('undetermined');

  expect(await roughPosition()).toBeNull();
  systemSays('denied', isAndroid);
  expect(await locationPermission()).toBe('denied');
});
