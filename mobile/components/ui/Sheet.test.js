import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, ScrollView, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PHONE, raiseKeyboard } from '../../jest/phone';
import Field from './Field';
import Sheet from './Sheet';
import Text from './Text';

function openSheet(options) {
  const onClose = jest.fn();
  render(
    <Sheet open title="Sort by" onClose={onClose}>
      <Text>Price</Text>
      <Field label="Name" />
    </Sheet>,
    options,
  );
  return onClose;
}

test.each([
  ['its Close button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
  ['Android Back', () => screen.UNSAFE_getByType(Modal).props.onRequestClose()],
  ['the backdrop', () => fireEvent(screen.getByTestId('backdrop'), 'responderRelease')],
  ["VoiceOver's escape gesture", () => fireEvent(screen.getByText('Price'), 'accessibilityEscape')],
])('a sheet closes by %s', (_, close) => {
  const onClose = openSheet();
  close();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a closed sheet draws nothing', () => {
  render(<Sheet open={false} title="Sort by" />);
  expect(screen.toJSON()).toBeNull();
});

test('the root for gestures, which on Android stops every touch, lies under the backdrop', () => {
  openSheet();
  const root = screen.UNSAFE_getByType(GestureHandlerRootView);
  expect(within(root).getByTestId('backdrop')).toBeOnTheScreen();
});

test('a sheet keeps clear of the status bar, even where the offline banner does so for its screen', () => {
  const underBanner = { ...PHONE.insets, top: 0 };
  openSheet({ wrapper: (props) => <SafeAreaInsetsContext value={underBanner} {...props} /> });
  expect(screen.UNSAFE_getByType(BottomSheet).props.topInset).toBe(47);
});

test('a field tells its sheet of the keyboard, and is scrolled into what room is left', async () => {
  openSheet();
  expect(screen.getByLabelText('Name').type).toBe('SheetInput');
  const input = { measureLayout: (_, report) => report(16, 600) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  await raiseKeyboard(300);
  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 536 });
});
