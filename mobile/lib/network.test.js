import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { changeAppState } from '../jest/phone';
import { isActive, onActive, watchDevice } from './network';

test('a network that returned in the background is used once the app is in front', () => {
  watchDevice();
  const catchUp = jest.fn();
  onActive(catchUp);
  const connect = () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true });

  changeAppState('background');
  // Android says so at once, and iOS only when it is asked.
  if (Platform.OS === 'android') connect();
  else NetInfo.refresh.mockImplementation(connect);
  expect(isActive()).toBe(false);

  changeAppState('active');
  expect(catchUp).toHaveBeenCalledTimes(1);
});
