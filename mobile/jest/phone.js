// What a phone and its owner do to a running app.
import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

export const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export const raiseKeyboard = (height) =>
  act(async () => {
    const endCoordinates = { screenY: PHONE.frame.height - height, height };
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
  });

/** Android's Back, through the real BackHandler. */
export const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

/** @param {'active' | 'background'} state */
export const changeAppState = (state) =>
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
