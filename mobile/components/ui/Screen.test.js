import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Footer from './Footer';
import Screen from './Screen';
import Text from './Text';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const hostOf = (type) => screen.UNSAFE_getByType(type).findByType(View).children[0];

beforeEach(() => {
  render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <Screen footer={<Text>Next</Text>} />
    </SafeAreaProvider>,
  );
});

test('a screen keeps clear of the status bar and the home bar', () => {
  expect(hostOf(KeyboardAvoidingView)).toHaveStyle({ paddingTop: 47 });
  expect(hostOf(Footer)).toHaveStyle({ paddingBottom: 34 });
});

test('its main action rises above the keyboard', async () => {
  await act(async () => {
    fireEvent(hostOf(KeyboardAvoidingView), 'layout', {
      persist() {},
      nativeEvent: { layout: PHONE.frame },
    });
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: 544, height: 300 },
    });
  });
  expect(hostOf(KeyboardAvoidingView)).toHaveStyle({ paddingBottom: 300 });
});
