import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PHONE, raiseKeyboard } from '../../jest/phone';
import Field from './Field';
import Footer from './Footer';
import Screen from './Screen';
import Text from './Text';

const hostOf = (type) => screen.UNSAFE_getByType(type).findByType(View).children[0];

const showForm = (frame = PHONE.frame) =>
  render(
    <SafeAreaProvider initialMetrics={{ ...PHONE, frame }}>
      <Screen footer={<Text>Next</Text>}>
        <Field label="Message" error="Too short." multiline rows={7} />
      </Screen>
    </SafeAreaProvider>,
  );

test('a screen keeps clear of the status bar and the home bar', () => {
  showForm();
  expect(hostOf(KeyboardAvoidingView)).toHaveStyle({ paddingTop: 47 });
  expect(hostOf(Footer)).toHaveStyle({ paddingBottom: 34 });
});

test.each([
  ['at the top of the window', 0],
  ['under the offline banner', 75],
])('%s, its main action rises above the keyboard', async (_, y) => {
  const layout = { ...PHONE.frame, height: PHONE.frame.height - y };
  showForm({ ...layout, y });
  await act(async () =>
    fireEvent(hostOf(KeyboardAvoidingView), 'layout', { persist() {}, nativeEvent: { layout } }),
  );
  await raiseKeyboard(300);
  expect(hostOf(KeyboardAvoidingView)).toHaveStyle({ paddingBottom: 300 });
});

test('a long field says its error, and on iOS leaves the scrolling to its screen', () => {
  showForm();
  const { rows, scrollEnabled } = screen.getByHintText('Too short.').props;
  expect({ rows, scrollEnabled }).toEqual(
    Platform.select({ ios: { scrollEnabled: false }, android: { rows: 7 } }),
  );
});
